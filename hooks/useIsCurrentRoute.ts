import { useNavigationState, useRoute } from '@react-navigation/native';

/** Unlike focus, this stays true for a tab while another screen is pushed over its navigator. */
export function useIsCurrentRoute(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[state.index]?.key === key);
}
