import { runInNetworkNamespace } from './networkNamespace';

async function runSuites() {
  await runInNetworkNamespace(['npx', 'vitest', 'run', '-c', 'test/janus/vitest.config.mts']);
}

runSuites().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
