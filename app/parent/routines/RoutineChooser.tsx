import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { EvenRow } from '@/components/ui/EvenRow';
import { Chips } from '@/components/ui/forms/Chips';
import { withId } from '@/domain/lists';
import type { RoutinePlan } from '@/domain/types';

interface RoutineChooserProps {
  routines: RoutinePlan[];
  shown: RoutinePlan;
  onShow: (routineId?: string) => unknown;
}

/** Switches between a tab's routines and adds one. It stays out of the way until the first has been filled in. */
export function RoutineChooser({ routines, shown, onShow }: RoutineChooserProps): ReactElement | null {
  const { t } = useTranslation();
  const isStored = withId(routines, shown.id) !== undefined;
  const all = isStored ? routines : [...routines, shown];
  if (all.length === 1 && shown.items.length === 0) return null;
  return (
    <EvenRow>
      <Box grow>
        <Chips
          label={t('routine.choose')}
          options={all.map((routine) => routine.id)}
          value={shown.id}
          labelOf={(id) => withId(all, id)?.name ?? ''}
          onChange={onShow}
        />
      </Box>
      {isStored && (
        <Button
          icon={Plus}
          label={t('routine.add')}
          caption={all.length === 1 ? t('routine.choose') : null}
          onPress={onShow}
        />
      )}
    </EvenRow>
  );
}
