const SAFE = 'Everything saved before is safe.';

export function explainFailure(error: unknown): string {
  if (/disk is full|no space|ENOSPC|quota/i.test(String(error)))
    return `Your phone is out of storage. Free some space, then try again. ${SAFE}`;
  if (/disk image is malformed/i.test(String(error)))
    return 'The file that holds your log is damaged. Keep your backups, and make a new one in Settings if you can. Once you have one, delete all data and restore it.';
  return `The phone’s storage did not respond as it should. Try again. ${SAFE}`;
}
