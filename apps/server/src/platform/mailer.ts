import { z } from 'zod'
import { addressOf } from './address.ts'
import type { Settings } from './settings.ts'

export interface Letter {
  senderName: string
  to: string
  replyTo: string | null
  subject: string
  text: string
  html: string
  attachments?: { filename: string; content: Buffer }[]
}

export interface Mailer {
  /** Resolves once the mail server has taken the letter. */
  send: (letter: Letter) => Promise<void>
}

export async function openMailer(settings: Settings): Promise<Mailer | null> {
  if (!settings.smtpUrl) return null
  const { createTransport } = await import('nodemailer')
  // Left alone, it waits two minutes to connect and ten for an answer, with other mail queued behind.
  const transport = createTransport({
    url: settings.smtpUrl,
    connectionTimeout: 15_000,
    greetingTimeout: 15_000,
    socketTimeout: 30_000,
  })
  const address = settings.mailFrom ?? usualSender(new URL(settings.smtpUrl), settings)
  return {
    async send({ senderName, replyTo, ...letter }) {
      await transport.sendMail({
        ...letter,
        from: { name: senderName, address },
        replyTo: replyTo ?? undefined,
      })
    },
  }
}

// Most providers refuse a sender other than the account that signed in.
function usualSender(smtp: URL, settings: Settings): string {
  return (
    z.email().safeParse(decodeURIComponent(smtp.username)).data ??
    `no-reply@${new URL(addressOf(settings)).hostname}`
  )
}
