import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Art } from '@/components/art/Art';
import { KIND_PICTURES } from '@/components/art/pictures';
import { Box } from '@/components/common/Box';
import { PageTitle } from '@/components/ui/PageTitle';
import { SPACE } from '@/constants/layout';
import { sortedBy } from '@/domain/lists';
import { isFinished } from '@/domain/runs';
import type { Profile, Run } from '@/domain/types';
import { useViewport } from '@/hooks/useViewport';

import { NextStepCard, StepCard } from './StepCards';
import { useRunToPlay } from './useRunToPlay';

interface RoutineCardsProps {
  child: Profile;
  run: Run;
  offers: ReactNode;
}

/** The next step, large, then those still to come, then the finished ones. */
export function RoutineCards({ child, run, offers }: RoutineCardsProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth, roomy, landscape } = useViewport();
  const { steps, next, play } = useRunToPlay(child, run);
  const tabletColumns = landscape ? 4 : 3;
  const columns = roomy ? tabletColumns : 2;
  const width = (contentWidth - SPACE.small * (columns - 1)) / columns;
  const others = sortedBy(
    steps.filter((step) => step !== next),
    (step) => Number(isFinished(step)),
  );

  return (
    <>
      <PageTitle
        title={run.kind === 'other' ? run.name : t(`home.${run.kind}`, { name: child.name })}
        picture={<Art drawing={KIND_PICTURES[run.kind]} size={34} />}
      />
      <FlatList
        key={columns}
        data={others}
        numColumns={columns}
        initialNumToRender={3}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={styles.spaced}
        columnWrapperStyle={styles.spaced}
        ListHeaderComponent={
          <Box>
            {next && <NextStepCard step={next} animal={child.animal} onPress={play} />}
            {offers}
          </Box>
        }
        renderItem={({ item }) => <StepCard step={item} animal={child.animal} width={width} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 }, spaced: { gap: SPACE.small } });
