import { randomUUID } from 'node:crypto';

import {
  roomChatCommands,
  roomCommands,
  roomEvents,
  seatCommands,
  type CommandDefinition,
  type CommandPayload,
  type Seat,
} from '@diwan/contract';

import { ApiClientError, type SocketClient } from '../../ApiClient';
import type { SeedMember } from '../../seed/SeedContext';
import { publishScriptedAudio, type ScriptedAudio } from '../../sfu/publishScriptedAudio';

/** A developer may mute, remove or suspend a scripted member at any time, so a refusal is normal. */
export function ignoreRefusal(error: unknown): undefined {
  if (!(error instanceof ApiClientError)) throw error;
}

/** A seeded member in one room, through the public API. */
export class ScriptedParticipant {
  /** The head of the seat queue. Only a host receives it. */
  firstRequesterId: string | undefined;
  private seatIndex: number | undefined;
  private audio: ScriptedAudio | undefined;

  private constructor(
    readonly userId: string,
    readonly socket: SocketClient,
    private readonly roomId: string,
  ) {
    socket.on(roomEvents.seatUpdated, ({ seats }) => this.applySeats(seats));
    socket.on(roomEvents.seatRequestsUpdated, ({ seatRequests }) => {
      this.firstRequesterId = seatRequests[0]?.id;
    });
    socket.on(roomEvents.exited, () => this.close());
  }

  static async join(member: SeedMember, roomId: string): Promise<ScriptedParticipant> {
    const participant = new ScriptedParticipant(member.id, await member.api.connect(), roomId);
    const snapshot = await participant.socket
      .send(roomCommands.join, { roomId })
      .catch(ignoreRefusal);
    if (snapshot) participant.applySeats(snapshot.seats);
    else participant.close();
    return participant;
  }

  get isSeated(): boolean {
    return this.seatIndex !== undefined;
  }

  /** Does nothing once the member is out of the room. */
  async send<Command extends CommandDefinition>(
    command: Command,
    payload?: Omit<CommandPayload<Command>, 'roomId'>,
  ): Promise<void> {
    if (!this.socket.socket.connected) return;
    const fullPayload = { ...payload, roomId: this.roomId } as CommandPayload<Command>;
    await this.socket.send(command, fullPayload).catch(error => {
      if (this.socket.socket.connected) ignoreRefusal(error);
    });
  }

  sendMessage(text: string): Promise<void> {
    return this.send(roomChatCommands.send, { text, idempotencyKey: randomUUID() });
  }

  async startTalking(): Promise<void> {
    this.audio ??= await publishScriptedAudio(this.socket, this.roomId).catch(ignoreRefusal);
    this.audio?.setTalking(true);
    await this.send(seatCommands.setSelfMuted, { isSelfMuted: false });
  }

  stopTalking(): void {
    this.audio?.setTalking(false);
  }

  close(): void {
    this.releaseSeat();
    this.socket.close();
  }

  private applySeats(seats: Seat[]): void {
    const ownSeat = seats.find(seat => seat.speaker?.user.id === this.userId);
    if (ownSeat) this.seatIndex = ownSeat.index;
    else if (seats.some(seat => seat.index === this.seatIndex)) this.releaseSeat();
  }

  private releaseSeat(): void {
    this.seatIndex = undefined;
    this.audio?.stop();
    this.audio = undefined;
  }
}
