import { fireEvent, screen } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { MEMORY, openMemories, waitForRequestBody } from '@/testing/memories';
import { emitServerEvent } from '@/testing/questions';
import { findButton, pressButton } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const TARGET = { targetCollection: 'memories', targetId: 'memory-id' };
const REPLY_PLACEHOLDER = 'Say something back';

let environment;

function addMemory(fields = {}) {
  return environment.api.addRecord('memories', { ...MEMORY, id: 'memory-id', ...fields }, BEN);
}

async function typeReply(text) {
  await fireEvent.changeText(await screen.findByPlaceholderText(REPLY_PLACEHOLDER), text);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe("the partner's memory", () => {
  beforeEach(async () => {
    addMemory();
    await openMemories(environment, /First snow/);
  });

  test('takes a reaction', async () => {
    await fireEvent.press(await screen.findByRole('checkbox', { name: /^Love/ }));

    const body = await waitForRequestBody(environment, 'POST /couples/couple-id/reactions');
    expect(body).toMatchObject({ ...TARGET, kind: 'love' });
  });

  test('takes a reply', async () => {
    await typeReply('So cold');

    await pressButton(/^Send/);

    const body = await waitForRequestBody(environment, 'POST /couples/couple-id/comments');
    expect(body).toMatchObject({ ...TARGET, text: 'So cold' });
  });

  test('leaves a typed reply on screen when it is deleted', async () => {
    await typeReply('So cold');

    environment.api.removeRecord('memories', 'memory-id');
    await emitServerEvent(environment);

    expect(await screen.findByText('So cold')).toBeOnTheScreen();
  });
});

test('a ready capsule has no reply field until it is opened', async () => {
  const capsule = addMemory({ isCapsule: true, isSealed: false, opensAt: '2027-01-05T09:00:00Z' });
  environment.api.addUnseenItem('memories', capsule);
  await openMemories(environment, /First snow/);
  await findButton('Open capsule');
  expect(screen.queryByPlaceholderText(REPLY_PLACEHOLDER)).toBeNull();

  await pressButton('Open capsule');

  expect(await screen.findByPlaceholderText(REPLY_PLACEHOLDER)).toBeOnTheScreen();
});

test('the timeline marks a memory with an unread reply', async () => {
  addMemory();
  const reply = environment.api.addRecord('comments', { ...TARGET, text: 'So cold' }, BEN);
  environment.api.addUnseenItem('comments', reply);

  await openMemories(environment);

  expect(await screen.findByText('New reply')).toBeOnTheScreen();
});
