export interface TextFile {
  /** Includes the extension, and needs no escaping in a URL. */
  fileName: string;
  mimeType: string;
  text: string;
}

export interface ShareSheet {
  /** Offers `file` as UTF-8. Dismissing the sheet is not an error. */
  shareFile(file: TextFile): Promise<void>;
}
