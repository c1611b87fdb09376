export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Resolves to prepared photos (WebP where the source can be transparent), and to none on cancel. */
  pickPhotos(maxCount: number): Promise<LocalPhoto[]>;
  /** Re-encodes as an upright JPEG within `PHOTO_MAX_EDGE`, without metadata. */
  preparePhoto(uri: string): Promise<LocalPhoto>;
}
