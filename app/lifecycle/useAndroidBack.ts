import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

import { goHome, isShowing, rootNavigation } from '@/app/navigation/places';
import { useFamily } from '@/hooks/useFamily';

/** With nothing left to go back to, Android's back button leads to Child Home, and from there out of the app. */
export function useAndroidBack(): void {
  const hasChildren = useFamily().children.length > 0;

  useEffect(() => {
    if (Platform.OS !== 'android' || !hasChildren) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (rootNavigation.canGoBack() || isShowing('Home')) return false;
      goHome();
      return true;
    });
    return () => subscription.remove();
  }, [hasChildren]);
}
