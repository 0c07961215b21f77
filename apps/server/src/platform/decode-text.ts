import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'

/** A text file in whichever encoding it was saved, with `\n` for its line ends. */
export async function decodeText(content: Uint8Array): Promise<string> {
  const { default: Decoder } = await import('autodetect-decoder-stream')
  const decoder = new Decoder({
    defaultEncoding: 'windows-1252',
    minConfidence: 0.96,
    consumeSize: content.length,
  })
  return (await text(Readable.from([content]).pipe(decoder))).replace(/\r\n?/g, '\n').normalize()
}
