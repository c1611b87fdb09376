import type { AppFeature } from '../../navigation/AppFeature';
import { OutboxRuntime } from './OutboxRuntime';

export const outboxFeature: AppFeature = { Runtime: OutboxRuntime };
