import type { AppFeature } from '../../navigation/AppFeature';

export const chatsFeature: AppFeature = {};
