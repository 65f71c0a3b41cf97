import { Platform, Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../ports/feedback';

const FEEDBACK = {
  'set-done': 'impactMedium',
  record: 'notificationSuccess',
  selection: 'selection',
} as const;

/** Milliseconds of wait and buzz in turn. A notification channel refuses a zero. */
export const ANDROID_BUZZ = [100, 400, 200, 400];
/** Only the waits, since a buzz on iOS has a fixed length of about 400 ms. */
const IOS_BUZZ = [0, 600];

export const haptics: Haptics = {
  signal: (event) => trigger(FEEDBACK[event]),
  vibrate: () => Vibration.vibrate(Platform.OS === 'android' ? ANDROID_BUZZ : IOS_BUZZ),
};
