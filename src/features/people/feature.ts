import type { AppFeature } from '../../navigation/AppFeature';

export const peopleFeature: AppFeature = {};
