export type Pdf = PDFKit.PDFDocument

export const MARGIN = 62
export const WIDTH = 595.28 - 2 * MARGIN
export const BODY = 10.5
export const INK = { text: '#1B2321', muted: '#5C6663', accent: '#123F3A', tint: '#E2EBE8', line: '#C9C7BE' }

/** Turns the page when this height does not fit on it, and says whether it did. */
export function keepTogether(pdf: Pdf, height: number): boolean {
  const full = pdf.y + height > pdf.page.maxY()
  if (full) pdf.addPage().fillColor(INK.text)
  return full
}
