import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useReducedMotion } from './motion';

const RISE = 24;

/** Rises into place when it appears. It can be read from the first frame. */
export function Entrance({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  const reduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(reduced ? 0 : RISE));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      easing: Easing.out(Easing.poly(3)),
      // A natively driven transform can leave the touch targets inside it where they started.
      useNativeDriver: false,
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);
  return <Animated.View style={[style, { transform: [{ translateY }] }]}>{children}</Animated.View>;
}
