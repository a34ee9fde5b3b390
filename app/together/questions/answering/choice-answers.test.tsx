import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN, NOW, TODAY } from '@/testing/fixtures';
import {
  addOwnAnswer,
  addPartnerAnswer,
  emitServerEvent,
  renderTogetherTab,
  revealAnswer,
} from '@/testing/questions';
import { fillField, findButton, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const QUESTION = {
  id: 'custom-id',
  text: 'Where to?',
  choices: ['The sea', 'The hills'],
  questionDate: TODAY,
};
const PICK = { questionId: QUESTION.id, text: null, choiceIndex: 0 };

let environment;

async function openQuestion() {
  await renderTogetherTab(environment);
  await pressButton(/Where to\?/);
}

async function selectChoice(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

function expectStoredAnswer(expectedFields) {
  return waitFor(() =>
    expect(environment.api.listRecords('answers')).toMatchObject([expectedFields]),
  );
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.addRecord('customQuestions', QUESTION, BEN);
});

test.each([
  ['', null],
  ['For the salt', 'For the salt'],
])('a choice with the words "%s" is sent with text=%s', async (words, expectedText) => {
  await openQuestion();
  await selectChoice('The sea');
  await fillField('Your answer', words);

  await pressButton('Send answer');

  await expectStoredAnswer({ choiceIndex: 0, text: expectedText });
});

test('words without a choice cannot be sent', async () => {
  await openQuestion();

  await fillField('Your answer', 'Anywhere');

  expect(await findButton('Send answer')).toBeDisabled();
});

test('a choice can be changed until the partner answers', async () => {
  addOwnAnswer(environment, PICK);
  await openQuestion();
  await pressButton('Edit');
  await selectChoice('The hills');

  await pressButton('Save changes');

  await expectStoredAnswer({ choiceIndex: 1 });
});

test('a tapped choice survives a restart', async () => {
  await openQuestion();
  await selectChoice('The hills');

  await restartApp(environment);

  await openTab('Together');
  await pressButton(/Where to\?/);
  expect(await screen.findByRole('radio', { name: 'The hills' })).toBeChecked();
});

test('a withdrawn answer keeps its choice', async () => {
  addOwnAnswer(environment, PICK);
  await openQuestion();
  await pressButton('Edit');

  await pressButton('Withdraw answer');
  await pressButton('Withdraw');

  await findButton('Send answer');
  expect(screen.getByRole('radio', { name: 'The sea' })).toBeChecked();
});

test('a changed choice is reported as unsaved when the partner answers first', async () => {
  const ownAnswer = addOwnAnswer(environment, PICK);
  await openQuestion();
  await pressButton('Edit');
  await selectChoice('The hills');
  revealAnswer(environment, ownAnswer);

  await emitServerEvent(environment);

  expect(await screen.findByText('Ben answered before this edit was saved.')).toBeOnTheScreen();
});

test.each([
  [1, ['The sea, You', 'The hills, Ben']],
  [0, ['The sea, You, Ben', 'The hills']],
])("the partner's choiceIndex=%i is revealed as %j", async (choiceIndex, expectedLabels) => {
  addOwnAnswer(environment, { ...PICK, revealedAt: NOW });
  addPartnerAnswer(environment, { ...PICK, choiceIndex, revealedAt: NOW });

  await openQuestion();

  const tiles = await screen.findAllByRole('listitem');
  expect(tiles.map(({ props }) => props['aria-label'])).toEqual(expectedLabels);
});

test('a choice without words takes a reaction', async () => {
  addOwnAnswer(environment, { ...PICK, revealedAt: NOW });
  const { id: targetId } = addPartnerAnswer(environment, { ...PICK, revealedAt: NOW });
  await openQuestion();

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Loved' }));

  await waitFor(() =>
    expect(environment.api.listRecords('reactions')).toMatchObject([{ targetId }]),
  );
});
