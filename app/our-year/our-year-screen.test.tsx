import { screen } from '@testing-library/react-native';

import { MEMORY, openMemories } from '@/testing/memories';
import { addRevealedAnswers } from '@/testing/our-year';
import { findButton, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let api;

beforeEach(() => {
  environment = new TestEnvironment();
  api = environment.api;
});

test('Memories opens the current year, even without any memory', async () => {
  api.addRecord('songs', { title: 'Harvest Moon', artist: 'Neil Young', link: null, note: null });

  await openMemories(environment, /^Our year/);

  expect(await screen.findByRole('heading', { name: 'Our sixth year' })).toBeOnTheScreen();
  expect(await findButton('Harvest Moon, Neil Young')).toBeOnTheScreen();
});

test('on the anniversary, Home opens the year that has just ended', async () => {
  api.couple = { ...api.couple, startDate: '2023-01-08' };
  await renderApp(environment);

  await pressButton('Look back on our year');

  expect(await screen.findByRole('heading', { name: 'Our fourth year' })).toBeOnTheScreen();
});

test('a birthday does not offer to look back', async () => {
  api.addRecord('anniversaries', {
    title: "Ben's birthday",
    date: '1995-01-08',
    recursYearly: true,
  });

  await renderApp(environment);

  await screen.findByRole('heading', { name: "Ben's birthday" });
  expect(screen.queryByText('Look back on our year')).toBeNull();
});

test('an earlier year can be chosen', async () => {
  api.addRecord('memories', {
    ...MEMORY,
    title: 'Lisbon',
    happenedOn: '2021-09-14',
    photoKeys: ['key'],
  });

  await openMemories(environment, /^Our year/, 'Choose a year', /^Our first year/);

  expect(await findButton('Lisbon, photo 1')).toBeOnTheScreen();
});

test('a loved answer is quoted without the other answer', async () => {
  const { id } = addRevealedAnswers(environment);
  api.addRecord('reactions', { targetCollection: 'answers', targetId: id, kind: 'love' });

  await openMemories(environment, /^Our year/);

  expect(await screen.findByText('“The candle”')).toBeOnTheScreen();
  expect(screen.queryByText('“The ferry”')).toBeNull();
});

test('a month without a loved answer quotes both answers to one question', async () => {
  addRevealedAnswers(environment);

  await openMemories(environment, /^Our year/);

  expect(await screen.findByText('“The candle”')).toBeOnTheScreen();
  expect(screen.getByText('“The ferry”')).toBeOnTheScreen();
});

test('a long month shows the rest on request', async () => {
  for (const text of ['Tea 1', 'Tea 2', 'Tea 3']) api.addRecord('gratitudes', { text });
  await openMemories(environment, /^Our year/);
  expect(await screen.findAllByText(/^“Tea/)).toHaveLength(2);

  await pressButton('More from this month');

  expect(screen.getAllByText(/^“Tea/)).toHaveLength(3);
});

test('an empty year offers old photos in place of a book', async () => {
  await openMemories(environment, /^Our year/);

  expect(await screen.findByText(/will gather here/)).toBeOnTheScreen();
  expect(await findButton('Add old photos')).toBeOnTheScreen();
  expect(screen.queryByText('Save as a book')).toBeNull();
});
