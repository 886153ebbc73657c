import { useIsFocused, useNavigation } from '@react-navigation/native';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type ScrollView } from 'react-native';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import type { ParentNavigation } from '@/app/navigation/routes';
import { Button } from '@/components/common/Button';
import { SPACE } from '@/constants/layout';
import type { Animal } from '@/domain/catalog';
import { moved, withId } from '@/domain/lists';
import { itemStartTimes } from '@/domain/routines';
import type { ActivityTemplate, RoutineItem, RoutinePlan } from '@/domain/types';

import { ItemRow } from './ItemRow';

interface ItemListProps extends Pick<RoutinePlan, 'childId' | 'items' | 'startTime'> {
  routineId: string;
  animal: Animal;
  library: ActivityTemplate[];
  setItems: (items: RoutineItem[]) => void;
  /** Scrolls along when an item is dragged to its edge. */
  scroller: AnimatedRef<ScrollView>;
}

export const ItemList = memo(function ItemList(props: ItemListProps): ReactElement {
  const { childId, routineId, items, startTime, animal, library, setItems, scroller } = props;
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const focused = useIsFocused();
  const [arranging, setArranging] = useState(false);
  const startTimes = itemStartTimes({ startTime, items });
  const forRoutine = { childId, routineId };

  return (
    <>
      {items.length > 0 && (
        <Sortable.Grid
          // On iOS its gestures are lost while another screen covers it.
          key={String(Platform.OS === 'ios' && focused)}
          customHandle
          data={items}
          rowGap={SPACE.tiny}
          overDrag="vertical"
          activeItemScale={1.02}
          // The handle is only for dragging, so however fast the finger sets off, it is a drag.
          dragActivationDelay={0}
          dragActivationFailOffset={Infinity}
          itemEntering={null}
          itemExiting={null}
          scrollableRef={scroller}
          onDragEnd={({ data }) => setItems(data)}
          renderItem={({ item, index }) => {
            const activity = withId(library, item.templateId);
            return (
              activity && (
                <ItemRow
                  item={item}
                  activity={activity}
                  animal={animal}
                  startTime={startTimes[index] ?? startTime}
                  arranging={arranging}
                  onEdit={() => navigation.navigate('ActivityEditor', { ...forRoutine, item })}
                  first={index === 0}
                  last={index === items.length - 1}
                  onMove={(places) => setItems(moved(items, index, index + places))}
                  onRemove={() => setItems(items.filter((other) => other.id !== item.id))}
                />
              )
            );
          }}
        />
      )}
      <Button
        icon={Plus}
        label={t('routine.addActivity')}
        onPress={() => navigation.navigate('Library', forRoutine)}
      />
      {items.length > 0 && (
        <Button
          icon={arranging ? Check : ArrowUpDown}
          label={t(arranging ? 'routine.stopArranging' : 'routine.arrange')}
          onPress={() => setArranging(!arranging)}
        />
      )}
    </>
  );
});
