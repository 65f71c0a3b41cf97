import { Platform } from 'react-native';
import { dependencies } from '../../package.json';

// react-native-web reports 0.0.0, on which gifted-charts demands a gradient package.
const [major, minor, patch] = dependencies['react-native'].split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor, patch });
