import House from 'lucide-react-native/icons/house';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChildHeader } from '@/app/child/ChildHeader';
import { goHome } from '@/app/navigation/places';
import { Art } from '@/components/art/Art';
import { PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { Text } from '@/components/common/Text';
import { FillingScene } from '@/components/ui/FillingScene';
import { GoalBar } from '@/components/ui/GoalBar';
import { MainAction } from '@/components/ui/MainAction';
import { PageBody } from '@/components/ui/Page';
import { SPACE } from '@/constants/layout';
import { STAR_FLIGHT_MS } from '@/constants/motion';
import { ON_TIME_BONUS, starsEarnedIn } from '@/domain/play';
import type { Profile, Run } from '@/domain/types';
import { useJustAppeared } from '@/hooks/useJustAppeared';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';
import { useVoice } from '@/hooks/useVoice';

import { EarnedStars } from './EarnedStars';

function Verdict({ onTime }: { onTime: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <Box row surface="tint" padding="small" style={styles.verdict}>
      <Art drawing={onTime ? PICTURES.flag : PICTURES.heart} size={30} />
      <Text style={styles.words}>{t(onTime ? 'finished.onTime' : 'finished.keptGoing')}</Text>
      {onTime && <Text strong>{`+${ON_TIME_BONUS}`}</Text>}
      {onTime && <Art drawing={PICTURES.star} size={26} />}
    </Box>
  );
}

/** A celebration by day, and a winding down by night. */
export function RoutineDone({ child, run }: { child: Profile; run: Run }): ReactElement {
  const { t } = useTranslation();
  const { night } = useLook().palette;
  const { compact } = useViewport();
  const { chime } = useVoice();
  // Home appears under the finger that was tapping Done.
  const deaf = useJustAppeared(STAR_FLIGHT_MS);

  const playFinish = useEffectEvent(() => chime(night ? 'goodnight' : 'finish'));
  useEffect(() => playFinish(), []);

  return (
    <>
      <ChildHeader child={child} run={run} />
      <PageBody>
        <FillingScene sceneKey={night ? 'goodnight' : 'celebrate'} animal={child.animal} moving />
        <Box centered gap={compact ? 'small' : 'large'} padding={compact ? 'none' : 'medium'}>
          <Text centered role="heading" size={compact ? 'title' : 'display'}>
            {t(night ? 'finished.night' : 'finished.day', { name: child.name })}
          </Text>
          <EarnedStars count={starsEarnedIn(run)} />
          <Verdict onTime={run.onTime === true} />
        </Box>
      </PageBody>
      <GoalBar child={child} />
      <MainAction icon={House} label={t('common.home')} deaf={deaf} onPress={goHome} />
    </>
  );
}

const styles = StyleSheet.create({
  verdict: { maxWidth: '100%', paddingHorizontal: SPACE.large },
  words: { flexShrink: 1 },
});
