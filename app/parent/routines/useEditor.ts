import type { Profile } from '@/domain/types';
import { requiredContext } from '@/hooks/requiredContext';

/** Resolves to whether the routine was saved. */
export type SaveRoutine = () => Promise<boolean>;

interface Editor {
  child: Profile;
  /** Tells the editor that a form has unsaved changes. Gives the function that takes it back. */
  holdUnsaved: (save: SaveRoutine) => () => void;
  handOver: () => Promise<void>;
}

export const [EditorProvider, useEditor] = requiredContext<Editor>('routine editor');
