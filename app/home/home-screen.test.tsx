import { screen, waitFor } from '@testing-library/react-native';

import { ANN, BEN } from '@/testing/fixtures';
import { MEMORY } from '@/testing/memories';
import {
  addOwnAnswer,
  addPartnerAnswer,
  addSeenReveal,
  buildQuestionReference,
  emitServerEvent,
  revealAnswer,
} from '@/testing/questions';
import { fillField, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const LAST_YEAR = '2026-01-08';

let environment;

function addUnseenRecord(collection: string, fields) {
  const record = environment.api.addRecord(collection, fields, BEN);
  environment.api.addUnseenItem(collection, record);
  return record;
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('an unseen thank-you', () => {
  let note;

  beforeEach(async () => {
    note = addUnseenRecord('gratitudes', { text: 'For the soup' });
    await renderApp(environment);
  });

  test('puts a dot on its tab', async () => {
    expect(await screen.findByLabelText('Together, something new')).toBeOnTheScreen();
  });

  test('puts a dot on its segment', async () => {
    await openTab('Together');

    expect(await screen.findByLabelText('Gratitude, something new')).toBeOnTheScreen();
  });

  test('is seen once its list has been opened', async () => {
    await openTab('Together');

    await openTab('Gratitude');

    await waitFor(() => expect(environment.api.listRecords('unseenItems')).toEqual([]));
  });

  test('can be answered from its row', async () => {
    await pressButton(/^For the soup/);
    await fillField('Your reply', 'Any time');

    await pressButton('Send reply');

    await waitFor(() =>
      expect(environment.api.listRecords('comments')).toMatchObject([{ targetId: note.id }]),
    );
  });

  test('keeps an unsent reply on screen when the partner deletes it', async () => {
    await pressButton(/^For the soup/);
    await fillField('Your reply', 'Any time');

    environment.api.removeRecord('gratitudes', note.id);
    await emitServerEvent(environment);

    await screen.findByText('This has been deleted.');
    expect(screen.getByText('Any time')).toBeOnTheScreen();
  });
});

test('marking all as seen leaves a capsule ready to open', async () => {
  addUnseenRecord('gratitudes', { text: 'For the soup' });
  addUnseenRecord('memories', { ...MEMORY, isCapsule: true, isSealed: false });
  await renderApp(environment);
  await pressButton(/^From Ben/);

  await pressButton('Mark all as seen');

  await waitFor(() =>
    expect(environment.api.listRecords('unseenItems')).toMatchObject([{ collection: 'memories' }]),
  );
});

test('a private reflection offers no reply', async () => {
  const reflection = { text: 'Just for me', promptId: null, promptText: '', shared: false };
  environment.api.addRecord('reflections', reflection, ANN);
  await renderApp(environment);

  await openTab('Together');
  await openTab('Reflection');

  await screen.findByText('Just for me');
  expect(screen.queryByRole('button', { name: 'Reply' })).toBeNull();
});

test("the header shows the partner's time in another time zone", async () => {
  environment.api.partner.timeZone = 'Asia/Tokyo';

  await renderApp(environment);

  expect(await screen.findByText(/^(21:00|9:00\sPM) for Ben$/)).toBeOnTheScreen();
});

test('the header shows no time while two time zones agree', async () => {
  environment.api.partner.timeZone = 'Europe/London';

  await renderApp(environment);

  await screen.findByText('Ann & Ben');
  expect(screen.queryByText(/ for Ben$/)).toBeNull();
});

test("the partner's answer is quoted once the reveal has been seen", async () => {
  addSeenReveal(environment);

  await renderApp(environment);

  expect(await screen.findByText('“The candle”')).toBeOnTheScreen();
});

test("the partner's answer is not quoted before the reveal has been seen", async () => {
  revealAnswer(environment, addOwnAnswer(environment));

  await renderApp(environment);

  await screen.findByText('An answer to read');
  expect(screen.queryByText(/The candle/)).toBeNull();
});

describe('"On this day"', () => {
  beforeEach(() => {
    environment.api.couple.createdOn = '2025-01-01';
  });

  test('shows a memory of an earlier year', async () => {
    environment.api.addRecord('memories', { ...MEMORY, title: 'Keys', happenedOn: LAST_YEAR });

    await renderApp(environment);

    expect(await screen.findByLabelText('Keys, On this day · 1 year ago')).toBeOnTheScreen();
  });

  test('shows a pair of answers if there is no memory', async () => {
    addSeenReveal(environment, buildQuestionReference(LAST_YEAR));

    await renderApp(environment);

    expect(await screen.findByText('The candle')).toBeOnTheScreen();
  });

  test('skips a reveal that the viewer has not seen', async () => {
    revealAnswer(environment, addOwnAnswer(environment, buildQuestionReference(LAST_YEAR)));
    addSeenReveal(environment, buildQuestionReference('2025-01-08'));

    await renderApp(environment);

    expect(await screen.findByText('On this day · 2 years ago')).toBeOnTheScreen();
  });

  test('skips a question that only the partner answered', async () => {
    addPartnerAnswer(environment, buildQuestionReference(LAST_YEAR));
    addSeenReveal(environment, buildQuestionReference('2025-01-08'));

    await renderApp(environment);

    expect(await screen.findByText('On this day · 2 years ago')).toBeOnTheScreen();
  });
});

test('a launch reads only the small collections in full', async () => {
  addUnseenRecord('memories', { ...MEMORY, happenedOn: LAST_YEAR, photoKeys: ['photo-key'] });
  await renderApp(environment);
  await screen.findByText('On this day · 1 year ago');
  await screen.unmount();
  environment.network.setOnline(false);
  const multiGet = jest.spyOn(environment.adapters.keyValueStore, 'multiGet');

  await renderApp(environment);

  await screen.findByText('On this day · 1 year ago');
  await screen.findByText('A new memory');
  const chunkKeys = multiGet.mock.calls.flat(2).filter((key) => String(key).includes('/chunks/'));
  expect(chunkKeys).toEqual([expect.stringContaining('/unseenItems/')]);
});
