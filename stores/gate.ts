import { create } from 'zustand';

import { unlockEnd } from '@/domain/gate';
import type { Instant } from '@/domain/types';

export const useGate = create<{ unlockedUntil: Instant | null }>(() => ({ unlockedUntil: null }));

export const unlockGate = (now: Instant): void => useGate.setState({ unlockedUntil: unlockEnd(now) });

export const lockGate = (): void => useGate.setState({ unlockedUntil: null });
