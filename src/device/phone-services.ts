import { customAlphabet } from 'nanoid/non-secure';
import BootSplash from 'react-native-bootsplash';
import type { Services } from '../ports/services';
import { presence } from './app-presence';
import { createBeeper } from './beeper';
import { clock } from './clock';
import { haptics } from './haptics';
import { createKeepAwake } from './keep-awake';
import { readRegion } from './region';
import { createRestAlerts } from './rest-alerts/rest-alerts';
import { openSql } from './sql';
import { files } from './storage/files';
import { createPhotos } from './storage/photos';

const LETTERS_AND_DIGITS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

export function createPhoneServices(): Services {
  const randomId = customAlphabet(LETTERS_AND_DIGITS);
  return {
    openSql,
    clock,
    newId: () => randomId(10),
    presence,
    restAlerts: createRestAlerts(clock, presence),
    haptics,
    beeper: createBeeper(presence),
    keepAwake: createKeepAwake(presence),
    photos: createPhotos(),
    files,
    region: readRegion(),
    hideSplash: () => void BootSplash.hide({ fade: true }),
  };
}
