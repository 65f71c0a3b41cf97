import { importRows } from '../../../scripts/fixtures/try-every-feature';
import { backUp } from '../../../src/actions/transfer/back-up';
import { openBackup, restoreBackup } from '../../../src/actions/transfer/restore';

// Apart from the other scenarios, whose processes then need not run the zip and CSV libraries.

export const importTwoYears = (app) =>
  importRows(app, '2023-05-06,Pull Up,20,', '2024-07-08,Tyre flip,3,90');

export async function backUpAsText(app) {
  await backUp(app);
  return Buffer.from(app.services.files.saved[0].bytes).toString('base64');
}

export async function restoreFromText(app, backup) {
  app.services.files.willPick('backup.zip', Buffer.from(backup, 'base64'));
  await restoreBackup(app, await openBackup(app));
}
