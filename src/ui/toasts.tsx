import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { announce } from './announce';
import { Button } from './button';
import { Entrance } from './entrance';
import { Icon, type IconShape } from './icon';
import { Stack } from './layout';
import { provided } from './provided';
import { Text } from './text';
import { themedStyles } from './theme';
import { radius, ROOMY_WIDTH, space } from './tokens';

export interface Toast {
  title: string;
  detail?: string;
  /** Two short lines at most. Where width is scarce, they take the place of a long detail. */
  brief?: string;
  icon?: IconShape;
  tone?: 'text' | 'record' | 'danger';
  action?: { label: string; onPress: () => unknown };
}

interface Toasts {
  current: (Toast & { withdraw: () => void; isNew: () => boolean }) | null;
  /** Replaces the toast that is showing. Returns a way to withdraw it early. */
  show: (toast: Toast) => () => void;
}

const READING_MS = 4500;
const DECIDING_MS = 8000;
const NEW_FOR_MS = 1000;
const SETTLING_MS = 100;

const ToastsContext = createContext<StoreApi<Toasts> | null>(null);

function createToasts(): StoreApi<Toasts> {
  return createStore<Toasts>((set, get) => ({
    current: null,
    show(toast) {
      const withdraw = (): void => {
        clearTimeout(timer);
        if (get().current?.withdraw === withdraw) set({ current: null });
      };
      const timer = setTimeout(withdraw, toast.action ? DECIDING_MS : READING_MS);
      get().current?.withdraw();
      const shownAt = performance.now();
      const isNew = (): boolean => performance.now() - shownAt < NEW_FOR_MS;
      set({ current: { ...toast, withdraw, isNew } });
      announce(`${toast.title}. ${toast.detail ?? ''}`);
      return withdraw;
    },
  }));
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toasts] = useState(createToasts);
  useEffect(() => () => toasts.getState().current?.withdraw(), [toasts]);
  return <ToastsContext value={toasts}>{children}</ToastsContext>;
}

export function useToast(): Toasts['show'] {
  return provided(use(ToastsContext)).getState().show;
}

/** For when whatever the toast speaks of is over. */
export function useClearToast(): () => void {
  const toasts = provided(use(ToastsContext));
  return () => toasts.getState().current?.withdraw();
}

/** Where the toast appears. Touches pass through it, except on its button. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const { current } = useStore(provided(use(ToastsContext)));

  // A live region speaks only of changes, so one that appears together with its toast starts empty.
  const [settled, setSettled] = useState(() => !current?.isNew());
  useEffect(() => {
    if (settled) return;
    const timer = setTimeout(() => setSettled(true), SETTLING_MS);
    return () => clearTimeout(timer);
  }, [settled]);
  const toast = settled && current;

  return (
    <View role="status" style={styles.outlet}>
      {toast && (
        <Entrance style={[styles.toast, toast.tone === 'record' && styles.record]}>
          {toast.icon && <Icon shape={toast.icon} tone={toast.tone} />}
          <Words toast={toast} />
          {toast.action && (
            <Button
              small
              kind="quiet"
              tone="accentInk"
              label={toast.action.label}
              onPress={() => {
                toast.withdraw();
                return toast.action?.onPress();
              }}
            />
          )}
        </Entrance>
      )}
    </View>
  );
}

function Words({ toast }: { toast: Toast }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const brief = width / fontScale < ROOMY_WIDTH ? toast.brief : undefined;
  const detail = brief ?? toast.detail;
  return (
    <Stack grow style={useStyles().words}>
      <Text variant="label" tone={toast.tone} numberOfLines={brief ? 1 : undefined}>
        {toast.title}
      </Text>
      {!!detail && (
        <Text variant="detail" numberOfLines={brief ? 2 : undefined}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const useStyles = themedStyles((colours) => ({
  outlet: { alignSelf: 'stretch', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.raised,
    boxShadow: colours.shadow,
    pointerEvents: 'box-none',
  },
  record: { backgroundColor: colours.recordSoft, borderColor: colours.record },
  words: { paddingVertical: space.md, pointerEvents: 'none' },
}));
