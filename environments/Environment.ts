/** What differs between the development and the production build. */
export interface Environment {
  name: string;
  slug: string;
  /** The Android package name and the iOS bundle identifier. */
  applicationId: string;
  /** The host that serves the passkey association files. Without one, passkeys cannot be used. */
  passkeyHost: string | null;
  allowsCleartextTraffic: boolean;
}
