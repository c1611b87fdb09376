export interface Files {
  readBytes(uri: string): Promise<Uint8Array>;
}
