import { CachesDirectoryPath, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { removeIfPresent, removeMatching } from './file-system';

/** The image picker names its files by UUID, with a prefix on Android. */
const PICKED_PHOTO = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}\.\w+$/i;
/** The document picker puts each local copy in a folder named by UUID. */
const PICKED_DOCUMENT = /^[\da-f-]{36}$/i;
/** Where iOS puts a picked document first. */
const INBOX = /-Inbox$/;

export function exportsFolder(): string {
  return `${CachesDirectoryPath}/exports`;
}

/** Android's picker leaves a full-size original, location and all, beside the file it returns. */
export function removePickedPhotos(): Promise<void> {
  return removeMatching(TemporaryDirectoryPath, PICKED_PHOTO);
}

/** What a pick or an export leaves when the app is killed halfway. */
export async function removeLeftovers(): Promise<void> {
  await removePickedPhotos();
  await removeMatching(TemporaryDirectoryPath, INBOX);
  await removeMatching(CachesDirectoryPath, PICKED_DOCUMENT);
  await removeIfPresent(exportsFolder());
}
