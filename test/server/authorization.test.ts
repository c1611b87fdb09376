import { expect, test } from 'vitest';

import { useTestServer } from '../support/useTestServer';
import { ACTORS, getEndpointName, type Expectation } from './authorizationSupport/expectations';
import { listLeaks, runScenario } from './authorizationSupport/scenario';

/** A feature joins by adding a file to `authorization/`. */
const EXPECTATIONS = Object.values(
  import.meta.glob<Expectation[]>('./authorization/*.ts', { eager: true, import: 'default' }),
).flat();

const server = useTestServer({
  config: {
    APPLE_APP_ID: 'ABCDE12345.app.diwan',
    ANDROID_PACKAGE_NAME: 'app.diwan',
    ANDROID_CERTIFICATE_FINGERPRINTS: [Array(32).fill('FB').join(':')],
  },
});

test('every route and command has an expectation', () => {
  const expectedNames = EXPECTATIONS.map(({ endpoint }) => getEndpointName(endpoint));

  const endpoints = [...server.app.http.routes, ...server.app.sockets.commands];

  // The test logins belong to the dev server, and are not in the production build.
  const names = endpoints.map(getEndpointName).filter(name => !name.includes(' /dev/'));
  expect(names.filter(name => !expectedNames.includes(name))).toEqual([]);
});

test.each(
  EXPECTATIONS.map(expectation => [getEndpointName(expectation.endpoint), expectation] as const),
)('%s answers each actor as expected, without private data', async (_name, expectation) => {
  const results = await Promise.all(ACTORS.map(actor => runScenario(server, expectation, actor)));

  expect(Object.fromEntries(results.map(({ actor, outcome }) => [actor, outcome]))).toEqual(
    expectation.outcomes,
  );
  expect(results.flatMap(result => listLeaks(expectation, result))).toEqual([]);
});
