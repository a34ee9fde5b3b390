import { screen } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function renderGratitude() {
  return renderSegment(environment, 'Together', 'Gratitude');
}

test('the quick form moves its text to the list', async () => {
  await renderGratitude();
  await fillField('Your thanks', ' Tea ');

  await pressButton('Add note');

  expect(await screen.findByText('Tea')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your thanks')).toHaveDisplayValue('');
});

test('a note over the limit cannot be added', async () => {
  await renderGratitude();

  await fillField('Your thanks', '😀'.repeat(501));

  expect(screen.getByText(/over the limit of 500/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add note' })).toBeDisabled();
});

test("notes are grouped by day in the viewer's time zone", async () => {
  environment.api.user.timeZone = 'America/New_York';
  for (const createdAt of ['2027-01-08T11:00Z', '2027-01-08T06:00Z', '2027-01-08T03:00Z']) {
    environment.api.addRecord('gratitudes', { text: 'Tea', createdAt });
  }

  await renderGratitude();

  const headings = await screen.findAllByRole('heading', { name: /^(Today|Yesterday)$/ });
  expect(headings.map(({ props }) => props.children)).toEqual(['Today', 'Yesterday']);
});

test("the viewer's note can be edited", async () => {
  environment.api.addRecord('gratitudes', { text: 'Tea' });
  await renderGratitude();
  await pressButton(/Tea/);
  await fillField('Note', 'Coffee');

  await pressButton('Save');

  expect(await screen.findByText('Coffee')).toBeOnTheScreen();
});

test("the partner's note cannot be edited", async () => {
  environment.api.addRecord('gratitudes', { text: 'Tea' }, BEN);

  await renderGratitude();

  await screen.findByText('Tea');
  expect(screen.queryByRole('button', { name: /Tea/ })).toBeNull();
});

test('deleting a note on its own screen returns to the list', async () => {
  environment.api.addRecord('gratitudes', { text: 'Tea' });
  await renderGratitude();
  await pressButton('Reply');

  for (const name of ['Edit note', 'Delete note', 'Delete']) await pressButton(name);

  expect(await screen.findByText('What are you thankful for?')).toBeOnTheScreen();
});
