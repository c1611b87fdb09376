export interface LayoutDirection {
  /** Fixed until the app reloads. */
  isRtl: boolean;
  reloadWithDirection(isRtl: boolean): Promise<void>;
}
