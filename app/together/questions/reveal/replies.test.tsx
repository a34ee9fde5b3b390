import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ANN, BEN } from '@/testing/fixtures';
import {
  addReply,
  addSeenReveal,
  buildQuestionReference,
  emitServerEvent,
  listStoredTexts,
  renderTogetherTab,
  YESTERDAY,
} from '@/testing/questions';
import { fillField, findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let ownAnswer;

function expectReplies(expectedTexts: string[]) {
  return waitFor(() => expect(listStoredTexts(environment, 'comments')).toEqual(expectedTexts));
}

beforeEach(async () => {
  environment = new TestEnvironment();
  const answers = addSeenReveal(environment);
  ownAnswer = answers.ownAnswer;
  addReply(environment, ownAnswer, { text: 'Reply 1', createdAt: '2027-01-07T09:38:00Z' });
  addReply(environment, answers.partnerAnswer, { text: 'Reply 2' }, ANN);
  await renderTogetherTab(environment);
});

test('the replies on both answers form one thread, oldest first', async () => {
  const replies = await screen.findAllByText(/^Reply \d/);

  expect(replies.map(({ props }) => props.children)).toEqual(['Reply 1', 'Reply 2']);
});

test('a reply shows its day and time', async () => {
  expect(await screen.findByText(/9:38/)).toBeOnTheScreen();
  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

test('a reply can be sent', async () => {
  await fillField('Your reply', 'Reply 3');

  await pressButton('Send reply');

  await expectReplies(['Reply 1', 'Reply 2', 'Reply 3']);
});

test("the viewer's reply can be edited", async () => {
  await pressButton('Edit reply');
  await fillField('Reply', 'Edited');

  await pressButton('Save');

  await expectReplies(['Reply 1', 'Edited']);
});

test("the viewer's reply can be deleted", async () => {
  await pressButton('Edit reply');

  await pressButton('Delete reply');
  await pressButton('Delete');

  await expectReplies(['Reply 1']);
});

test('a reaction on the visible question is marked as seen', async () => {
  const { api } = environment;
  const reaction = { targetCollection: 'answers', targetId: ownAnswer.id, kind: 'love' };
  api.addUnseenItem('reactions', api.addRecord('reactions', reaction, BEN));

  await emitServerEvent(environment);

  await waitFor(() => expect(api.listRecords('unseenItems')).toEqual([]));
});

describe('a new reply below the viewport', () => {
  beforeEach(async () => {
    environment.api.addUnseenItem(
      'comments',
      addReply(environment, ownAnswer, { text: 'Reply 3' }),
    );
    await emitServerEvent(environment);
    // Each event reaches the nearest ancestor with a handler: the reply's row, then the scroll view.
    await fireEvent(await screen.findByText('Reply 3'), 'layout', {
      nativeEvent: { layout: { y: 900 } },
    });
    await fireEvent(screen.getByRole('heading', { name: /^Question of/ }), 'layout', {
      nativeEvent: { layout: { height: 600 } },
    });
  });

  test('stays unseen', async () => {
    await emitServerEvent(environment);

    await findButton('See the new reply');
    expect(environment.api.listRecords('unseenItems')).toHaveLength(1);
  });

  test('is marked as seen when it is scrolled into view', async () => {
    await fireEvent.scroll(screen.getByText('Reply 3'), {
      nativeEvent: { contentOffset: { y: 400 } },
    });

    await waitFor(() => expect(environment.api.listRecords('unseenItems')).toEqual([]));
  });
});

test('a reply on another question is listed as new', async () => {
  const answers = addSeenReveal(environment, buildQuestionReference(YESTERDAY));
  const reply = addReply(environment, answers.ownAnswer, { text: 'Reply 3' });
  environment.api.addUnseenItem('comments', reply);

  await emitServerEvent(environment);

  expect(await findButton(/Question of 2027-01-07/)).toHaveTextContent(/New reply/);
});
