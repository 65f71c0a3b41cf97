import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';
import { sweepPhotos } from '../actions/photos';
import { useRuntime } from '../features/app-state/hooks';
import { HomeScreen } from '../features/home/home-screen';
import { RestPill } from '../features/timers/rest-pill';
import { ScreenToasts } from '../features/timers/screen-toasts';
import { useReducedMotion } from '../ui/motion';
import { FloatingContext } from '../ui/screen';
import { useTheme } from '../ui/theme';
import { preloadScreensAfter } from './likely-screens';
import { screens } from './screens';

const Stack = createNativeStackNavigator();

// From iOS 26, a swipe anywhere goes back, which would take a drag along a chart for one.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

const floating = (
  <>
    <ScreenToasts />
    <RestPill />
  </>
);

export function Navigator(): ReactNode {
  const runtime = useRuntime();
  const { state, services } = runtime;
  const { dark, colours } = useTheme();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const base = dark ? DarkTheme : DefaultTheme;
  const [initialState] = useState(() => ({
    routes: [
      { name: 'Home' },
      ...(state.getState().activeSession ? [{ name: 'ActiveSession' }] : []),
    ],
  }));

  return (
    <FloatingContext value={floating}>
      <NavigationContainer
        initialState={initialState}
        theme={{ ...base, colors: { ...base.colors, background: colours.ground } }}
        documentTitle={{ enabled: false }}
        onReady={() => {
          services.hideSplash();
          void preloadScreensAfter(initialState.routes.at(-1)?.name).then(() =>
            sweepPhotos(runtime),
          );
        }}
        onStateChange={(stack) => void preloadScreensAfter(stack?.routes.at(-1)?.name)}
      >
        <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
          <Stack.Screen name="Home" component={HomeScreen} />
          {[...screens].map(([name, { Route }]) => (
            <Stack.Screen key={name} name={name} component={Route} />
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </FloatingContext>
  );
}
