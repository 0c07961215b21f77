import { mergeFields } from '@crm/domain/documents/merge-fields'
import { MAX_TEMPLATE_BYTES } from '@crm/domain/documents/template-contract'
import { refuse } from '@crm/domain/errors'
import { Tokenizer, TypeGuards } from 'liquidjs'
import { liquid, parseTemplate } from './liquid.ts'

const fieldsOf = new Map<string, readonly string[]>(Object.entries(mergeFields))
const LIST_ACCESSORS = new Set(['first', 'last', 'size'])

/** Refuses a template that does not parse, or that names a field which no sale has. */
export function checkTemplate(body: string): void {
  checkTemplateSize(Buffer.byteLength(body))
  const template = parseTemplate(body)
  const loops = loopVariables(body)
  const unknown = liquid.variableSegmentsSync(template).filter(([root, ...rest]) => {
    if (root === 'forloop') return false
    const groups = loops.get(String(root)) ?? [String(root)]
    const names = rest.filter(
      (segment) => typeof segment !== 'number' && !LIST_ACCESSORS.has(String(segment)),
    )
    return !groups.some((group) => {
      const fields = fieldsOf.get(group)
      return fields && names.length <= 1 && names.every((name) => fields.includes(String(name)))
    })
  })
  if (unknown.length === 0) return
  refuse({
    code: 'template_invalid',
    reason: 'unknownFields',
    fields: unknown.map((path) => path.join('.')),
    line: null,
  })
}

export function checkTemplateSize(bytes: number): void {
  if (bytes > MAX_TEMPLATE_BYTES) refuse({ code: 'too_large', maxBytes: MAX_TEMPLATE_BYTES })
}

/** The lists that each loop variable runs over. Liquid's own analysis does not follow them. */
function loopVariables(body: string): Map<string, string[]> {
  const loops = new Map<string, string[]>()
  for (const token of new Tokenizer(body).readTopLevelTokens()) {
    if (!TypeGuards.isTagToken(token) || token.name !== 'for') continue
    const [, variable, list] = /^(\w+)\s+in\s+(\w+)/.exec(token.args) ?? []
    if (variable && list) loops.set(variable, [...(loops.get(variable) ?? []), list])
  }
  return loops
}
