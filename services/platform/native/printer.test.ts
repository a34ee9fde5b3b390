import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { nativePrinter } from './printer';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));

const OPTIONS = {
  html: '<p>A</p>',
  page: { width: 420, height: 595, margin: 46 },
  fileName: 'book.pdf',
};

let fileUris;

beforeEach(() => {
  fileUris = new Set(['file:///cache/Print/uuid.pdf']);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'file:///cache/Print/uuid.pdf' });
  jest.mocked(File).mockImplementation((...segments) => ({
    uri: segments.join('/'),
    parentDirectory: { create: jest.fn() },
    async move(destination) {
      fileUris.delete(this.uri);
      fileUris.add(destination.uri);
    },
  }));
});

test('the page size and margins reach expo-print', async () => {
  await nativePrinter.createPdf(OPTIONS);

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      width: 420,
      height: 595,
      margins: { top: 46, right: 46, bottom: 46, left: 46 },
    }),
  );
});

test('the only copy of the PDF is in the directory that signing out clears', async () => {
  const uri = await nativePrinter.createPdf(OPTIONS);

  expect(uri).toBe('file:///cache/downloads/book.pdf');
  expect([...fileUris]).toEqual([uri]);
});
