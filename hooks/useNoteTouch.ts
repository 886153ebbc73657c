import { createContext, useContext } from 'react';

export const NoteTouch = createContext<(() => void) | null>(null);

/** Keeps the parent area open. Controls call it because typing and screen readers send it no touches. */
export const useNoteTouch = (): (() => void) | null => useContext(NoteTouch);
