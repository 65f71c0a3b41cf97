import type { ComponentType } from 'react';
import { Text } from 'react-native';
import type { RestAlertAction } from '../ports/rest-alerts';
import type { Services } from '../ports/services';

export interface App {
  Root: ComponentType;
  /** Works with no screen mounted, since Android can deliver it to a fresh process. */
  handleRestAlertAction: (action: RestAlertAction) => Promise<void>;
}

export function createApp(services: Services): App {
  return {
    Root: () => <Text role="heading">Rung</Text>,
    handleRestAlertAction: () => services.restAlerts.cancel(),
  };
}
