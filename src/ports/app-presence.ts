export interface AppPresence {
  isInForeground(): boolean;
  /** Returns a way to stop listening. */
  onChange(listener: (inForeground: boolean) => void): () => void;
}
