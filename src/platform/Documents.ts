/** A JSON file in the cache, deleted by `TemporaryFiles.deleteAllFiles`. */
export interface ExportDocument {
  appendText(text: string): Promise<void>;
  /** Opens the share sheet. Also resolves when the user cancels, so success is unknown. */
  share(): Promise<void>;
}

export interface PickedDocument {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

/** Files that the user takes out of the app or brings into it. */
export interface Documents {
  /** Creates an empty file named `fileName`, replacing any previous one. */
  createExportDocument(fileName: string): Promise<ExportDocument>;
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
