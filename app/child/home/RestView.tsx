import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openChildPlace } from '@/app/navigation/places';
import { Art } from '@/components/art/Art';
import { KIND_PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { FillingScene } from '@/components/ui/FillingScene';
import { PageBody } from '@/components/ui/Page';
import { RowText } from '@/components/ui/RowText';
import { Tick } from '@/components/ui/Tick';
import { SPACE } from '@/constants/layout';
import { isCelebrated, nextRun, runToPlay, type Agenda } from '@/domain/agenda';
import { dateAt, shiftDate, weekdayOf } from '@/domain/calendar';
import { runningStep } from '@/domain/runs';
import type { Profile, Run } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { capitalised, useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';

function NextStart({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateAt(useFamily().readAt);
  const nearDays = { [today]: t('home.today'), [shiftDate(today, 1)]: t('home.tomorrow') };
  const day = nearDays[run.date] ?? capitalised(format.weekday(weekdayOf(run.date)));
  return (
    <Box row grow surface="tint" padding="small" gap="medium" style={styles.next}>
      <Art drawing={KIND_PICTURES[run.kind]} size={40} />
      <RowText title={`${day} ${format.time(run.startsAt)}`} detail={run.name} />
    </Box>
  );
}

/** Leads back to Routine Done, whose lock can still undo a last step that was tapped by mistake. */
function FinishedBadge({ run }: { run: Run }): ReactElement {
  const { t } = useTranslation();
  return (
    <Tappable
      centered
      surface="tint"
      label={t('home.finishedStep', { name: run.name })}
      onPress={() => openChildPlace({ screen: 'player', childId: run.childId, runId: run.id })}
    >
      <Art drawing={KIND_PICTURES[run.kind]} size={40} />
      <Tick size={24} />
    </Tappable>
  );
}

interface RestViewProps {
  child: Profile;
  rest: Agenda['rest'];
  offers: ReactElement[];
}

/** Child Home outside routine times. */
export function RestView({ child, rest, offers }: RestViewProps): ReactElement {
  const { t } = useTranslation();
  const family = useFamily();
  const { compact } = useViewport();
  const { night } = useLook().palette;
  // A kite would tell a child who can't read to go and play, with a step waiting or in the night.
  const offered = runToPlay(child, family);
  const waitingStep = offered && runningStep(offered);
  const restScene = rest === 'freeTime' && night ? 'goodnight' : rest;
  const next = nextRun(child, family.readAt);
  const finished = child.runs.filter((run) => isCelebrated(run, child, family));
  return (
    <PageBody>
      <FillingScene
        sceneKey={waitingStep?.animationKey ?? restScene}
        animal={child.animal}
        moving={offers.length === 0}
      />
      <Box padding={compact ? 'none' : 'medium'} gap="tiny">
        <Text centered role="heading" size={compact ? 'title' : 'display'}>
          {t(`home.${rest}`)}
        </Text>
        {rest === 'noRoutine' && (
          <Text centered tone="muted">
            {t('home.askGrownUp')}
          </Text>
        )}
      </Box>
      {offers}
      <EvenRow>
        {finished.map((run) => (
          <FinishedBadge key={run.id} run={run} />
        ))}
        {next && <NextStart run={next} />}
      </EvenRow>
    </PageBody>
  );
}

const styles = StyleSheet.create({ next: { paddingHorizontal: SPACE.large } });
