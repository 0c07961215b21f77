/** As character references, a value's punctuation can never be read as Markdown. */
export function asPlainText(value: string): string {
  return value
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/[^\p{Letter}\d]/gu, (character) => `&#${character.codePointAt(0)};`)
}

/** A table of plain text whose last column holds amounts. */
export function markdownTable(headings: string[], rows: string[][]): string {
  const line = (cells: string[]) => `|${cells.map(asPlainText).join('|')}|`
  return [line(headings), `${'|-'.repeat(headings.length)}:|`, ...rows.map(line)].join('\n')
}
