export interface PhotoPicker {
  /** Resolves to the URIs of temporary files, and to none if the user cancels. */
  pickPhotos(maxCount: number): Promise<string[]>;
}
