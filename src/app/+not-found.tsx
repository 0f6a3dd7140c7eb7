import type { ReactNode } from 'react';

import { DeadEnd } from '@/components/dead-end';

export default function NotFound(): ReactNode {
  return <DeadEnd title="Page not found" message="There is nothing at this address." />;
}
