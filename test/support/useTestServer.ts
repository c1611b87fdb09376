import { afterAll, afterEach, beforeAll, beforeEach } from 'vitest';

import { TestServer, type TestServerOptions } from './TestServer';

/** One server for the whole file. Each test creates its own members, so tests stay independent. */
export function useTestServer(options?: TestServerOptions) {
  const server = new TestServer(options);
  beforeAll(() => server.start());
  afterAll(() => server.stop());
  return server;
}

/** A new server for each test, for tests that assert on global state such as a whole table. */
export function useIsolatedTestServer(options?: TestServerOptions) {
  const server = new TestServer(options);
  beforeEach(() => server.start());
  afterEach(() => server.stop());
  return server;
}
