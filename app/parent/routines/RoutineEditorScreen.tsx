import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Moon from 'lucide-react-native/icons/moon';
import Shapes from 'lucide-react-native/icons/shapes';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { openChildPlace } from '@/app/navigation/places';
import type { ParentScreenProps } from '@/app/navigation/routes';
import { TAB_OPTIONS, TabBar } from '@/components/ui/TabBar';
import { ROUTINE_KINDS, type RoutineKind } from '@/domain/types';
import { useChild } from '@/hooks/useChild';
import { useUnsavedGuard } from '@/hooks/useUnsavedGuard';
import { confirm } from '@/stores/confirmation';

import { RoutineTab } from './RoutineTab';
import { EditorProvider, type SaveRoutine } from './useEditor';

const Tabs = createBottomTabNavigator<Record<RoutineKind, undefined>>();

const ICONS = { morning: Sun, evening: Moon, other: Shapes };

/** Each tab keeps its own unsaved form. Leaving the editor asks once for all of them. */
export function RoutineEditorScreen({ route }: ParentScreenProps<'RoutineEditor'>): ReactElement {
  const { t } = useTranslation();
  const child = useChild(route.params.childId);
  const [unsaved, setUnsaved] = useState<SaveRoutine[]>([]);
  useUnsavedGuard(unsaved.length > 0);

  const holdUnsaved = useCallback((save: SaveRoutine) => {
    setUnsaved((saves) => [...saves, save]);
    return () => setUnsaved((saves) => saves.filter((other) => other !== save));
  }, []);

  const saveFirst = (): Promise<boolean> =>
    confirm({
      title: t('routine.saveFirstTitle'),
      message: t('routine.saveFirstMessage', { name: child.name }),
      confirmLabel: t('routine.saveAndHandOver'),
      cancelLabel: t('unsaved.keepEditing'),
    });

  const handOver = async (): Promise<void> => {
    if (unsaved.length > 0 && !(await saveFirst())) return;
    for (const save of unsaved) if (!(await save())) return;
    openChildPlace({ screen: 'home', childId: child.id });
  };

  const tabs = ROUTINE_KINDS.map((kind) => ({ route: kind, label: t(`kinds.${kind}`), icon: ICONS[kind] }));
  return (
    <EditorProvider value={{ child, holdUnsaved, handOver }}>
      <Tabs.Navigator
        backBehavior="none"
        screenOptions={TAB_OPTIONS}
        tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
      >
        {ROUTINE_KINDS.map((kind) => (
          <Tabs.Screen key={kind} name={kind} component={RoutineTab} />
        ))}
      </Tabs.Navigator>
    </EditorProvider>
  );
}
