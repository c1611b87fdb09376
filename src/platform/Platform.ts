import type { AdSlot } from './adSlot';
import type { AudioSession } from './audioSession';
import type { DatePicker } from './datePicker';
import type { Files } from './files';
import type { LayoutDirection } from './layoutDirection';
import type { DeviceLocation } from './location';
import type { Passkeys } from './passkeys';
import type { Permissions } from './permissions';
import type { PhotoPicker } from './photoPicker';
import type { SecureStore } from './secureStore';
import type { Sodium } from './sodium';
import type { Store } from './store';
import type { VideoEmbed } from './videoEmbed';
import type { VoiceRecorder } from './voiceRecorder';
import type { WebRtc } from './webrtc';

/** The device capabilities that a browser or a test cannot run. */
export interface Platform {
  adSlot: AdSlot;
  audioSession: AudioSession;
  datePicker: DatePicker;
  files: Files;
  layoutDirection: LayoutDirection;
  location: DeviceLocation;
  passkeys: Passkeys;
  permissions: Permissions;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  sodium: Sodium;
  store: Store;
  videoEmbed: VideoEmbed;
  voiceRecorder: VoiceRecorder;
  webrtc: WebRtc;
}
