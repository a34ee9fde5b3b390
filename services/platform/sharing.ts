export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  shareFile(fileUri: string, mimeType: string): Promise<void>;
}
