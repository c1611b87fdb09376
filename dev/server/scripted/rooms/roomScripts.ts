import type { RoomSettings } from '@diwan/contract';

import type { SeedHandle } from '../../seed/members';

export interface RoomScript {
  settings: Pick<RoomSettings, 'title' | 'background'> & Partial<RoomSettings>;
  notice: string;
  owner: SeedHandle;
  /** The first one is also a moderator. */
  speakers: SeedHandle[];
  listeners: SeedHandle[];
  chatLines: string[];
}

export const ROOM_SCRIPTS: RoomScript[] = [
  {
    settings: { title: 'Şevbêrka dengbêjan', background: 'newroz', audioMode: 'music' },
    notice: 'Bi xêr hatin! Ji bo kilamekê destê xwe rakin.',
    owner: 'zozan_wan',
    speakers: ['baran', 'dilan'],
    listeners: ['lorin'],
    chatLines: [
      'Dengê te pir xweş e 🌹',
      'Silav ji Amedê!',
      'Ev kilam ya kê ye?',
      'Dapîra min jî ev digot',
      'Her bijî 👏',
      'Ji Stockholmê guhdarî dikim',
      'Yeke din, ji kerema xwe',
    ],
  },
  {
    settings: { title: 'شەوی شیعر و گۆرانی', background: 'lake' },
    notice: 'بەخێربێن! هەر کەسێک پێنج خولەکی هەیە.',
    owner: 'jila',
    speakers: ['hemin_slemani', 'rebin'],
    listeners: ['shna'],
    chatLines: [
      'دەستخۆش، زۆر جوان بوو',
      'سڵاو لە سلێمانییەوە',
      'ئەم شیعرە هی کێیە؟',
      'دەنگت زۆر خۆشە 🌹',
      'تکایە دووبارەی بکەرەوە',
      'لە سنەوە گوێتان لێ دەگرم',
    ],
  },
  {
    settings: { title: 'Çay û sohbet · Berlin', background: 'teahouse', cameraAllowed: true },
    notice: 'Kurmancî, Deutsch, Türkçe: alle sind willkommen.',
    owner: 'kawa',
    speakers: ['berivan'],
    listeners: ['sipan'],
    chatLines: [
      'Grüße aus Köln!',
      'Wer kommt am Samstag zum Kurmancî-Kurs?',
      'Herkese iyi akşamlar ☕',
      'Çay hazır mı?',
      'Wo gibt es in Neukölln die besten Kutilk?',
      'Ez jî têm!',
    ],
  },
  {
    settings: { title: 'حكايات من عفرين', background: 'sunrise' },
    notice: 'أهلاً بكم! ارفع يدك لتحكي حكايتك.',
    owner: 'serin',
    speakers: ['ciwan'],
    listeners: ['newal'],
    chatLines: [
      'مساء الخير جميعاً',
      'اشتقت لموسم الزيتون',
      'تحية من قامشلو',
      'حكاية جميلة ❤️',
      'Silav ji Efrînê re',
    ],
  },
];

/** These members enter the newest open room that a developer creates. */
export const VISITOR_HANDLES: SeedHandle[] = ['ala', 'karwan'];
export const VISITOR_CHAT_LINES = ['Silav! 👋', 'سڵاو هاوڕێیان', 'Hello everyone', 'Çi xweş e!'];
