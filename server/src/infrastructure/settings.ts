import { resolve } from 'node:path';
import { z } from 'zod';
import { rootCause } from './log';

const url = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must be an address such as ${example}` });

const whole = (min: number, max: number, fallback: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce
    .number(error)
    .int(error)
    .min(min, error)
    .max(max, error)
    .default(fallback);
};

const proxy = z.union([
  z.literal('loopback'),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);

export const databaseSettings = z.object({
  DATABASE_URL: url(/^postgres(ql)?$/, 'postgres://user@host/database'),
});

export const serverSettings = databaseSettings
  .extend({
    APP_SECRET: z.string().min(32, 'must have at least 32 characters'),
    MEDIA_DIR: z.string().transform(path => resolve(path)),
    SMTP_URL: url(/^smtps?$/, 'smtps://user:password@host'),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must hold an e-mail address'),
    SMS_DRIVER: z
      .enum(['kannel', 'webhook'], 'must be kannel or webhook')
      .optional(),
    SMS_URL: url(/^https?$/, 'https://host/path').optional(),
    SMS_TOKEN: z.string().optional(),
    SEAL_P12_FILE: z.string().optional(),
    SEAL_P12_PASSWORD: z
      .string()
      .regex(/^[ -~]*$/, 'must be ASCII')
      .default(''),
    HOST: z.string().default('127.0.0.1'),
    PORT: whole(0, 65_535, 3000),
    TRUSTED_PROXIES: z
      .string()
      .refine(
        list =>
          list.split(',').every(one => proxy.safeParse(one.trim()).success),
        'must list addresses or ranges, such as loopback,10.0.0.0/24',
      )
      .default('loopback'),
    RATE_LIMIT_PER_MINUTE: whole(1, 1_000_000_000, 6000),
    LOG_LEVEL: z
      .enum(
        ['silent', 'error', 'warn', 'info'],
        'must be silent, error, warn or info',
      )
      .default('info'),
  })
  .superRefine(({ SMS_DRIVER, SMS_URL }, context) => {
    if (!SMS_DRIVER !== !SMS_URL) {
      context.addIssue({
        code: 'custom',
        path: [SMS_URL ? 'SMS_DRIVER' : 'SMS_URL'],
      });
    } else if (
      SMS_URL?.startsWith('http:') &&
      URL.canParse(SMS_URL) &&
      !isOnThisMachine(SMS_URL)
    ) {
      context.addIssue({
        code: 'custom',
        path: ['SMS_URL'],
        message: 'must be https, unless it is on this machine',
      });
    }
  });
export type Settings = z.output<typeof serverSettings>;

export const isOnThisMachine = (address: string) =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(address).hostname);

/** Throws with one line for each setting that is missing or wrong. Values are never quoted. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, string | undefined>,
): z.output<Schema> {
  const given = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value),
  );
  const result = schema.safeParse(given);
  if (!result.success) {
    const lines = result.error.issues.map(({ path, message }) => {
      const name = String(path[0]);
      return `${name} ${given[name] ? message : 'is not set'}.`;
    });
    throw new Error([...new Set(lines)].join('\n'));
  }
  return result.data;
}

/** For a `catch` at start: rethrows as one line that names the setting at fault. */
export const blameSetting =
  (name: string) =>
  (error: unknown): never => {
    const { message, code } = rootCause(error);
    throw new Error(`${name} cannot be used: ${message || code}`);
  };
