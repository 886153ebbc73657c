import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/components/common/Text';
import { RADIUS, SPACE } from '@/constants/layout';
import { FADE_IN } from '@/constants/motion';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLook } from '@/hooks/useLook';
import { useToast } from '@/stores/toast';

const SHOWN_MS = { saved: 1800, saveFailed: 5000 };
const BELOW_HEADING = 72;

export function Toast(): ReactElement | null {
  const { t } = useTranslation();
  const { palette } = useLook();
  const { top } = useSafeAreaInsets();
  const toast = useToast();
  const text = toast.message && t(`common.${toast.message}`);
  useAnnouncement(text);

  useEffect(() => {
    if (!toast.message) return;
    const timeout = setTimeout(() => useToast.setState({ message: null }), SHOWN_MS[toast.message]);
    return () => clearTimeout(timeout);
  }, [toast]);

  if (!toast.message) return null;
  const backgroundColor = toast.message === 'saved' ? palette.success : palette.text;
  return (
    <Animated.View
      role="alert"
      style={[styles.toast, FADE_IN, { top: top + BELOW_HEADING, backgroundColor }]}
    >
      <Text centered strong tone="onAccent">
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: SPACE.huge,
    paddingVertical: SPACE.medium,
    borderRadius: RADIUS.parent,
    pointerEvents: 'none',
  },
});
