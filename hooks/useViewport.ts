import { requiredContext } from './requiredContext';

interface Viewport {
  width: number;
  height: number;
  /** The width inside a page's padding. */
  contentWidth: number;
  /** Short: screens tighten so that their main action stays in view. */
  compact: boolean;
  /** As wide as a tablet. */
  roomy: boolean;
  landscape: boolean;
}

export const [ViewportProvider, useViewport] = requiredContext<Viewport>('viewport');
