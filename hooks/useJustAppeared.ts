import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { DOUBLE_TAP_MS } from '@/constants/motion';

/** True for a moment each time the screen appears, so that the rest of a double tap can't fall through to it. */
export function useJustAppeared(milliseconds: number = DOUBLE_TAP_MS): boolean {
  const focused = useIsFocused();
  const [settled, setSettled] = useState(false);

  useEffect(() => {
    const settling = setTimeout(() => setSettled(focused), focused ? milliseconds : 0);
    return () => clearTimeout(settling);
  }, [focused, milliseconds]);

  return !settled;
}
