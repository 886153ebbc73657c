import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Art, type Drawing } from '@/components/art/Art';
import { KIND_PICTURES, PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { Donut } from '@/components/ui/Donut';
import { Message } from '@/components/ui/Message';
import { RowText } from '@/components/ui/RowText';
import { Section } from '@/components/ui/Section';
import { shareOf, type ActivityAverage, type Rate, type Report } from '@/domain/reports';
import { clockText } from '@/domain/timer';
import { useFormat } from '@/hooks/useFormat';

import { CompletionChart } from './CompletionChart';

function RateFigure({ title, rate }: { title: string; rate: Rate }): ReactElement {
  const { t } = useTranslation();
  const counts = t('reports.outOf', { part: rate.count, total: rate.total });
  return (
    <Figure row grow label={`${title}: ${useFormat().percent(shareOf(rate))}, ${counts}`}>
      <Donut share={shareOf(rate)} />
      <RowText title={counts} detail={title} />
    </Figure>
  );
}

function RoutineRates({ latest, completion, onTime }: Report['routines'][number]): ReactElement {
  const { t } = useTranslation();
  return (
    <Box surface="tint" padding="small" role="group" aria-label={latest.name}>
      <Box row>
        <Art drawing={KIND_PICTURES[latest.kind]} size={22} />
        <Text grow strong>
          {latest.name}
        </Text>
      </Box>
      <Box row gap="none">
        <RateFigure title={t('reports.completed')} rate={completion} />
        <RateFigure title={t('reports.onTime')} rate={onTime} />
      </Box>
    </Box>
  );
}

function ActivityTime({ name, averageSeconds, plannedSeconds, timesDone }: ActivityAverage): ReactElement {
  const { t } = useTranslation();
  const times = t('reports.average', {
    average: clockText(averageSeconds),
    planned: clockText(plannedSeconds),
  });
  const over = averageSeconds - plannedSeconds;
  return (
    <Box surface="tint" padding="small" gap="tiny" role="group" aria-label={name}>
      <Box row>
        <RowText title={name} detail={`${times} · ${timesDone}×`} />
        {over > 0 && <Text strong>{`+${clockText(over)}`}</Text>}
      </Box>
      <Box row gap="tiny">
        <ProgressBar share={averageSeconds / plannedSeconds} />
        <ProgressBar share={Math.max(0, over) / plannedSeconds} tone="overtimeFill" />
      </Box>
    </Box>
  );
}

function StarTotal({
  picture,
  title,
  total,
}: {
  picture: Drawing;
  title: string;
  total: number;
}): ReactElement {
  return (
    <Figure row grow surface="tint" padding="small" label={`${title}: ${total}`}>
      <Art drawing={picture} size={32} />
      <RowText title={String(total)} detail={title} />
    </Figure>
  );
}

export const ReportSections = memo(function ReportSections({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const { completion, days, routines, activities, stars } = report;
  const hasRuns = completion.total + activities.length > 0;
  return (
    <>
      {(hasRuns || stars.earned + stars.spent > 0) && (
        <EvenRow>
          <StarTotal picture={PICTURES.star} title={t('reports.earned')} total={stars.earned} />
          <StarTotal picture={PICTURES.gift} title={t('reports.spent')} total={stars.spent} />
        </EvenRow>
      )}
      {!hasRuns && (
        <Message picture={PICTURES.chart} title={t('reports.empty')} text={t('reports.emptyHint')} />
      )}
      {completion.total > 0 && (
        <>
          <Section title={t('reports.byDay')}>
            <CompletionChart days={days} />
          </Section>
          <Section title={t('reports.byRoutine')}>
            {routines.map((routine) => (
              <RoutineRates key={routine.latest.routineId} {...routine} />
            ))}
          </Section>
        </>
      )}
      {activities.length > 0 && (
        <Section title={t('reports.byActivity')}>
          {activities.map((activity) => (
            <ActivityTime key={activity.templateId} {...activity} />
          ))}
        </Section>
      )}
    </>
  );
});
