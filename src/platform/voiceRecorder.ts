export interface VoiceRecorder {}
