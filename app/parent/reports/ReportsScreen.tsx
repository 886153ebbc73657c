import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChildChooser } from '@/app/parent/useChildChooser';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { EvenRow } from '@/components/ui/EvenRow';
import { Chips } from '@/components/ui/forms/Chips';
import { Page, PageBody } from '@/components/ui/Page';
import { PageTitle } from '@/components/ui/PageTitle';
import { dateAt, shiftDate } from '@/domain/calendar';
import { PERIOD_UNITS, periodAround, type PeriodUnit } from '@/domain/reports';
import type { LocalDate } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { useReport } from '@/hooks/useReport';

import { ReportSections } from './ReportSections';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateAt(useFamily().readAt);
  const [child, chooser] = useChildChooser();
  const [unit, setUnit] = useState<PeriodUnit>('week');
  const [browsedDate, setBrowsedDate] = useState<LocalDate>();
  const period = periodAround(browsedDate ?? today, unit);
  const report = useReport(child.id, period);

  const showNext = (): void => {
    const date = shiftDate(period.last, 1);
    // Back in the present period, a switch from month to week should land on this week.
    setBrowsedDate(periodAround(date, unit).last >= today ? undefined : date);
  };

  return (
    <Page>
      <PageTitle title={t('tabs.reports')}>
        <Box grow>
          <Chips
            label={t('reports.period')}
            options={PERIOD_UNITS}
            value={unit}
            labelOf={(option) => t(`reports.${option}`)}
            onChange={setUnit}
          />
        </Box>
      </PageTitle>
      <PageBody>
        {chooser}
        {report && <ReportSections report={report} />}
      </PageBody>
      <EvenRow>
        <Button
          icon={ChevronLeft}
          caption={null}
          label={t('reports.previous')}
          onPress={() => setBrowsedDate(shiftDate(period.first, -1))}
        />
        <Box grow centered surface="tint">
          <Text centered strong aria-live="polite">
            {unit === 'month'
              ? format.month(period.first)
              : `${format.date(period.first)} – ${format.date(period.last)}`}
          </Text>
        </Box>
        <Button
          icon={ChevronRight}
          caption={null}
          disabled={period.last >= today}
          label={t('reports.next')}
          onPress={showNext}
        />
      </EvenRow>
    </Page>
  );
}
