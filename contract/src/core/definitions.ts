import type { z } from 'zod';

/**
 * Who may call a route or a command:
 * - `public`: anyone
 * - `session`: a signed-in account, even before profile setup
 * - `member`: an account with a profile, suspended or not
 * - `activeMember`: a member who is not suspended
 * - `staff`: an active member with the staff role
 */
export type Access = 'public' | 'session' | 'member' | 'activeMember' | 'staff';

export interface RateLimit {
  /** Limits with the same name share one counter. */
  name: string;
  points: number;
  durationSeconds: number;
}

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Parameters are written `:name`. */
  path: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A route without a response schema answers 204. */
  response?: z.ZodType;
  rateLimit?: RateLimit;
  /** Replaces `MAX_JSON_BODY_BYTES` for this route. */
  maxBodyBytes?: number;
  /** Keeps the response out of the cache that the app writes to device storage. */
  isMemoryOnly?: boolean;
}

export interface CommandDefinition {
  name: string;
  access: Exclude<Access, 'public' | 'session'>;
  payload: z.ZodType;
  response?: z.ZodType;
  rateLimit?: RateLimit;
}

export interface EventDefinition<Payload> {
  name: string;
  /** Never set at run time: it carries the payload type. */
  payload?: Payload;
}

type RequestPart = 'params' | 'query' | 'body';

/** What a client passes to a route. */
export type RouteInput<Route> = {
  [Part in keyof Route & RequestPart]: z.input<Route[Part]>;
};

/** What a handler receives after validation. */
export type ParsedRouteInput<Route> = {
  [Part in keyof Route & RequestPart]: z.output<Route[Part]>;
};

export type ResponseOf<Definition> = Definition extends { response: infer Schema }
  ? z.output<Schema>
  : void;

export type CommandPayload<Command extends CommandDefinition> = z.input<Command['payload']>;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

export function defineCommand<const Command extends CommandDefinition>(command: Command): Command {
  return command;
}

export function defineEvent<Payload>(name: string): EventDefinition<Payload> {
  return { name };
}

/** Returns the path of `route` with its parameters and query string filled in. */
export function buildRouteUrl(
  route: Pick<RouteDefinition, 'path'>,
  input: { params?: unknown; query?: unknown } = {},
): string {
  const params = (input.params ?? {}) as Record<string, string>;
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
  const queryEntries = Object.entries(input.query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]): [string, string] => [name, String(value)]);
  return queryEntries.length > 0 ? `${path}?${new URLSearchParams(queryEntries)}` : path;
}
