import type { CommandDefinition, ErrorCode, RouteDefinition } from '@diwan/contract';

import type { TestMember, TestSocket } from '../../support/TestMember';
import type { TestServer } from '../../support/TestServer';

/** `owner` owns the resource, and blocks `blocked`. Nobody else has a relation to `owner`. */
export const ACTORS = ['anonymous', 'stranger', 'blocked', 'suspended', 'owner', 'staff'] as const;

export type Actor = (typeof ACTORS)[number];
export type Outcome = 'ok' | ErrorCode;
export type Outcomes = Record<Actor, Outcome>;
type Endpoint = RouteDefinition | CommandDefinition;

export interface Fixture {
  server: TestServer;
  owner: TestMember;
  /** The same member as `owner` when the actor is `owner`. */
  caller: TestMember;
  callerSocket: TestSocket;
}

export interface Expectation {
  endpoint: Endpoint;
  outcomes: Outcomes;
  /** Creates the resource and returns the route's input or the command's payload. */
  buildInput: (fixture: Fixture) => unknown;
  /** The response is the caller's own account or balance, so it has private field names. */
  returnsOwnData?: boolean;
}

export function getEndpointName(endpoint: Endpoint) {
  return 'path' in endpoint ? `${endpoint.method} ${endpoint.path}` : endpoint.name;
}

export function defineExpectation(
  endpoint: Endpoint,
  outcomes: Outcomes,
  buildInput: Expectation['buildInput'] = () => ({}),
  options: Pick<Expectation, 'returnsOwnData'> = {},
): Expectation {
  return { endpoint, outcomes, buildInput, ...options };
}

export function answerAll(outcome: Outcome) {
  return Object.fromEntries(ACTORS.map(actor => [actor, outcome])) as Outcomes;
}

/** Every signed-in actor gets `outcome`, apart from `exceptions`. */
export function answerMembers(outcome: Outcome, exceptions: Partial<Outcomes> = {}): Outcomes {
  return { ...answerAll(outcome), anonymous: 'UNAUTHENTICATED', ...exceptions };
}

export function answerActiveMembers(outcome: Outcome, exceptions: Partial<Outcomes> = {}) {
  return answerMembers(outcome, { suspended: 'SUSPENDED', ...exceptions });
}

export const OWN_DATA = { returnsOwnData: true };
export const ANYONE = answerAll('ok');
export const MEMBERS = answerMembers('ok');
export const ACTIVE_MEMBERS = answerActiveMembers('ok');
export const UNBLOCKED_MEMBERS = answerMembers('ok', { blocked: 'NOT_FOUND' });
export const UNBLOCKED_ACTIVE_MEMBERS = answerActiveMembers('ok', { blocked: 'NOT_FOUND' });
export const STAFF_ONLY = answerActiveMembers('FORBIDDEN', { staff: 'ok' });
/** Others can see the resource but not change it. */
export const OWNER_WRITES = answerMembers('FORBIDDEN', { owner: 'ok', blocked: 'NOT_FOUND' });
export const ACTIVE_OWNER_WRITES = { ...OWNER_WRITES, suspended: 'SUSPENDED' } as const;
/** Others cannot tell that the resource exists. */
export const OWNER_ONLY = answerMembers('NOT_FOUND', { owner: 'ok' });
export const ACTIVE_OWNER_ONLY = answerActiveMembers('NOT_FOUND', { owner: 'ok' });
