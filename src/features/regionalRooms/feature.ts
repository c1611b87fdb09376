import type { AppFeature } from '../../navigation/AppFeature';

export const regionalRoomsFeature: AppFeature = {};
