/** In points. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfOptions {
  /** A whole document. Its images and fonts must be data URIs, because iOS loads no local file. */
  html: string;
  page: PageLayout;
  fileName: string;
}

export interface Printer {
  /** Resolves to the URI of a temporary file, which `FileStore.clearCaches` deletes. */
  createPdf(options: PdfOptions): Promise<string>;
}
