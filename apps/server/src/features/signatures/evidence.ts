import { contactName } from '@crm/domain/contacts/names'
import type { Language } from '@crm/domain/fields'
import { formats } from '@crm/domain/format'
import type { Reader } from '../../access/actor.ts'
import { isAnyOf } from '../../platform/database/sql.ts'
import type { Row } from '../../platform/database/tables.ts'
import { asPlainText, markdownTable } from '../../platform/pdf/markdown.ts'
import type { signersOf } from './queries.ts'

export const evidenceWords = {
  en: {
    title: 'Evidence of signature',
    signedName: 'signed',
    consent:
      'I have read this document and its annexes. I agree to sign it electronically, and that it binds me as my handwritten signature would.',
    nature:
      'The pages before this one were signed with a simple electronic signature. This file is sealed: a PDF reader reports any change to it.',
    document: 'Document',
    sent: 'Sent for signing',
    digest: 'SHA-256 of the file that each signer was shown',
    agreed: 'Each signer agreed to this text',
    signedAt: 'Signed',
    proof: 'Authenticated by',
    byCode: 'A one-time code mailed to',
    byPassword: 'The password of their account',
    account: 'Signed in as',
    network: 'From the network address',
    changed: 'E-mail changed',
    seller: 'For the seller',
  },
  fr: {
    title: 'Dossier de preuve',
    signedName: 'signé',
    consent:
      'J’ai lu ce document et ses annexes. J’accepte de le signer électroniquement, et qu’il m’engage comme ma signature manuscrite.',
    nature:
      'Les pages qui précèdent ont été signées par signature électronique simple. Ce fichier est scellé\u00A0: un lecteur de PDF signale toute modification.',
    document: 'Document',
    sent: 'Envoyé en signature',
    digest: 'Empreinte SHA-256 du fichier présenté à chaque signataire',
    agreed: 'Texte accepté par chaque signataire',
    signedAt: 'Signé le',
    proof: 'Authentification',
    byCode: 'Code à usage unique envoyé à',
    byPassword: 'Mot de passe de son compte',
    account: 'Compte utilisé',
    network: 'Adresse IP',
    changed: 'E-mail modifié',
    seller: 'Pour le réservant',
  },
} satisfies Record<Language, unknown>

interface Signed {
  sentAt: Date
  consent: string
  signers: Awaited<ReturnType<typeof signersOf>>
  original: Pick<Row<'files'>, 'name' | 'sha256'>
  language: Language
  ipAddress: string
}

/** The page that says who signed what, how and when. The reader is the one who countersigns. */
export async function evidenceOf(
  { db, actor, now }: Reader,
  { sentAt, consent, signers, original, language, ipAddress }: Signed,
) {
  const words = evidenceWords[language]
  const { format: timeOf } = new Intl.DateTimeFormat(formats[language].locale, {
    dateStyle: 'long',
    timeStyle: 'long',
    timeZone: actor.org.timeZone,
  })
  const accounts = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where(
      isAnyOf(
        'id',
        signers.flatMap(({ userId }) => userId ?? []),
      ),
    )
    .execute()
  const emailChanges = await db
    .selectFrom('emailChanges')
    .innerJoin('users', 'users.id', 'emailChanges.byUserId')
    .select(['contactId', 'fromEmail', 'toEmail', 'at', 'users.name as byName'])
    .where(
      isAnyOf(
        'contactId',
        signers.map(({ contactId }) => contactId),
      ),
    )
    .orderBy('emailChanges.id')
    .execute()

  const buyers = signers.map((signer) =>
    markdownTable(
      [contactName(signer), ''],
      [
        [words.signedAt, timeOf(signer.signedAt ?? now)],
        [words.proof, `${words.byCode} ${signer.email}`],
        [words.account, accounts.find(({ id }) => id === signer.userId)?.email ?? ''],
        [words.network, signer.ipAddress ?? ''],
        ...emailChanges
          .filter(({ contactId }) => contactId === signer.contactId)
          .map((change) => [
            `${words.changed} · ${change.byName} · ${timeOf(change.at)}`,
            `${change.fromEmail ?? '–'} → ${change.toEmail ?? '–'}`,
          ]),
      ],
    ),
  )
  const seller = [
    [words.signedAt, timeOf(now)],
    [words.proof, words.byPassword],
    [words.account, actor.email],
    [words.network, ipAddress],
  ]
  return [
    `# ${words.title}`,
    words.nature,
    `**${words.document}**\n${asPlainText(original.name)} · ${words.sent} · ${timeOf(sentAt)}`,
    `**${words.digest}**\n${original.sha256}`,
    `**${words.agreed}**\n${asPlainText(consent)}`,
    ...buyers,
    markdownTable([actor.name, words.seller], seller),
  ].join('\n\n')
}
