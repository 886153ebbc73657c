import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Box } from '@/components/common/Box';
import { MAX_CONTENT_WIDTH, SPACE } from '@/constants/layout';

/** A screen's column: padded, no wider than reads well unless it is `full`, and above the keyboard. */
export function Page({ full, children }: PropsWithChildren<{ full?: boolean }>): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.column, !full && styles.narrow]}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        <Box grow padding="medium">
          {children}
        </Box>
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageBodyProps {
  centered?: boolean;
  ref?: Ref<ScrollView>;
}

/** The part of a page that scrolls, between its heading and its actions. */
export function PageBody({ centered, ...rest }: PropsWithChildren<PageBodyProps>): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      style={styles.fill}
      contentContainerStyle={[styles.body, centered && styles.centered]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', alignSelf: 'center' },
  narrow: { maxWidth: MAX_CONTENT_WIDTH },
  body: { flexGrow: 1, gap: SPACE.small },
  centered: { justifyContent: 'center', gap: SPACE.large },
});
