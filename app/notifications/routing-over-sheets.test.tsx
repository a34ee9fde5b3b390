import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { ANN, buildQuestion, COUPLE_ID, TODAY } from '@/testing/fixtures';
import { MEMORY, openMemories } from '@/testing/memories';
import { addReply, addSeenReveal, renderTogetherTab } from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const { questionId, questionDate, text: QUESTION_TEXT } = buildQuestion(TODAY);

let environment;

function openQuestionPush() {
  const data = { kind: 'your_turn', coupleId: COUPLE_ID, questionId, questionDate };
  return act(() => environment.adapters.notifications.openNotification(data));
}

/** Returns the function that presses Android's back button. The latest listener is asked first. */
function mockBackButton() {
  const listeners = new Set<() => boolean>();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_name, listener: () => boolean) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return () => act(() => [...listeners].reverse().some((listener) => listener()));
}

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.addRecord('memories', { ...MEMORY, photoKeys: ['cover'] });
});

describe('with an editor open', () => {
  let pressBackButton;

  beforeEach(async () => {
    pressBackButton = mockBackButton();
    await openMemories(environment, 'New memory');
    await fillField('Title', 'Half a title');
    await openQuestionPush();
  });

  test("the notification's screen replaces it in front", async () => {
    expect(await screen.findByText(QUESTION_TEXT)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Title')).toBeNull();
  });

  test('going back returns to its text', async () => {
    await pressButton('Back');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a title');
  });

  test("Android's back button closes the screen in front of it", async () => {
    await pressBackButton();

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Half a title');
  });
});

test('a notification opens in front of the photo viewer', async () => {
  await openMemories(environment, /First snow/);
  await fireEvent(await screen.findByTestId('photo-pager'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 200 } },
  });
  await pressButton('View photo 1');

  await openQuestionPush();

  expect(await screen.findByText(QUESTION_TEXT)).toBeOnTheScreen();
});

test('a notification cancels an open dialog', async () => {
  await openMemories(environment, /First snow/, 'Delete memory');

  await openQuestionPush();

  await screen.findByText(QUESTION_TEXT);
  expect(environment.api.listRecords('memories')).toHaveLength(1);
});

test('a notification about the screen beneath a sheet opens in front of the sheet', async () => {
  addReply(environment, addSeenReveal(environment).partnerAnswer, { text: 'So true' }, ANN);
  await renderTogetherTab(environment);
  await pressButton('Edit reply');

  await openQuestionPush();

  expect(await screen.findByText(QUESTION_TEXT)).toBeOnTheScreen();
});
