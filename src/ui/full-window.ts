import type { ModalProps } from 'react-native';

/** For a `Modal` that reaches under the system's bars and turns with the phone. */
export const FULL_WINDOW: ModalProps = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  supportedOrientations: ['portrait', 'landscape'],
};
