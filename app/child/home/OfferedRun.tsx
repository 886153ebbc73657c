import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Box } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { ActivityPicture } from '@/components/ui/ActivityPicture';
import { RowText } from '@/components/ui/RowText';
import { isStarted } from '@/domain/runs';
import type { Profile, Run } from '@/domain/types';

import { useRunToPlay } from './useRunToPlay';

interface OfferedRunProps {
  child: Profile;
  run: Run;
  /** Whether this is the main action of the screen. */
  main: boolean;
}

/** "Start now" for a run that may begin early, or "Keep going" for one that was started. */
export function OfferedRun({ child, run, main }: OfferedRunProps): ReactElement {
  const { t } = useTranslation();
  const { next, play } = useRunToPlay(child, run);
  const title = t(isStarted(run) ? 'home.keepGoing' : 'home.startNow');
  return (
    <Tappable
      row
      surface={main ? 'highlight' : 'outline'}
      padding="small"
      testID={main ? 'start' : undefined}
      label={`${title}: ${run.name}`}
      onPress={play}
    >
      {next && <ActivityPicture activity={next} animal={child.animal} size={64} moving={main} />}
      <RowText title={title} detail={run.name} />
      <Box surface={main ? 'filled' : 'tint'} padding="large">
        <Icon icon={Play} tone={main ? 'onAccent' : 'accent'} size={32} bold />
      </Box>
    </Tappable>
  );
}
