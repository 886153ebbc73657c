import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { confirmDiscard } from '@/stores/confirmation';
import { useUnsavedFormCount } from '@/stores/unsavedForms';

/**
 * Asks before any way of leaving drops unsaved changes. Gives the way out for after a save: it doesn't ask,
 * and acts once however often Save was tapped.
 */
export function useUnsavedGuard(unsaved: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (leaving.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved) return;
    useUnsavedFormCount.setState((count) => count + 1);
    return () => useUnsavedFormCount.setState((count) => count - 1);
  }, [unsaved]);

  return (navigate = navigation.goBack) => {
    if (leaving.current) return;
    leaving.current = true;
    navigate();
  };
}
