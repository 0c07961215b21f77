import markdownIt, { type Token } from 'markdown-it'
import type { FontName } from './fonts.ts'

export interface Run {
  text: string
  font: FontName
}

export interface Cell {
  runs: Run[]
  right: boolean
}

export type Block =
  | { kind: 'title' | 'heading' | 'paragraph'; runs: Run[] }
  | { kind: 'item'; marker: string; runs: Run[] }
  | { kind: 'table'; rows: Cell[][] }
  | { kind: 'signatures'; boxes: Run[][] }

const markdown = markdownIt('zero', { breaks: true }).enable([
  'heading',
  'list',
  'blockquote',
  'table',
  'emphasis',
  'newline',
  'entity',
  'escape',
])

/** Light Markdown as a flat list of blocks. A quotation is a box to sign in. */
export function parseBlocks(source: string): Block[] {
  const blocks: Block[] = []
  let marker: string | undefined
  let quoting = false
  let opener: Token | undefined

  for (const token of markdown.parse(source, {})) {
    const last = blocks.at(-1)
    if (token.type === 'table_open') blocks.push({ kind: 'table', rows: [] })
    else if (token.type === 'tr_open' && last?.kind === 'table') last.rows.push([])
    else if (token.type === 'list_item_open') marker = token.info ? `${token.info}.` : '•'
    else if (token.tag === 'blockquote') quoting = token.nesting === 1
    else if (token.type === 'inline') {
      const runs = runsOf(token)
      const tag = opener?.tag ?? 'p'
      if (last?.kind === 'table' && (tag === 'td' || tag === 'th')) {
        last.rows.at(-1)?.push({ runs, right: opener?.attrGet('style') === 'text-align:right' })
      } else if (quoting && last?.kind === 'signatures') last.boxes.push(runs)
      else if (quoting) blocks.push({ kind: 'signatures', boxes: [runs] })
      else if (marker) blocks.push({ kind: 'item', marker, runs })
      else blocks.push({ kind: tag === 'p' ? 'paragraph' : tag === 'h1' ? 'title' : 'heading', runs })
      marker = undefined
    }
    opener = token
  }
  return blocks
}

export function plain(runs: Run[]): string {
  return runs.map(({ text }) => text).join('')
}

export function textOf(block: Block): string {
  if (block.kind === 'table') return plain(block.rows.flat().flatMap(({ runs }) => runs))
  return plain(block.kind === 'signatures' ? block.boxes.flat() : block.runs)
}

const FONT_OF_TAG: Record<string, FontName> = { strong: 'strong', em: 'italic' }

// pdfkit takes time and memory by the square of a word's length to break it.
const LONGER_THAN_A_LINE = /[^ \n]{250}/gu

// A value such as “Erdre S.A.” brings its own full stop to the end of a sentence.
const DOUBLED_FULL_STOP = /(?<!\.)\.\.(?=\s|$)/g

function runsOf(inline: Token): Run[] {
  const runs: Run[] = []
  let font: FontName = 'regular'
  for (const { type, tag, nesting, content } of inline.children ?? []) {
    if (nesting !== 0) font = (nesting === 1 && FONT_OF_TAG[tag]) || 'regular'
    // Invisible characters come with pasted text, and have no glyph.
    const text = type.endsWith('break')
      ? '\n'
      : content
          .normalize()
          .replace(/\p{Format}/gu, '')
          .replaceAll('\t', ' ')
    const last = runs.at(-1)
    if (last?.font === font) last.text += text
    else if (text !== '') runs.push({ text, font })
  }
  return runs.map((run) => ({
    ...run,
    text: run.text.replace(DOUBLED_FULL_STOP, '.').replace(LONGER_THAN_A_LINE, '$&\n'),
  }))
}
