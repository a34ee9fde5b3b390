import { fireEvent, screen } from '@testing-library/react-native';

import PROMPTS from '@/constants/reflection-prompts.json';
import { BEN } from '@/testing/fixtures';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function renderReflections() {
  return renderSegment(environment, 'Together', 'Reflection');
}

async function findPromptText() {
  await screen.findByText('Another prompt');
  return PROMPTS.find((prompt) => screen.queryByText(prompt));
}

async function typeReflection(text: string) {
  await pressButton('Write');
  await fillField('Your reflection', text);
}

test('a new reflection is private', async () => {
  await renderReflections();
  await typeReflection('The light');

  await pressButton('Save');

  expect(await screen.findByText('Private')).toBeOnTheScreen();
  expect(environment.api.listRecords('reflections')).toMatchObject([{ shared: false }]);
});

test('the editor can share a new reflection', async () => {
  await renderReflections();
  await typeReflection('The light');
  await fireEvent(screen.getByLabelText('Share with Ben'), 'valueChange', true);

  await pressButton('Save');

  expect(await screen.findByText('Shared with Ben')).toBeOnTheScreen();
});

test('"Another prompt" changes the prompt', async () => {
  await renderReflections();
  const firstPrompt = await findPromptText();

  await pressButton('Another prompt');

  expect(await findPromptText()).not.toBe(firstPrompt);
});

test('an answered prompt is not offered again', async () => {
  await renderReflections();
  const answeredPrompt = await findPromptText();
  await typeReflection('The light');

  await pressButton('Save');

  await screen.findByText('The light');
  expect(screen.getAllByText(answeredPrompt)).toHaveLength(1);
});

test('a draft keeps its prompt after a restart on a later day', async () => {
  await renderReflections();
  const expectedPrompt = await findPromptText();
  await typeReflection('Half a thought');
  environment.now = new Date('2027-01-09T12:00:00Z');

  await restartApp(environment);
  await openTab('Together');
  await openTab('Reflection');
  await pressButton('Write');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

test('declining the confirmation keeps a reflection private', async () => {
  environment.api.addRecord('reflections', { promptText: 'Why?', text: 'Because', shared: false });
  await renderReflections();
  await pressButton('Share');

  await pressButton('Keep private');

  expect(await screen.findByText('Private')).toBeOnTheScreen();
});

test("the partner's shared reflection has no controls", async () => {
  environment.api.addRecord('reflections', { promptText: 'Why?', text: 'So', shared: true }, BEN);

  await renderReflections();

  await screen.findByText('Shared by Ben');
  expect(screen.queryByRole('button', { name: /^(Edit|Make private)$/ })).toBeNull();
});

test('a long reflection expands', async () => {
  const text = 'word '.repeat(200).trim();
  environment.api.addRecord('reflections', { promptText: 'Why?', text, shared: false });
  await renderReflections();

  await pressButton('Read more');

  expect(screen.getByText(text).props.numberOfLines).toBeUndefined();
});
