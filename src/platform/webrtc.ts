import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { IceServer, MediaKind } from '@diwan/contract';

export type CameraFacing = 'front' | 'back';

export interface MediaTrack {
  /** A disabled local track sends silence. */
  enabled: boolean;
}

export interface Capture {
  track: MediaTrack;
  /** Turns the device and its system indicator off. */
  release(): void;
}

export interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

export interface Transceiver {
  readonly mid: string | null;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

/** The part of `RTCPeerConnection` that rooms use. */
export interface PeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTransceiver(kind: MediaKind, init: { direction: 'sendonly' }): Transceiver;
  getTransceivers(): Transceiver[];
  /** Creates and applies an offer, or an answer if a remote offer is pending. */
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  close(): void;
}

export interface VideoViewProps {
  track: MediaTrack;
  isMirrored: boolean;
  style?: StyleProp<ViewStyle>;
}

export interface WebRtc {
  createPeerConnection(iceServers: IceServer[], onStateChange: () => void): PeerConnection;
  /** Plays or silences a remote audio track on this device. */
  setTrackAudible(track: MediaTrack, isAudible: boolean): void;
  /** `isSpeech` turns noise suppression and gain control on. Echo cancellation is always on. */
  captureMicrophone(isSpeech: boolean): Promise<Capture>;
  captureCamera(facing: CameraFacing): Promise<Capture>;
  /** Fills its box with the video, and crops the overflow. */
  VideoView: ComponentType<VideoViewProps>;
}

/** Enough for an enlarged tile at the bitrate that the SFU allows. */
export function getCameraConstraints(facing: CameraFacing): {
  facingMode: string;
  width: number;
  height: number;
  frameRate: number;
} {
  const facingMode = facing === 'front' ? 'user' : 'environment';
  return { facingMode, width: 640, height: 480, frameRate: 15 };
}
