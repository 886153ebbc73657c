import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Art, type Drawing } from '@/components/art/Art';
import { SPACE } from '@/constants/layout';
import { useLook } from '@/hooks/useLook';

import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const TONES = { filled: 'onAccent', outline: 'accent', danger: 'danger' } as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  surface?: keyof typeof TONES;
  icon?: LucideIcon;
  picture?: Drawing;
  /** The words on the button, where they are fewer than its label. Null leaves only the icon. */
  caption?: string | null;
  /** Small words under the icon, for a grid of buttons. */
  stacked?: boolean;
}

export function Button({
  surface = 'outline',
  icon,
  picture,
  caption,
  stacked,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const forChild = useLook().voice === 'child';
  const tone = TONES[surface];
  return (
    <Tappable
      row={!stacked}
      centered
      gap={stacked ? 'tiny' : 'small'}
      surface={surface}
      style={[styles.button, style]}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone} size={forChild ? 30 : 20} />}
      {picture && <Art drawing={picture} size={32} />}
      {caption !== null && (
        <Text
          centered
          size={stacked ? 'caption' : 'body'}
          strong={!forChild}
          tone={tone}
          style={styles.caption}
        >
          {caption ?? rest.label}
        </Text>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: SPACE.small, paddingVertical: SPACE.tiny },
  caption: { flexShrink: 1 },
});
