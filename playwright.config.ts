import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell uses less CPU, because it draws no browser window around each page.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium');

// Pages reload the same bundle for each test. V8 keeps its bytecode instead of parsing it again,
// and skips the optimizing compilers, whose output a reload discards.
const V8_FLAGS = '--no-flush-bytecode --no-script-streaming --no-maglev --no-turbofan';

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '100%',
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-gpu', `--js-flags=${V8_FLAGS}`],
    },
  },
});
