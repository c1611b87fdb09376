import type { MemberFields } from '../createMember';

export const SEED_MEMBERS = [
  {
    handle: 'rojin',
    displayName: 'Rojîn',
    region: 'bakur',
    verified: true,
    equippedFrameId: 'sun',
    equippedEffectId: 'eagle',
  },
  {
    handle: 'azad',
    displayName: 'Azad',
    region: 'rojava',
    theme: 5,
    equippedFrameId: 'kilim',
    equippedEffectId: 'daf',
  },
  { handle: 'hevi', displayName: 'Hêvî', region: 'basur', theme: 7, equippedEffectId: 'roses' },
  {
    handle: 'nergiz_staff',
    displayName: 'Nêrgiz',
    region: 'rojhilat',
    theme: 3,
    role: 'staff',
    verified: true,
  },
  { handle: 'baran', displayName: 'Baran', region: 'bakur', equippedEffectId: 'leaves' },
  { handle: 'dilan', displayName: 'Dîlan', region: 'rojava', equippedEffectId: 'snowfall' },
  {
    handle: 'zozan_wan',
    displayName: 'Zozan',
    region: 'bakur',
    verified: true,
    equippedFrameId: 'narcissus',
    equippedEffectId: 'roses',
  },
  {
    handle: 'kawa',
    displayName: 'Kawa',
    region: 'bakur',
    equippedFrameId: 'flame',
    equippedEffectId: 'torch',
  },
  { handle: 'lorin', displayName: 'Lorîn', region: 'rojava', equippedEffectId: 'leaves' },
  { handle: 'sipan', displayName: 'Sîpan', region: 'bakur', equippedFrameId: 'oak' },
  { handle: 'berivan', displayName: 'Bêrîvan Aydın', region: 'bakur', equippedEffectId: 'daf' },
  { handle: 'serin', displayName: 'Şêrîn Efrînî', region: 'rojava', equippedFrameId: 'turquoise' },
  { handle: 'ciwan', displayName: 'Ciwan', region: 'rojava' },
  {
    handle: 'jila',
    displayName: 'ژیلا',
    region: 'rojhilat',
    verified: true,
    equippedFrameId: 'turquoise',
    equippedEffectId: 'snowfall',
  },
  { handle: 'hemin_slemani', displayName: 'هێمن', region: 'basur', equippedEffectId: 'torch' },
  { handle: 'rebin', displayName: 'ڕێبین', region: 'basur', equippedFrameId: 'oak' },
  { handle: 'shna', displayName: 'شنە', region: 'rojhilat', equippedEffectId: 'roses' },
  {
    handle: 'ala',
    displayName: 'ئاڵا',
    region: 'basur',
    equippedFrameId: 'flame',
    equippedEffectId: 'eagle',
  },
  { handle: 'karwan', displayName: 'کاروان', region: 'rojhilat' },
  { handle: 'newal', displayName: 'Newal', region: 'basur' },
] as const satisfies readonly MemberFields[];

export type SeedHandle = (typeof SEED_MEMBERS)[number]['handle'];

/** No script signs in as these members, so a developer can. */
export const TEST_LOGIN_HANDLES: SeedHandle[] = ['rojin', 'azad', 'hevi', 'nergiz_staff'];
