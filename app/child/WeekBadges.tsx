import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Polygon, Svg } from 'react-native-svg';

import { Art } from '@/components/art/Art';
import { KIND_PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { dateAt, datesBetween, weekdayOf } from '@/domain/calendar';
import { periodAround } from '@/domain/reports';
import type { RoutineKind } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';
import { useFormat } from '@/hooks/useFormat';
import { useLook } from '@/hooks/useLook';
import { useReport } from '@/hooks/useReport';
import { useViewport } from '@/hooks/useViewport';

const HEXAGON = '50,4 90,27 90,73 50,96 10,73 10,27';

/** Without a kind it is an empty place for a badge, the same for a day gone by as for one to come. */
function Badge({ kind, size }: { kind?: RoutineKind; size: number }): ReactElement {
  const { palette } = useLook();
  const color = kind ? palette.accent : palette.tint;
  return (
    <Box centered style={{ width: size, height: size }}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Polygon
            points={HEXAGON}
            fill={kind && !palette.night ? color : palette.tint}
            stroke={color}
            strokeWidth={5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      {kind && <Art drawing={KIND_PICTURES[kind]} size={size * 0.6} />}
    </Box>
  );
}

export function WeekBadges({ childId }: { childId: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = dateAt(useFamily().readAt);
  const week = periodAround(today, 'week');
  const report = useReport(childId, week);
  const size = Math.min(64, useViewport().contentWidth / 8);
  return (
    <Box surface="tint" padding="small">
      <Text centered role="heading">
        {t('progress.thisWeek')}
      </Text>
      <Box row gap="none" style={styles.week}>
        {datesBetween(week.first, week.last).map((date) => {
          const completed = report?.days.find((day) => day.date === date)?.completed ?? [];
          const label = t('progress.day', { day: format.weekday(weekdayOf(date)), count: completed.length });
          return (
            <Figure
              key={date}
              grow
              gap="tiny"
              surface={date === today ? 'card' : undefined}
              label={label}
              style={styles.day}
            >
              <Text size="caption">{format.shortWeekday(weekdayOf(date))}</Text>
              {completed.map((run) => (
                <Badge key={run.id} kind={run.kind} size={size} />
              ))}
              {completed.length === 0 && <Badge size={size} />}
            </Figure>
          );
        })}
      </Box>
    </Box>
  );
}

const styles = StyleSheet.create({
  week: { alignItems: 'stretch' },
  day: { alignItems: 'center', paddingVertical: SPACE.small, borderRadius: 14 },
});
