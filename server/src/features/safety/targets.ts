import type { ReportTargetType } from '@diwan/contract';

import type { ServerContext } from '../../core';
import { findReportableEvent, setEventHidden } from '../events';
import {
  findReportableComment,
  findReportablePost,
  setCommentHidden,
  setPostHidden,
  type ReportableContent,
} from '../posts';
import {
  endRoom,
  findReportableRoom,
  findReportableRoomMessage,
  setRoomMessageHidden,
} from '../rooms';
import { findReportableStory, setStoryHidden } from '../stories';
import { findReportableUser } from './memberRepository';

interface ReportTarget {
  /** Resolves to undefined when the reporter may not see the item. */
  findContent(
    context: ServerContext,
    reporterId: string,
    targetId: string,
  ): Promise<ReportableContent | undefined>;
  /** Absent for a type that reports alone never hide. */
  setHidden?(context: ServerContext, targetId: string, isHidden: boolean): Promise<void>;
  /** What staff can do in place of hiding. It cannot be undone. */
  close?(context: ServerContext, targetId: string): Promise<void>;
}

export const REPORT_TARGETS: Record<ReportTargetType, ReportTarget> = {
  // Ignores blocks: neither blocking first nor being blocked may prevent a report.
  user: { findContent: (context, _reporterId, userId) => findReportableUser(context.db, userId) },
  post: { findContent: findReportablePost, setHidden: setPostHidden },
  story: { findContent: findReportableStory, setHidden: setStoryHidden },
  comment: { findContent: findReportableComment, setHidden: setCommentHidden },
  roomMessage: {
    async findContent(context, reporterId, messageId) {
      const message = await findReportableRoomMessage(context, reporterId, messageId);
      return message && { authorId: message.authorId, text: message.text, mediaIds: [] };
    },
    setHidden: setRoomMessageHidden,
  },
  room: {
    async findContent(context, reporterId, roomId) {
      const room = await findReportableRoom(context, reporterId, roomId);
      if (!room) return undefined;
      const text = [room.title, room.notice].filter(Boolean).join('\n');
      return { authorId: room.ownerId, text, mediaIds: [] };
    },
    close: endRoom,
  },
  event: { findContent: findReportableEvent, setHidden: setEventHidden },
};
