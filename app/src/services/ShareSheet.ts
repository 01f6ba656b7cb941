interface TextFile {
  /** Includes the extension, and needs no escaping in a URL. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Dismissing the sheet is not an error. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  /** Offers `file` as UTF-8. */
  shareFile(file: TextFile): Promise<void>;
}
