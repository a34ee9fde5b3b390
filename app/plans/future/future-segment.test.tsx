import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { emitServerEvent } from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function addStep(text: string, isDone = false) {
  environment.api.addRecord('planSteps', { planId: 'plan-id', text, isDone }, BEN);
}

function renderPlan(fields = {}) {
  const plan = { id: 'plan-id', title: 'Ramen', note: null, status: 'idea', targetDate: null };
  environment.api.addRecord('plans', { ...plan, ...fields }, BEN);
  return renderSegment(environment, 'Plans', 'Future');
}

async function openPlan(fields = {}) {
  await renderPlan(fields);
  await pressButton(/^\W*Ramen/);
}

function expectRecords(name: string, expectedRecords: object[]) {
  return waitFor(() => expect(environment.api.listRecords(name)).toMatchObject(expectedRecords));
}

test('a starter opens the editor with its title', async () => {
  await renderSegment(environment, 'Plans', 'Future');

  await pressButton('Next visit');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Next visit');
});

test('a dated plan has a countdown', async () => {
  await renderPlan({ status: 'planned', targetDate: '2027-01-20' });

  expect(await screen.findByText('In 12 days')).toBeOnTheScreen();
});

test('a card counts the steps that are done', async () => {
  addStep('Broth', true);
  addStep('Noodles');

  await renderPlan();

  expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
});

test("the partner's done plan with a long title is saved as a memory", async () => {
  await renderPlan({ title: 'Ramen '.repeat(20).trim(), status: 'done', targetDate: '2026-06-18' });
  await pressButton(/^Keep as a memory/);

  await pressButton('Save');

  await expectRecords('memories', [
    { title: `${'Ramen '.repeat(13).trim()}…`, happenedOn: '2026-06-18' },
  ]);
});

test('marking a plan as done offers a memory', async () => {
  await openPlan();

  await fireEvent.press(await screen.findByRole('radio', { name: 'Done' }));

  expect(await findButton('Keep as a memory')).toBeOnTheScreen();
});

test("the partner's step can be marked as done", async () => {
  addStep('Broth');
  await openPlan();

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Broth' }));

  await expectRecords('planSteps', [{ isDone: true }]);
});

test('the return key adds a step and empties the field', async () => {
  await openPlan();
  await pressButton('Add a step');
  await fillField('New step', 'Broth');

  await fireEvent(screen.getByLabelText('New step'), 'submitEditing');

  await expectRecords('planSteps', [{ planId: 'plan-id', text: 'Broth' }]);
  expect(screen.getByLabelText('New step')).toHaveDisplayValue('');
});

test('a step can be reworded', async () => {
  addStep('Broth');
  await openPlan();
  await pressButton('Edit step: Broth');
  await fillField('Step', 'Miso broth');

  await pressButton('Save');

  await expectRecords('planSteps', [{ text: 'Miso broth' }]);
});

test('deleting a plan returns to the list', async () => {
  await openPlan();
  await pressButton('Edit plan');
  await pressButton('Delete plan');

  await pressButton('Delete');

  expect(await findButton('Add your first plan')).toBeOnTheScreen();
});

test('the editor keeps its text when the partner deletes the plan', async () => {
  await openPlan();
  await pressButton('Edit plan');
  await fillField('Note', 'From scratch');

  environment.api.removeRecord('plans', 'plan-id');
  await emitServerEvent(environment);

  await screen.findByText('This has been deleted.', { includeHiddenElements: true });
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('From scratch');
});

test('a plan keeps an unknown status when its title is edited', async () => {
  await openPlan({ status: 'booked' });
  await pressButton('Edit plan');
  await fillField('Title', 'Udon');

  await pressButton('Save');

  await expectRecords('plans', [{ title: 'Udon', status: 'booked' }]);
});
