export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
  /**
   * Copies the file to a directory that the user picks, and resolves to false if they cancel.
   * Present only on Android, whose share sheet cannot save a file.
   */
  saveFile?: (fileUri: string) => Promise<boolean>;
}
