import { fold } from '../search-text.ts'

/** Text with nothing but its letters and digits, in words: `Tél. portable` becomes `tel portable`. */
export function plainWords(typed: string): string {
  return fold(typed)
    .replace(/[^\p{Letter}\d]+/gu, ' ')
    .trim()
}

/** Gives a parser of one of several values, each with a pattern for the whole of its plain words. */
export function choiceParser<Value extends string>(spellings: Record<Value, string>) {
  const patterns = Object.entries<string>(spellings).map(([value, source]) => ({
    value: value as Value,
    pattern: new RegExp(`^(${source})$`),
  }))
  return (typed: string): Value | null => {
    const words = plainWords(typed)
    return patterns.find(({ pattern }) => pattern.test(words))?.value ?? null
  }
}
