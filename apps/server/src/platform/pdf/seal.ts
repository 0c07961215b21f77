import { generateKeyPairSync, randomBytes } from 'node:crypto'
import { pdflibAddPlaceholder } from '@signpdf/placeholder-pdf-lib'
import { P12Signer } from '@signpdf/signer-p12'
import { SignPdf } from '@signpdf/signpdf'
import forge from 'node-forge'
// The placeholder is written with the original library's classes, not its fork's.
import { PDFDocument } from 'pdf-lib'

const NAME = 'New Home Sales CRM'

export interface SealRequest {
  pdf: Uint8Array
  /** From `makeSealKey`. */
  key: string
  at: Date
}

/** Covers the whole file with a digital signature, so that any PDF reader detects a change to it. */
export async function seal({ pdf, key, at }: SealRequest): Promise<Uint8Array> {
  const pdfDoc = await PDFDocument.load(pdf, { updateMetadata: false })
  pdflibAddPlaceholder({ pdfDoc, name: NAME, signingTime: at, reason: 'Seal', contactInfo: '', location: '' })
  return new SignPdf().sign(
    await pdfDoc.save({ useObjectStreams: false }),
    new P12Signer(Buffer.from(key, 'base64')),
    at,
  )
}

/** A key with its self-signed certificate, as PKCS #12 in base 64. */
export function makeSealKey(): string {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 3072 })
  const key = forge.pki.privateKeyFromPem(String(privateKey.export({ type: 'pkcs1', format: 'pem' })))
  const certificate = forge.pki.createCertificate()
  certificate.publicKey = forge.pki.setRsaPublicKey(key.n, key.e)
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`
  // RFC 5280's date for a certificate that never expires.
  certificate.validity = { notBefore: new Date('2020-01-01'), notAfter: new Date('9999-12-31T23:59:59Z') }
  certificate.setSubject([{ name: 'commonName', value: NAME }])
  certificate.setIssuer(certificate.subject.attributes)
  certificate.sign(key, forge.md.sha256.create())
  return forge.util.encode64(forge.asn1.toDer(forge.pkcs12.toPkcs12Asn1(key, certificate, '')).getBytes())
}
