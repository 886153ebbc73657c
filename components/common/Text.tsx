import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { FONTS, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/type';
import { useLook } from '@/hooks/useLook';

export type TextTone = 'text' | 'muted' | 'accent' | 'onAccent' | 'overtime' | 'danger';

interface TextProps extends NativeTextProps {
  size?: keyof typeof TEXT_SIZES.child;
  tone?: TextTone;
  /** Bold Oxanium: emphasis for parents, and numerals for everyone. */
  strong?: boolean;
  centered?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
}

export function Text({
  size = 'body',
  tone = 'text',
  strong,
  centered,
  grow,
  style,
  ...rest
}: TextProps): ReactElement {
  const { voice, palette } = useLook();
  const face = { fontFamily: FONTS[strong ? 'strong' : voice], fontSize: TEXT_SIZES[voice][size] };
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[voice]}
      style={[
        styles.text,
        face,
        { color: palette[tone] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Left also for a name in a right-to-left script, since every language of the app reads left to right.
  text: { maxWidth: '100%', textAlign: 'left', writingDirection: 'ltr' },
  centered: { textAlign: 'center' },
  grow: { flex: 1, minWidth: 0 },
});
