import { ApiClientError, type ApiClient } from '../../../dev/server/ApiClient';
import { blockMember } from '../../support/people';
import { createMemberWithRewards } from '../../support/rewards';
import type { TestServer } from '../../support/TestServer';
import type { Actor, Expectation, Fixture, Outcome } from './expectations';

const OWNER_POINT_BALANCE = 987_654_321;
const PRIVATE_FIELD_PATTERN =
  /"(email|dmPolicy|profileVisibility|isListeningHidden|lastSpinDate|points)":/g;
const ADDRESS_PATTERN = /\w+@example\.com/g;
const CALLER_FIELDS = { suspended: { status: 'suspended' }, staff: { role: 'staff' } };

interface Reply {
  outcome: Outcome;
  body: string;
}

export interface ScenarioResult extends Reply {
  actor: Actor;
  callerAddress: string;
  /** Everything that the caller's socket received, apart from the caller's own account. */
  events: string;
}

async function createFixture(server: TestServer, actor: Actor): Promise<Fixture> {
  const owner = await createMemberWithRewards(server, { points: OWNER_POINT_BALANCE });
  const caller = actor === 'owner' ? owner : await server.createMember(CALLER_FIELDS[actor]);
  if (actor === 'blocked') await blockMember(owner, caller);
  return { server, owner, caller, callerSocket: await caller.connect() };
}

async function requestRoute(client: ApiClient, route, input): Promise<Reply> {
  const response = await client.request(route, input);
  const body = await response.text();
  return { outcome: response.ok ? 'ok' : JSON.parse(body).code, body };
}

async function sendCommand(socket, command, payload): Promise<Reply> {
  try {
    return {
      outcome: 'ok',
      body: JSON.stringify(await (await socket).send(command, payload)) ?? '',
    };
  } catch (error) {
    if (!(error instanceof ApiClientError)) throw error;
    return { outcome: error.code, body: error.message };
  }
}

/** Calls the endpoint as `actor`, with members and a resource that no other scenario uses. */
export async function runScenario(
  server: TestServer,
  { endpoint, buildInput }: Expectation,
  actor: Actor,
): Promise<ScenarioResult> {
  const fixture = await createFixture(server, actor);
  const { caller, callerSocket } = fixture;
  const input = await buildInput(fixture);

  const isAnonymous = actor === 'anonymous';
  const reply = await ('path' in endpoint
    ? requestRoute(isAnonymous ? server.anonymous : caller, endpoint, input)
    : sendCommand(isAnonymous ? server.anonymous.connect() : callerSocket, endpoint, input));
  callerSocket.close();

  const events = callerSocket.receivedEvents.filter(
    ({ name, payload }) =>
      name !== 'account.updated' || (payload as { id: string }).id !== caller.id,
  );
  return {
    ...reply,
    actor,
    callerAddress: `${caller.profile.handle}@example.com`,
    events: JSON.stringify(events),
  };
}

export function listLeaks(
  { returnsOwnData }: Expectation,
  { actor, body, events, callerAddress }: ScenarioResult,
) {
  const text = body + events;
  const leaks = [
    ...(text.match(ADDRESS_PATTERN) ?? []).filter(address => address !== callerAddress),
    ...((returnsOwnData ? events : text).match(PRIVATE_FIELD_PATTERN) ?? []),
    ...(actor !== 'owner' && text.includes(String(OWNER_POINT_BALANCE)) ? ['point balance'] : []),
  ];
  return leaks.map(leak => `${actor}: ${leak}`);
}
