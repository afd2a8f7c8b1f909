import { createInMemoryServer } from '@dev/in-memory-server';
import type { Records } from '@dev/in-memory-server/records';

import { buildUser } from './factories';

/** An in-memory server with its own copy of `records`. */
export function createServer({
  user = buildUser(),
  meetings = [],
  tasks = [],
  comments = {},
}: Partial<Records> = {}) {
  return createInMemoryServer(JSON.parse(JSON.stringify({ user, meetings, tasks, comments })));
}
