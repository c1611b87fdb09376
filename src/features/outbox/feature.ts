import type { AppFeature } from '../../navigation/AppFeature';

export const outboxFeature: AppFeature = {};
