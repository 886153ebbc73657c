import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';

const SIDE_BY_SIDE = 3;

/** Stars to count. More than three overlap, so that they never take more room than three. */
export function Stars({ count, size }: { count: number; size: number }): ReactElement {
  const overlap = count > SIDE_BY_SIDE ? (size * (count - SIDE_BY_SIDE)) / (count - 1) : 0;
  return (
    <View style={[styles.row, { paddingLeft: overlap }]}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={{ marginLeft: -overlap }}>
          <Art drawing={PICTURES.star} size={size} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
