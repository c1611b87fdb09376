import type { FastifyInstance, FastifyReply } from 'fastify';

import type { ParsedRouteInput, ResponseOf, RouteDefinition } from '@diwan/contract';

import type { Session } from '../core/access';

type Caller<Route extends RouteDefinition> = Route['access'] extends 'public' ? unknown : Session;

export type RouteHandler<Route extends RouteDefinition> = (
  request: ParsedRouteInput<Route> & Caller<Route>,
  reply: FastifyReply,
) => Promise<ResponseOf<Route>>;

export class HttpRouter {
  readonly routes: RouteDefinition[] = [];

  constructor(private readonly fastify: FastifyInstance) {}

  /** Serves `route`. Its schemas validate the input and allow-list the response. */
  handle<Route extends RouteDefinition>(route: Route, handler: RouteHandler<Route>): void {
    this.routes.push(route);
    this.fastify.route({
      method: route.method,
      url: route.path,
      config: { access: route.access, rateLimit: route.rateLimit },
      bodyLimit: route.maxBodyBytes,
      schema: {
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        ...(route.response && { response: { 200: route.response } }),
      },
      handler: async ({ params, query, body, session }, reply) => {
        const request = { params, query, body, ...session } as Parameters<typeof handler>[0];
        if (!route.response) reply.code(204);
        return handler(request, reply);
      },
    });
  }
}
