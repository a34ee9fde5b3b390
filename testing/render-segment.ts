import { openTab, renderApp } from './render-app';
import type { TestEnvironment } from './test-environment';

/** Renders the whole app on one `segment` of `tab`. */
export async function renderSegment(environment: TestEnvironment, tab: string, segment: string) {
  await renderApp(environment);
  await openTab(tab);
  await openTab(segment);
}
