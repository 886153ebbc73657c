import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { MAIN_ACTION_HEIGHT } from '@/constants/layout';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';

interface MainActionProps extends TappableProps {
  icon: LucideIcon;
  /** Ignores taps after a Done. It turns green rather than grey: the child did nothing wrong. */
  deaf?: boolean;
}

/** The one big filled button of a child's screen. */
export function MainAction({ icon, deaf, children, ...rest }: MainActionProps): ReactElement {
  const { success } = useLook().palette;
  const height = MAIN_ACTION_HEIGHT[useViewport().compact ? 'compact' : 'regular'];
  return (
    <Tappable
      row
      centered
      surface="filled"
      disabled={deaf}
      style={[{ height }, deaf && [styles.heldDown, { backgroundColor: success }]]}
      {...rest}
    >
      <Icon icon={icon} tone="onAccent" size={44} bold />
      <Text size="display" tone="onAccent" maxFontSizeMultiplier={1.1}>
        {rest.label}
      </Text>
      {children}
    </Tappable>
  );
}

const styles = StyleSheet.create({ heldDown: { opacity: 1, transform: [{ scale: 0.95 }] } });
