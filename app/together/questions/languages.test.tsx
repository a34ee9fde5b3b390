import { act, screen } from '@testing-library/react-native';

import { BEN, TODAY } from '@/testing/fixtures';
import { renderTogetherTab, setOnline } from '@/testing/questions';
import { openTab, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const PACK_QUESTION = { id: 'pack-question-id', text: 'Where do we wake up?', choices: null };

let environment;

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.questionPacks = [{ id: 'apart', title: 'Apart', questions: [PACK_QUESTION] }];
  const fields = {
    text: '¿Dónde despertamos?',
    questionDate: TODAY,
    packQuestionId: PACK_QUESTION.id,
  };
  environment.api.addRecord('customQuestions', fields, BEN);
  await renderTogetherTab(environment);
});

test("a pack question appears in the reader's language, also after an offline launch", async () => {
  await screen.findByText(PACK_QUESTION.text);
  await setOnline(environment, false);

  await restartApp(environment);
  await openTab('Together');

  expect(await screen.findByText(PACK_QUESTION.text)).toBeOnTheScreen();
});

test('a corrected wording replaces that of a stored pack', async () => {
  const { api } = environment;
  await screen.findByText(PACK_QUESTION.text);
  api.questionPacks[0].questions = [{ ...PACK_QUESTION, text: 'Where would we wake up?' }];
  api.setHandler('GET /sync', () => ({ ...api.buildSyncPage('cursor'), questionsDigest: 'new' }));

  await act(() => environment.emitForeground());

  expect(await screen.findByText('Where would we wake up?')).toBeOnTheScreen();
});
