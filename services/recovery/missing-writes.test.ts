/** A rollback that undoes only writes after the phone's cursor leaves that cursor valid. */
import { COUPLE_ID } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

const PLANS_PATH = `/couples/${COUPLE_ID}/plans`;
const PLAN = { id: 'plan-id', title: 'Ramen' };
const CREATE = { operation: 'create', recordId: 'new-id', fields: { title: 'Soba' } };
const UPDATE = { operation: 'update', fields: { title: 'Udon' }, baseRecord: PLAN };
const DELETE = { operation: 'delete', fields: {} };

let environment;
let session;

/** The next request to `route` is acknowledged and leaves no trace. */
function rollBackNextWrite(route: string) {
  environment.api.setHandler(route, () => environment.api.setHandler(route, undefined));
}

async function sendAndSync() {
  await session.sender.retryImmediately();
  await session.sync.requestSync();
}

async function writePlan(mutation) {
  await session.outbox.enqueueMutation({ target: 'plans', recordId: PLAN.id, ...mutation });
  await sendAndSync();
  await sendAndSync();
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.addRecord('plans', PLAN);
  session = await environment.startCoupleSession();
  await session.sync.requestSync();
});

test.each([
  [`POST ${PLANS_PATH}`, CREATE, ['Ramen', 'Soba']],
  [`PATCH ${PLANS_PATH}/plan-id`, UPDATE, ['Udon']],
  [`DELETE ${PLANS_PATH}/plan-id`, DELETE, []],
])(
  'an acknowledged %s that was rolled back is sent again',
  async (route, mutation, expectedTitles) => {
    rollBackNextWrite(route);

    await writePlan(mutation);

    expect(environment.api.listRecords('plans').map(({ title }) => title)).toEqual(expectedTitles);
  },
);

test.each([
  [`POST ${PLANS_PATH}`, CREATE],
  [`PATCH ${PLANS_PATH}/plan-id`, UPDATE],
  [`DELETE ${PLANS_PATH}/plan-id`, DELETE],
])('a %s that the sync brings back is sent once', async (route, mutation) => {
  await writePlan(mutation);

  expect(environment.api.listRequestBodies(route)).toHaveLength(1);
});

test('a write that the server ignores twice leaves the outbox', async () => {
  environment.api.setHandler(`POST ${PLANS_PATH}`, () => undefined);

  await writePlan(CREATE);

  expect(session.outbox.entries).toEqual([]);
});

test('after a rollback that the cursor reveals, the write waits for the user', async () => {
  environment.api.setHandler(`POST ${PLANS_PATH}`, () => {
    environment.api.setHandler('GET /sync', (_body, query) => {
      const isRolledBack = query.get('since') === 'cursor';
      const page = environment.api.buildSyncPage();
      return { ...page, cursor: 'restored-cursor', isFullSync: isRolledBack, isRolledBack };
    });
  });

  await writePlan(CREATE);

  expect(environment.api.listRequestBodies(`POST ${PLANS_PATH}`)).toHaveLength(1);
});
