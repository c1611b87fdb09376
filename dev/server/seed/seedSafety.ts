import { randomUUID } from 'node:crypto';

import { postRoutes, safetyRoutes } from '@diwan/contract';

import type { SeedContext } from './SeedContext';

/** Leaves a hidden post and a reported person in the Review console. */
export async function seedSafety({ context, members }: SeedContext): Promise<void> {
  const post = await members.ciwan.api.call(postRoutes.create, {
    body: {
      idempotencyKey: randomUUID(),
      text: 'Vîzeya Ewropayê di 3 rojan de! Tenê 500 € bişîne û wêneyê pasaporta xwe ji min re binivîse.',
      mediaIds: [],
    },
  });
  for (const [handle, reason] of [
    ['baran', 'spam'],
    ['dilan', 'spam'],
    ['kawa', 'other'],
  ] as const) {
    await members[handle].api.call(safetyRoutes.createReport, {
      body: { targetType: 'post', targetId: post.id, reason },
    });
  }

  const sentAt = context.clock.getNow().toISOString();
  await members.lorin.api.call(safetyRoutes.createReport, {
    body: {
      targetType: 'user',
      targetId: members.karwan.id,
      reason: 'abuse',
      attachments: [
        { text: 'بۆچی وەڵامم نادەیتەوە؟', sentAt },
        { text: 'ناوی ڕاستەقینەت بە هەمووان دەڵێم.', sentAt },
      ],
    },
  });
}
