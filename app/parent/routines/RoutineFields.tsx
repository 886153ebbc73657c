import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/ui/forms/Chips';
import { FormError } from '@/components/ui/forms/FormRow';
import { SwitchRow } from '@/components/ui/forms/SwitchRow';
import { TextRow } from '@/components/ui/forms/TextRow';
import { TimeRow } from '@/components/ui/forms/TimeRow';
import { useChoiceGap } from '@/components/ui/forms/useChoiceGap';
import { dayBit, hasWeekday, WEEKDAYS } from '@/domain/calendar';
import { TEXT_RULES } from '@/domain/input';
import { deadlineThatFits } from '@/domain/routines';
import { useFormat } from '@/hooks/useFormat';

import type { RoutineFormState } from './useRoutineForm';

export function RoutineFields({ form }: { form: RoutineFormState }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const gap = useChoiceGap(WEEKDAYS.length);
  const { control, plan, errors, change } = form;
  return (
    <>
      <TextRow control={control} name="name" label={t('common.name')} rule={TEXT_RULES.name} />
      <Box wrap role="group" aria-label={t('routine.days')} style={{ gap }}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            checked={hasWeekday(plan.days, weekday)}
            label={format.weekday(weekday)}
            caption={format.shortWeekday(weekday)}
            onPress={() => change({ days: plan.days ^ dayBit(weekday) })}
          />
        ))}
      </Box>
      <FormError message={errors.days?.message} />
      <TimeRow
        label={t('routine.starts')}
        value={plan.startTime}
        error={errors.startTime?.message}
        onChange={(startTime) => change({ startTime })}
      />
      <TimeRow
        label={t('routine.deadline')}
        value={plan.deadline}
        unset={{ text: t('routine.noDeadline'), suggestion: deadlineThatFits(plan) ?? '23:59' }}
        error={errors.deadline?.message}
        onChange={(deadline) => change({ deadline })}
      >
        {plan.deadline !== null && (
          <Button
            icon={X}
            label={t('routine.clearDeadline')}
            caption={null}
            onPress={() => change({ deadline: null })}
          />
        )}
      </TimeRow>
      <SwitchRow label={t('routine.active')} value={plan.active} onChange={(active) => change({ active })} />
    </>
  );
}
