import { resolve } from 'node:path'
import { z } from 'zod'
import { StartupError } from './startup-error.ts'

const url = (protocol: RegExp, example: string) => z.url({ protocol, error: `must look like ${example}` })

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
  SMTP_URL: url(/^smtps?$/, 'smtps://user:password@mail.example.com').optional(),
  MAIL_FROM: z.email('must be an e-mail address').optional(),
  EXPO_PUSH: z.stringbool('must be true or false').default(false),
  EXPO_ACCESS_TOKEN: z.string().optional(),
  SENTRY_DSN: url(/^https?$/, 'https://key@sentry.example.com/1')
    .pipe(z.string().regex(/^https?:\/\/\w+@.+\/\d+$/, 'must look like https://key@sentry.example.com/1'))
    .optional(),
  WEB_DIR: z.string().optional(),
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
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    expoPush: data.EXPO_PUSH,
    expoAccessToken: data.EXPO_ACCESS_TOKEN,
    sentryDsn: data.SENTRY_DSN,
    webRoot: data.WEB_DIR && resolve(data.WEB_DIR),
    logLevel: data.LOG_LEVEL,
    /** Only the `demo` command turns this on: no variable can. */
    demo: false,
  }
}
