import { readFileSync } from 'node:fs'
import { create } from 'fontkit'

const read = (style: string) =>
  readFileSync(
    new URL(import.meta.resolve(`@expo-google-fonts/source-sans-3/${style}/SourceSans3_${style}.ttf`)),
  )

/** Source Sans 3 has every Latin alphabet, and the narrow space of French amounts. PDF's own fonts do not. */
export const fontFiles = {
  regular: read('400Regular'),
  italic: read('400Regular_Italic'),
  strong: read('600SemiBold'),
}
export type FontName = keyof typeof fontFiles

const regular = create(fontFiles.regular)
const printable = new Set('characterSet' in regular ? regular.characterSet : [])

/** A missing glyph raises no error: it would silently misspell someone in a contract. */
export function unprintableIn(text: string): string[] {
  return [...new Set(text)].filter(
    (character) => character !== '\n' && !printable.has(character.codePointAt(0) ?? 0),
  )
}
