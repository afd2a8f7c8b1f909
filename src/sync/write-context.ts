import type { Schemas } from '@/api/types';

import { reuseUnchanged } from './reuse-unchanged';

/** What every mutation builder needs besides its input. */
export interface WriteContext {
  readonly user: Schemas['User'];
  /** The device's time corrected by the server clock offset, in epoch milliseconds. */
  readonly serverTime: number;
}

/** The time of a write: the present, but later than each of the displayed `timestamps`. */
export function getWriteTime(
  { serverTime }: WriteContext,
  ...timestamps: (string | undefined)[]
): string {
  const minimumTimes = timestamps.map((timestamp) => (timestamp ? Date.parse(timestamp) + 1 : 0));
  return new Date(Math.max(serverTime, ...minimumTimes)).toISOString();
}

export function getAuthor({ user }: Pick<WriteContext, 'user'>): Schemas['Person'] {
  return { email: user.email, name: user.name };
}

/** Returns the defined values of `fields` that differ from those of `record`. */
export function selectChangedFields<Fields extends object>(
  record: object,
  fields: Fields,
): Partial<Fields> {
  const values = new Map(Object.entries(record));
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) =>
      value !== undefined && reuseUnchanged(values.get(name), value) !== values.get(name),
  );
  // `Object.fromEntries` loses the key types.
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
