import type { ReactNode } from 'react';

import { Figure } from '@/design-system/card-row';
import { hoursText } from '@/domain/hours';
import type { CategoryTotal } from '@/domain/overtime';

export function CategoryFigures({ totals }: { totals: CategoryTotal[] }): ReactNode {
  return totals.map(({ id, name, hours }) => <Figure key={id} label={name} value={hoursText(hours)} />);
}
