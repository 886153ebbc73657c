import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { withId } from '@/domain/lists';
import { emptyPlan, planOf } from '@/domain/routines';
import type { RoutineKind } from '@/domain/types';
import { useDevice } from '@/hooks/useDevice';

import { RoutineForm } from './RoutineForm';
import { useEditor } from './useEditor';

/** One kind of routine: chooses which of them the form shows, or starts a new one. */
export function RoutineTab({ route: { name: kind } }: { route: { name: RoutineKind } }): ReactElement {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const { child } = useEditor();
  const routines = child.routines.filter((routine) => routine.kind === kind);
  const [shownId, setShownId] = useState(() => routines[0]?.id ?? newId());

  const stored = withId(routines, shownId);
  const name = routines.length === 0 && kind !== 'other' ? t(`kinds.${kind}`) : t('routine.new');
  const saved = stored ? planOf(stored) : emptyPlan({ id: shownId, childId: child.id, kind, name });

  return (
    <RoutineForm
      key={shownId}
      saved={saved}
      ofKind={routines}
      onShow={(routineId) => setShownId(routineId ?? newId())}
    />
  );
}
