import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import { Figure } from '@/components/common/Figure';
import { SPACE } from '@/constants/layout';
import { FONTS } from '@/constants/type';
import { weekdayOf, WEEKDAYS } from '@/domain/calendar';
import { shareOf, type Report } from '@/domain/reports';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';

const AXIS_WIDTH = 40;
const LABEL_WIDTH = 28;
/** A day at 0% keeps a stub, to tell it from a day without a routine, which has no bar. */
const STUB = 0.025;

export function CompletionChart({ days }: { days: Report['days'] }): ReactElement {
  const format = useFormat();
  const { palette } = useLook();
  const width = useViewport().contentWidth - 2 * SPACE.small - AXIS_WIDTH - SPACE.small;
  const pitch = width / days.length;
  const text = { color: palette.muted, fontFamily: FONTS.parent, fontSize: 12 };

  const labelOf = (date: string): string => {
    if (days.length === WEEKDAYS.length) return format.shortWeekday(weekdayOf(date));
    return weekdayOf(date) === 1 ? String(Number(date.slice(8))) : '';
  };
  const bars = days.map(({ date, completion }) => {
    const share = shareOf(completion);
    return {
      value: share === null ? 0 : Math.max(STUB, share) * 100,
      label: labelOf(date),
      spoken: share === null ? [] : [`${format.date(date)}: ${format.percent(share)}`],
    };
  });

  return (
    <Figure
      surface="tint"
      padding="small"
      label={bars.flatMap((bar) => bar.spoken).join(', ')}
      style={styles.chart}
    >
      <BarChart
        data={bars}
        width={width}
        height={130}
        maxValue={100}
        noOfSections={2}
        barWidth={pitch * 0.7}
        spacing={pitch * 0.3}
        initialSpacing={SPACE.tiny}
        endSpacing={0}
        barBorderTopLeftRadius={3}
        barBorderTopRightRadius={3}
        frontColor={palette.accent}
        rulesType="solid"
        rulesColor={palette.track}
        xAxisColor={palette.accent}
        xAxisLabelTextStyle={[text, { width: LABEL_WIDTH, maxWidth: LABEL_WIDTH, alignSelf: 'center' }]}
        yAxisThickness={0}
        yAxisLabelWidth={AXIS_WIDTH}
        yAxisLabelSuffix="%"
        yAxisTextStyle={text}
        disablePress
        disableScroll
      />
    </Figure>
  );
}

const styles = StyleSheet.create({ chart: { overflow: 'hidden' } });
