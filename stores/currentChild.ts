import { create } from 'zustand';

export const useCurrentChildId = create<string | null>(() => null);
