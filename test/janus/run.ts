import { execFileSync } from 'node:child_process';

import { runInNetworkNamespace } from './networkNamespace';

async function runSuites() {
  await runInNetworkNamespace(['npx', 'vitest', 'run', '--config', 'test/janus/vitest.config.mts']);
  execFileSync('npm', ['run', 'build:preview'], { stdio: 'inherit' });
  await runInNetworkNamespace(['npx', 'playwright', 'test', '--project=janus']);
}

runSuites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
