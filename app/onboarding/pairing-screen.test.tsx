import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE_ID, TODAY } from '@/testing/fixtures';
import { fillField, findButton, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.user.coupleId = null;
  await renderApp(environment);
});

describe('with an invite', () => {
  beforeEach(async () => {
    environment.api.setHandler('POST /pair/invite', () => ({
      code: 'K7M4QX',
      expiresAt: '2027-01-09T12:00:00Z',
    }));
    await pressButton('Create invite');
    await screen.findByLabelText('Invite code K 7 M 4 Q X');
  });

  test('the code can be copied', async () => {
    await pressButton('Copy code');

    expect(environment.adapters.sharing.copyText).toHaveBeenCalledWith('K7M4QX');
  });

  test('the code can be shared', async () => {
    await pressButton('Share with your partner');

    expect(environment.adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('K7M4QX'),
    );
  });

  test('the invite can be cancelled', async () => {
    environment.api.setHandler('DELETE /pair/invite', () => undefined);

    await pressButton('Cancel invite');

    expect(await findButton('Create invite')).toBeOnTheScreen();
  });

  test('Home opens when the partner joins', async () => {
    environment.api.user.coupleId = COUPLE_ID;

    await act(() => environment.network.emitEvent());

    expect(await screen.findByText('Ann & Ben')).toBeOnTheScreen();
  });
});

describe('entering a code', () => {
  beforeEach(async () => {
    await openTab('Enter code');
    await fillField("Your partner's code", 'k7m-4qx');
  });

  test('pairing uses the chosen start date', async () => {
    environment.api.setHandler('POST /pair/accept', ({ startDate }) => {
      environment.api.user.coupleId = COUPLE_ID;
      return Object.assign(environment.api.couple, { startDate });
    });
    await pressButton(/^Together since/);
    await fillField('Together since', '2026-12-29');

    await pressButton('Pair up');

    expect(await screen.findByText('Day 11')).toBeOnTheScreen();
  });

  test('a refused code stays in the field', async () => {
    environment.api.setHandler('POST /pair/accept', () => buildErrorResponse(400, 'invalid_code'));

    await pressButton('Pair up');

    await screen.findByText('Code not valid');
    expect(screen.getByLabelText("Your partner's code")).toHaveDisplayValue('K7M4QX');
  });

  test('a restored couple is offered the start date that was just entered', async () => {
    environment.api.setHandler('POST /pair/accept', () => {
      environment.api.user.coupleId = COUPLE_ID;
      return environment.api.couple;
    });
    await pressButton('Pair up');

    await pressButton(/^Change to/);

    await waitFor(() => expect(environment.api.couple.startDate).toBe(TODAY));
  });
});
