export interface Sfu {
  close(): Promise<void>;
}
