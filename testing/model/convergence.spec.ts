/**
 * Drives two real sync clients against the real server through random writes, lost messages,
 * restarts and offline periods. SEED_COUNT and FIRST_SEED select other seeds.
 */
import fc from 'fast-check';

import { TestServer } from '@/e2e/support/test-server';
import { startTemporaryServer } from '@/testing/temporary-server';

import { SimulatedPhone } from './simulated-phone';
import { stepArbitrary, SyncModel } from './sync-model';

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
  phones = [new SimulatedPhone(ann), new SimulatedPhone(ben)];
  for (const phone of phones) await phone.launchApp();
  for (const phone of phones) await phone.waitUntilSynced();
});

afterEach(() => Promise.all(phones.map((phone) => phone.killApp())));

afterAll(() => temporaryServer.stopServer());

test.each(SEEDS)(
  'both phones converge on exactly what each may see, with seed %i',
  async (seed) => {
    const model = new SyncModel();

    for (const step of fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true })) {
      await model.applyStep(phones[step.phoneIndex], step);
    }
    for (const phone of [...phones, ...phones]) await phone.waitUntilSynced();

    for (const phone of phones) {
      expect(await model.readActualState(phone)).toEqual(model.getExpectedState(phone));
    }
  },
);
