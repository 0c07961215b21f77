import { z } from 'zod'
import { ADMINS, TEAM, TEAM_AND_BUYERS } from '../accounts/roles.ts'
import { saleDocument } from '../documents/contract.ts'
import { day, id, instant, named, requiredText } from '../fields.ts'
import { defineRoute } from '../route.ts'

/** `void` is one whose document or buyers have since been replaced, or whose sale has moved on. */
export const signingStatuses = ['open', 'completed', 'declined', 'void'] as const
export type SigningStatus = (typeof signingStatuses)[number]

const signing = z.object({
  id,
  documentId: id,
  documentName: z.string(),
  status: z.enum(signingStatuses),
  sentAt: instant,
  /** What each buyer agrees to, as the evidence will quote it. */
  consent: z.string(),
  signers: z.array(
    z.object({
      id,
      name: z.string(),
      /** Where their code goes. Null for a co-buyer who has an account of their own. */
      email: z.string().nullable(),
      signedAt: instant.nullable(),
      declineReason: z.string().nullable(),
      /** The reader can sign or decline for them now. */
      canSign: z.boolean(),
    }),
  ),
  actions: z.array(z.enum(['countersign', 'cancel'])),
})
export type Signing = z.output<typeof signing>
export type Signer = Signing['signers'][number]

export const getSigning = defineRoute({
  method: 'GET',
  path: '/sales/:id/signing',
  summary: 'Read a sale’s latest online signing, and which document awaits signatures',
  access: TEAM_AND_BUYERS,
  output: z.object({
    signing: signing.nullable(),
    unsigned: named.extend({ draft: z.boolean() }).nullable(),
  }),
})

export const sendForSigning = defineRoute({
  method: 'POST',
  path: '/documents/:id/signing',
  summary: 'Ask each buyer to sign a contract or an amendment in the portal',
  access: TEAM,
  output: signing,
  creates: true,
  errors: [
    'mail_not_set_up',
    'contract_is_draft',
    'contract_out_of_date',
    'buyer_lacks_email',
    'nothing_to_sign',
  ],
})

export const cancelSigning = defineRoute({
  method: 'DELETE',
  path: '/signings/:id',
  summary: 'Stop an online signing',
  access: TEAM,
  errors: ['signing_closed'],
})

export const sendSigningCode = defineRoute({
  method: 'POST',
  path: '/signers/:id/code',
  summary: 'Mail a signer a code that works once, for 15 minutes',
  access: ['client'],
  errors: ['signing_closed', 'buyer_lacks_email', 'mail_not_set_up', 'too_many_requests'],
})

export const sign = defineRoute({
  method: 'POST',
  path: '/signers/:id/signature',
  summary: 'Sign with the mailed code',
  access: ['client'],
  body: z.object({ code: requiredText(20) }),
  output: signing,
  errors: ['signing_closed', 'code_invalid', 'too_many_requests'],
})

export const declineToSign = defineRoute({
  method: 'POST',
  path: '/signers/:id/refusal',
  summary: 'Decline to sign, with a reason, which ends the signing',
  access: ['client'],
  body: z.object({ reason: requiredText(1000) }),
  output: signing,
  errors: ['signing_closed'],
})

export const countersign = defineRoute({
  method: 'POST',
  path: '/signings/:id/countersignature',
  summary:
    'Sign for the seller once every buyer has. It seals the PDF with its evidence, and a contract’s sale becomes signed',
  access: ADMINS,
  output: signing,
  errors: ['signing_closed', 'contract_out_of_date', 'text_not_printable'],
})

export const uploadSignedCopy = defineRoute({
  method: 'POST',
  path: '/documents/:id/signed-copy',
  summary: 'Add the copy of a contract or an amendment that was signed on paper, with its day',
  access: TEAM,
  query: z.object({ on: day }),
  upload: true,
  output: saleDocument,
  creates: true,
  errors: ['file_type_not_accepted', 'nothing_to_sign', 'step_date_out_of_range'],
})
