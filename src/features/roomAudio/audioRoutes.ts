import type { AudioRoute } from '../../platform/audioSession';

/** In order of preference. */
export const AUDIO_ROUTES: AudioRoute[] = ['bluetooth', 'wired', 'speaker', 'earpiece'];
const HEADSET_ROUTES: AudioRoute[] = ['bluetooth', 'wired'];

export interface RouteState {
  availableRoutes: AudioRoute[];
  route: AudioRoute;
}

/** A newly connected headset wins, then the current route, then the most preferred one. */
export function chooseRoute(previous: RouteState, availableRoutes: AudioRoute[]): AudioRoute {
  const newHeadsets = HEADSET_ROUTES.filter(route => !previous.availableRoutes.includes(route));
  const candidates = [...newHeadsets, previous.route, ...AUDIO_ROUTES];
  return candidates.find(route => availableRoutes.includes(route)) ?? 'speaker';
}
