export type SoundName = 'done' | 'timeUp' | 'finish' | 'goodnight';

export interface Sounds {
  /** Never throws, and nothing waits for it. */
  play(name: SoundName): void;
}
