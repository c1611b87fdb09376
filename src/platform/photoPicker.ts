export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoPicker {
  /** Resolves to prepared photos, and to none when the member cancels. */
  pickPhotos(maxCount: number): Promise<LocalPhoto[]>;
  /** Re-encodes as an upright JPEG within `PHOTO_MAX_EDGE`, without metadata. */
  preparePhoto(uri: string): Promise<LocalPhoto>;
}
