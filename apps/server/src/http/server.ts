import { Refusal } from '@crm/domain/errors'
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
import { authenticate } from './authenticate.ts'
import { serveChannel } from './channel/serve-channel.ts'
import type { Endpoint } from './endpoint.ts'
import { requestSchema, serveOpenApi, successStatus } from './openapi.ts'
import { MAX_JSON_BYTES, sendProblem } from './problems.ts'
import { validatorCompiler } from './validation.ts'
import { serveWebApp } from './web-app.ts'

export async function createHttpServer(runtime: Runtime, endpoints: Endpoint[], webRoot: string) {
  const loggerInstance: FastifyBaseLogger = runtime.log
  const app = fastify({
    loggerInstance,
    // Addresses carry search text and invitation codes.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BYTES,
    frameworkErrors: (_error, request, reply) =>
      sendProblem({ runtime, request, reply }, new Refusal({ code: 'not_found' })),
  })
  app.decorateRequest('actor', null)
  app.setValidatorCompiler(validatorCompiler)
  app.setErrorHandler<FastifyError>((error, request, reply) =>
    sendProblem({ runtime, request, reply }, error),
  )
  acceptEmptyJson(app)
  await app.register(cookie)
  await app.register(multipart)
  await serveOpenApi(app)
  await serveChannel(app, runtime)
  await serveWebApp(app, webRoot)
  for (const endpoint of endpoints) mount(app, runtime, endpoint)
  return app
}

function mount(app: FastifyInstance, runtime: Runtime, { route, answer }: Endpoint): void {
  app.route({
    method: route.method,
    url: `/api${route.path}`,
    config: { route },
    schema: requestSchema(route),
    async onRequest(request, reply) {
      reply.headers({ 'cache-control': 'no-store', 'x-content-type-options': 'nosniff' })
      // The app counts "in 5 days" from this, not from a device clock that may be wrong.
      reply.header('date', runtime.clock().toUTCString())
      if (route.access !== 'public') await authenticate(runtime, request, route.access)
    },
    async handler(request, reply) {
      const result = await answer({ runtime, request, reply })
      if (route.output === 'file') return sendDownload(reply, result as Download)
      if (route.etag) return sendUnlessKnown(request, reply, result)
      return reply.status(successStatus(route)).send(result)
    },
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
