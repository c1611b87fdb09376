import type { DirectMessage, RoomBackground } from '@diwan/contract';

import { ChatClient } from '../ChatClient';
import type { SeedHandle } from './members';
import type { SeedContext } from './SeedContext';

type Line = [sender: SeedHandle, content: string | { photo: RoomBackground } | { isVoice: true }];

interface SampleChat {
  handles: [SeedHandle, SeedHandle];
  /** The age of the last line. */
  ageMinutes: number;
  /** How many lines at the end the recipient has not read. */
  unreadCount: number;
  lines: Line[];
}

const LINE_INTERVAL_MS = 2 * 60_000;

/** Oldest first, which is the order that the server's list keeps. */
const SAMPLE_CHATS: SampleChat[] = [
  {
    handles: ['rojin', 'nergiz_staff'],
    ageMinutes: 4 * 24 * 60,
    unreadCount: 0,
    lines: [
      ['nergiz_staff', 'Bi xêr hatî Dîwanê!'],
      ['rojin', 'Gelek spas, Nêrgiz'],
    ],
  },
  {
    handles: ['azad', 'dilan'],
    ageMinutes: 2 * 24 * 60,
    unreadCount: 1,
    lines: [
      ['azad', 'Kommst du am Samstag nach Köln?'],
      ['dilan', 'Ja! Ich bringe die Daf mit.'],
    ],
  },
  {
    handles: ['rojin', 'zozan_wan'],
    ageMinutes: 26 * 60,
    unreadCount: 0,
    lines: [
      ['rojin', 'Wan îro çawa ye?'],
      ['zozan_wan', { photo: 'lake' }],
    ],
  },
  {
    handles: ['hevi', 'hemin_slemani'],
    ageMinutes: 9 * 60,
    unreadCount: 1,
    lines: [
      ['hevi', 'سڵاو هێمن، چۆنی؟'],
      ['hemin_slemani', 'باشم سوپاس. هەینی دێیت بۆ سلێمانی؟'],
    ],
  },
  {
    handles: ['rojin', 'jila'],
    ageMinutes: 5 * 60,
    unreadCount: 0,
    lines: [
      ['jila', 'سڵاو ڕۆژین گیان، شیعرەکەت زۆر جوان بوو'],
      ['rojin', 'زۆر سوپاس 🌹'],
      ['jila', 'هەفتەی داهاتوو دیسان بیخوێنەوە'],
    ],
  },
  {
    handles: ['rojin', 'azad'],
    ageMinutes: 95,
    unreadCount: 1,
    lines: [
      ['azad', 'Shall we plan the Newroz room this week?'],
      ['rojin', 'Yes. Send me your ideas.'],
      ['azad', { isVoice: true }],
    ],
  },
  {
    handles: ['rojin', 'hevi'],
    ageMinutes: 6,
    unreadCount: 2,
    lines: [
      ['hevi', 'Tu îşev têyî dîwanê?'],
      ['rojin', 'Erê, saet di nehan de'],
      ['hevi', { photo: 'citadel' }],
      ['hevi', 'Ji Hewlêrê silav! 😍'],
    ],
  },
];

function sendLine(
  sender: ChatClient,
  recipient: ChatClient,
  content: Line[1],
): Promise<DirectMessage> {
  if (typeof content === 'string') return sender.sendText(recipient, content);
  return 'photo' in content
    ? sender.sendPhoto(recipient, content.photo)
    : sender.sendVoice(recipient);
}

async function seedChat({ context, members }: SeedContext, chat: SampleChat): Promise<void> {
  const createClient = (handle: SeedHandle): Promise<ChatClient> =>
    ChatClient.create(members[handle].api, { id: members[handle].id, handle });
  const first = await createClient(chat.handles[0]);
  const second = await createClient(chat.handles[1]);
  const lastTimeMs = context.clock.getNow().getTime() - chat.ageMinutes * 60_000;

  for (const [index, [handle, content]] of chat.lines.entries()) {
    const [sender, recipient] = handle === chat.handles[0] ? [first, second] : [second, first];
    const { id, sequence } = await sendLine(sender, recipient, content);
    const laterLineCount = chat.lines.length - 1 - index;
    if (laterLineCount >= chat.unreadCount) await recipient.markRead(sender, sequence);

    // The API cannot date a message in the past.
    await context.db
      .updateTable('directMessages')
      .set({ sentAt: new Date(lastTimeMs - laterLineCount * LINE_INTERVAL_MS) })
      .where('id', '=', id)
      .execute();
  }
}

export async function seedChats(seed: SeedContext): Promise<void> {
  for (const chat of SAMPLE_CHATS) await seedChat(seed, chat);
}
