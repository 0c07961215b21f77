/** As character references, a value's punctuation can never be read as Markdown. */
export function asPlainText(value: string): string {
  return value
    .replace(/[\t\r\n]+/g, ' ')
    .replace(/[^\p{Letter}\d]/gu, (character) => `&#${character.codePointAt(0)};`)
}

export interface TableColumn<Row> {
  heading: string
  cell: (row: Row) => string
  right?: boolean
  strong?: boolean
}

/** A table of plain text. */
export function markdownColumns<Row>(columns: TableColumn<Row>[], rows: Row[]): string {
  const line = (write: (column: TableColumn<Row>) => string) => `|${columns.map(write).join('|')}|`
  return [
    line(({ heading }) => asPlainText(heading)),
    line(({ right }) => (right ? '-:' : '-')),
    ...rows.map((row) =>
      line(({ cell, strong }) => {
        const text = asPlainText(cell(row))
        return strong && text ? `**${text}**` : text
      }),
    ),
  ].join('\n')
}

/** A table of rows that are already worded, whose last column holds amounts. */
export function markdownTable(headings: string[], rows: string[][]): string {
  const columns = headings.map((heading, rank) => ({
    heading,
    cell: (row: string[]) => row[rank] ?? '',
    right: rank === headings.length - 1,
  }))
  return markdownColumns(columns, rows)
}
