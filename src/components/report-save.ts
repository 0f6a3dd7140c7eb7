import { absorbRepeatTap } from '@/design-system/tap-shield';
import { hideToast, showConfirmation, showProblem } from '@/design-system/toast';
import { tick } from '@/infrastructure/haptics';
import type { SaveResult } from '@/store/records-store';

const PROBLEMS: Record<Exclude<SaveResult, 'saved'>, string> = {
  storage: 'Could not save – try again',
  newerVersion: 'These records were saved by a newer version. Update the app to change them.',
  tooLarge: 'There is no room for more records of this kind. Delete old entries or shorten their notes.',
  alreadySetUp: 'A rotation was already saved, so it was kept. You can change it in Settings.',
  nameTaken: 'Another category already has that name.',
};

/** Tells the user how a save went, and resolves to whether it worked. */
export async function reportSave(saving: Promise<SaveResult>, confirmation?: string): Promise<boolean> {
  const result = await saving;
  if (result !== 'saved') {
    showProblem(PROBLEMS[result]);
    return false;
  }
  if (confirmation) showConfirmation(confirmation);
  else hideToast();
  tick();
  absorbRepeatTap();
  return true;
}
