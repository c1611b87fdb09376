export type PermissionKind = 'microphone' | 'camera' | 'location' | 'bluetooth' | 'notifications';

/** `blocked`: the system no longer asks, and only its settings can grant the permission. */
export type PermissionStatus = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  request(kind: PermissionKind): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
