export type PhotoSource = 'camera' | 'gallery';

type PhotoPick = { outcome: 'picked'; path: string } | { outcome: 'cancelled' | 'refused' };

/** Paths are relative to the app's documents, whose own location changes with iOS app updates. */
export interface PhotoStore {
  pick(source: PhotoSource): Promise<PhotoPick>;
  /** The path of a photo that was being taken when Android ended the app, given once. */
  recoverInterrupted(): Promise<string | null>;
  uriOf(path: string): string;
  list(): Promise<string[]>;
  remove(path: string): Promise<void>;
}
