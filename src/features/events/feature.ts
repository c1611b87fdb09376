import type { AppFeature } from '../../navigation/AppFeature';

export const eventsFeature: AppFeature = {};
