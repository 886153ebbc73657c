import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { SPACE } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FormError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" tone="danger" size="caption" strong>
      {message}
    </Text>
  );
}

/** A tinted label beside outlined controls, with their error beneath. */
export function FormRow({
  label,
  error,
  children,
}: PropsWithChildren<{ label: string; error?: string }>): ReactElement {
  return (
    <Box gap="tiny">
      <EvenRow>
        {/* The control carries the label for screen readers. */}
        <Box aria-hidden surface="tint" style={styles.label}>
          <Text size="caption" strong>
            {label}
          </Text>
        </Box>
        {children}
      </EvenRow>
      <FormError message={error} />
    </Box>
  );
}

const styles = StyleSheet.create({
  label: {
    width: '34%',
    justifyContent: 'center',
    paddingHorizontal: SPACE.small,
    paddingVertical: SPACE.tiny,
  },
});
