import type { RoomBackground } from '@diwan/contract';

import type { SeedHandle } from './members';

export interface SamplePost {
  author: SeedHandle;
  ageMinutes: number;
  text: string;
  photos?: RoomBackground[];
  likeCount: number;
  comments?: [author: SeedHandle, text: string][];
}

export type SampleStory = { author: SeedHandle; ageMinutes: number } & (
  { photo: RoomBackground } | { text: string; colorIndex: number }
);

/** Oldest first. */
export const SAMPLE_POSTS: SamplePost[] = [
  {
    author: 'berivan',
    ageMinutes: 7300,
    text: 'Dapîra min ev berr di sala 1974an de çêkiriye. Her nexş çîrokek e.',
    photos: ['kilim'],
    likeCount: 11,
  },
  {
    author: 'azad',
    ageMinutes: 5900,
    text: 'صباح الخير من قامشلو. من عنده وصفة كليجة مجرّبة؟',
    likeCount: 5,
    comments: [['serin', 'السر في الهيل والمحلب!']],
  },
  {
    author: 'rojin',
    ageMinutes: 4400,
    text: 'Roja nû, hêviya nû.',
    photos: ['sunrise'],
    likeCount: 16,
  },
  {
    author: 'nergiz_staff',
    ageMinutes: 3100,
    text: 'Welcome to everyone who joined this week. Be kind, and report what is not.',
    likeCount: 0,
  },
  {
    author: 'baran',
    ageMinutes: 2000,
    text: 'Van Gölü’nde dolunay. Akdamar’a son vapuru kaçırdık ama değdi.',
    photos: ['lake'],
    likeCount: 9,
    comments: [['zozan_wan', 'Bajarê min! 😍']],
  },
  {
    author: 'dilan',
    ageMinutes: 1500,
    text: 'Kurmancî-Kurs in Köln: Ab Februar sind noch vier Plätze frei, immer samstags um 11 Uhr. Kinder sind willkommen!',
    likeCount: 7,
    comments: [
      ['lorin', 'Gibt es auch einen Kurs für Fortgeschrittene?'],
      ['dilan', 'Ja, ab April.'],
    ],
  },
  {
    author: 'kawa',
    ageMinutes: 900,
    text: 'Amadekariyên Newrozê dest pê kirin 🔥',
    photos: ['newroz', 'zagros', 'sunrise', 'kilim'],
    likeCount: 14,
  },
  {
    author: 'hevi',
    ageMinutes: 480,
    text: 'ئێوارەیەک لە قەڵای هەولێر، پاشان چایەک لە چایخانەی مەچکۆ.',
    photos: ['citadel', 'teahouse'],
    likeCount: 12,
    comments: [['rebin', 'جێگام خاڵی بوو!']],
  },
  {
    author: 'jila',
    ageMinutes: 300,
    text: 'شەوی زاگرۆس، بێدەنگ و پڕ لە ئەستێرە.',
    photos: ['zagros'],
    likeCount: 15,
  },
  {
    author: 'azad',
    ageMinutes: 170,
    text: 'Five years in Manchester, and my tea is still wrong. What am I missing?',
    likeCount: 6,
    comments: [['hevi', 'A samovar, and two more sugars.']],
  },
  {
    author: 'hemin_slemani',
    ageMinutes: 65,
    text: 'ئەمشەو کاتژمێر نۆ ژوورەکەمان دەکەینەوە. بەخێربێن!',
    likeCount: 8,
    comments: [['ala', 'لەوێ دەبم.']],
  },
  {
    author: 'zozan_wan',
    ageMinutes: 12,
    text: 'Piştî deh salan, dîsa li Hewramanê me.',
    photos: ['hawraman', 'sunrise', 'lake'],
    likeCount: 18,
    comments: [
      ['jila', 'بەخێر بێیتەوە! سڵاوم بە چیاکان بگەیەنە.'],
      ['dilan', 'Was für ein Ausblick. Nimm mich nächstes Mal mit!'],
      ['rojin', 'Çi xweş e! Tu heta kengî li wir î?'],
      ['kawa', 'Bi xêr hatî 🌄'],
    ],
  },
];

/** Oldest first. */
export const SAMPLE_STORIES: SampleStory[] = [
  { author: 'kawa', ageMinutes: 400, photo: 'newroz' },
  { author: 'baran', ageMinutes: 320, text: 'Bu akşam kim Ludo oynuyor?', colorIndex: 5 },
  { author: 'jila', ageMinutes: 200, text: 'بەیانیتان باش لە سنەوە', colorIndex: 7 },
  { author: 'azad', ageMinutes: 130, photo: 'sunrise' },
  { author: 'hevi', ageMinutes: 50, photo: 'citadel' },
  { author: 'hevi', ageMinutes: 35, text: 'Ji Hewlêrê silav û hezkirin!', colorIndex: 9 },
  { author: 'hevi', ageMinutes: 20, photo: 'teahouse' },
];
