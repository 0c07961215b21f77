import { refuse } from '@crm/domain/errors'
import { liquid, Missing, parseTemplate } from './liquid.ts'

const MAX_OUTPUT_LENGTH = 500_000

/**
 * Gives the Markdown of a document, and the paths of the values that it used. It refuses with every field
 * that it prints and that is empty, unless it has a `standIn`.
 */
export function fillTemplate(body: string, values: object, standIn?: (path: string) => string) {
  const missing = new Set<string>()
  const used = new Set<string>()
  function noteMissing(path: string): string {
    missing.add(path)
    return ''
  }

  function marked(value: unknown, path: string): unknown {
    used.add(path)
    if (value === null) return new Missing(() => standIn?.(path) ?? noteMissing(path))
    if (Array.isArray(value)) return value.map((item, index) => marked(item, `${path}[${index}]`))
    if (typeof value !== 'object') return value
    const getters = Object.entries(value).map(
      ([key, inner]) =>
        [key, { enumerable: true, get: () => marked(inner, path ? `${path}.${key}` : key) }] as const,
    )
    return Object.defineProperties({}, Object.fromEntries(getters))
  }

  const template = parseTemplate(body)
  let markdown: string
  try {
    markdown = String(liquid.renderSync(template, marked(values, '') as object))
  } catch {
    // A template that parsed fails only on the limits of time and memory.
    refuseAsTooHeavy()
  }
  if (markdown.length > MAX_OUTPUT_LENGTH) refuseAsTooHeavy()
  if (missing.size > 0) refuse({ code: 'merge_fields_missing', fields: [...missing] })
  return { markdown, used }
}

function refuseAsTooHeavy(): never {
  refuse({ code: 'template_invalid', reason: 'tooHeavy', fields: [], line: null })
}
