import { act, screen } from '@testing-library/react-native';

import { DraftStore } from '@/services/outbox/draft-store';
import { COUPLE_ID, SCOPE } from '@/testing/fixtures';
import { fillField, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';
import { formatDate } from '@/utils/date-format';

let environment;

function dissolveCouple({ isRestorable = true } = {}) {
  environment.api.user.coupleId = null;
  environment.api.setHandler('GET /me/dissolved-couples', () => [
    { id: COUPLE_ID, purgeAt: '2027-02-07T12:00:00Z', isRestorable },
  ]);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test.each([
  [true, /everything comes back/],
  [false, /can no longer be restored/],
])('the notice for isRestorable=%s matches %s', async (isRestorable, expectedText) => {
  dissolveCouple({ isRestorable });

  await renderApp(environment);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe('while paired', () => {
  async function confirmUnpairing() {
    await pressButton('Unpair');
    await fillField('Type UNPAIR to confirm', 'UNPAIR ');
    await pressButton('Unpair now');
  }

  beforeEach(async () => {
    await renderApp(environment);
    await openTab('Me');
    await pressButton('Privacy and account');
  });

  test('the button is disabled until UNPAIR is typed', async () => {
    await pressButton('Unpair');

    await fillField('Type UNPAIR to confirm', 'UNPAI');

    expect(screen.getByRole('button', { name: 'Unpair now' })).toBeDisabled();
  });

  test('the export is offered first', async () => {
    await pressButton('Unpair');

    await pressButton('Export my data first');

    expect(await screen.findByText('Export with photos')).toBeOnTheScreen();
  });

  test('unpairing offline is reported', async () => {
    await act(() => environment.network.setOnline(false));

    await confirmUnpairing();

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('an unpairing whose response is lost still returns to Pairing', async () => {
    environment.api.setHandler('POST /unpair', () => {
      dissolveCouple();
      throw new Error('Connection lost');
    });

    await confirmUnpairing();

    expect(await screen.findByText('Your shared space is closed')).toBeOnTheScreen();
  });

  test('an open dialog closes when the partner unpairs', async () => {
    await pressButton('Delete account');
    await screen.findByText('Unpair first');

    dissolveCouple();
    await act(() => environment.network.emitEvent());

    await screen.findByText('Your shared space is closed');
    expect(screen.queryByText('Unpair first')).toBeNull();
  });
});

describe('after unpairing', () => {
  beforeEach(async () => {
    const drafts = new DraftStore(environment.adapters.keyValueStore, SCOPE);
    await drafts.saveDraft('answer', 'First draft');
    await drafts.saveDraft('gratitude', 'Second draft');
    dissolveCouple();
  });

  test("the notice gives the purge date in the profile's time zone", async () => {
    environment.api.user.timeZone = 'Pacific/Auckland';

    await renderApp(environment);

    expect(
      await screen.findByText(`deleted on ${formatDate('2027-02-08')}`, { exact: false }),
    ).toBeOnTheScreen();
  });

  test('unsent text can be copied without a connection', async () => {
    environment.network.setOnline(false);
    await renderApp(environment);
    await pressButton(/Copy your unsent text/);

    await pressButton('Copy all');

    expect(environment.adapters.sharing.copyText).toHaveBeenCalledWith(
      'First draft\n\nSecond draft',
    );
  });

  test('another account on the same phone is offered no unsent text', async () => {
    environment.api.user.id = 'ben-id';

    await renderApp(environment);

    await screen.findByText('Your shared space is closed');
    expect(screen.queryByText('Copy your unsent text')).toBeNull();
  });
});
