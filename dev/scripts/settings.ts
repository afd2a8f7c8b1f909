import { existsSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths';

/** Adds the variables of .env to `process.env`. A variable that is already set keeps its value. */
export function loadEnvironmentFile(): void {
  const filePath = path.join(ROOT_DIRECTORY, '.env');
  if (existsSync(filePath)) process.loadEnvFile(filePath);
}

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || 'postgresql:///minutebook';
}
