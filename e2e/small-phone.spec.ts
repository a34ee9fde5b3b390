import { expect } from './support/fixtures';
import { test } from './support/lists';
import { Tour } from './tour/tour';

const SEGMENTS_BY_TAB = {
  Together: ['Daily question', 'Gratitude', 'Reflection'],
  Plans: ['Vision', 'Wishlist', 'Fund', 'Future'],
};

test.use({ viewport: { width: 320, height: 640 } });

test("Welcome's main button is visible without scrolling", async ({ openApp }) => {
  const app = await openApp();

  await expect(app.getButton('Email me a code')).toBeInViewport({ ratio: 1 });
});

test("a wide price is below its wish's title", async ({ couple: { ann }, openSegment }) => {
  await ann.createRecord('wish-items', { title: 'A piano', price: '12499.50', currency: 'EUR' });

  const app = await openSegment(ann, 'Plans', 'Wishlist');

  const titleBox = await app.getText('A piano').boundingBox();
  const priceBox = await app.getText('€12,499.50').boundingBox();
  expect(priceBox.y).toBeGreaterThan(titleBox.y + titleBox.height);
});

for (const language of ['en', 'es', 'de', 'zh-Hans']) {
  test(`no subtitle moves the segments in ${language}`, async ({ couple: { ann }, openApp }) => {
    const tour = new Tour(await openApp(ann, { locale: language }), language, async () => {});
    const topOffsets = new Set<number>();

    for (const [tab, segments] of Object.entries(SEGMENTS_BY_TAB)) {
      await tour.openTab(tab);
      for (const segment of segments) {
        await tour.openSegment(segment);
        topOffsets.add((await tour.getControl('tab', segment).boundingBox()).y);
      }
    }

    expect([...topOffsets]).toHaveLength(1);
  });
}
