import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { childPalette, parentPalette } from '@/constants/themes';
import type { Child } from '@/domain/types';
import { LookProvider, type Look } from '@/hooks/useLook';

/** Follows the phone's dark mode, and is dark too when it opens over a night screen. */
export function ParentLook({
  overNight,
  children,
}: PropsWithChildren<{ overNight?: boolean }>): ReactElement {
  const night = useColorScheme() === 'dark' || overNight === true;
  const look = useMemo((): Look => ({ voice: 'parent', palette: parentPalette(night) }), [night]);
  return <LookProvider value={look}>{children}</LookProvider>;
}

export function ChildLook({
  child,
  night,
  children,
}: PropsWithChildren<{ child: Child; night: boolean }>): ReactElement {
  const { themeId, gradientId } = child;
  const look = useMemo(
    (): Look => ({ voice: 'child', palette: childPalette({ themeId, gradientId }, night) }),
    [themeId, gradientId, night],
  );
  return <LookProvider value={look}>{children}</LookProvider>;
}
