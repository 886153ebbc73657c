import { createNavigationContainerRef } from '@react-navigation/native';
import { Keyboard } from 'react-native';

import type { ChildPlace } from '@/domain/firstScreen';
import type { Instant } from '@/domain/types';
import { useCurrentChildId } from '@/stores/currentChild';
import { lockGate, unlockGate } from '@/stores/gate';

import type { RootRoutes } from './routes';

export const rootNavigation = createNavigationContainerRef<RootRoutes>();

export function isShowing(route: keyof RootRoutes): boolean {
  const state = rootNavigation.isReady() ? rootNavigation.getRootState() : undefined;
  return state?.routes[state.index]?.name === route;
}

function enterChildMode(): void {
  lockGate();
  Keyboard.dismiss();
}

export function openChildPlace(place: ChildPlace): void {
  enterChildMode();
  useCurrentChildId.setState(place.childId);
  if (place.screen === 'player') rootNavigation.navigate('Run', { runId: place.runId });
  else rootNavigation.navigate('Home', { routineId: place.routineId });
}

/** The Home of the child who last had the device. */
export function goHome(): void {
  enterChildMode();
  rootNavigation.navigate('Home', { routineId: undefined });
}

export function openParentArea(now: Instant): void {
  unlockGate(now);
  rootNavigation.navigate('Parent');
}
