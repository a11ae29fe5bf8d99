export interface PickedDocument {
  uri: string;
  fileName: string;
  /** Null when the document's provider does not report a size. */
  sizeBytes: number | null;
  /** True when the system has copied the document into the app, so copyDocument needs no space. */
  isLocalCopy: boolean;
}

/** The system's dialogs for files outside the app. */
export interface DocumentPicker {
  /** Resolves to null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  /** Copies the document to a FileSystem path. The user's file is never changed. */
  copyDocument(document: PickedDocument, destinationPath: string): Promise<void>;
  /** Saves a copy of a FileSystem path where the user chooses. */
  saveDocument(path: string, mimeType: string): Promise<'saved' | 'cancelled'>;
}
