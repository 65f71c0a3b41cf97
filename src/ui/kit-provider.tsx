import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, Platform, StatusBar, useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { MotionProvider } from './motion';
import { createSheets, SheetsContext } from './sheets/sheets';
import { darkTheme, lightTheme, ThemeContext } from './theme';
import { ToastProvider } from './toasts';

/** All that the kit's components need above them. */
export function KitProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'light' ? lightTheme : darkTheme;
  const [sheets] = useState(createSheets);
  // Android's Back hides the keyboard and leaves its field focused, still showing a draft.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const hiding = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => hiding.remove();
  }, []);
  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider preload={false}>
          <MotionProvider>
            <SheetsContext value={sheets}>
              <ToastProvider>{children}</ToastProvider>
            </SheetsContext>
          </MotionProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </ThemeContext>
  );
}
