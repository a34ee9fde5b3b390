import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { Printer } from '../printer';
import { prepareDownloadFile } from './file-store';

export const nativePrinter: Printer = {
  async createPdf({ html, page: { width, height, margin }, fileName }) {
    const { uri } = await printToFileAsync({
      html,
      width,
      height,
      // Only iOS reads `margins`. Android takes them from the document's @page rule.
      margins: { top: margin, right: margin, bottom: margin, left: margin },
      // Android would otherwise apply the system's text size.
      textZoom: 100,
    });
    // expo-print names the file with a UUID, in a directory that signing out does not clear.
    const destination = prepareDownloadFile(fileName);
    await new File(uri).move(destination, { overwrite: true });
    return destination.uri;
  },
};
