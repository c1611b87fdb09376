import type { FastifyInstance } from 'fastify';

import type { MediaPurpose } from '@diwan/contract';

import type { HttpRouter } from '../http/HttpRouter';
import type { JobRunner } from '../jobs/JobRunner';
import type { SocketRouter } from '../realtime/SocketRouter';
import type { ServerContext } from './context';

/** What a feature registers its routes, commands and jobs with. */
export interface FeatureHost {
  context: ServerContext;
  http: HttpRouter;
  sockets: SocketRouter;
  jobs: JobRunner;
  /** Whether a viewer may read an attached file. The feature that owns the purpose sets the rule. */
  mediaReadRules: Map<MediaPurpose, (viewerId: string, mediaId: string) => Promise<boolean>>;
  /** For lifecycle hooks such as `onReady` and `preClose`. */
  fastify: FastifyInstance;
}

export type Feature = (host: FeatureHost) => void;
