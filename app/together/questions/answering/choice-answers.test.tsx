import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN, NOW, TODAY } from '@/testing/fixtures';
import { addOwnAnswer, addPartnerAnswer, renderTogetherTab } from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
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
