import { mediaEvents, type AudioMode } from '@diwan/contract';

import { subscribeToConnect, subscribeToEvent } from '../../api';
import { getPlatform } from '../../platform';
import type { CameraFacing } from '../../platform/webrtc';
import { CaptureDevice } from './CaptureDevice';
import { useMediaStore } from './mediaStore';
import { PeerSupervisor } from './PeerSupervisor';
import { PublisherPeer } from './PublisherPeer';
import { SubscriberPeer } from './SubscriberPeer';
import { trackSpeakers } from './trackSpeakers';
import type { CaptureKind, RoomMediaIntent } from './types';

/** The media of one stay in one room. The captures outlive a reconnect, and the peers do not. */
export class MediaSession {
  private readonly subscriber = new PeerSupervisor(
    listener => new SubscriberPeer(this.roomId, () => this.intent, listener),
    subscriberStatus => useMediaStore.setState({ subscriberStatus }),
  );
  private readonly publisher = new PeerSupervisor(
    listener =>
      new PublisherPeer(
        this.roomId,
        kind => (kind === 'audio' ? this.microphone : this.camera).track,
        listener,
      ),
    publisherStatus => useMediaStore.setState({ publisherStatus }),
  );
  private readonly microphone = new CaptureDevice<AudioMode>({
    startCapture: audioMode => getPlatform().webrtc.captureMicrophone(audioMode === 'speech'),
    onTrackChanged: () => this.handleTrackChange(),
    onError: () => this.onCaptureError('microphone'),
  });
  private readonly camera = new CaptureDevice<CameraFacing>({
    startCapture: facing => getPlatform().webrtc.captureCamera(facing),
    onTrackChanged: () => this.handleTrackChange(),
    onError: () => this.onCaptureError('camera'),
  });
  private readonly unsubscribeFunctions: (() => void)[];
  /** False from a new socket until that socket has joined the room. */
  private isJoined = false;

  constructor(
    readonly roomId: string,
    private intent: RoomMediaIntent,
    private readonly onCaptureError: (kind: CaptureKind) => void,
  ) {
    this.unsubscribeFunctions = [
      trackSpeakers(roomId),
      subscribeToConnect(() => this.dropPeers()),
      subscribeToEvent(mediaEvents.tracksChanged, event => {
        if (event.roomId === roomId) this.subscriber.peer?.renegotiate();
      }),
      subscribeToEvent(mediaEvents.connectionLost, event => {
        if (event.roomId === roomId) this[event.role].replacePeer();
      }),
    ];
  }

  /** Opens whatever is missing. A repeated join on the same socket interrupts nothing. */
  handleJoin(): void {
    this.isJoined = true;
    this.subscriber.start();
    if (this.intent.isSeated) this.publisher.start();
    this.updateCaptures();
  }

  setIntent(intent: RoomMediaIntent): void {
    const previous = this.intent;
    this.intent = intent;
    this.subscriber.peer?.applyPlaybackMutes();
    if (intent.isVideoReceived !== previous.isVideoReceived) this.subscriber.peer?.renegotiate();
    this.updateCaptures();

    // The encoder's settings come with the SFU's answer, so a new mode takes a new connection.
    if (intent.isSeated === previous.isSeated && intent.audioMode === previous.audioMode) return;
    this.publisher.stop();
    if (intent.isSeated && this.isJoined) this.publisher.start();
  }

  updateCaptures(): void {
    const { isSeated, isMicrophoneOpen, isCameraOn, audioMode } = this.intent;
    // A muted speaker keeps the microphone: Android cannot open it again from the background.
    const isMicrophoneHeld = isSeated && (isMicrophoneOpen || this.microphone.track !== null);
    this.microphone.setSetting(isMicrophoneHeld ? audioMode : null);
    this.camera.setSetting(isSeated && isCameraOn ? useMediaStore.getState().cameraFacing : null);
    this.applyMicrophoneMute();
  }

  close(): void {
    for (const unsubscribe of this.unsubscribeFunctions) unsubscribe();
    this.subscriber.stop();
    this.publisher.stop();
    this.microphone.setSetting(null);
    this.camera.setSetting(null);
  }

  /**
   * Peers belong to the socket that negotiated them. A network change restarts the socket, so this
   * also starts ICE afresh on the new network, without waiting for the old path to time out.
   */
  private dropPeers(): void {
    this.isJoined = false;
    this.subscriber.stop('reconnecting');
    this.publisher.stop();
  }

  private handleTrackChange(): void {
    this.applyMicrophoneMute();
    this.publisher.peer?.attachTracks();
    useMediaStore.setState({ cameraTrack: this.camera.track });
  }

  private applyMicrophoneMute(): void {
    if (this.microphone.track) this.microphone.track.enabled = this.intent.isMicrophoneOpen;
  }
}
