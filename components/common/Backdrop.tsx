import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Palette } from '@/constants/themes';
import { useLook } from '@/hooks/useLook';

const SLANT = { start: { x: 0, y: 0 }, end: { x: 0.25, y: 0.8 } };

type GradientProps = PropsWithChildren<{ palette: Palette; style: StyleProp<ViewStyle> }>;

export function Gradient({ palette, ...rest }: GradientProps): ReactElement {
  return <LinearGradient colors={palette.gradient} {...SLANT} {...rest} />;
}

/** Fills the display with the gradient, and keeps its content clear of the notch and the system bars. */
export function Backdrop({ children }: PropsWithChildren): ReactElement {
  const { palette } = useLook();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right };
  return (
    <Gradient palette={palette} style={[styles.fill, insets]}>
      {children}
    </Gradient>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: 'hidden' } });
