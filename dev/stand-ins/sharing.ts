import type { Sharing } from '@/services/platform/sharing';

/** Sharing text copies it, and sharing a file downloads it. */
export class BrowserSharing implements Sharing {
  copyText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }

  shareText(text: string): Promise<void> {
    return this.copyText(text);
  }

  async shareFile(fileUri: string): Promise<void> {
    Object.assign(document.createElement('a'), { href: fileUri, download: 'twinleaf' }).click();
  }
}
