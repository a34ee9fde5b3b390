import { screen } from '@testing-library/react-native';

import { BEN } from '@/testing/fixtures';
import { emitServerEvent } from '@/testing/questions';
import { fillField, pressButton } from '@/testing/render-app';
import { renderSegment } from '@/testing/render-segment';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

test('a card needs a caption or a photo', async () => {
  await renderSegment(environment, 'Plans', 'Vision');
  await pressButton('Add your first card');

  await pressButton('Save');

  expect(await screen.findByText('Add a caption, a photo or both.')).toBeOnTheScreen();
});

test('a caption alone makes a card', async () => {
  await renderSegment(environment, 'Plans', 'Vision');
  await pressButton('Add a card');
  await fillField('Caption', 'Slow Sundays');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Slow Sundays' })).toBeOnTheScreen();
});

test("the partner's card can be edited", async () => {
  environment.api.addRecord('visionCards', { caption: 'A porch', imageKey: null }, BEN);
  await renderSegment(environment, 'Plans', 'Vision');
  await pressButton('A porch');
  await pressButton('Edit');
  await fillField('Caption', 'A garden');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'A garden' })).toBeOnTheScreen();
});

test("an open card shows the partner's edit", async () => {
  const card = environment.api.addRecord('visionCards', { caption: 'A porch', imageKey: null });
  await renderSegment(environment, 'Plans', 'Vision');
  await pressButton('A porch');

  environment.api.addRecord('visionCards', { ...card, caption: 'A garden' });
  await emitServerEvent(environment);

  await screen.findAllByText('A garden');
  expect(screen.queryByText('A porch')).toBeNull();
});
