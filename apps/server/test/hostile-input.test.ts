import * as fc from 'fast-check'
import { beforeAll, expect, test } from 'vitest'
import { z } from 'zod'
import { endpoints } from '../src/app.ts'
import { expectations } from './access/expectations.ts'
import { buildWorld, callers } from './access/world.ts'
import { file } from './client.ts'
import { clock, START, testServer } from './server.ts'

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\uD800',
  'x\uDFFFy',
  '%_\\',
  "'; drop table users; --",
  '{{ 1 | divided_by: 0 }}{% if',
  '😀'.repeat(60),
  'é'.repeat(100_000),
  '\u202E\u0301',
  'ﬃ'.repeat(30),
  '__proto__',
]
const NUMBERS = [0, -1, 0.001, 1e-7, 32_768, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308, -1e308]
const DAYS = ['0000-01-01', '1900-01-01', '2027-02-30', '2199-12-31', '9999-12-31', '+275760-09-13']
const WRONG_SHAPES = [null, true, [], {}, [null], [[]], { toString: 1 }]
const UNKNOWN_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff'
const CASES_PER_FIELD = 6

let world
let ids

async function newWorld() {
  clock.set(START)
  world = await buildWorld()
  // Real records of the wrong kind.
  ids = [
    UNKNOWN_ID,
    'not-an-id',
    ...['unit', 'sale', 'contact', 'project', 'contract', 'option', 'invited'].map((name) => world[name].id),
  ]
}

beforeAll(newWorld)

/** The values that are most likely to get past a field's schema, or just miss it. */
function extremesOf(schema) {
  const { type, format, items, minimum, maximum, maxLength, anyOf, enum: choices } = schema
  if (anyOf) return anyOf.flatMap(extremesOf)
  if (choices) return [...choices, 'toString']
  if (type === 'array')
    return [
      [],
      ...extremesOf(items).flatMap((value) => [[value], [value, value]]),
      Array(2000).fill(UNKNOWN_ID),
    ]
  if (type === 'integer' || type === 'number') return [...NUMBERS, minimum ?? 0, maximum ?? 0]
  if (format === 'uuid') return ids
  if (format === 'date') return DAYS
  return type === 'string' ? [...TEXTS, 'W'.repeat(maxLength ?? 10)] : WRONG_SHAPES
}

function fieldsOf(schema) {
  if (!schema) return []
  const described = ['input', 'output'].map(
    (io) => z.toJSONSchema(schema, { io, unrepresentable: 'any' }).properties,
  )
  return Object.keys(described[0]).map((name) => [
    name,
    described.flatMap((properties) => extremesOf(properties[name] ?? {})),
  ])
}

const dice = await fc.sample(fc.nat(), { seed: 1, numRuns: 5000, unbiased: true })

const some = (values, seed: number, count = CASES_PER_FIELD) =>
  values
    .map((value, index) => ({ value, rank: dice[(seed * 31 + index) % dice.length] }))
    .toSorted((a, b) => a.rank - b.rank)
    .slice(0, count)
    .map(({ value }) => value)

// Percent-encoded by hand, since a lone surrogate has no UTF-8.
const inAddress = (value) =>
  typeof value === 'string' && !value.isWellFormed()
    ? '%ED%A0%80'
    : encodeURIComponent(
        (typeof value === 'object' ? JSON.stringify(value) : String(value)).slice(0, 400).toWellFormed(),
      )

/** Changes to a valid request, one part at a time. */
function mutationsOf(route, seed: number) {
  const values = (extremes, index) => [
    ...some(extremes, seed + index),
    ...some([...WRONG_SHAPES, ...TEXTS, ...NUMBERS], seed + index, 1),
  ]
  const cursors = TEXTS.slice(2, 6).flatMap((text) =>
    [2, 3].map((keys) => Buffer.from(Array(keys).fill(text).join('\0')).toString('base64url')),
  )
  return [
    ...fieldsOf(route.body).flatMap(([name, extremes], index) =>
      values(extremes, index).map((value) => ({ body }) => ({ body: { ...body, [name]: value } })),
    ),
    ...fieldsOf(route.query).flatMap(([name, extremes]: [string, unknown[]], index) =>
      values(name === 'cursor' ? cursors : extremes, index).map((value) => () => ({
        query: `${name}=${inAddress(value)}`,
      })),
    ),
    ...(route.body ? [null, [], 'text', 1].map((body) => () => ({ body })) : []),
    ...(route.upload
      ? [file('\0../../x\uD800.png', '%PDF-'), file('.', '<svg/>'), {}].map((body) => () => ({ body }))
      : []),
    ...(route.path.includes(':id') ? [...ids, '%00', '%ED%A0%80'].map((id) => () => ({ of: { id } })) : []),
  ]
}

const routeOf = (name) =>
  endpoints.find(({ route }) => name.split(' ', 2).join(' ') === `${route.method} ${route.path}`).route
const oneForEachRoute = [...new Map(expectations.toReversed().map((row) => [routeOf(row[0]), row])).values()]
// What deletes goes last, so that the other routes find the world whole.
const rows = oneForEachRoute
  .toReversed()
  .toSorted(([a], [b]) => Number(a.startsWith('DELETE')) - Number(b.startsWith('DELETE')))

test.each(rows.map((row, seed) => [row[0], row[1], row[2] ?? (() => ({})), seed]))(
  '%s',
  async (name, statuses, makeRequest, seed) => {
    const route = routeOf(name)
    const caller =
      callers[
        Math.max(
          0,
          statuses.split(' ').findIndex((status) => status < 400),
        )
      ]
    const make = async () => ({ as: world.users[caller], ...(await makeRequest(world, world.users[caller])) })
    // Input that was accepted earlier may have taken from the world what this route needs.
    const validRequest = () => make().catch(() => newWorld().then(make))
    const faults = []
    let request
    for (const mutate of mutationsOf(route, seed)) {
      request ??= await validRequest()
      const { of, query = '', body, as } = { ...request, ...mutate(request) }
      const { status } = await as.send(route.method, `${route.path.replace(':id', of?.id)}?${query}`, body)
      // A 429 would hide what the input does.
      if (status >= 500 || status === 429)
        faults.push([status, of?.id, query, JSON.stringify(body)?.slice(0, 300)])
      if (status < 400) request = undefined
      await (await testServer()).db.deleteFrom('attempts').execute()
    }
    expect(faults).toEqual([])
  },
)
