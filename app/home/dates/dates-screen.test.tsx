import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const TRIP = { id: 'trip-id', title: 'Trip', date: '2027-01-18', recursYearly: false };

let environment;

async function openDates() {
  await renderApp(environment);
  await openTab('Me');
  await pressButton('Dates and anniversaries');
}

async function pickDate(label: string, date: string) {
  await pressButton(new RegExp(`^${label}:`));
  await fillField(label, date);
}

async function saveStartDate(date: string) {
  await pressButton('Edit start date');
  await pickDate('Together since', date);
  await pressButton('Save');
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test.each([
  ["Ben's birthday", true],
  ['Next visit', false],
])('the starter "%s" has recursYearly=%s', async (title, recursYearly) => {
  await openDates();
  await pressButton(title);

  await pressButton('Save');

  await waitFor(() =>
    expect(environment.api.listRecords('anniversaries')).toMatchObject([{ title, recursYearly }]),
  );
});

test('a one-time anniversary can be added', async () => {
  await openDates();
  await pressButton('Add your first anniversary');
  await fillField('Title', ' Trip ');
  await pickDate('Date', '2027-01-18');
  await fireEvent(screen.getByLabelText('Repeat every year'), 'valueChange', false);

  await pressButton('Save');

  await waitFor(() =>
    expect(environment.api.listRecords('anniversaries')).toMatchObject([
      { title: 'Trip', date: '2027-01-18', recursYearly: false },
    ]),
  );
});

test('an anniversary requires a title', async () => {
  await openDates();
  await pressButton('Add an anniversary');

  await pressButton('Save');

  expect(await screen.findByText('Give this day a name.')).toBeOnTheScreen();
});

test('a past one-time anniversary is listed without a countdown', async () => {
  environment.api.addRecord('anniversaries', { ...TRIP, date: '2026-06-01' });

  await openDates();

  expect(await screen.findByRole('button', { name: /Trip/ })).not.toHaveTextContent(/day/);
});

describe('an anniversary that the partner added', () => {
  beforeEach(async () => {
    environment.api.addRecord('anniversaries', TRIP, BEN);
    await openDates();
  });

  test('shows its countdown', async () => {
    expect(await screen.findByText('10 days')).toBeOnTheScreen();
  });

  test('can be edited, which sends only the changed field', async () => {
    const route = 'PATCH /couples/couple-id/anniversaries/trip-id';
    await pressButton(/Trip/);
    await fillField('Title', 'Tokyo');

    await pressButton('Save');

    await waitFor(() =>
      expect(environment.api.listRequestBodies(route)).toEqual([
        { title: 'Tokyo', expectedValues: { title: 'Trip' } },
      ]),
    );
  });

  test('can be deleted after a confirmation', async () => {
    await pressButton(/Trip/);
    await pressButton('Delete anniversary');

    await pressButton('Delete');

    await waitFor(() => expect(environment.api.listRecords('anniversaries')).toEqual([]));
  });
});

describe('the start date', () => {
  beforeEach(openDates);

  test('can be edited', async () => {
    await saveStartDate('2020-02-29');

    await waitFor(() => expect(environment.api.couple.startDate).toBe('2020-02-29'));
  });

  test('moves its anniversary at once when edited offline', async () => {
    await act(() => environment.network.setOnline(false));

    await saveStartDate('2024-01-10');

    expect(await screen.findByText('3 years together')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });

  test('cannot be after today', async () => {
    await saveStartDate('2027-01-09');

    expect(await screen.findByText("Your start date can't be in the future.")).toBeOnTheScreen();
  });
});
