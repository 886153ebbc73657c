import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Palette from 'lucide-react-native/icons/palette';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import type { ParentNavigation } from '@/app/navigation/routes';
import type { ButtonProps } from '@/components/common/Button';
import type { Profile } from '@/domain/types';
import { usePerform } from '@/hooks/usePerform';
import { deleteChild, setDayOff, setPaused } from '@/services/children';
import { confirm } from '@/stores/confirmation';

type ChildAction = Pick<ButtonProps, 'icon' | 'surface' | 'onPress'> & { caption: string };

/** What a parent can do from a child's card. */
export function useChildActions(child: Profile, dayOff: boolean): ChildAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<ParentNavigation>();
  const perform = usePerform();
  const { id: childId, name } = child;

  const confirmed =
    (action: 'dayOff' | 'pause' | 'delete', act: () => Promise<unknown>) => async (): Promise<void> => {
      const question = {
        title: t(`children.${action}Title`, { name }),
        message: t(`children.${action}Message`),
        confirmLabel: t(action === 'delete' ? 'common.delete' : `children.${action}Confirm`),
        destructive: action === 'delete',
      };
      if (await confirm(question)) await act();
    };

  return [
    {
      caption: t('children.routines'),
      icon: ListChecks,
      surface: 'filled',
      onPress: () => navigation.navigate('RoutineEditor', { childId }),
    },
    {
      caption: t('children.appearance'),
      icon: Palette,
      onPress: () => navigation.navigate('Appearance', { childId }),
    },
    {
      caption: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('ChildEditor', { childId }),
    },
    dayOff
      ? {
          caption: t('children.endDayOff'),
          icon: CalendarCheck,
          onPress: () => perform(setDayOff, childId, false),
        }
      : {
          caption: t('children.dayOff'),
          icon: CalendarOff,
          onPress: confirmed('dayOff', () => perform(setDayOff, childId, true)),
        },
    child.paused
      ? { caption: t('children.resume'), icon: Play, onPress: () => perform(setPaused, childId, false) }
      : {
          caption: t('children.pause'),
          icon: Pause,
          onPress: confirmed('pause', () => perform(setPaused, childId, true)),
        },
    {
      caption: t('common.delete'),
      icon: Trash,
      surface: 'danger',
      onPress: confirmed('delete', () => perform(deleteChild, childId)),
    },
  ];
}
