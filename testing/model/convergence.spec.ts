/**
 * Drives three real sync clients, two of them one user's, against the real server through random
 * writes, lost messages, restarts, full syncs and offline periods. SEED_COUNT and FIRST_SEED select
 * the seeds.
 */
import fc from 'fast-check';

import { TestServer } from '@/e2e/support/test-server';
import { startTemporaryServer } from '@/testing/temporary-server';

import { findViolations, readPhoneRecords, readServerRecords } from './invariants';
import { SimulatedPhone } from './simulated-phone';
import { stepArbitrary, SyncModel, TARGETS } from './sync-model';

jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));

const STEP_COUNT = 60;
const SEEDS = Array.from(
  { length: Number(process.env.SEED_COUNT ?? 5) },
  (_, index) => Number(process.env.FIRST_SEED ?? 1) + index,
);

let temporaryServer;
let phones;

beforeAll(async () => {
  temporaryServer = await startTemporaryServer();
});

beforeEach(async () => {
  const { ann, ben } = await new TestServer(temporaryServer.url).createPairedUsers();
  phones = [ann, ann, ben].map((user) => new SimulatedPhone(user));
  for (const phone of phones) await phone.launchApp();
  await phones[0].waitUntilSynced();
});

afterEach(() => Promise.all(phones.map((phone) => phone.killApp())));

afterAll(() => temporaryServer.stopServer());

test.each(SEEDS)(
  'all phones converge, and nothing is lost or leaked, with seed %i',
  async (seed) => {
    const model = new SyncModel();
    // Records that every phone has from the start make conflicting edits frequent.
    for (const target of TARGETS) await model.applyStep(phones[0], { action: 'create', target });
    await phones[0].waitUntilSynced();
    // The history's first page then holds those records, and its last page their later changes.
    const { user } = phones[0];
    await user.callApi('POST', `/dev/couples/${user.coupleId}/long-history`);
    for (const phone of phones) await phone.waitUntilSynced();

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      await model.applyStep(phones[step.phoneIndex], step);
    }
    for (const phone of [...phones, ...phones]) await phone.waitUntilSynced();

    for (const phone of phones) {
      const records = await readServerRecords(phone.user);
      const violations = Object.entries(findViolations(model, phone, records));
      expect(await readPhoneRecords(phone)).toEqual(records);
      expect(violations.filter(([, items]) => items.length > 0)).toEqual([]);
    }
  },
);
