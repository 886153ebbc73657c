import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Backdrop } from '@/components/common/Backdrop';
import { ChildLook } from '@/components/common/Looks';
import { Page } from '@/components/ui/Page';
import { FADE_IN } from '@/constants/motion';
import { isNight } from '@/domain/agenda';
import type { Profile, Run } from '@/domain/types';
import { useFamily } from '@/hooks/useFamily';

interface ChildPageProps {
  child: Profile;
  run: Run | undefined;
  full?: boolean;
}

/** A page in the child's own colours, by day or by night. */
export function ChildPage({ child, run, full, children }: PropsWithChildren<ChildPageProps>): ReactElement {
  const night = isNight(run, useFamily().readAt);
  return (
    <ChildLook child={child} night={night}>
      <StatusBar style={night ? 'light' : 'dark'} />
      <Backdrop>
        <Animated.View key={child.id} style={[styles.fill, FADE_IN]}>
          <Page full={full}>{children}</Page>
        </Animated.View>
      </Backdrop>
    </ChildLook>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
