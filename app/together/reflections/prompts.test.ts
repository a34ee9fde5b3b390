import { i18n } from '@lingui/core';

import { REFLECTION_PROMPTS } from '@/constants/reflection-prompts';

import { getPromptText, listSuggestedPrompts } from './prompts';

const TODAY = '2027-01-08';
const TRANSLATED_TEXT = 'Wobei hattest du es diese Woche nicht eilig?';
const REFERENCES = [
  ['with an id', { promptId: 1, promptText: 'An earlier wording?' }],
  ['from version 0.1', { promptId: null, promptText: 'What felt unhurried this week?' }],
];

beforeAll(() => {
  i18n.loadAndActivate({
    locale: 'de',
    messages: { [REFLECTION_PROMPTS[1].id]: [TRANSLATED_TEXT] },
  });
});

test.each(REFERENCES)("a prompt %s is shown in the viewer's language", (_, reference) => {
  expect(getPromptText(reference)).toBe(TRANSLATED_TEXT);
});

test.each(REFERENCES)('an answered prompt %s is not suggested in a new wording', (_, reference) => {
  const promptIds = listSuggestedPrompts([reference], TODAY).map(({ promptId }) => promptId);

  expect(promptIds).not.toContain(1);
});

test.each([null, 9999])('an unknown prompt with promptId=%s keeps its stored text', (promptId) => {
  expect(getPromptText({ promptId, promptText: 'Why?' })).toBe('Why?');
});

test('every prompt is suggested again once all are answered', () => {
  const allPrompts = listSuggestedPrompts([], TODAY);

  expect(listSuggestedPrompts(allPrompts, TODAY)).toEqual(allPrompts);
});

test('the next date starts at another prompt', () => {
  const [todaysPrompt] = listSuggestedPrompts([], TODAY);

  expect(listSuggestedPrompts([], '2027-01-09')[0]).not.toEqual(todaysPrompt);
});
