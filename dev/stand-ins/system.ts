import type { System } from '@/services/platform/system';

export class BrowserSystem implements System {
  readonly deviceName = 'Browser preview';
  settingsOpenCount = 0;

  readonly openSettings = async (): Promise<void> => {
    this.settingsOpenCount += 1;
  };

  async openUrl(url: string): Promise<void> {
    open(url, '_blank', 'noopener');
  }

  openBrowser(url: string): Promise<void> {
    return this.openUrl(url);
  }

  setColorScheme(colorScheme: string): void {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  }

  addForegroundListener(listener: () => void): () => void {
    const handleVisibilityChange = (): void => {
      if (document.visibilityState === 'visible') listener();
    };
    document.addEventListener('visibilitychange', handleVisibilityChange);
    return () => document.removeEventListener('visibilitychange', handleVisibilityChange);
  }
}
