import type { AppFeature } from '../../navigation/AppFeature';

export const roomsFeature: AppFeature = {};
