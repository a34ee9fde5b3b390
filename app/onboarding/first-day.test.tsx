import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE_ID, TODAY } from '@/testing/fixtures';
import { createUpgradedEnvironment, ESTABLISHED_COUPLE } from '@/testing/release-storage';
import {
  fillField,
  findButton,
  findTab,
  openTab,
  pressButton,
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const DRAFT = 'You were reading the menu like a novel.';
const WELCOME_TITLE = 'Make yourselves at home';

let environment;
let serverInvite;

async function renderInvite() {
  await renderApp(environment);
  await pressButton('Create invite');
  await findButton('Share with your partner');
}

async function expireInvite() {
  serverInvite = null;
  environment.now = new Date('2027-01-09T13:00:00Z');
  await restartApp(environment);
}

async function joinPartner() {
  environment.api.user.coupleId = COUPLE_ID;
  await act(() => environment.network.emitEvent());
  await findTab('Home');
}

/** Home has read its stored settings once it shows the question. */
function waitForHome() {
  return screen.findByText(`Question of ${TODAY}?`);
}

beforeEach(() => {
  environment = new TestEnvironment();
  const { api } = environment;
  api.user.coupleId = null;
  api.couple.createdOn = TODAY;
  serverInvite = null;
  api.setHandler('GET /pair/invite', () => serverInvite);
  api.setHandler('POST /pair/invite', () => {
    const expiresAt = new Date(environment.now.getTime() + 86_400_000).toISOString();
    return (serverInvite = { code: 'K7M4QX', expiresAt, notifyOnJoin: false });
  });
  api.setHandler('PATCH /pair/invite', (body) => void Object.assign(serverInvite, body));
  api.setHandler('DELETE /pair/invite', () => void (serverInvite = null));
});

describe('the first answer', () => {
  beforeEach(async () => {
    await renderInvite();
    await fillField('Your answer', DRAFT);
  });

  test('is shown after an offline launch', async () => {
    await act(async () => environment.network.setOnline(false));

    await restartApp(environment);

    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  test('outlasts a cancelled invite', async () => {
    await pressButton('Cancel invite');
    await findButton('Create invite');

    expect(screen.getByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  test("becomes the first question's unsent draft when the partner joins", async () => {
    await joinPartner();

    await openTab('Together');

    await screen.findByDisplayValue(DRAFT);
    expect(environment.api.listRecords('answers')).toEqual([]);
  });

  test("is kept when the user enters the partner's code instead", async () => {
    environment.api.setHandler('POST /pair/accept', ({ startDate }) => {
      environment.api.user.coupleId = COUPLE_ID;
      return Object.assign(environment.api.couple, { startDate });
    });
    await pressButton('Enter their code instead');
    await fillField("Your partner's code", 'B2N5RY');
    await pressButton('Today');

    await pressButton('Pair up');

    await openTab('Together');
    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  test('opens from Home when the partner joined on an earlier day', async () => {
    environment.api.user.coupleId = COUPLE_ID;
    environment.now = new Date('2027-01-10T12:00:00Z');
    await restartApp(environment);

    await pressButton(/^Your first answer/);

    expect(await screen.findByDisplayValue(DRAFT)).toBeOnTheScreen();
  });

  test('does not return after it is rewritten', async () => {
    await joinPartner();
    await openTab('Together');
    await fireEvent.changeText(await screen.findByDisplayValue(DRAFT), 'Your laugh.');

    await restartApp(environment);

    await openTab('Together');
    expect(await screen.findByLabelText('Your answer')).toHaveDisplayValue('Your laugh.');
  });

  test.each([
    ['is kept', 'invalid_session', true],
    ['is deleted', 'account_deleted', false],
  ])('%s when the session ends with %s', async (_outcome, errorCode, isKept) => {
    environment.api.setHandler('GET /me', () => buildErrorResponse(401, errorCode));

    await act(() => environment.network.emitEvent());

    await screen.findByLabelText('Email');
    const { items } = environment.adapters.keyValueStore;
    await waitFor(() => expect([...items.values()].join().includes(DRAFT)).toBe(isKept));
  });
});

describe('"Tell me when they join"', () => {
  beforeEach(async () => {
    environment.adapters.notifications.permission = 'undetermined';
    await renderInvite();
  });

  test('is stored on the invite', async () => {
    await pressButton('Turn on');

    await findButton('Turn off');
    expect(serverInvite.notifyOnJoin).toBe(true);
  });

  test('registers the phone once the permission is granted', async () => {
    await pressButton('Turn on');

    await waitFor(() =>
      expect(environment.api.listRequestBodies('PUT /me/device')).toHaveLength(1),
    );
  });

  test('says so when the permission is denied', async () => {
    environment.adapters.notifications.promptResult = 'denied';

    await pressButton('Turn on');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  test('stays on for the code that replaces an expired one', async () => {
    await pressButton('Turn on');
    await findButton('Turn off');
    await expireInvite();

    await pressButton('Get a new code');

    await waitFor(() => expect(serverInvite).toMatchObject({ notifyOnJoin: true }));
  });
});

test('a code that expired while the app was closed says so', async () => {
  await renderInvite();

  await expireInvite();

  expect(await screen.findByText('Your code has expired')).toBeOnTheScreen();
});

describe('the welcome card of a new couple', () => {
  beforeEach(async () => {
    await renderInvite();
    await joinPartner();
  });

  test('adds a birthday as a yearly anniversary', async () => {
    await pressButton(/^Your birthday/);

    await pressButton('Save');

    await waitFor(() =>
      expect(environment.api.listRecords('anniversaries')).toMatchObject([
        { title: "Ann's birthday", recursYearly: true },
      ]),
    );
  });

  test.each(["Ann's birthday", 'Ann的生日'])(
    'stops offering "%s" once it is added',
    async (title) => {
      await findButton(/^Your birthday/);
      const birthday = { title, date: '1994-02-20', recursYearly: true };
      environment.api.addRecord('anniversaries', birthday);

      await act(() => environment.network.emitEvent());

      await waitFor(() => expect(screen.queryByText('Your birthday')).toBeNull());
    },
  );

  test('turns on the daily reminder', async () => {
    await fireEvent(
      await screen.findByRole('switch', { name: 'Daily reminder' }),
      'valueChange',
      true,
    );

    await waitFor(() =>
      expect(environment.adapters.notifications.scheduledNotifications[0].data.kind).toBe(
        'daily_reminder',
      ),
    );
  });

  test('stays dismissed after a restart', async () => {
    await pressButton('Dismiss welcome');

    await restartApp(environment);

    await waitForHome();
    expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
  });
});

test('a restored couple gets no welcome card', async () => {
  environment.api.setHandler('GET /me/dissolved-couples', () => [
    { id: COUPLE_ID, purgeAt: '2027-02-07T12:00:00Z', isRestorable: true },
  ]);
  await renderInvite();

  await joinPartner();

  await waitForHome();
  expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
});

test('an upgraded couple gets no welcome card', async () => {
  await renderSignedOutApp(createUpgradedEnvironment(ESTABLISHED_COUPLE));

  await screen.findByText("Today's question");

  expect(screen.queryByText(WELCOME_TITLE)).toBeNull();
});
