import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createApp } from './src/app/create-app';
import { createPhoneServices } from './src/device/phone-services';
import { onRestAlertAction } from './src/device/rest-alerts/actions';

const app = createApp(createPhoneServices());

onRestAlertAction(app.handleRestAlertAction);
AppRegistry.registerComponent(name, () => app.Root);
