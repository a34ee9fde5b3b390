import { TestEnvironment } from '@/testing/test-environment';

const mockLoadCatalog = jest.fn(() => ({ messages: {} }));

jest.mock('@/constants/locales/en.po', () => mockLoadCatalog('en'));
jest.mock('@/constants/locales/es.po', () => mockLoadCatalog('es'));
jest.mock('@/constants/locales/de.po', () => mockLoadCatalog('de'));
jest.mock('@/constants/locales/zh-Hans.po', () => mockLoadCatalog('zh-Hans'));

test('launch loads only the catalogue of the stored language', async () => {
  const environment = new TestEnvironment();
  await environment.adapters.keyValueStore.setItem('preferences', '{"language":"de"}');

  await environment.startServices();

  expect(mockLoadCatalog.mock.calls).toEqual([['de']]);
});
