export interface PickedFile {
  name: string;
  /** Known before anything is read, so that a file past a limit can be refused at once. */
  sizeBytes: number;
  /** Returns fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Removes the app's temporary copy. */
  release(): Promise<void>;
}

export interface FileToSave {
  name: string;
  mimeType: string;
  /** Hands over the content piece by piece, so that a large file is never whole in memory. */
  produce(append: (bytes: Uint8Array) => Promise<void>): Promise<void>;
}

/** The system's "open" and "save as" dialogs. */
export interface Files {
  /** Null when the trainee cancels. */
  pick(): Promise<PickedFile | null>;
  save(file: FileToSave): Promise<'saved' | 'cancelled'>;
}
