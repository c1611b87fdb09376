import { REGIONS, type Region } from '@diwan/contract';

import { createId } from '../../../server/src/core';
import type { SeedHandle } from './members';
import type { SeedContext } from './SeedContext';

const LINE_INTERVAL_MS = 7 * 60_000;

const CHAT_LINES: Record<Region, [SeedHandle, string][]> = {
  rojava: [
    ['serin', 'Roj baş! Kesek ji Efrînê li vir heye?'],
    ['ciwan', 'Ez ji Qamişloyê me, lê niha li Bonnê dijîm.'],
    ['lorin', 'صباح الخير من كوباني ☀️'],
    ['azad', 'Îsal zeytûn çawa ne?'],
    ['serin', 'Baş in, baran bi wext hat. Bavê min dibêje zeyt wek zêr e.'],
    ['dilan', 'من يعرف دورة كردية للأطفال في هانوفر؟'],
    ['ciwan', 'Erê, her şemî saet di 11an de. Ez ê navnîşanê ji te re bişînim.'],
    ['dilan', 'Gelek spas 🌹'],
  ],
  bakur: [
    ['baran', 'Silav ji Amedê! Îro hewa pir xweş e.'],
    ['zozan_wan', 'Li Wanê berf dibare ❄️ Gol wek neynikê ye.'],
    ['sipan', 'Grüße aus Köln! Wer fährt dieses Jahr zu Newroz nach Amed?'],
    ['berivan', 'Ben geliyorum, biletimi aldım bile.'],
    ['rojin', 'Ez jî! Em dikarin li Deriyê Çiyê hev bibînin.'],
    ['hemin_slemani', 'سڵاو لە سلێمانییەوە، ئێمەش دێین'],
    ['kawa', 'Kesek reçeteya kutilkan a dayika xwe dizane? Ya min her tim vedibe 😅'],
    ['berivan', 'Savarê hûr bi kar bîne û hevîr baş bistirê.'],
    ['zozan_wan', 'Îşev saet di nehan de şevbêrka dengbêjan heye. Hûn hemû vexwendî ne!'],
  ],
  basur: [
    ['hemin_slemani', 'بەیانیتان باش هاوڕێیان'],
    ['ala', 'ئەمڕۆ قەڵای هەولێر زۆر قەرەباڵغە'],
    ['newal', 'Silav ji Duhokê!'],
    ['rebin', 'کێ ئەم هەینییە دێت بۆ شاخی گۆیژە؟'],
    ['hevi', 'من دێم! چا و کولێرە لەسەر من ☕'],
    ['ala', 'Greetings to everyone abroad. We miss you!'],
    ['rebin', 'کەواتە کاتژمێر حەوت یەکتر دەبینین'],
  ],
  rojhilat: [
    ['jila', 'سڵاو لە سنەوە 🌹'],
    ['karwan', 'هەورامان ئەم وەرزە زۆر جوانە'],
    ['shna', 'کەس مامۆستایەکی باشی دەف دەناسێت لە ستۆکهۆڵم؟'],
    ['jila', 'بەڵێ، نامەت بۆ دەنێرم'],
    ['nergiz_staff', 'Silav ji Ûrmiyê! Bi xêr hatin.'],
    ['karwan', 'ئەمشەو شەوی شیعرە، لەبیرتان نەچێت'],
  ],
};

/** Writes to the database, since the API cannot date a line in the past. */
export async function seedRegionalRooms({ context, members }: SeedContext): Promise<void> {
  const { db, clock } = context;
  const messages = REGIONS.flatMap(region =>
    CHAT_LINES[region].map(([handle, text], index, lines) => {
      const timeMs = clock.getNow().getTime() - (lines.length - index) * LINE_INTERVAL_MS;
      return {
        id: createId(),
        roomId: db.selectFrom('rooms').select('id').where('region', '=', region),
        authorId: members[handle].id,
        text,
        createdAt: new Date(timeMs),
      };
    }),
  );
  await db.insertInto('roomMessages').values(messages).execute();
}
