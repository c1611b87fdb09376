import { reviewRoutes, safetyRoutes } from '@diwan/contract';

import { buildPage, type FeatureHost } from '../../core';
import { deleteAccount, erasePendingAccounts } from './accountDeletion';
import { listAuditEntries } from './auditLog';
import { applyMemberAction } from './memberActions';
import { searchMembers } from './memberRepository';
import { createReport } from './reportService';
import { decideItem, getQueue, readReportedPhoto } from './reviewService';
import { syncVisibility, syncVisibilityJob } from './visibilitySync';

export function registerSafety({ context, http, jobs }: FeatureHost): void {
  http.handle(safetyRoutes.createReport, ({ userId, body }) => createReport(context, userId, body));
  http.handle(safetyRoutes.deleteAccount, ({ userId, body }) =>
    deleteAccount(context, userId, body.erasesMessages),
  );

  http.handle(reviewRoutes.listQueue, ({ userId, query }) =>
    getQueue(context, userId, query.cursor),
  );
  http.handle(reviewRoutes.readPhoto, async ({ userId, params, query }, reply) => {
    const bytes = await readReportedPhoto(context, userId, { ...params, ...query });
    await reply.code(200).type('image/webp').send(bytes);
  });
  http.handle(reviewRoutes.decide, ({ userId, params, body }) =>
    decideItem(context, userId, params.itemId, body.decision),
  );
  http.handle(reviewRoutes.searchMembers, async ({ query }) =>
    buildPage(await searchMembers(context.db, query.text, query.cursor), member => member.id),
  );
  http.handle(reviewRoutes.applyMemberAction, ({ userId, params, body }) =>
    applyMemberAction(context, userId, params.userId, body.action),
  );
  http.handle(reviewRoutes.listAuditLog, ({ query }) => listAuditEntries(context.db, query.cursor));

  jobs.handle(syncVisibilityJob, ({ itemId }) => syncVisibility(context, itemId));
  jobs.schedule('erasePendingAccounts', '* * * * *', () => erasePendingAccounts(context));
}
