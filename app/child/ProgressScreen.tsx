import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Figure } from '@/components/common/Figure';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/ui/Avatar';
import { GoalBar } from '@/components/ui/GoalBar';
import { useChild } from '@/hooks/useChild';
import { useViewport } from '@/hooks/useViewport';

import { SidePage } from './SidePage';
import { WeekBadges } from './WeekBadges';

export function ProgressScreen(): ReactElement {
  const { t } = useTranslation();
  const child = useChild();
  const { compact } = useViewport();
  return (
    <SidePage child={child} title={t('home.progress')} picture={PICTURES.trophy}>
      <Figure
        centered
        surface="card"
        padding="medium"
        label={t('common.stars', { count: child.starBalance })}
        style={styles.total}
      >
        {!compact && <Avatar child={child} size={150} />}
        <Box row>
          <Art drawing={PICTURES.star} size={64} />
          <Text strong maxFontSizeMultiplier={1} style={styles.balance}>
            {child.starBalance}
          </Text>
        </Box>
        <Text tone="muted">{t('progress.myStars')}</Text>
      </Figure>
      <WeekBadges childId={child.id} />
      <GoalBar child={child} />
    </SidePage>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1 }, balance: { fontSize: 60 } });
