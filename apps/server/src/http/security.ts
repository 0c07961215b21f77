import { authorize } from '@crm/domain/errors'
import helmet from '@fastify/helmet'
import type { FastifyInstance, FastifyRequest } from 'fastify'
import type { Settings } from '../platform/settings.ts'

/** An answer of the API is data: whatever it holds, a browser that opens it runs nothing. */
export const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'; sandbox",
  'x-content-type-options': 'nosniff',
}

/** For everything but the API's own routes: the app, its files and the API's reference. */
export async function protectPages(app: FastifyInstance, { publicUrl, sentryDsn }: Settings): Promise<void> {
  await app.register(helmet, {
    hsts: publicUrl?.startsWith('https:') && { maxAge: 365 * 24 * 60 * 60, includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        scriptSrc: ["'self'"],
        // React Native for the web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'"],
        connectSrc: ["'self'", ...(sentryDsn ? [new URL(sentryDsn).origin] : [])],
        manifestSrc: ["'self'"],
        // A PDF opens from a blob, in a tab that inherits this policy.
        objectSrc: ['blob:'],
        frameSrc: ['blob:'],
        baseUri: ["'none'"],
        formAction: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  })
}

/** Refuses what a page of another site sends. Programs and phones name no origin, or this one. */
export function checkOrigin({ headers: { origin }, host }: FastifyRequest, { publicUrl }: Settings): void {
  authorize(origin === undefined || origin === publicUrl || URL.parse(origin)?.host === host)
}
