import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { MAIN_ACTION_HEIGHT } from '@/constants/layout';
import { DOUBLE_TAP_MS } from '@/constants/motion';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';

interface MainActionProps extends TappableProps {
  icon: LucideIcon;
  /** Green and held down, to show that the tap was taken. */
  accepted?: boolean;
}

/** The one big filled button of a child's screen. Once deaf, it stays so for as long as it is being mashed. */
export function MainAction({ icon, deaf, accepted, children, ...rest }: MainActionProps): ReactElement {
  const { success } = useLook().palette;
  const height = MAIN_ACTION_HEIGHT[useViewport().compact ? 'compact' : 'regular'];
  const [ignoredTaps, setIgnoredTaps] = useState(0);
  const ignoring = deaf === true || ignoredTaps > 0;

  useEffect(() => {
    if (ignoredTaps === 0) return;
    const lull = setTimeout(() => setIgnoredTaps(0), DOUBLE_TAP_MS);
    return () => clearTimeout(lull);
  }, [ignoredTaps]);

  return (
    <View>
      <Tappable
        row
        centered
        surface="filled"
        deaf={ignoring}
        style={[{ height }, accepted && [styles.heldDown, { backgroundColor: success }]]}
        {...rest}
      >
        <Icon icon={icon} tone="onAccent" size={44} bold />
        <Text size="display" tone="onAccent" maxFontSizeMultiplier={1.1}>
          {rest.label}
        </Text>
        {children}
      </Tappable>
      {ignoring && (
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderGrant={() => setIgnoredTaps((taps) => taps + 1)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heldDown: { transform: [{ scale: 0.95 }] },
});
