import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/layout';
import { SCRIM } from '@/constants/themes';
import { useLook } from '@/hooks/useLook';

import { Gradient } from './Backdrop';
import { Text } from './Text';

type DialogProps = PropsWithChildren<{ label: string; onClose: () => void }>;

/** Open for as long as it is mounted. */
export function Dialog({ label, onClose, children }: DialogProps): ReactElement {
  const { palette } = useLook();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.area,
            { paddingTop: top + SPACE.large, paddingBottom: bottom + SPACE.large },
          ]}
        >
          <Gradient palette={palette} style={[styles.panel, { borderColor: palette.accent }]}>
            <Text role="heading" size="title" strong>
              {label}
            </Text>
            {children}
          </Gradient>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: SCRIM },
  area: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.large },
  panel: {
    width: '100%',
    maxWidth: 400,
    padding: SPACE.large,
    gap: SPACE.medium,
    borderWidth: 1,
    borderRadius: RADIUS.parent,
  },
});
