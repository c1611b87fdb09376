import { useContext, useSyncExternalStore, type ReactElement } from 'react';

import { NavigationContainerRefContext } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { callApi, useApiQuery } from '../../src/api';
import { Button, Row, useAsyncAction } from '../../src/components';
import { signInAsTestMember } from './signInAsTestMember';
import { testLoginRoutes } from './testLoginRoutes';

const POLL_INTERVAL_MS = 3000;

/** A row of one-tap logins over the Welcome screen. */
export function TestLogins(): ReactElement | null {
  const { top } = useSafeAreaInsets();
  const navigation = useContext(NavigationContainerRefContext);
  const isOnWelcome = useSyncExternalStore(
    onChange => navigation?.addListener('state', onChange) ?? (() => undefined),
    () => navigation?.isReady() && navigation.getCurrentRoute()?.name === 'Welcome',
  );
  // The server may still be seeding when the app starts.
  const { data: users } = useApiQuery(testLoginRoutes.list, isOnWelcome ? {} : null, {
    refreshInterval: POLL_INTERVAL_MS,
    errorRetryCount: Infinity,
  });
  const [signIn] = useAsyncAction(async (handle: string) =>
    signInAsTestMember(await callApi(testLoginRoutes.signIn, { params: { handle } })),
  );

  if (!isOnWelcome || !users) return null;
  return (
    <Row
      gap="xxs"
      justify="center"
      style={{ position: 'absolute', top: top + 4, start: 0, end: 0, pointerEvents: 'box-none' }}
    >
      {users.map(user => (
        <Button
          key={user.id}
          label={user.displayName}
          tone="scrim"
          size="small"
          onPress={() => signIn(user.handle)}
        />
      ))}
    </Row>
  );
}
