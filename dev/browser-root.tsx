import type { ReactElement } from 'react';

import { App } from '@/app/app';

import { createStandInAdapters } from './stand-ins';
import './browser.css';

// End-to-end tests serve the web export from the API's own port.
const apiPort = process.env.EXPO_PUBLIC_DEV_API_PORT ?? location.port;
const serverConfig = { defaultUrl: `http://${location.hostname}:${apiPort}`, isHttpAllowed: true };

const adapters = createStandInAdapters();
// Tests and the browser console inspect and control the stand-ins through this global.
Object.assign(window, { standIns: adapters });
// Safari lacks this global, which React Native has.
window.requestIdleCallback ??= (callback) => window.setTimeout(callback);

export default function BrowserRoot(): ReactElement {
  return <App adapters={adapters} serverConfig={serverConfig} />;
}
