import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Box } from '@/components/common/Box';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Text } from '@/components/common/Text';
import { SPACE } from '@/constants/layout';
import { useJustAppeared } from '@/hooks/useJustAppeared';
import { useLook } from '@/hooks/useLook';
import { useViewport } from '@/hooks/useViewport';

export const TAB_OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: 'transparent' } };

interface TabBarProps extends BottomTabBarProps {
  tabs: { route: string; label: string; icon: LucideIcon; waiting?: number }[];
}

export function TabBar({ tabs, state, navigation }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { palette } = useLook();
  const { contentWidth } = useViewport();
  // An editor's Save button was here a moment ago.
  const justAppeared = useJustAppeared();
  return (
    <Box row gap="none" surface="tint" role="tablist" style={[styles.bar, { width: contentWidth }]}>
      {tabs.map(({ route, label, icon, waiting = 0 }) => {
        const selected = state.routes[state.index]?.name === route;
        const tone = selected ? 'accent' : 'text';
        return (
          <Tappable
            key={route}
            centered
            gap="tiny"
            role="tab"
            deaf={justAppeared}
            aria-selected={selected}
            label={waiting > 0 ? t('tabs.waiting', { tab: label, number: waiting }) : label}
            onPress={() => navigation.navigate(route)}
            style={styles.tab}
          >
            <Box row gap="tiny" style={styles.icon}>
              <Icon icon={icon} tone={tone} />
              {waiting > 0 && (
                <Box centered surface="filled" style={styles.badge}>
                  <Text strong size="caption" tone="onAccent" maxFontSizeMultiplier={1}>
                    {waiting}
                  </Text>
                </Box>
              )}
            </Box>
            <Text centered strong size="caption" tone={tone} maxFontSizeMultiplier={1.2}>
              {label}
            </Text>
            <View
              style={[styles.underline, { backgroundColor: selected ? palette.accent : palette.track }]}
            />
          </Tappable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', marginTop: -SPACE.tiny, marginBottom: SPACE.small },
  tab: { flexGrow: 1, paddingTop: SPACE.small },
  icon: { height: 20 },
  badge: { minWidth: 20, height: 20, paddingHorizontal: SPACE.tiny, borderRadius: 10 },
  underline: { alignSelf: 'stretch', marginHorizontal: SPACE.medium, height: 3, borderRadius: 2 },
});
