import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runInNetworkNamespace } from './networkNamespace';

/** Runs the default export of `modulePath` in a new network namespace and returns its metrics. */
export async function measureInNetworkNamespace(modulePath: string): Promise<object> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'diwan-metrics-'));
  const outputPath = path.join(outputDirectory, 'metrics.json');
  try {
    const command = [process.execPath, '--import', 'tsx', __filename, modulePath, outputPath];
    await runInNetworkNamespace(command);
    return JSON.parse(await readFile(outputPath, 'utf8'));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}

async function writeMetrics(modulePath: string, outputPath: string) {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { default: measure } = require(modulePath);
  await writeFile(outputPath, JSON.stringify(await measure()));
}

if (require.main === module) {
  writeMetrics(process.argv[2]!, process.argv[3]!).then(
    () => process.exit(0),
    error => {
      console.error(error);
      process.exit(1);
    },
  );
}
