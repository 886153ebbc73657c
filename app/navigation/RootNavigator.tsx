import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplash } from 'expo-splash-screen';
import { memo, type ReactElement } from 'react';

import { HomeScreen } from '@/app/child/home/HomeScreen';
import { ProgressScreen } from '@/app/child/ProgressScreen';
import { RunScreen } from '@/app/child/run/RunScreen';
import { ShelfScreen } from '@/app/child/ShelfScreen';
import type { Place } from '@/domain/firstScreen';
import { useLook } from '@/hooks/useLook';

import { ParentArea } from './ParentArea';
import { rootNavigation } from './places';
import type { RootRoutes } from './routes';
import { unmountWhenLeft } from './unmountWhenLeft';

const Root = createBottomTabNavigator<RootRoutes>();

const ROUTE_OF = { welcome: 'Parent', parent: 'Parent', home: 'Home', player: 'Run' } as const;

/**
 * Tabs without a bar or a history, rather than a stack: no back gesture can lead from a child's screen to the
 * parent area, which can still wait behind its lock with a form half filled in.
 */
export const RootNavigator = memo(function RootNavigator({
  firstPlace,
}: {
  firstPlace: Place;
}): ReactElement {
  const { night } = useLook().palette;
  return (
    <NavigationContainer
      ref={rootNavigation}
      theme={night ? DarkTheme : DefaultTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplash}
    >
      <Root.Navigator
        initialRouteName={ROUTE_OF[firstPlace.screen]}
        backBehavior="none"
        tabBar={() => null}
        screenOptions={{ headerShown: false }}
      >
        <Root.Group screenLayout={unmountWhenLeft}>
          <Root.Screen
            name="Home"
            component={HomeScreen}
            initialParams={firstPlace.screen === 'home' ? { routineId: firstPlace.routineId } : undefined}
          />
          <Root.Screen
            name="Run"
            component={RunScreen}
            initialParams={firstPlace.screen === 'player' ? { runId: firstPlace.runId } : undefined}
          />
          <Root.Screen name="Progress" component={ProgressScreen} />
          <Root.Screen name="Shelf" component={ShelfScreen} />
        </Root.Group>
        <Root.Screen name="Parent" component={ParentArea} />
      </Root.Navigator>
    </NavigationContainer>
  );
});
