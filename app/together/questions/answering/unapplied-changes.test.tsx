import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import {
  addOwnAnswer,
  emitServerEvent,
  listStoredTexts,
  renderTogetherTab,
  revealAnswer,
} from '@/testing/questions';
import { fillField, openTab, pressButton, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const ANSWERS_PATH = '/couples/couple-id/answers';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

function expectStoredTexts(collection: string, expectedTexts: string[]) {
  return waitFor(() => expect(listStoredTexts(environment, collection)).toEqual(expectedTexts));
}

describe('when the partner answers during an edit', () => {
  let ownAnswer;

  function lockAnswer() {
    revealAnswer(environment, ownAnswer);
    for (const method of ['PATCH', 'DELETE']) {
      environment.api.setHandler(`${method} ${ANSWERS_PATH}/${ownAnswer.id}`, () =>
        buildErrorResponse(409, 'answer_locked'),
      );
    }
  }

  async function receiveRevealWhileTyping(text: string) {
    await fillField('Your answer', text);
    lockAnswer();
    await emitServerEvent(environment);
    await screen.findByText('The candle');
  }

  beforeEach(async () => {
    ownAnswer = addOwnAnswer(environment);
    await renderTogetherTab(environment);
    await pressButton('Edit');
  });

  test('text still being typed can be sent as a reply', async () => {
    await receiveRevealWhileTyping('The last ferry');

    await pressButton('Send as a reply');

    await expectStoredTexts('comments', ['The last ferry']);
  });

  test('text longer than a reply is sent in parts', async () => {
    const expectedParts = ['a'.repeat(499), 'b'.repeat(500)];
    await receiveRevealWhileTyping(expectedParts.join(' '));

    await pressButton('Send as 2 replies');

    await expectStoredTexts('comments', expectedParts);
  });

  test('the text survives a restart', async () => {
    await receiveRevealWhileTyping('The last ferry');

    await restartApp(environment);
    await openTab('Together');

    expect(await screen.findByText('The last ferry')).toBeOnTheScreen();
  });

  test('unchanged text is not offered as a reply', async () => {
    await receiveRevealWhileTyping(ownAnswer.text);

    expect(screen.queryByText('Send as a reply')).toBeNull();
  });

  test('a refused edit is replaced by a reply', async () => {
    await fillField('Your answer', 'The last ferry');
    lockAnswer();
    await pressButton('Save changes');

    await pressButton('Send as a reply');

    await expectStoredTexts('comments', ['The last ferry']);
    await waitFor(() => expect(screen.queryByText(/Couldn't sync/)).toBeNull());
  });

  test('a refused edit that equals the revealed answer is dropped', async () => {
    ownAnswer.text = 'The last ferry';
    lockAnswer();
    await fillField('Your answer', 'The last ferry');

    await pressButton('Save changes');

    await screen.findByLabelText('Your reply');
    await waitFor(() => expect(screen.queryByText(/Couldn't sync/)).toBeNull());
  });

  test('a refused withdrawal is explained', async () => {
    lockAnswer();

    await pressButton('Withdraw answer');
    await pressButton('Withdraw');

    await screen.findByLabelText('Your reply');
    expect(screen.getByText('Ben answered before yours could be withdrawn.')).toBeOnTheScreen();
  });
});

describe('when another phone has already answered', () => {
  let ownAnswer;

  beforeEach(async () => {
    await renderTogetherTab(environment);
    await fillField('Your answer', 'The kite');
    ownAnswer = addOwnAnswer(environment);
    environment.api.setHandler(`POST ${ANSWERS_PATH}`, () =>
      buildErrorResponse(409, 'already_answered'),
    );
  });

  test('the refused text can replace a hidden answer', async () => {
    await pressButton('Send answer');

    await pressButton('Use this instead');

    await expectStoredTexts('answers', ['The kite']);
  });

  test('the refused text can be sent as a reply after the reveal', async () => {
    revealAnswer(environment, ownAnswer);
    await pressButton('Send answer');

    await pressButton('Send as a reply');

    await expectStoredTexts('comments', ['The kite']);
  });

  test('text still being typed continues as an edit', async () => {
    await emitServerEvent(environment);

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('The kite');
  });
});
