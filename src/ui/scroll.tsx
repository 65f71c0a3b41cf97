import {
  createContext,
  use,
  useCallback,
  useRef,
  type ComponentProps,
  type ComponentRef,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { KeyboardMayCover } from './keyboard-may-cover';
import { useReducedMotion } from './motion';
import { provided } from './provided';
import { clearanceAt, shiftToReveal, type Span } from './reveal';
import { lastTapY } from './second-tap';
import { FLOATING_CLEARANCE, ROOMY_WIDTH, space } from './tokens';

export type ViewHandle = ComponentRef<typeof View>;

/** `headroom` is how much of what is above the view should come into sight with it. */
type Reveal = (view: ViewHandle | null, headroom?: number) => void;

const RevealContext = createContext<Reveal | null>(null);

/** Scrolls just far enough to bring a view of the enclosing `Scroll` clear of whatever floats. */
export function useReveal(): Reveal {
  return provided(use(RevealContext));
}

interface ScrollProps {
  children: ReactNode;
  /** Its rows need all the width they can get, so it gives up some margin on a narrow phone. */
  dense?: boolean;
}

/** A screen's scrolling content. */
export function Scroll({ children, dense }: ScrollProps): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const narrow = width < ROOMY_WIDTH;
  const clearance = clearanceAt(fontScale);
  const frame = useRef<ViewHandle>(null);
  const content = useRef<ViewHandle>(null);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const animated = !useReducedMotion();
  const Scroller = use(KeyboardMayCover) ? ScrollView : FieldScroller;

  const reveal = useCallback<Reveal>(
    (view, headroom = space.lg) => {
      void Promise.all([span(frame.current), span(content.current), span(view)]).then(
        ([seen, all, target]) => {
          const shift = shiftToReveal(target, seen, { headroom, clearance, fingerY: lastTapY() });
          if (shift !== 0) scroller.current?.scrollTo({ y: seen.top - all.top + shift, animated });
        },
      );
    },
    [animated, clearance],
  );

  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      <Scroller
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.track}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, dense && narrow && styles.tight]}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </Scroller>
    </View>
  );
}

function FieldScroller(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return <KeyboardAwareScrollView {...props} bottomOffset={FLOATING_CLEARANCE} />;
}

/** Never resolves for a view that has gone, which leaves nothing to scroll to. */
function span(view: ViewHandle | null): Promise<Span> {
  return new Promise((resolve) =>
    view?.measureInWindow((_x, top, _width, height) => resolve({ top, bottom: top + height })),
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  tight: { paddingHorizontal: 6 },
  // A column within a column has a browser lay out all of its cards again when one of them changes.
  track: { flexDirection: 'row', alignItems: 'flex-start' },
  content: {
    flex: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: FLOATING_CLEARANCE,
  },
});
