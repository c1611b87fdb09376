import type { AppFeature } from '../../navigation/AppFeature';
import { InviteScreen } from './InviteScreen';
import { LudoRuntime } from './LudoRuntime';
import { MatchScreen } from './MatchScreen';

export const ludoFeature: AppFeature = {
  Runtime: LudoRuntime,
  screens: {
    LudoInvite: { component: InviteScreen, path: 'ludo' },
    LudoMatch: { component: MatchScreen, path: 'ludo/:matchId' },
  },
};
