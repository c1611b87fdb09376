import type { AppFeature } from '../../navigation/AppFeature';

export const roomAudioFeature: AppFeature = {};
