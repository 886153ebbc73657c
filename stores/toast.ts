import { create } from 'zustand';

export const useToast = create<{ message: 'saved' | 'saveFailed' | null }>(() => ({ message: null }));
