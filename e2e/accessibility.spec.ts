import { listViolations } from './support/accessibility';
import type { AppDriver } from './support/app-driver';
import { demoTest, expect, test } from './support/fixtures';
import { DEMO_COUPLE_TOURS, signInAsNoor } from './tour/demo-couple-tours';
import { FAILURE_TOURS } from './tour/failure-tours';
import { NEW_COUPLE_TOURS } from './tour/new-couple-tours';
import { Tour } from './tour/tour';

function createAccessibilityTour(app: AppDriver) {
  return new Tour(app, 'en', async (screenName) => {
    expect.soft(await listViolations(app.page), screenName).toEqual([]);
  });
}

test.slow();

demoTest.describe('the demo couple', () => {
  // One worker runs these, so that only one server seeds the couple.
  demoTest.describe.configure({ mode: 'default' });

  for (const [areaName, visitArea] of Object.entries(DEMO_COUPLE_TOURS)) {
    demoTest(`${areaName}: axe finds no violation`, async ({ openApp }) => {
      const tour = createAccessibilityTour(await openApp());
      await signInAsNoor(tour);
      await visitArea(tour);
    });
  }
});

for (const [areaName, visitArea] of Object.entries({ ...NEW_COUPLE_TOURS, ...FAILURE_TOURS })) {
  test(`${areaName}: axe finds no violation`, async ({ openApp }) => {
    await visitArea(createAccessibilityTour(await openApp()));
  });
}
