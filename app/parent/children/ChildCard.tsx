import Play from 'lucide-react-native/icons/play';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openChildPlace } from '@/app/navigation/places';
import { Box } from '@/components/common/Box';
import { Button } from '@/components/common/Button';
import { Figure } from '@/components/common/Figure';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { Avatar } from '@/components/ui/Avatar';
import { Donut } from '@/components/ui/Donut';
import { RowText } from '@/components/ui/RowText';
import type { Profile } from '@/domain/types';
import { useFormat } from '@/hooks/useFormat';

import { useChildActions } from './useChildActions';

interface ChildCardProps {
  child: Profile;
  /** Of today's steps. */
  share: number | null;
  dayOff: boolean;
}

export const ChildCard = memo(function ChildCard({ child, share, dayOff }: ChildCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const actions = useChildActions(child, dayOff);
  const { name } = child;

  return (
    <Box surface="tint" padding="small">
      <Box row>
        <Tappable
          row
          grow
          surface="card"
          padding="small"
          label={t('children.open', { name })}
          onPress={() => openChildPlace({ screen: 'home', childId: child.id })}
        >
          <Avatar child={child} size={52} />
          <RowText title={name} detail={t('common.stars', { count: child.starBalance })} />
          <Icon icon={Play} />
        </Tappable>
        <Figure centered gap="none" label={`${t('children.today')}: ${format.percent(share)}`}>
          <Donut share={share} />
          <Text size="caption" tone="muted">
            {t('home.today')}
          </Text>
        </Figure>
      </Box>
      {(child.paused || dayOff) && (
        <Box surface="highlight" padding="small">
          <Text centered strong>
            {t(child.paused ? 'children.isPaused' : 'children.hasDayOff')}
          </Text>
        </Box>
      )}
      <Box wrap gap="tiny">
        {actions.map(({ caption, ...button }, index) => (
          <Button
            key={index}
            stacked
            caption={caption}
            label={`${caption}: ${name}`}
            style={styles.action}
            {...button}
          />
        ))}
      </Box>
    </Box>
  );
});

const styles = StyleSheet.create({ action: { flexGrow: 1, width: '30%', paddingHorizontal: 2 } });
