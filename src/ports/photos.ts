export type PhotoPick =
  { outcome: 'picked'; name: string } | { outcome: 'cancelled' | 'denied' | 'unreadable' };

/** Photos in app storage, known by relative names such as `photos/<id>.jpg`. */
export interface Photos {
  /** Opens the photo library and copies the choice to `photos/<id>.<jpg, png, gif or webp>`. */
  pick(id: string): Promise<PhotoPick>;
  /** An address that `Image` can show, or null when the file is missing. */
  locate(name: string): Promise<string | null>;
  list(): Promise<string[]>;
  read(name: string): Promise<Uint8Array>;
  /** Fails when the name is taken. */
  write(name: string, bytes: Uint8Array): Promise<void>;
  /** Fails when the file is missing. */
  remove(name: string): Promise<void>;
  /** Removes every photo, and any copies that the pickers left behind. */
  removeAll(): Promise<void>;
}
