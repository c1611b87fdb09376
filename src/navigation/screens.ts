import type { LinkingOptions } from '@react-navigation/native';

import { FEATURES } from '../features';
import type { ScreenDefinition } from './AppFeature';
import type { RootRoutes } from './routes';

/** `AppFeature` has already checked each component against its route. */
export const MEMBER_SCREENS = FEATURES.flatMap(feature =>
  Object.entries(feature.screens ?? {}),
) as [keyof RootRoutes, ScreenDefinition<keyof RootRoutes>][];

export const LINKING: LinkingOptions<RootRoutes> = {
  prefixes: ['diwan://'],
  config: {
    initialRouteName: 'Home',
    screens: Object.fromEntries(
      MEMBER_SCREENS.flatMap(([name, { path }]) => (path ? [[name, path]] : [])),
    ),
  },
};
