import type { ComponentType } from 'react';

import type {
  NativeStackNavigationOptions,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { RootRoutes } from './routes';

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export interface ScreenDefinition<Name extends keyof RootRoutes> {
  component: ComponentType<ScreenProps<Name>>;
  /** The deep link after `diwan://`, such as `room/:roomId`. */
  path?: string;
  /** Opening it again returns to the screen that is already in the stack. */
  isSingleInstance?: boolean;
  options?: NativeStackNavigationOptions;
}

/** What a feature adds to the app of a signed-in member. */
export interface AppFeature {
  screens?: { [Name in keyof RootRoutes]?: ScreenDefinition<Name> };
  /** Mounted while a member is signed in, for subscriptions that must outlive a screen. */
  Runtime?: ComponentType;
}

/**
 * For a screen that consists of a `BottomSheet` over the previous screen. An uncontained iOS modal
 * would cover the layer that sheets and toasts draw in.
 */
export const SHEET_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'containedTransparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};
