import { create } from 'zustand';

export const useUnsavedFormCount = create<number>(() => 0);
