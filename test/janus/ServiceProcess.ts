import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

const START_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 25;
const MAX_OUTPUT_LENGTH = 4000;

export async function findFreePort() {
  const server = createServer().listen(0);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function isListening(host: string, port: number) {
  const socket = connect({ host, port });
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

interface ServiceOptions {
  command: [program: string, ...programArguments: string[]];
  port: number;
  host?: string;
  environment?: NodeJS.ProcessEnv;
}

/** A server program that a test starts, kills and starts again on the same port. */
export class ServiceProcess {
  /** The end of what the program wrote. */
  output = '';
  private child: ChildProcess | undefined;

  constructor(private readonly options: ServiceOptions) {}

  get pid() {
    return this.child!.pid!;
  }

  get isRunning() {
    return this.child?.exitCode === null && this.child.signalCode === null;
  }

  /** Resolves when the port accepts connections. */
  async start() {
    const { command, port, host = '127.0.0.1', environment } = this.options;
    const [program, ...programArguments] = command;
    const child = spawn(program, programArguments, { env: { ...process.env, ...environment } });
    this.child = child;
    const killChild = () => child.kill('SIGKILL');
    process.once('exit', killChild);
    child.once('exit', () => process.off('exit', killChild));
    for (const stream of [child.stdout, child.stderr])
      stream.on('data', chunk => (this.output = (this.output + chunk).slice(-MAX_OUTPUT_LENGTH)));

    const deadline = Date.now() + START_TIMEOUT_MS;
    while (!(await isListening(host, port))) {
      if (!this.isRunning || Date.now() > deadline)
        throw new Error(`${program} did not listen on port ${port}:\n${this.output}`);
      await sleep(POLL_INTERVAL_MS);
    }
    return this;
  }

  /** Ends the program as a crash would. */
  async kill() {
    if (!this.isRunning) return;
    this.child!.kill('SIGKILL');
    await once(this.child!, 'exit');
  }
}
