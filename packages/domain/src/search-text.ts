const PLAIN_SPELLING: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  '’': "'",
}

/** Text as it is searched and sorted: `Hélène Cœur` becomes `helene coeur`. */
export function fold(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/[œæßøłđı’]/g, (letter) => PLAIN_SPELLING[letter] ?? letter)
}

const MAX_WORDS = 10

export function wordsOf(typed: string): string[] {
  return fold(typed).trim().split(/\s+/).slice(0, MAX_WORDS)
}

/** People type a lot as the screens show it: `Lot A33`. */
export function withoutTheWordLot(typed: string): string {
  return typed.replace(/^lot\s+/i, '')
}

export function projectSearchText({ name, city }: { name: string; city: string }): string {
  return fold(`${name} ${city}`)
}
