import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { useIsCurrentRoute } from '@/hooks/useIsCurrentRoute';

function OnlyWhenCurrent({ children }: PropsWithChildren): ReactNode {
  return useIsCurrentRoute() ? children : null;
}

/** A layout that unmounts a tab once it is left, which stops its animations, speech and queries. */
export const unmountWhenLeft = ({ children }: PropsWithChildren): ReactElement => (
  <OnlyWhenCurrent>{children}</OnlyWhenCurrent>
);
