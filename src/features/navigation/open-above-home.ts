import { CommonActions } from '@react-navigation/native';
import type { Navigation, Routes } from './routes';

type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Opens the screen with only Home beneath it, whichever way led there. */
export function openAboveHome(navigation: Navigation, destination: Destination): void {
  const [home] = navigation.getState().routes;
  navigation.dispatch(
    CommonActions.reset({ index: 1, routes: [{ name: 'Home', key: home?.key }, destination] }),
  );
}
