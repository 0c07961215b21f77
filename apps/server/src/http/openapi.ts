import { type ErrorCode, errorStatus } from '@crm/domain/errors'
import { id } from '@crm/domain/fields'
import { paramNames, type Route } from '@crm/domain/route'
import swagger from '@fastify/swagger'
import swaggerUi from '@fastify/swagger-ui'
import type { FastifyInstance, FastifySchema } from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import { z } from 'zod'

export function successStatus(route: Route): number {
  if (!route.output) return 204
  return route.creates ? 201 : 200
}

/** What Fastify validates a request against. */
export function requestSchema(route: Route): FastifySchema {
  const names = paramNames(route)
  return {
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names.map((name) => [name, id]))) }),
    ...(route.query && { querystring: route.query }),
    ...(route.body && { body: route.body }),
  }
}

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route
  }
}

/** Serves the OpenAPI document and its page. Both are worked out when first asked for, not at start. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'New Home Sales CRM', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform(document) {
      const route = document.route.config?.route
      return jsonSchemaTransform({ ...document, schema: route ? describe(route) : { hide: true } })
    },
  })
  await app.register(swaggerUi, { routePrefix: '/api/docs' })
  app.get('/api/openapi.json', () => app.swagger())
}

function describe(route: Route): FastifySchema {
  const signedIn = route.access !== 'public' || route.keyScope !== undefined
  const needs = route.keyScope ? `Needs an API key with the scope ${route.keyScope}.` : 'Needs no session.'
  return {
    ...requestSchema(route),
    summary: route.summary,
    description: route.access === 'public' ? needs : `Roles: ${route.access.join(', ')}.`,
    tags: [route.path.split('/')[1] ?? ''],
    security: signedIn ? [{ token: [] }] : [],
    ...(route.upload && { consumes: ['multipart/form-data'], body: z.object({ file: z.file() }) }),
    ...(route.creates && signedIn && { headers: z.object({ 'Idempotency-Key': z.string().optional() }) }),
    ...(route.etag && { headers: z.object({ 'If-None-Match': z.string().optional() }) }),
    response: {
      [successStatus(route)]: success(route),
      ...(route.etag && { 304: z.undefined().describe('Not modified') }),
      ...problems(route),
    },
  }
}

function success({ output }: Route) {
  if (output === 'file') return { description: 'The file', content: { '*/*': { schema: z.file() } } }
  if (!output) return z.undefined().describe('Done')
  return { description: 'The result', content: { 'application/json': { schema: output } } }
}

function problems(route: Route) {
  const codes: ErrorCode[] = [...(route.errors ?? []), 'internal_error', 'unavailable']
  if (route.access !== 'public' || route.guessable) codes.push('too_many_requests')
  if (route.method !== 'GET') codes.push('storage_full')
  if (route.upload || route.output === 'file' || route.errors?.includes('text_not_printable'))
    codes.push('storage_unavailable')
  if (route.access !== 'public') codes.push('signed_out', 'not_allowed', 'not_found')
  if (route.body || route.query) codes.push('malformed_request', 'invalid_fields')
  if (route.body || route.upload) codes.push('too_large')
  if (route.upload) codes.push('file_missing')
  if (route.creates && route.access !== 'public') codes.push('idempotency_key_reused')

  return Object.fromEntries(
    Array.from(
      Map.groupBy(new Set(codes), (code) => errorStatus[code]),
      ([status, sameStatus]) => {
        const schema = z.looseObject({
          title: z.string(),
          status: z.literal(status),
          code: z.enum(sameStatus),
        })
        return [
          status,
          { description: sameStatus.join(', '), content: { 'application/problem+json': { schema } } },
        ]
      },
    ),
  )
}
