import { Refusal } from '@crm/domain/errors'
import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'

const HASHED_FILE = /[.-][\da-f]{32}[.@]/

/** Serves the built web app. Every screen has an address, and each of them gets the same page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
    },
  })

  app.setNotFoundHandler((request, reply) => {
    const isScreen = request.method === 'GET' && !/^\/(api|_expo|assets)\//.test(request.url)
    if (!isScreen) throw new Refusal({ code: 'not_found' })
    return reply.sendFile('index.html')
  })
}
