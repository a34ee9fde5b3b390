import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PreferenceStore } from '@/services/preferences';
import { BEN, buildQuestion, TODAY } from '@/testing/fixtures';
import {
  addOwnAnswer,
  addSeenReveal,
  emitServerEvent,
  renderTogetherTab,
  revealAnswer,
  YESTERDAY,
} from '@/testing/questions';
import { openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('the first view of a reveal', () => {
  let ownAnswer;

  function countHaptics() {
    return environment.adapters.haptics.playedHaptics.length;
  }

  async function receiveReveal() {
    revealAnswer(environment, ownAnswer);
    await emitServerEvent(environment);
    await screen.findByText('The candle', { includeHiddenElements: true });
  }

  beforeEach(async () => {
    ownAnswer = addOwnAnswer(environment);
    await renderTogetherTab(environment);
  });

  test('is reported to the server', async () => {
    await receiveReveal();

    await waitFor(() => expect(environment.api.listRecords('unseenItems')).toEqual([]));
  });

  test('plays one haptic, which a restart does not repeat', async () => {
    await receiveReveal();

    await restartApp(environment);
    await openTab('Together');

    await screen.findByText('The candle');
    expect(countHaptics()).toBe(1);
  });

  test('waits until the app is unlocked', async () => {
    const { appLock, keyValueStore } = environment.adapters;
    await new PreferenceStore(keyValueStore).updatePreferences({ isAppLockEnabled: true });
    await restartApp(environment);
    await openTab('Together');
    await act(async () => appLock.emitVisibility(false));
    await receiveReveal();
    expect(countHaptics()).toBe(0);

    await act(async () => appLock.emitVisibility(true));

    await waitFor(() => expect(countHaptics()).toBe(1));
  });

  test('waits until the screen is focused', async () => {
    await openTab('Home');
    await receiveReveal();
    expect(countHaptics()).toBe(0);

    await openTab('Together');

    await waitFor(() => expect(countHaptics()).toBe(1));
  });
});

describe('reactions', () => {
  test.each([
    [['Loved'], ['love']],
    [['Loved', 'Laughed'], ['laugh']],
    [['Loved', 'Loved'], []],
  ])('pressing %j stores %j', async (labels, expectedKinds) => {
    addSeenReveal(environment);
    await renderTogetherTab(environment);

    for (const name of labels) await fireEvent.press(await screen.findByRole('checkbox', { name }));

    await waitFor(() => {
      const reactions = environment.api.listRecords('reactions');
      expect(reactions.map(({ kind }) => kind)).toEqual(expectedKinds);
    });
  });

  test("the partner's reaction is shown", async () => {
    const { ownAnswer } = addSeenReveal(environment);
    environment.api.addRecord(
      'reactions',
      { targetCollection: 'answers', targetId: ownAnswer.id, kind: 'love' },
      BEN,
    );

    await renderTogetherTab(environment);

    expect(await screen.findByText('Ben loved this')).toBeOnTheScreen();
  });

  test('an unknown kind leaves the answer readable', async () => {
    const { ownAnswer } = addSeenReveal(environment);
    environment.api.addRecord(
      'reactions',
      { targetCollection: 'answers', targetId: ownAnswer.id, kind: 'cheer' },
      BEN,
    );

    await renderTogetherTab(environment);

    expect(await screen.findByText(ownAnswer.text)).toBeOnTheScreen();
  });
});

describe('a repeated question', () => {
  beforeEach(() => {
    const question = buildQuestion(TODAY);
    const { questionId } = question;
    environment.api.setHandler('GET /daily-questions', () => [
      { ...buildQuestion(YESTERDAY), questionId },
      question,
    ]);
    addSeenReveal(environment, { questionId, questionDate: YESTERDAY, text: 'The first time' });
  });

  test('has no link to the earlier answers before the reveal', async () => {
    await renderTogetherTab(environment);

    await screen.findByLabelText('Your answer');
    expect(screen.queryByText('What you both said before')).toBeNull();
  });

  test('links to the earlier answers after the reveal', async () => {
    addSeenReveal(environment);
    await renderTogetherTab(environment);

    await pressButton(/What you both said before/);

    expect(await screen.findByText('The first time')).toBeOnTheScreen();
  });
});
