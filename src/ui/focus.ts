import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { ViewHandle } from './scroll';

let lastPressed: ViewHandle | undefined;

export function notePressed(control: ViewHandle): void {
  lastPressed = control;
}

/** A field that has taken the focus keeps it. */
export function noteFieldFocused(): void {
  lastPressed = undefined;
}

/**
 * Gives the ref for a screen's title. A screen reader or keyboard starts there when the screen
 * opens, and returns to the control that led away from it. At launch, the system decides.
 */
export function useFocusOnArrival(): RefObject<ViewHandle | null> {
  const navigation = useNavigation();
  const title = useRef<ViewHandle>(null);

  useEffect(() => {
    let leftBy: ViewHandle | undefined;
    let frame = 0;

    function arrive(): void {
      const cause = lastPressed;
      if (!cause) return;
      cancelAnimationFrame(frame);
      frame = requestAnimationFrame(() => {
        const target = leftBy?.isConnected ? leftBy : title.current;
        if (target && lastPressed === cause)
          AccessibilityInfo.sendAccessibilityEvent(target, 'focus');
      });
    }

    if (navigation.isFocused()) arrive();
    const listeners = [
      navigation.addListener('focus', arrive),
      navigation.addListener('blur', () => (leftBy = lastPressed)),
    ];
    return () => {
      cancelAnimationFrame(frame);
      for (const remove of listeners) remove();
    };
  }, [navigation]);

  return title;
}
