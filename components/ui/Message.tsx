import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Art, type Drawing } from '@/components/art/Art';
import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { useLook } from '@/hooks/useLook';

export interface MessageProps {
  picture: Drawing;
  title: string;
  text: string;
}

/** A picture, a heading and what to do next: for an empty list, a question or a failure. */
export function Message({ picture, title, text }: MessageProps): ReactElement {
  const { voice } = useLook();
  return (
    <Box centered gap="medium" padding="large" style={styles.message}>
      <Art drawing={picture} size={96} />
      <Text centered role="heading" size="title" strong={voice === 'parent'}>
        {title}
      </Text>
      <Text centered tone="muted" style={styles.text}>
        {text}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({ message: { flexGrow: 1 }, text: { maxWidth: 420 } });
