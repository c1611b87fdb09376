import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the phone from locking while the calling component is mounted. */
export function useKeepScreenOn(): void {
  // Releasing the lock rejects on Android once the activity is gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
}
