import { accessSync, constants, existsSync, realpathSync } from 'node:fs'
import { join, resolve } from 'node:path'
import { z } from 'zod'
import { StartupError } from './startup-error.ts'

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` })

const ipRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).refine((range) => !range.endsWith('/0'))

const environment = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, 'must be a number')
    .transform(Number)
    .pipe(z.number().max(65_535, 'must be at most 65535'))
    .default(4000),
  HOST: z.union([z.ipv6(), z.hostname()], 'must be an IP address or a host name').default('127.0.0.1'),
  PUBLIC_URL: url(/^https?$/, 'https://crm.example.com')
    .pipe(z.string().refine((given) => new URL(given).pathname === '/', 'must have no path'))
    .transform((given) => new URL(given).origin)
    .optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database')
    .optional(),
  BACKUP_DIR: z.string().optional(),
  S3_BUCKET: z.string().optional(),
  S3_ENDPOINT: url(/^https?$/, 'https://s3.example.com').optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .transform((given) => given.split(/\s*,\s*/))
    .refine(
      (proxies) => proxies.every((proxy) => ipRange.safeParse(proxy).success),
      'must list the addresses or ranges of your proxies, like 127.0.0.1,10.0.0.0/8',
    )
    .optional(),
  RATE_LIMIT_PER_MINUTE: z
    .string()
    .regex(/^[1-9]\d*$/, 'must be a number above 0')
    .transform(Number)
    .default(6000),
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com')
    .refine((given) => !/%(?![\da-f]{2})/i.test(given), 'must have %25 for a percent sign')
    .optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  WEBHOOKS_ALLOW_PRIVATE: z.stringbool('must be true or false').default(false),
  EXPO_PUSH: z.stringbool('must be true or false').default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1')
    .pipe(z.string().regex(/^https?:\/\/\w+@.+\/\d+$/, 'must look like https://key@sentry.example.com/1'))
    .optional(),
  WEB_DIR: z
    .string()
    .refine((folder) => existsSync(join(folder, 'index.html')), 'must hold the built web app')
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
})

export type Settings = ReturnType<typeof readSettings>

export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).filter(([, value]) => value !== '')
  const { data, error } = environment.safeParse(Object.fromEntries(given))
  if (error) {
    throw new StartupError(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'))
  }
  return {
    port: data.PORT,
    host: data.HOST,
    publicUrl: data.PUBLIC_URL,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    backupDir: backupDirOf(data),
    s3: s3Of(data),
    trustProxy: data.TRUST_PROXY,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    webhooksAllowPrivate: data.WEBHOOKS_ALLOW_PRIVATE,
    expoPush: data.EXPO_PUSH,
    expoAccessToken: data.EXPO_ACCESS_TOKEN,
    sentryDsn: data.SENTRY_DSN,
    webRoot: data.WEB_DIR && resolve(data.WEB_DIR),
    logLevel: data.LOG_LEVEL,
    /** Only the `demo` command turns this on: no variable can. */
    demo: false,
  }
}

// Half a setting must not quietly keep files on one machine's disk.
function s3Of(given: z.output<typeof environment>) {
  const {
    S3_BUCKET: bucket,
    S3_ENDPOINT: endpoint,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = given
  if (bucket && accessKeyId && secretAccessKey)
    return { bucket, endpoint, region: given.S3_REGION, credentials: { accessKeyId, secretAccessKey } }
  if (bucket ?? endpoint ?? accessKeyId ?? secretAccessKey)
    throw new StartupError(
      'S3_BUCKET, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY: set all three, or no S3 setting',
    )
  return undefined
}

function backupDirOf({ BACKUP_DIR, DATA_DIR }: z.output<typeof environment>): string {
  if (BACKUP_DIR === undefined) return resolve(DATA_DIR, 'backups')
  // Otherwise a slip, or a disk that is not mounted, would show only on the day that a backup is needed.
  try {
    accessSync(join(BACKUP_DIR, '/'), constants.W_OK)
  } catch (cause) {
    throw new StartupError('BACKUP_DIR: must be an existing folder that the server can write to', { cause })
  }
  // Its `files` folder would be the live one, which pruning would then empty.
  if (existsSync(DATA_DIR) && realpathSync(BACKUP_DIR) === realpathSync(DATA_DIR))
    throw new StartupError('BACKUP_DIR: must not be DATA_DIR itself')
  return resolve(BACKUP_DIR)
}
