import { i18n } from '@lingui/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REFLECTION_PROMPTS } from '@/constants/reflection-prompts';
import { BEN } from '@/testing/fixtures';
import { setOnline } from '@/testing/questions';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

const PROMPT_TEXTS = Object.values(REFLECTION_PROMPTS).map((message) => i18n._(message));

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function renderReflections() {
  return renderSegment(environment, 'Together', 'Reflection');
}

async function findPromptText() {
  await screen.findByText('Another prompt');
  return PROMPT_TEXTS.find((prompt) => screen.queryByText(prompt));
}

async function typeReflection(text: string) {
  await pressButton('Write');
  await fillField('Your reflection', text);
}

async function reopenEditorOnNextDay() {
  environment.now = new Date('2027-01-09T12:00:00Z');
  await restartApp(environment);
  await openTab('Together');
  await openTab('Reflection');
  await pressButton('Write');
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

  await reopenEditorOnNextDay();

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  expect(screen.getByText(expectedPrompt)).toBeOnTheScreen();
});

test("a draft saved on a later day stores its own prompt's id", async () => {
  await renderReflections();
  const expectedPrompt = await findPromptText();
  await typeReflection('Half a thought');
  await reopenEditorOnNextDay();

  await pressButton('Save');

  await waitFor(() => expect(environment.api.listRecords('reflections')).toHaveLength(1));
  const [{ promptId }] = environment.api.listRecords('reflections');
  expect(i18n._(REFLECTION_PROMPTS[promptId])).toBe(expectedPrompt);
});

test("a reflection shows its prompt's current wording", async () => {
  const reflection = { promptId: 1, promptText: 'Outdated?', text: 'Tea', shared: false };
  environment.api.addRecord('reflections', reflection);

  await renderReflections();

  expect(await screen.findByText(i18n._(REFLECTION_PROMPTS[1]))).toBeOnTheScreen();
});

test('declining the confirmation keeps a reflection private', async () => {
  environment.api.addRecord('reflections', { promptText: 'Why?', text: 'Because', shared: false });
  await renderReflections();
  await pressButton('Share');

  await pressButton('Keep private');

  expect(await screen.findByText('Private')).toBeOnTheScreen();
});

test.each([
  [false, ['Share', 'Share reflection'], 'Waiting to share'],
  [true, ['Make private'], 'Still shared with Ben'],
])('offline, with shared=%s, pressing %j shows %j', async (shared, buttonNames, expectedLabel) => {
  environment.api.addRecord('reflections', { promptText: 'Why?', text: 'Because', shared });
  await renderReflections();
  await setOnline(environment, false);

  for (const name of buttonNames) await pressButton(name);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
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

test('an old reflection that the partner has just shared is listed first', async () => {
  const { api } = environment;
  const oldFields = {
    createdAt: '2025-03-01T12:00:00Z',
    shared: true,
    sharedAt: '2027-01-08T11:00:00Z',
  };
  api.addRecord('reflections', { promptText: '', text: 'Entry by Ben', ...oldFields }, BEN);
  api.addRecord('reflections', {
    promptText: '',
    text: 'Entry by Ann',
    createdAt: '2027-01-07T12:00:00Z',
  });

  await renderReflections();

  const [firstEntry] = await screen.findAllByText(/^Entry by/);
  expect(firstEntry).toHaveTextContent('Entry by Ben');
});
