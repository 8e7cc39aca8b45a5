export interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface FileSharer {
  /** Resolves when the share sheet closes, whether the user shared `file` or canceled. Rejects on failure. */
  shareFile(file: SharedFile): Promise<void>;
}
