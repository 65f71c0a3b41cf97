import { Linking, Platform } from 'react-native';
import notifee, { AndroidNotificationSetting, AuthorizationStatus } from 'react-native-notify-kit';
import type { AlertPermissions } from '../../ports/rest-alerts';
import { isAndroidAtLeast, REST_OVER } from './notifications';

function notificationsState(
  status: AuthorizationStatus,
  channelBlocked: boolean,
): AlertPermissions['notifications'] {
  if (status === AuthorizationStatus.NOT_DETERMINED) return 'unasked';
  return status === AuthorizationStatus.DENIED || channelBlocked ? 'denied' : 'granted';
}

function exactAlarmsState(setting: AndroidNotificationSetting): AlertPermissions['exactAlarms'] {
  // Android 12 brought the permission in.
  if (!isAndroidAtLeast(31)) return 'not-needed';
  return setting === AndroidNotificationSetting.ENABLED ? 'granted' : 'denied';
}

export async function getPermissions(): Promise<AlertPermissions> {
  const [settings, channelBlocked] = await Promise.all([
    notifee.getNotificationSettings(),
    notifee.isChannelBlocked(REST_OVER),
  ]);
  return {
    notifications: notificationsState(settings.authorizationStatus, channelBlocked),
    exactAlarms: exactAlarmsState(settings.android.alarm),
  };
}

export async function askOnce(): Promise<AlertPermissions> {
  const before = await getPermissions();
  if (before.notifications !== 'unasked') return before;
  // On Android this can reject after the trainee has answered, so the settings decide.
  await notifee
    .requestPermission({ alert: true, sound: true, badge: false, carPlay: false })
    .catch(() => undefined);
  return getPermissions();
}

export function openSystemSettings(permission: keyof AlertPermissions): Promise<void> {
  // The library's two calls do nothing on iOS.
  if (Platform.OS === 'ios') return Linking.openSettings();
  return permission === 'exactAlarms'
    ? notifee.openAlarmPermissionSettings()
    : notifee.openNotificationSettings();
}
