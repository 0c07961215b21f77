import { MAX_TEMPLATE_BYTES } from '@crm/domain/documents/template-contract'
import { refuse } from '@crm/domain/errors'
import { Drop, Liquid, LiquidError, type Template } from 'liquidjs'
import { asPlainText } from '../../platform/pdf/markdown.ts'

/** Stands for an empty field. Conditions see nothing, and printing it is noticed. */
export class Missing extends Drop {
  readonly #print: () => string

  constructor(print: () => string) {
    super()
    this.#print = print
  }

  printed(): string {
    return this.#print()
  }

  override valueOf(): null {
    return null
  }
}

export const liquid = new Liquid({
  strictFilters: true,
  parseLimit: MAX_TEMPLATE_BYTES,
  renderLimit: 500,
  memoryLimit: 2_000_000,
  outputEscape: (value: Missing | string | number | boolean | undefined) =>
    asPlainText(value instanceof Missing ? value.printed() : String(value ?? '')),
})

// The other tags read files, or would let a value past the escaping.
const TAGS = new Set(['if', 'unless', 'for', 'case', 'comment'])
for (const tag of Object.keys(liquid.tags)) if (!TAGS.has(tag)) Reflect.deleteProperty(liquid.tags, tag)
Reflect.deleteProperty(liquid.filters, 'raw')

// A filter must not turn a missing field into an empty text that nobody notices.
for (const [name, filter] of Object.entries(liquid.filters)) {
  const apply = typeof filter === 'function' ? filter : filter.handler
  liquid.registerFilter(name, function (value: unknown, ...rest: unknown[]): unknown {
    return value instanceof Missing && name !== 'default' ? value : apply.call(this, value, ...rest)
  })
}

export function parseTemplate(body: string): Template[] {
  try {
    return liquid.parse(body)
  } catch (error) {
    const line = error instanceof LiquidError ? (error.token.getPosition()[0] ?? null) : null
    return refuse({ code: 'template_invalid', reason: 'syntax', fields: [], line })
  }
}
