import { readFileSync } from 'node:fs'
import { PDFDocument } from '@cantoo/pdf-lib'
import { encode } from 'fast-png'
import { extractText } from 'unpdf'

export const png = (shade = 0) =>
  encode({ width: 8, height: 8, channels: 1, data: new Uint8Array(64).fill(shade) })

export async function pdfSaying(text: string, encryption?) {
  const document = await PDFDocument.create()
  document.addPage().drawText(text, { size: 9 })
  if (encryption) document.encrypt(encryption)
  return document.save()
}

/** The text of each page, with every kind of space made a plain one. */
export async function pagesOf(pdf: Uint8Array): Promise<string[]> {
  const { text } = await extractText(new Uint8Array(pdf))
  return text.map((page) => page.replace(/\s+/g, ' '))
}

export const LEGAL_DETAILS = {
  address: '14 chemin des Roselières',
  postcode: '44300',
  sellingCompany: 'SCCV Erdre',
  notary: 'Maître Kerbrat',
  escrowHolder: 'Étude Kerbrat',
  completionGuarantor: 'Garantie de l’Ouest',
  mediator: 'Médiation Habitat',
}

/** A made-up grid or contact list, saved as people save them. */
export const sample = (name: string) => readFileSync(new URL(`samples/${name}`, import.meta.url))
