import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { remindersFor, soonestReminders } from '@/domain/reminders';
import { deadlineThatFits, outlookOf } from '@/domain/routines';
import { isPlayable, isStarted } from '@/domain/runs';
import { useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { useReminderHealth } from '@/stores/reminderHealth';

import { useEditor } from './useEditor';
import type { RoutineFormState } from './useRoutineForm';

/** Only a reminder that will really ring is promised: not one for unsaved changes, or without permission. */
function useReminderNote({ saved, unsaved }: RoutineFormState): string | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { child } = useEditor();
  const { settings, readAt } = useFamily();
  const granted = useReminderHealth() === 'granted';
  const [next] = soonestReminders(remindersFor([saved], settings.leadMinutes), 1, readAt);

  if (unsaved) return t('routine.notSaved');
  if (child.paused) return t('routine.pausedNote', { name: child.name });
  if (!granted || !next) return null;
  return t('routine.nextReminder', { day: format.weekday(next.weekday), time: format.time(next.fireTime) });
}

/** When the routine ends, what that means for the bonus and the cutoff, and when it next rings. */
export function RoutineSummary({ form }: { form: RoutineFormState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const reminderNote = useReminderNote(form);
  const { plan, change } = form;
  const { endTime, cutoffTime, spareMinutes } = outlookOf(plan);
  const { readAt } = useFamily();
  const underWay = useEditor().child.runs.some(
    (run) => run.routineId === plan.id && isStarted(run) && isPlayable(run, readAt),
  );
  const fitting = deadlineThatFits(plan);
  const overruns = spareMinutes < 0;
  const ending = plan.deadline ? 'endsWithSpare' : 'endsWithBonus';
  const facts = { time: format.time(endTime), cutoff: format.time(cutoffTime), minutes: spareMinutes };

  return (
    <Box surface={overruns ? 'highlight' : 'card'} padding="small" gap="tiny" aria-live="polite">
      <Text strong>{t(`routine.${overruns ? 'endsTooLate' : ending}`, facts)}</Text>
      {overruns &&
        (fitting ? (
          <Button
            label={t('routine.useDeadline', { time: format.time(fitting) })}
            onPress={() => change({ deadline: fitting })}
          />
        ) : (
          <Text size="caption">{t('routine.pastMidnight')}</Text>
        ))}
      {underWay && <Text size="caption">{t('routine.underWay')}</Text>}
      {reminderNote !== null && <Text size="caption">{reminderNote}</Text>}
    </Box>
  );
}
