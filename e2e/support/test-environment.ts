import { FLASK_ARGS, runPythonModule, type ServerEnvironment } from '@dev/scripts/server';

interface TestEnvironment {
  /** The origin of the preview, the API and the links in emails. */
  readonly appUrl: string;
  readonly inboxUrl: string;
  readonly serverEnvironment: ServerEnvironment;
}

/** Playwright's worker processes inherit the variables that the global setup sets. */
export function setTestEnvironment(environment: TestEnvironment): void {
  process.env.E2E_ENVIRONMENT = JSON.stringify(environment);
}

export function getTestEnvironment(): TestEnvironment {
  if (!process.env.E2E_ENVIRONMENT) {
    throw new Error('E2E_ENVIRONMENT is not set: the global setup has not run.');
  }
  return JSON.parse(process.env.E2E_ENVIRONMENT);
}

/** Runs a Flask CLI command against the test database and resolves with its stdout. */
export function runFlaskCommand(...args: string[]): Promise<string> {
  return runPythonModule([...FLASK_ARGS, ...args], getTestEnvironment().serverEnvironment);
}

/** Runs `statement` in the test database, for states that only time produces. `%s` is a parameter. */
export async function executeSql(statement: string, ...parameters: string[]): Promise<void> {
  const { serverEnvironment } = getTestEnvironment();
  await runPythonModule(['dev.database', 'execute', statement, ...parameters], serverEnvironment);
}
