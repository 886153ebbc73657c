import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useLook } from '@/hooks/useLook';

import type { TextTone } from './Text';

interface IconProps {
  icon: LucideIcon;
  tone?: TextTone;
  size?: number;
  bold?: boolean;
}

export function Icon({ icon: Glyph, tone = 'accent', size = 20, bold }: IconProps): ReactElement {
  const { palette } = useLook();
  return (
    <View aria-hidden>
      <Glyph color={palette[tone]} size={size} strokeWidth={bold ? 3 : 1.75} />
    </View>
  );
}
