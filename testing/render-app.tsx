import { fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/app/app';

import type { TestEnvironment } from './test-environment';

export function renderSignedOutApp({ adapters, serverConfig }: TestEnvironment) {
  return render(<App adapters={adapters} serverConfig={serverConfig} />);
}

/** Renders the whole app, signed in as `environment.api.user`. */
export async function renderApp(environment: TestEnvironment) {
  await environment.storeSession();
  return renderSignedOutApp(environment);
}

export async function restartApp(environment: TestEnvironment) {
  await screen.unmount();
  return renderSignedOutApp(environment);
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

/** Selects a tab or a segment. Its label can continue, as in "Together, your turn". */
export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}\\b`) }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
