// Phoenix Channels, version 2 of the wire protocol: https://hexdocs.pm/phoenix/writing_a_channels_client.html
import { z } from 'zod'

const ref = z.union([z.string(), z.number()]).nullable()
const frame = z.tuple([ref, ref, z.string(), z.string(), z.unknown()])

export type Frame = [joinRef: Ref, ref: Ref, topic: string, event: string, payload: unknown]
export type Ref = z.output<typeof ref>

export function parseFrame(text: string): Frame | undefined {
  try {
    return frame.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

export function replyTo([joinRef, frameRef, topic]: Frame, refusal?: string): Frame {
  const payload = refusal
    ? { status: 'error', response: { reason: refusal } }
    : { status: 'ok', response: {} }
  return [joinRef, frameRef, topic, 'phx_reply', payload]
}

export const SUBPROTOCOL = 'phoenix'
const TOKEN_PREFIX = 'base64url.bearer.phx.'

/** Browsers let a socket set no header but this one, so the client's `authToken` travels in it. */
export function tokenOf(subprotocols = ''): string | undefined {
  const offered = subprotocols.split(/,\s*/).find((name) => name.startsWith(TOKEN_PREFIX))
  return offered && Buffer.from(offered.slice(TOKEN_PREFIX.length), 'base64').toString()
}
