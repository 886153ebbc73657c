import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGateTimeout } from '@/app/gate/useGateTimeout';
import { AskExactRemindersScreen, AskRemindersScreen } from '@/app/onboarding/AskRemindersScreen';
import { WelcomeScreen } from '@/app/onboarding/WelcomeScreen';
import { ActivityEditorScreen } from '@/app/parent/activities/ActivityEditorScreen';
import { LibraryScreen } from '@/app/parent/activities/LibraryScreen';
import { AppearanceScreen } from '@/app/parent/children/AppearanceScreen';
import { ChildEditorScreen } from '@/app/parent/children/ChildEditorScreen';
import { GoalEditorScreen } from '@/app/parent/rewards/GoalEditorScreen';
import { RoutineEditorScreen } from '@/app/parent/routines/RoutineEditorScreen';
import { Backdrop } from '@/components/common/Backdrop';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useFamily } from '@/hooks/useFamily';
import { useIsCurrentRoute } from '@/hooks/useIsCurrentRoute';
import { useUnsavedFormCount } from '@/stores/unsavedForms';

import { ParentTabs } from './ParentTabs';
import type { ParentRoutes } from './routes';

const Stack = createNativeStackNavigator<ParentRoutes>();

export function ParentArea(): ReactElement | null {
  const hasChildren = useFamily().children.length > 0;
  const open = useIsCurrentRoute();
  const holdsUnsavedForm = useUnsavedFormCount((count) => count > 0);
  const noteTouch = useGateTimeout(open);
  if (!open && !holdsUnsavedForm) return null;

  return (
    <View
      style={open ? styles.open : styles.locked}
      onStartShouldSetResponderCapture={() => {
        noteTouch();
        return false;
      }}
    >
      <Stack.Navigator
        initialRouteName={hasChildren ? 'Tabs' : 'Welcome'}
        screenOptions={{ headerShown: false }}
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
      {open && <ConfirmDialog />}
    </View>
  );
}

const styles = StyleSheet.create({ open: { flex: 1 }, locked: { display: 'none' } });
