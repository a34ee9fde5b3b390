import { createUpgradedEnvironment, NEW_COUPLE } from '@/testing/release-storage';

const { coupleId } = NEW_COUPLE.scope;

let environment;
let queuedGoal;

async function sendOutbox() {
  const session = await environment.restoreCoupleSession();
  environment.network.setOnline(true);
  await session.sync.requestSync();
  await session.sender.retryImmediately();
}

beforeEach(() => {
  environment = createUpgradedEnvironment(NEW_COUPLE);
  const { items } = environment.adapters.keyValueStore;
  const [key, json] = [...items].find(([, value]) => value.includes('"target":"fund"'));
  const entry = JSON.parse(json);
  queuedGoal = entry.fields;
  items.set(key, JSON.stringify({ ...entry, mayBeApplied: true }));
});

describe('a first goal whose response was lost before the upgrade', () => {
  beforeEach(() => {
    environment.api.addRecord('funds', { ...queuedGoal, id: coupleId });
    return sendOutbox();
  });

  test('is not created again', () => {
    expect(environment.api.listRecords('funds')).toHaveLength(1);
  });

  test('gets its queued contribution', () => {
    expect(environment.api.listRecords('contributions')).toMatchObject([{ fundId: coupleId }]);
  });
});

test("a first goal whose request was lost is created beside the partner's", async () => {
  environment.api.addRecord('funds', { id: coupleId, goalName: 'Sofa', currency: 'EUR' });

  await sendOutbox();

  expect(environment.api.listRecords('funds')).toMatchObject([{ goalName: 'Sofa' }, queuedGoal]);
});
