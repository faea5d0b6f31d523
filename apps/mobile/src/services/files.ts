import type { Component, RefObject } from 'react';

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

/** A file that is too large for memory. */
export interface StreamedFile {
  name: string;
  mimeType: string;
  /** `writeChunk` appends to the file, and throws `FileWriteError` if it cannot. */
  writeContent(writeChunk: (chunk: Uint8Array) => void): Promise<void>;
}

export class FileWriteError extends Error {
  override readonly name = 'FileWriteError';
}

export interface Files {
  /** Resolves to null when the user cancels the picker. */
  pickFile(): Promise<PickedFile | null>;
  shareFile(file: TextFile): Promise<void>;
  /** If `writeContent` rejects, so does this, and the partial file is deleted. */
  shareStreamedFile(file: StreamedFile): Promise<void>;
  /** Shares what the mounted `view` shows as a PNG file with `name`. */
  shareViewImage(view: RefObject<Component | null>, name: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Also resolves when the user cancels the print dialog. */
  printHtml(html: string): Promise<void>;
}
