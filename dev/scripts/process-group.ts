import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

// The server logs every request at this level, which would obscure warnings and test results.
const INFO_LOG_LINE = / INFO /;

export interface Command {
  readonly name: string;
  readonly executable: string;
  readonly args: readonly string[];
  readonly cwd?: string;
  readonly env?: Readonly<Record<string, string>>;
  /** Connects the process to the terminal instead of prefixing its output with `name`. */
  readonly isInteractive?: boolean;
}

interface ProcessExit {
  readonly name: string;
  /** Null when a signal ended the process. */
  readonly exitCode: number | null;
}

export interface ProcessGroup {
  readonly firstExit: Promise<ProcessExit>;
  /** Terminates every process and resolves when all have exited. */
  stop(): Promise<void>;
}

function printLine(processName: string, line: string): void {
  if (process.env.VERBOSE || !INFO_LOG_LINE.test(line)) console.log(`[${processName}] ${line}`);
}

function startProcess({ name, executable, args, cwd, env, isInteractive }: Command): ChildProcess {
  const child = spawn(executable, args, {
    cwd,
    env: { ...process.env, ...env },
    stdio: isInteractive ? 'inherit' : ['ignore', 'pipe', 'pipe'],
  });
  for (const input of [child.stdout, child.stderr]) {
    if (input) createInterface({ input }).on('line', (line) => printLine(name, line));
  }
  return child;
}

export function startProcessGroup(commands: readonly Command[]): ProcessGroup {
  const processes = commands.map((command) => ({
    name: command.name,
    child: startProcess(command),
  }));
  const exits = processes.map(async ({ name, child }) => {
    await once(child, 'exit');
    return { name, exitCode: child.exitCode };
  });
  return {
    firstExit: Promise.race(exits),
    async stop() {
      processes.forEach(({ child }) => child.kill());
      await Promise.allSettled(exits);
    },
  };
}
