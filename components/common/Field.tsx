import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACE, TARGET } from '@/constants/layout';
import { FONTS, MAX_FONT_SCALE, TEXT_SIZES } from '@/constants/type';
import { useLook } from '@/hooks/useLook';
import { useNoteTouch } from '@/hooks/useNoteTouch';

export interface FieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

export function Field({ label, invalid, ...rest }: FieldProps): ReactElement {
  const { palette } = useLook();
  const noteTouch = useNoteTouch();
  return (
    <TextInput
      aria-label={label}
      onChange={() => noteTouch?.()}
      autoComplete="off"
      maxFontSizeMultiplier={MAX_FONT_SCALE.parent}
      keyboardAppearance={palette.night ? 'dark' : 'light'}
      placeholderTextColor={palette.muted}
      style={[styles.field, { color: palette.text, borderColor: invalid ? palette.danger : palette.accent }]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET.parent,
    paddingHorizontal: SPACE.medium,
    borderWidth: 1,
    borderRadius: RADIUS.parent,
    fontFamily: FONTS.parent,
    fontSize: TEXT_SIZES.parent.body,
  },
});
