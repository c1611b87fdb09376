import type { Platform } from '../../../src/platform/Platform';
import { createAdSlot } from './adSlot';
import { createAudioSession } from './audioSession';
import { createDatePicker } from './datePicker';
import { createFiles } from './files';
import { createLayoutDirection } from './layoutDirection';
import { createDeviceLocation } from './location';
import { createPasskeys } from './passkeys';
import { createPermissions } from './permissions';
import { createPhotoPicker } from './photoPicker';
import { createSecureStore } from './secureStore';
import { createSodium } from './sodium';
import { createStore } from './store';
import { createVideoEmbed } from './videoEmbed';
import { createVoiceRecorder } from './voiceRecorder';
import { createWebRtc } from './webrtc';

export function createBrowserPlatform(): Platform {
  return {
    adSlot: createAdSlot(),
    audioSession: createAudioSession(),
    datePicker: createDatePicker(),
    files: createFiles(),
    layoutDirection: createLayoutDirection(),
    location: createDeviceLocation(),
    passkeys: createPasskeys(),
    permissions: createPermissions(),
    photoPicker: createPhotoPicker(),
    secureStore: createSecureStore(),
    sodium: createSodium(),
    store: createStore(),
    videoEmbed: createVideoEmbed(),
    voiceRecorder: createVoiceRecorder(),
    webrtc: createWebRtc(),
  };
}
