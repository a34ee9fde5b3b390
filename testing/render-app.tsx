import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/app/app';
import { TAB_ROLE } from '@/constants/accessibility';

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

/** On iOS a tab has the role of a button, so only its parent tells the two apart. */
function findControl(name: string | RegExp, { isTab }: { isTab: boolean }) {
  return waitFor(() => {
    // `getAllByRole` would format the whole element tree for its error on every failed poll.
    const controls = screen
      .queryAllByRole(isTab ? TAB_ROLE : 'button', { name })
      .filter(({ parent }) => (parent?.props.role === 'tablist') === isTab);
    if (controls.length !== 1)
      throw new Error(`Found ${controls.length} controls with name=${name}`);
    return controls[0];
  });
}

export function findButton(name: string | RegExp) {
  return findControl(name, { isTab: false });
}

/** Finds a tab or a segment. Its label can continue, as in "Together, your turn". */
export function findTab(name: string) {
  return findControl(new RegExp(`^${name}\\b`), { isTab: true });
}

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await findButton(name));
}

export async function openTab(name: string) {
  await fireEvent.press(await findTab(name));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
