import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps } from 'react-native';

import { TARGET } from '@/constants/layout';
import { useLook } from '@/hooks/useLook';
import { useNoteTouch } from '@/hooks/useNoteTouch';

import { useBoxStyle, type BoxStyleProps } from './Box';

export interface TappableProps extends BoxStyleProps, Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  label: string;
  onPress: () => unknown;
  /** Ignores taps for a moment, without greying out as `disabled` does. */
  deaf?: boolean;
  children?: ReactNode;
}

/** A box that can be tapped: large enough for its user, labelled, and visibly pressed. */
export function Tappable({ label, onPress, deaf, disabled, ...props }: TappableProps): ReactElement {
  const target = TARGET[useLook().voice];
  const noteTouch = useNoteTouch();
  const [style, rest] = useBoxStyle(props);
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled || deaf}
      onPress={() => {
        noteTouch?.();
        onPress();
      }}
      style={({ pressed }) => [
        { minWidth: target, minHeight: target },
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.75, transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.5 },
});
