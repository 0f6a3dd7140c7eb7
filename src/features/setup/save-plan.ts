import { reportSave } from '@/components/report-save';
import { openDialog } from '@/design-system/dialog';
import { mediumDate } from '@/domain/date-text';
import type { RotationPlan } from '@/domain/records';
import { rotationName } from '@/domain/rotation';
import { displacedBy, firstDayOf } from '@/domain/rotation-history';
import { actions, currentRecords } from '@/store/records';

import type { Draft } from './draft';

/** Resolves to whether the plan was saved. */
export async function savePlan(
  { present, replaces, effectiveFrom, today }: Draft,
  plan: RotationPlan,
): Promise<boolean> {
  if (!present) return reportSave(actions.setUp(plan));
  if (replaces) return reportSave(actions.replaceRotation(plan, today));
  const displaced = displacedBy(currentRecords().rotation, effectiveFrom).map(
    (rotation) => `${rotationName(rotation)} (from ${mediumDate(firstDayOf(rotation))})`,
  );
  const agreed =
    displaced.length === 0 ||
    (await openDialog({
      title: 'Replace later rotations?',
      message: `This change takes the place of ${displaced.join(' and ')}.`,
      confirm: 'Replace',
      destructive: true,
    }));
  return agreed && reportSave(actions.changeRotation(plan, effectiveFrom));
}
