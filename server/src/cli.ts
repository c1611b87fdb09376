import { normalizeEmail, type UserRole } from '@diwan/contract';

import { createLogger } from './core/createLogger';
import { createDatabase, createPool } from './database/connection';
import { updateRoleByEmail } from './features/safety';

const USAGE = 'Usage: node server/dist/cli.js <grant-staff | revoke-staff> <email>';
const ROLE_BY_COMMAND = new Map<string, UserRole>([
  ['grant-staff', 'staff'],
  ['revoke-staff', 'member'],
]);

async function runCommand([
  command = '',
  address = '',
  ...extraArguments
]: string[]): Promise<void> {
  const role = ROLE_BY_COMMAND.get(command);
  const email = normalizeEmail(address);
  if (!role || !email || extraArguments.length > 0) throw new Error(USAGE);
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');

  const db = createDatabase(createPool(databaseUrl, 1, createLogger('error')));
  const isUpdated = await updateRoleByEmail(db, email, role).finally(() => db.destroy());
  if (!isUpdated) throw new Error(`No member with a profile has the address ${email}`);
  console.log(`${email} now has the role ${role}`);
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
