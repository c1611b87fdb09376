import type { ReactElement } from 'react';

import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { Account } from '@diwan/contract';

import { CodeScreen, EmailScreen, ProfileSetupScreen, WelcomeScreen } from '../features/auth';
import { CommunityRulesScreen } from '../features/settings';
import { HomeTabs } from './HomeTabs';
import type { RootRoutes } from './routes';
import { MEMBER_SCREENS } from './screens';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator({ account }: { account: Account | null }): ReactElement {
  return (
    // `lastUnhandled` opens a deep link that arrived before sign-in once its screen exists.
    <Stack.Navigator
      screenOptions={{ headerShown: false }}
      UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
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
