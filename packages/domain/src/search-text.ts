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
