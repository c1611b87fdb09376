import { randomUUID } from 'node:crypto';

import {
  roomChatCommands,
  roomCommands,
  roomRoutes,
  seatCommands,
  type CommandDefinition,
  type CommandPayload,
  type Region,
  type RoomSettings,
} from '@diwan/contract';

import type { MemberFields } from '../../dev/server/createMember';
import type { TestMember, TestSocket } from './TestMember';
import type { TestServer } from './TestServer';

type MemberSource = Pick<TestServer, 'createMember'>;

export const DEFAULT_ROOM_SETTINGS: RoomSettings = {
  title: 'Şevbihêrk',
  background: 'hawraman',
  access: 'open',
  cameraAllowed: false,
  audioMode: 'speech',
};

/** A member with a socket, whose commands address one room. */
export class RoomClient {
  readonly id: string;

  constructor(
    readonly member: TestMember,
    readonly socket: TestSocket,
    readonly roomId: string,
  ) {
    this.id = member.id;
  }

  send<Command extends CommandDefinition>(
    command: Command,
    payload?: Omit<CommandPayload<Command>, 'roomId'>,
  ) {
    const fullPayload = { roomId: this.roomId, ...payload } as CommandPayload<Command>;
    return this.socket.send(command, fullPayload);
  }

  /** Also returns a fresh snapshot to a member who is already in the room. */
  join({ isRejoin = false } = {}) {
    return this.send(roomCommands.join, { isRejoin });
  }

  sendMessage(text: string) {
    return this.send(roomChatCommands.send, { text, idempotencyKey: randomUUID() });
  }
}

/** Connects `member` without joining the room. */
export async function connectToRoom(member: TestMember, roomId: string) {
  return new RoomClient(member, await member.connect(), roomId);
}

export class TestRoom {
  /** In seat order, starting with the owner on seat 0. Everyone starts muted. */
  readonly speakers: RoomClient[];
  readonly listeners: RoomClient[] = [];
  readonly id: string;

  constructor(
    private readonly server: MemberSource,
    readonly owner: RoomClient,
  ) {
    this.id = owner.roomId;
    this.speakers = [owner];
  }

  getSnapshot() {
    return this.owner.join();
  }

  /** A new member with a socket, who has not joined. */
  async connectOutsider(fields?: Partial<MemberFields>) {
    return connectToRoom(await this.server.createMember(fields), this.id);
  }

  async addListener(fields?: Partial<MemberFields>) {
    const listener = await this.admitMember(fields);
    this.listeners.push(listener);
    return listener;
  }

  async addSpeaker(fields?: Partial<MemberFields>) {
    const speaker = await this.admitMember(fields);
    await this.seat(speaker);
    this.speakers.push(speaker);
    return speaker;
  }

  /** The moderator is not on a seat. */
  async addModerator(fields?: Partial<MemberFields>) {
    const moderator = await this.admitMember(fields);
    await this.owner.send(roomCommands.setModerator, { userId: moderator.id, isModerator: true });
    return moderator;
  }

  async seat(listener: RoomClient) {
    await listener.send(seatCommands.request);
    await this.owner.send(seatCommands.answerRequest, { userId: listener.id, isApproved: true });
  }

  private async admitMember(fields?: Partial<MemberFields>) {
    const client = await this.connectOutsider(fields);
    await client.join().catch(async error => {
      if (error.code !== 'NOT_FOUND') throw error;
      await this.owner.send(roomCommands.invite, { userId: client.id });
      await client.join();
    });
    return client;
  }
}

interface VoiceRoomOptions {
  owner?: TestMember;
  settings?: Partial<RoomSettings>;
  /** Includes the owner. */
  speakerCount?: number;
  listenerCount?: number;
}

/** Creates a live voice room through the API, with its owner connected on seat 0. */
export async function createVoiceRoom(
  server: MemberSource,
  { owner, settings, speakerCount = 1, listenerCount = 0 }: VoiceRoomOptions = {},
) {
  const ownerMember = owner ?? (await server.createMember());
  const { id } = await ownerMember.call(roomRoutes.create, {
    body: { ...DEFAULT_ROOM_SETTINGS, ...settings, idempotencyKey: randomUUID() },
  });
  const room = new TestRoom(server, await connectToRoom(ownerMember, id));
  await room.owner.join();
  while (room.speakers.length < speakerCount) await room.addSpeaker();
  while (room.listeners.length < listenerCount) await room.addListener();
  return room;
}

export async function getRegionalRoom(member: TestMember, region: Region) {
  const { regionalRooms } = await member.call(roomRoutes.getDirectory);
  return regionalRooms.find(room => room.region === region)!;
}

/** Stores a block and announces it, as blocking a member does. */
export async function createBlock(server: TestServer, blockerId: string, blockedId: string) {
  await server.db.insertInto('blocks').values({ blockerId, blockedId }).execute();
  await server.context.domainEvents.emit('blockChanged', { blockerId, blockedId, isBlocked: true });
}
