import type { Platform } from './Platform';

export type { Platform } from './Platform';

let currentPlatform: Platform | undefined;

/** `App` calls this once, with the adapters that its entry point created. */
export function setPlatform(platform: Platform): void {
  currentPlatform = platform;
}

export function getPlatform(): Platform {
  if (!currentPlatform) throw new Error('getPlatform was called before App started');
  return currentPlatform;
}
