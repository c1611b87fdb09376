import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { userRoutes } from '@diwan/contract';

import { useTestServer } from '../../test/support/useTestServer';

const server = useTestServer();

function runCli(...cliArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'cli.ts'), ...cliArguments],
    {
      env: { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL },
    },
  );
}

test.each([
  ['grant-staff', 'member', 'staff'],
  ['revoke-staff', 'staff', 'member'],
] as const)('%s changes the role from %s to %s', async (command, role, expectedRole) => {
  const member = await server.createMember({ role });

  await runCli(command, ` ${member.profile.handle.toUpperCase()}@Example.com`);

  expect((await member.call(userRoutes.getAccount)).profile.role).toBe(expectedRole);
});

test('fails for an address without a member', async () => {
  await expect(runCli('grant-staff', 'nobody@example.com')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('No member'),
  });
});
