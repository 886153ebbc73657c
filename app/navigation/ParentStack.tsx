import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, type ReactElement } from 'react';

import { AskExactRemindersScreen, AskRemindersScreen } from '@/app/onboarding/AskRemindersScreen';
import { WelcomeScreen } from '@/app/onboarding/WelcomeScreen';
import { ActivityEditorScreen } from '@/app/parent/activities/ActivityEditorScreen';
import { LibraryScreen } from '@/app/parent/activities/LibraryScreen';
import { AppearanceScreen } from '@/app/parent/children/AppearanceScreen';
import { ChildEditorScreen } from '@/app/parent/children/ChildEditorScreen';
import { GoalEditorScreen } from '@/app/parent/rewards/GoalEditorScreen';
import { RoutineEditorScreen } from '@/app/parent/routines/RoutineEditorScreen';
import { Backdrop } from '@/components/common/Backdrop';

import { ParentTabs } from './ParentTabs';
import type { ParentRoutes } from './routes';

const Stack = createNativeStackNavigator<ParentRoutes>();

export const ParentStack = memo(function ParentStack({
  hasChildren,
}: {
  hasChildren: boolean;
}): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={hasChildren ? 'Tabs' : 'Welcome'}
      // Swiping back from anywhere, which iOS 26 allows, would compete with dragging a step.
      screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      screenLayout={({ children }) => <Backdrop>{children}</Backdrop>}
    >
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="AskReminders" component={AskRemindersScreen} />
      <Stack.Screen name="AskExactReminders" component={AskExactRemindersScreen} />
      <Stack.Screen name="Tabs" component={ParentTabs} />
      <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
      <Stack.Screen name="Appearance" component={AppearanceScreen} />
      <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="ActivityEditor" component={ActivityEditorScreen} />
      <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
    </Stack.Navigator>
  );
});
