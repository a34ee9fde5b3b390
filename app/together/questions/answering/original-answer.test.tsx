import { screen, waitFor } from '@testing-library/react-native';

import { addOwnAnswer, listStoredTexts, renderTogetherTab } from '@/testing/questions';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(async () => {
  environment = new TestEnvironment();
  const ownAnswer = addOwnAnswer(environment);
  await renderTogetherTab(environment);
  await pressButton('Edit');
  await fillField('Your answer', 'The last ferry');
  addOwnAnswer(environment, { ...ownAnswer, text: 'The night train' });
  await restartApp(environment);
  await openTab('Together');
  await screen.findByText('The night train');
});

test("the draft of an edit conflicts with another phone's later edit", async () => {
  await pressButton('Keep editing');

  await pressButton('Save changes');

  await pressButton('Review');
  expect(await screen.findAllByText(/^(The last ferry|The night train)$/)).toHaveLength(2);
});

test('an edit after discarding the draft starts from the current answer', async () => {
  await pressButton('Discard');
  await pressButton('Discard');
  await pressButton('Edit');
  await fillField('Your answer', 'The slow train');

  await pressButton('Save changes');

  await waitFor(() => expect(listStoredTexts(environment, 'answers')).toEqual(['The slow train']));
});
