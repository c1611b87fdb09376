import which from 'which';

import { runInNetworkNamespace } from '../janus/networkNamespace';

async function runSuite() {
  if (!which.sync('weed', { nothrow: true }))
    throw new Error('SeaweedFS is required: put "weed" on PATH (conda-forge package seaweedfs).');
  await runInNetworkNamespace(['npx', 'vitest', 'run', '-c', 'test/s3/vitest.config.mts']);
}

runSuite().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
