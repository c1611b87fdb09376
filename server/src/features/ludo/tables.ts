import type { Generated } from 'kysely';

import type { LudoBoard, LudoMatch, LudoPlayer } from '@diwan/contract';

export interface LudoTables {
  ludoMatches: {
    id: string;
    state: Generated<LudoMatch['state']>;
    board: LudoBoard | null;
    version: Generated<number>;
    deadlineAt: Date;
    rematchId: string | null;
  };
  ludoPlayers: {
    matchId: string;
    userId: string;
    seat: number;
    status: LudoPlayer['status'];
    timeoutCount: Generated<number>;
    points: Generated<number>;
  };
}
