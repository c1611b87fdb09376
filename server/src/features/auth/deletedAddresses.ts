import { DELETED_ADDRESS_RETENTION_MS } from '@diwan/contract';

import { AppError, hashWithServerSecret, type Database, type ServerContext } from '../../core';

export async function recordDeletedAddress(
  context: ServerContext,
  transaction: Database,
  email: string,
): Promise<void> {
  const expiresAt = new Date(context.clock.getNow().getTime() + DELETED_ADDRESS_RETENTION_MS);
  await transaction
    .insertInto('deletedAddresses')
    .values({ emailHash: hashWithServerSecret(context, email), expiresAt })
    .onConflict(conflict => conflict.column('emailHash').doUpdateSet({ expiresAt }))
    .execute();
}

export async function assertAddressNotDeleted(
  context: ServerContext,
  email: string,
): Promise<void> {
  const row = await context.db
    .selectFrom('deletedAddresses')
    .select('expiresAt')
    .where('emailHash', '=', hashWithServerSecret(context, email))
    .where('expiresAt', '>', context.clock.getNow())
    .executeTakeFirst();
  if (row)
    throw new AppError(
      'ACCOUNT_DELETED',
      `The address is refused until ${row.expiresAt.toISOString()}`,
    );
}

export async function purgeDeletedAddresses({ db, clock }: ServerContext): Promise<void> {
  await db.deleteFrom('deletedAddresses').where('expiresAt', '<=', clock.getNow()).execute();
}
