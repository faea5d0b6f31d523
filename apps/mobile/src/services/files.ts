export interface PickedFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface Files {
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: TextFile): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Also resolves when the user cancels the print dialog. */
  printHtml(html: string): Promise<void>;
}
