import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE_ID, TODAY } from '@/testing/fixtures';
import {
  fillField,
  findButton,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const INVITE = { code: 'K7M4QX', expiresAt: '2027-01-09T12:00:00Z' };
const INVITE_LABEL = 'Invite code K 7 M 4 Q X';
const MISSING_DATE_MESSAGE = 'Choose the day you got together, or tap Today.';

let environment;

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.user.coupleId = null;
  await renderApp(environment);
});

test('"Create invite" shows a live invite that the phone did not know, and keeps it', async () => {
  await findButton('Create invite');
  environment.api.setHandler('GET /pair/invite', () => INVITE);

  await pressButton('Create invite');

  await screen.findByLabelText(INVITE_LABEL);
  expect(environment.api.listRequestBodies('POST /pair/invite')).toEqual([]);
});

describe('with an invite', () => {
  beforeEach(async () => {
    environment.api.setHandler('POST /pair/invite', () => INVITE);
    await pressButton('Create invite');
    await screen.findByLabelText(INVITE_LABEL);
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

  test('the code is shown after an offline launch', async () => {
    await act(async () => environment.network.setOnline(false));

    await restartApp(environment);

    expect(await screen.findByLabelText(INVITE_LABEL)).toBeOnTheScreen();
  });

  test('the code disappears once the server no longer has it', async () => {
    await restartApp(environment);

    expect(await findButton('Create invite')).toBeOnTheScreen();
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

  test('a new couple has to choose a start date', async () => {
    await pressButton('Pair up');

    await screen.findByText(MISSING_DATE_MESSAGE);
    expect(environment.api.listRequestBodies('POST /pair/accept')).toEqual([]);
  });

  test('opening the date picker chooses no date', async () => {
    await pressButton(/^Together since/);

    expect(await findButton('Together since: No date')).toBeOnTheScreen();
  });

  test('"Today" chooses the start date in one tap', async () => {
    await pressButton('Today');

    await pressButton('Pair up');

    await waitFor(() =>
      expect(environment.api.listRequestBodies('POST /pair/accept')).toEqual([
        { code: 'K7M4QX', startDate: TODAY },
      ]),
    );
  });

  test('a refused code stays in the field', async () => {
    environment.api.setHandler('POST /pair/accept', () => buildErrorResponse(400, 'invalid_code'));
    await pressButton('Today');

    await pressButton('Pair up');

    await screen.findByText('Code not valid');
    expect(screen.getByLabelText("Your partner's code")).toHaveDisplayValue('K7M4QX');
  });
});

describe('entering a code within 30 days of unpairing', () => {
  beforeEach(async () => {
    environment.api.setHandler('GET /me/dissolved-couples', () => [
      { id: COUPLE_ID, purgeAt: '2027-02-07T12:00:00Z', isRestorable: true },
    ]);
    environment.api.setHandler('POST /pair/accept', () => {
      environment.api.user.coupleId = COUPLE_ID;
      return environment.api.couple;
    });
    await restartApp(environment);
    await screen.findByText('Your shared space is closed');
    await openTab('Enter code');
    await fillField("Your partner's code", 'K7M4QX');
  });

  test('without a chosen date, the restored date stays and nothing is asked', async () => {
    await pressButton('Pair up');

    await screen.findByText('Day 2,073');
    expect(screen.queryByText('Welcome back')).not.toBeOnTheScreen();
  });

  test('"Keep" declines the chosen date', async () => {
    await pressButton('Today');
    await pressButton('Pair up');

    await pressButton(/^Keep/);

    expect(await screen.findByText('Day 2,073')).toBeOnTheScreen();
  });

  test('"Keep" is the first button', async () => {
    await pressButton('Today');

    await pressButton('Pair up');

    const [firstButton] = await screen.findAllByRole('button', { name: /^(Keep|Change to)/ });
    expect(firstButton).toHaveAccessibleName(/^Keep/);
  });

  test('"Change to" applies the chosen date', async () => {
    await pressButton('Today');
    await pressButton('Pair up');

    await pressButton(/^Change to/);

    await waitFor(() => expect(environment.api.couple.startDate).toBe(TODAY));
  });

  test("another person's code still needs a start date", async () => {
    environment.api.setHandler('POST /pair/accept', () =>
      buildErrorResponse(422, 'invalid_start_date'),
    );

    await pressButton('Pair up');

    expect(await screen.findByText(MISSING_DATE_MESSAGE)).toBeOnTheScreen();
  });
});

test('a half-typed code survives a change of language', async () => {
  await openTab('Enter code');
  await fillField("Your partner's code", 'B2N');
  await pressButton('My account');
  await pressButton(/^Language/);

  await fireEvent.press(await screen.findByRole('radio', { name: 'Español' }));

  await screen.findByRole('radio', { name: 'Español', checked: true });
  await pressButton('Back');
  await pressButton('Back');
  expect(await screen.findByLabelText("Your partner's code")).toHaveDisplayValue('B2N');
});
