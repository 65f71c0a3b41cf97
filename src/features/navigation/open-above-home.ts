import { CommonActions } from '@react-navigation/native';
import type { Navigation, Routes } from './routes';

export type Destination = {
  [Name in keyof Routes]: undefined extends Routes[Name]
    ? { name: Name }
    : { name: Name; params: Routes[Name] };
}[keyof Routes];

/** Opens the screens with only Home beneath them, whichever way led there. */
export function openAboveHome(navigation: Navigation, ...destinations: Destination[]): void {
  const [home] = navigation.getState().routes;
  navigation.dispatch(
    CommonActions.reset({
      index: destinations.length,
      routes: [{ name: 'Home', key: home?.key }, ...destinations],
    }),
  );
}
