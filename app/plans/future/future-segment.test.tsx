import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function renderPlans(...plans: object[]) {
  for (const plan of plans) {
    environment.api.addRecord('plans', { status: 'idea', targetDate: null, ...plan }, BEN);
  }
  return renderSegment(environment, 'Plans', 'Future');
}

async function selectStatus(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test('plans are grouped by status and ordered by target date', async () => {
  await renderPlans(
    { title: 'Plan 5', status: 'done' },
    { title: 'Plan 4', status: 'planned' },
    { title: 'Plan 2', status: 'planned', targetDate: '2027-02-01' },
    { title: 'Plan 3', status: 'planned', targetDate: '2027-03-01' },
    { title: 'Plan 1' },
  );

  const titles = (await screen.findAllByText(/^Plan \d$/)).map(({ props }) => props.children);

  expect(titles).toEqual(['Plan 1', 'Plan 2', 'Plan 3', 'Plan 4', 'Plan 5']);
});

test('one tap moves a plan to another group', async () => {
  await renderPlans({ title: 'Ramen' });

  await selectStatus('Planned');

  expect(await screen.findByText('Planned · 1')).toBeOnTheScreen();
});

test('declining the memory leaves the plan done', async () => {
  await renderPlans({ title: 'Ramen' });
  await selectStatus('Done');

  await pressButton('Not now');

  expect(await screen.findByText('Done · 1')).toBeOnTheScreen();
});

test('completing a plan in its editor offers a memory', async () => {
  await renderPlans({ title: 'Ramen' });
  await pressButton(/Ramen/);
  await selectStatus('Done');

  await pressButton('Save');

  expect(await screen.findByText('Keep it as a memory?')).toBeOnTheScreen();
});

test("the editor deletes the partner's plan after a confirmation", async () => {
  await renderPlans({ title: 'Ramen' });
  await pressButton(/Ramen/);
  await pressButton('Delete plan');

  await pressButton('Delete');

  await waitFor(() => expect(environment.api.listRecords('plans')).toEqual([]));
});

describe('a plan with an unknown status', () => {
  beforeEach(() => renderPlans({ title: 'Ramen', status: 'booked' }));

  test('is listed', async () => {
    expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  });

  test('keeps its status when its title is edited', async () => {
    await pressButton(/Ramen/);
    await fillField('Title', 'Udon');

    await pressButton('Save');

    await waitFor(() =>
      expect(environment.api.listRecords('plans')).toMatchObject([
        { title: 'Udon', status: 'booked' },
      ]),
    );
  });
});
