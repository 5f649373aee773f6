// The settings that come from the environment, and the timings that tests shorten.
import { z } from 'zod';
import { SettingsError } from './errors.js';

export const TIMING = {
  /** From a sync's arrival until it stops waiting for the school system. It leaves time to answer within 4 s. */
  deadlineMs: 3_000,
  /** One call to the school system, its wait for a free slot included. */
  callTimeoutMs: 10_000,
  /** Must outlast one call, or a second instance would deliver beside the first. */
  leaseMs: 25_000,
  backoffMs: 1_500,
  maxBackoffMs: 60_000,
  workerIntervalMs: 1_000,
  cacheAgeMs: 5 * 60_000,
  sessionMs: 30 * 24 * 3_600_000,
  housekeepingIntervalMs: 60_000,
};

const databaseSettings = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'),
});

// Express would read a count of hops, such as 1, as the address 0.0.0.1.
const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);

const serverSettings = databaseSettings.extend({
  SCHOOL_SYSTEM_URL: z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
  SCHOOL_SYSTEM_KEY: z.string().regex(/^[ -~]+$/, 'must be printable ASCII'),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  TRUSTED_PROXIES: z
    .string()
    .default('')
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine((list) => z.array(proxy).safeParse(list).success, 'must list addresses or subnets'),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent'], 'is not a log level').default('info'),
});

function read(schema, environment) {
  const given = (name) => environment[name]?.trim() || undefined;
  const names = Object.keys(schema.shape);
  const { data, error } = schema.safeParse(Object.fromEntries(names.map((name) => [name, given(name)])));
  if (!error) return data;
  const faults = error.issues.map(({ path: [name], message }) => {
    return `${name} ${given(name) ? message : 'is not set'}.`;
  });
  throw new SettingsError(faults.join(' '));
}

export const readDatabaseUrl = (environment) => read(databaseSettings, environment).DATABASE_URL;

export function readSettings(environment) {
  const settings = read(serverSettings, environment);
  return {
    databaseUrl: settings.DATABASE_URL,
    schoolSystemUrl: settings.SCHOOL_SYSTEM_URL,
    schoolSystemKey: settings.SCHOOL_SYSTEM_KEY,
    port: settings.PORT,
    trustedProxies: settings.TRUSTED_PROXIES,
    logLevel: settings.LOG_LEVEL,
  };
}
