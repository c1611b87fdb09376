import type { ReactElement } from 'react';

import type { NavigationAction, Router, StackNavigationState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Account } from '@diwan/contract';

import { CodeScreen, EmailScreen, ProfileSetupScreen, WelcomeScreen } from '../features/auth';
import { CommunityRulesScreen } from '../features/settings';
import { HomeTabs } from './HomeTabs';
import type { RootRoutes } from './routes';
import { MEMBER_SCREENS } from './screens';

const Stack = createNativeStackNavigator<RootRoutes>();

const SINGLE_INSTANCE_NAMES: string[] = MEMBER_SCREENS.filter(
  ([, screen]) => screen.isSingleInstance,
).map(([name]) => name);

/** Adds `pop` to every `navigate` to a single-instance screen, so that no caller has to. */
function extendRouter<Action extends NavigationAction>(
  router: Router<StackNavigationState<RootRoutes>, Action>,
): Partial<typeof router> {
  return {
    getStateForAction(state, action, options) {
      const { type, payload } = action as { type: string; payload: { name: string } };
      const shouldPop = type === 'NAVIGATE' && SINGLE_INSTANCE_NAMES.includes(payload.name);
      const nextAction = shouldPop ? { ...action, payload: { ...payload, pop: true } } : action;
      return router.getStateForAction(state, nextAction, options);
    },
  };
}

export function RootNavigator({ account }: { account: Account | null }): ReactElement {
  return (
    // `lastUnhandled` opens a deep link that arrived before sign-in once its screen exists.
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
      UNSTABLE_router={extendRouter}
    >
      {!account && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="Email" component={EmailScreen} />
          <Stack.Screen name="Code" component={CodeScreen} />
        </>
      )}
      {account && !account.profile && (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      )}
      {account?.profile && (
        <>
          <Stack.Screen name="Home" component={HomeTabs} />
          {MEMBER_SCREENS.map(([name, { component, options }]) => (
            <Stack.Screen key={name} name={name} component={component} options={options} />
          ))}
        </>
      )}
      <Stack.Screen
        name="CommunityRules"
        component={CommunityRulesScreen}
        navigationKey={account?.id ?? 'guest'}
      />
    </Stack.Navigator>
  );
}
