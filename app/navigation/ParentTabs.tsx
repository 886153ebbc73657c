import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Gift from 'lucide-react-native/icons/gift';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildrenScreen } from '@/app/parent/children/ChildrenScreen';
import { ReportsScreen } from '@/app/parent/reports/ReportsScreen';
import { RewardsScreen } from '@/app/parent/rewards/RewardsScreen';
import { SettingsScreen } from '@/app/parent/SettingsScreen';
import { TAB_OPTIONS, TabBar } from '@/components/ui/TabBar';
import { isPending } from '@/domain/rewards';
import { useFamily } from '@/hooks/useFamily';

import type { ParentScreenProps } from './routes';
import { unmountWhenLeft } from './unmountWhenLeft';

const Tabs = createBottomTabNavigator<Record<'Children' | 'Rewards' | 'Reports' | 'Settings', undefined>>();

export function ParentTabs({ navigation }: ParentScreenProps<'Tabs'>): ReactElement | null {
  const { t } = useTranslation();
  const { children } = useFamily();
  const empty = children.length === 0;

  useEffect(() => {
    if (empty) navigation.reset({ index: 0, routes: [{ name: 'Welcome' }] });
  }, [empty, navigation]);

  if (empty) return null;
  const waiting = children.flatMap((child) => child.claims).filter(isPending).length;
  const tabs = [
    { route: 'Children', label: t('tabs.children'), icon: Users },
    { route: 'Rewards', label: t('tabs.rewards'), icon: Gift, waiting },
    { route: 'Reports', label: t('tabs.reports'), icon: ChartColumn },
    { route: 'Settings', label: t('tabs.settings'), icon: Settings },
  ];
  return (
    <Tabs.Navigator
      screenOptions={TAB_OPTIONS}
      screenLayout={unmountWhenLeft}
      tabBar={(bar) => <TabBar tabs={tabs} {...bar} />}
    >
      <Tabs.Screen name="Children" component={ChildrenScreen} />
      <Tabs.Screen name="Rewards" component={RewardsScreen} />
      <Tabs.Screen name="Reports" component={ReportsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
