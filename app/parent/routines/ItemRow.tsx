import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Sortable from 'react-native-sortables';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { ActivityLine } from '@/components/ui/ActivityLine';
import { RowText } from '@/components/ui/RowText';
import { SPACE, TARGET } from '@/constants/layout';
import type { Animal } from '@/domain/catalog';
import type { ActivityFace, RoutineItem, WallTime } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';

interface ItemRowProps {
  item: RoutineItem;
  activity: ActivityFace;
  animal: Animal;
  startTime: WallTime;
  /** Shows buttons for moving and removing, in place of the handle for dragging. */
  arranging: boolean;
  first: boolean;
  last: boolean;
  onEdit: () => void;
  onMove: (places: number) => void;
  onRemove: () => void;
}

export function ItemRow(props: ItemRowProps): ReactElement {
  const { item, activity, animal, startTime, arranging, first, last, onEdit, onMove, onRemove } = props;
  const { t } = useTranslation();
  const { gradient } = useLook().palette;
  const { name } = activity;
  const detail = `${useFormat().time(startTime)} · ${t('common.minutes', { minutes: item.minutes })}`;

  if (arranging) {
    return (
      <Box row surface="tint" gap="tiny" padding="tiny" style={styles.arranging}>
        <RowText title={name} detail={detail} />
        <Button
          icon={ArrowUp}
          caption={null}
          disabled={first}
          label={t('routine.moveUp', { name })}
          onPress={() => onMove(-1)}
        />
        <Button
          icon={ArrowDown}
          caption={null}
          disabled={last}
          label={t('routine.moveDown', { name })}
          onPress={() => onMove(1)}
        />
        <Button
          surface="danger"
          icon={Trash}
          caption={null}
          label={t('routine.removeItem', { name })}
          onPress={onRemove}
        />
      </Box>
    );
  }
  return (
    // Opaque beneath the tint, or a row would show through the one that is dragged over it.
    <Box surface="tint" style={{ backgroundColor: gradient[1] }}>
      <Box row surface="tint" gap="none">
        <Sortable.Handle>
          <Box centered testID="drag-handle" style={styles.handle}>
            <Icon icon={GripVertical} tone="text" />
          </Box>
        </Sortable.Handle>
        <Tappable
          row
          grow
          padding="tiny"
          label={t('common.editNamed', { name })}
          accessibilityHint={detail}
          onPress={onEdit}
          style={styles.line}
        >
          <ActivityLine activity={activity} animal={animal} detail={detail} stars={item.stars} />
          <Icon icon={ChevronRight} tone="text" />
        </Tappable>
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  arranging: { paddingLeft: SPACE.small },
  handle: { width: TARGET.parent, height: TARGET.parent + SPACE.small },
  line: { paddingLeft: 0 },
});
