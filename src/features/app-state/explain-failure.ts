import { Refusal } from '../../domain/refusal';

export function explainFailure(error: unknown): string {
  if (error instanceof Refusal) return error.message;
  return /disk is full|no space|ENOSPC|quota/i.test(String(error))
    ? 'Your phone is out of storage. Free some space, then try again.'
    : 'The phone’s storage did not respond as it should. Try again.';
}
