import { Refusal } from '@crm/domain/errors'
import { MAX_JSON_BYTES } from '@crm/domain/fields'
import cookie from '@fastify/cookie'
import multipart from '@fastify/multipart'
import { create as contentDisposition } from 'content-disposition'
import fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify'
import type { Download } from '../platform/files.ts'
import type { Runtime } from '../platform/runtime.ts'
import { sha256 } from '../platform/secrets.ts'
import { authenticate, authenticateKey } from './authenticate.ts'
import { serveChannel } from './channel/serve-channel.ts'
import type { Endpoint } from './endpoint.ts'
import { slowingGuesses } from './guessing.ts'
import { requestSchema, serveOpenApi, successStatus } from './openapi.ts'
import { sendProblem } from './problems.ts'
import { userRateLimit } from './rate-limit.ts'
import { API_HEADERS, checkOrigin, protectPages } from './security.ts'
import { validatorCompiler } from './validation.ts'
import { serveWebApp } from './web-app.ts'

/** Long enough for the largest upload on a weak mobile link. */
const REQUEST_TIMEOUT_MS = 10 * 60_000

export async function createHttpServer(runtime: Runtime, endpoints: Endpoint[], webRoot: string) {
  const loggerInstance: FastifyBaseLogger = runtime.log
  const app = fastify({
    loggerInstance,
    // Addresses carry search text and invitation codes.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: runtime.settings.trustProxy ?? false,
    frameworkErrors: (_error, request, reply) =>
      sendProblem({ runtime, request, reply }, new Refusal({ code: 'not_found' })),
  })
  app.decorateRequest('actor', null)
  app.decorateRequest('apiKey', null)
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendProblem({ runtime, request, reply }, error),
  )
  acceptEmptyJson(app)
  await protectPages(app, runtime.settings)
  const limitRate = await userRateLimit(app, runtime.settings.rateLimitPerMinute)
  await app.register(cookie)
  await app.register(multipart)
  await serveOpenApi(app)
  await serveChannel(app, runtime)
  await serveWebApp(app, webRoot)
  if (runtime.log.isLevelEnabled('info')) logRequests(app)
  for (const endpoint of endpoints) mount(app, runtime, endpoint, limitRate)
  return app
}

function mount(
  app: FastifyInstance,
  runtime: Runtime,
  { route, answer }: Endpoint,
  limitRate: (request: FastifyRequest) => Promise<void>,
): void {
  // These set or take the session's cookie.
  const usesCookie = /^\/(auth\/|setup)/.test(route.path)
  app.route({
    method: route.method,
    url: `/api${route.path}`,
    config: { route },
    helmet: false,
    schema: requestSchema(route),
    async onRequest(request, reply) {
      reply.headers(API_HEADERS)
      // The app counts "in 5 days" from this, not from a device clock that may be wrong.
      reply.header('date', runtime.clock().toUTCString())
      if (usesCookie) checkOrigin(request, runtime.settings)
      if (route.keyScope) await authenticateKey(runtime, request, route.keyScope)
      else if (route.access === 'public') return
      else await authenticate(runtime, request, route.access)
      await limitRate(request)
    },
    async handler(request, reply) {
      const exchange = { runtime, request, reply }
      const result = await (route.guessable
        ? slowingGuesses(exchange, () => answer(exchange))
        : answer(exchange))
      if (route.output === 'file') return sendDownload(reply, result as Download)
      if (route.etag) return sendUnlessKnown(request, reply, result)
      return reply.status(successStatus(route)).send(result)
    },
  })
}

function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions, actor }, { statusCode, elapsedTime }) => {
    log.info(
      { method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime), role: actor?.role },
      'request',
    )
  })
}

function sendUnlessKnown(request: FastifyRequest, reply: FastifyReply, result: unknown) {
  const json = JSON.stringify(result)
  const etag = `"${sha256(json).slice(0, 32)}"`
  reply.header('etag', etag)
  // A proxy that compresses the answer makes its tag a weak one, with a prefix.
  const known = request.headers['if-none-match']?.includes(etag)
  return known ? reply.status(304).send() : reply.type('application/json').send(json)
}

function sendDownload(reply: FastifyReply, { name, contentType, content }: Download) {
  return reply
    .type(contentType)
    .header('content-disposition', contentDisposition(name, { type: 'inline' }))
    .send(content)
}

// Many HTTP clients declare JSON on every request, also on one that has nothing to send.
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) => {
    if (body === '') done(null, undefined)
    else void parseJson(request, body, done)
  })
}
