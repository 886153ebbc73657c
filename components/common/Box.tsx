import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/layout';
import type { Palette } from '@/constants/themes';
import { useLook } from '@/hooks/useLook';

const SURFACES = {
  tint: ({ tint }) => ({ backgroundColor: tint }),
  card: ({ card }) => ({ backgroundColor: card }),
  outline: ({ accent }) => ({ borderWidth: 1, borderColor: accent }),
  filled: ({ accent }) => ({ backgroundColor: accent }),
  highlight: ({ card, accent }) => ({ backgroundColor: card, borderWidth: 3, borderColor: accent }),
  danger: ({ danger }) => ({ borderWidth: 1, borderColor: danger }),
} satisfies Record<string, (palette: Palette) => ViewStyle>;

export interface BoxStyleProps {
  surface?: keyof typeof SURFACES;
  row?: boolean;
  wrap?: boolean;
  centered?: boolean;
  grow?: boolean;
  gap?: keyof typeof SPACE;
  padding?: keyof typeof SPACE;
  style?: StyleProp<ViewStyle>;
}

/** Turns the kit's layout and surface props into a style, and hands the other props back. */
export function useBoxStyle<Props extends BoxStyleProps>(
  props: Props,
): [StyleProp<ViewStyle>, Omit<Props, keyof BoxStyleProps>] {
  const { surface, row, wrap, centered, grow, gap = 'small', padding, style, ...rest } = props;
  const { voice, palette } = useLook();
  const combined = [
    { gap: SPACE[gap] },
    padding && { padding: SPACE[padding] },
    surface && { borderRadius: RADIUS[voice], ...SURFACES[surface](palette) },
    row && styles.row,
    wrap && styles.wrap,
    centered && styles.centered,
    grow && styles.grow,
    style,
  ];
  return [combined, rest];
}

export function Box(props: BoxStyleProps & ViewProps): ReactElement {
  const [style, rest] = useBoxStyle(props);
  return <View style={style} {...rest} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexDirection: 'row', flexWrap: 'wrap' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  grow: { flex: 1 },
});
