import type { PdfOptions, Printer } from '@/services/platform/printer';

/** A web page cannot write a PDF, so the file holds the HTML, which the browser can print. */
export class BrowserPrinter implements Printer {
  async createPdf({ html }: PdfOptions): Promise<string> {
    return URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  }
}
