import { spawnSync } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import { writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, inject, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { ownServer } from '../../../test/own-server.ts'
import { addCompleteProject, addContact, joinWith, reservation } from '../../../test/records.ts'
import { moveSale, newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { pagesOf, pdfSaying } from '../../../test/samples.ts'
import { clock, runQueued } from '../../../test/server.ts'
import { smtpStub } from '../../../test/smtp.ts'
import { sha256 } from '../../platform/secrets.ts'
import { mailJob } from '../mail/deliver-mail.ts'

const smtp = await smtpStub()
const { server, client, newOrganization, approvedSale } = ownServer(async () => ({ SMTP_URL: smtp.url }))

/** Spouses with one address and one account, whose contract is out for signing. */
async function outForSigning() {
  const organization = await newOrganization({ language: 'en' })
  const { admin, addUnit } = organization
  const project = await addCompleteProject(organization)
  const contact = await addContact(admin)
  const spouse = await addContact(admin, { firstName: 'Marc', email: contact.email })
  const submitted = await admin.post(
    '/sales',
    reservation(await addUnit(project), contact, { buyerContactIds: [contact.id, spouse.id] }),
  )
  const sale = await moveSale(admin, submitted, 'approved')
  const buyer = await joinWith(client, sale.buyers[0].invitationCode)
  const path = `/sales/${sale.id}`
  const state = () => admin.get(`${path}/signing`)
  const send = async () => admin.post(`/documents/${(await state()).unsigned.id}/signing`)
  async function codeOf({ id }) {
    await buyer.post(`/signers/${id}/code`)
    await runQueued(server, mailJob)
    return /^\d{6}$/m.exec(smtp.received.findLast(({ subject }) => subject.includes('code')).text)[0]
  }
  const sign = async (signer, code?) =>
    buyer.try.post(`/signers/${signer.id}/signature`, { code: code ?? (await codeOf(signer)) })
  async function complete({ id, signers }) {
    for (const signer of signers) await sign(signer)
    await admin.post(`/signings/${id}/countersignature`)
    return buyer.get(`/documents/${(await buyer.get(`${path}/documents`)).items[0].id}/file`)
  }
  return {
    ...organization,
    project,
    contact,
    spouse,
    buyer,
    path,
    state,
    send,
    codeOf,
    sign,
    complete,
    signing: await send(),
  }
}

test('each spouse signs with their own code, the seller countersigns, and one PDF holds the evidence', async () => {
  const { admin, buyer, contact, path, signing, codeOf, sign, complete } = await outForSigning()
  const [helene, marc] = signing.signers
  const code = await codeOf(helene)
  expect(JSON.stringify([await admin.get('/outbox'), await admin.get(`${path}/signing`)])).not.toMatch(
    new RegExp(`\\b${code}\\b`),
  )
  expect(await refusal(sign(marc, code))).toMatchObject({ code: 'code_invalid' })
  expect((await sign(helene, code)).body.signers).toMatchObject([{ canSign: false }, { canSign: true }])
  expect(await refusal(admin.try.post(`/signings/${signing.id}/countersignature`))).toMatchObject({
    code: 'signing_closed',
  })

  const original = await buyer.get(`/documents/${signing.documentId}/file`)
  const pages = await pagesOf(await complete({ ...signing, signers: [marc] }))
  expect(await admin.get(path)).toMatchObject({ step: 'signed', stepOn: '2027-01-06' })
  expect(pages.slice(0, -1)).toEqual(await pagesOf(original))
  expect(pages.at(-2)).toBe('Technical note')
  for (const fact of [
    'Hélène Lefèvre',
    'Marc Lefèvre',
    'Camille Morel',
    contact.email,
    '127.0.0.1',
    sha256(original),
    signing.consent,
  ])
    expect(pages.at(-1).replaceAll('- ', '-')).toContain(fact)
})

test.runIf(!spawnSync('pdfsig', ['-v']).error || process.env.CI)(
  'pdfsig finds the seal whole, and detects a change',
  async () => {
    const { signing, complete } = await outForSigning()
    const sealed = await complete(signing)
    function verdictOn(content) {
      const path = join(inject('scratch'), `${randomUUID()}.pdf`)
      writeFileSync(path, content)
      return spawnSync('pdfsig', ['-nocert', path], { encoding: 'utf8' }).stdout
    }
    expect(verdictOn(sealed)).toMatch(/Total document signed[^]*Signature is Valid/)
    sealed[sealed.indexOf('endstream') - 10] ^= 1
    expect(verdictOn(sealed)).toContain('Digest Mismatch')
  },
)

test('a changed address voids its code and is shown in the evidence', async () => {
  const { admin, contact, signing, codeOf, sign, complete } = await outForSigning()
  const code = await codeOf(signing.signers[0])
  await admin.patch(`/contacts/${contact.id}`, { email: 'other@example.com' })
  expect(await refusal(sign(signing.signers[0], code))).toMatchObject({ code: 'code_invalid' })
  expect((await pagesOf(await complete(signing))).join(' ')).toMatch(
    /E-mail changed · Camille Morel.*→ other@example.com/,
  )
})

test('a code expires, and cannot be guessed', async () => {
  const { signing, codeOf, sign } = await outForSigning()
  const [signer] = signing.signers
  const stale = await codeOf(signer)
  clock.advance({ minutes: 15 })
  for (const guess of [stale, '1', '2', '3', '4'])
    expect(await refusal(sign(signer, guess))).toMatchObject({ code: 'code_invalid' })
  expect(await refusal(sign(signer))).toMatchObject({ code: 'too_many_requests' })
})

test('regenerating restarts the signing, declining ends it, and a change of buyers voids it', async () => {
  const { admin, buyer, contact, path, signing, state, send, sign } = await outForSigning()
  await sign(signing.signers[0])
  const { templateId } = (await admin.get(`${path}/documents`)).items[0]
  const { id } = await admin.post(`${path}/documents`, { templateId })
  const restarted = (await state()).signing
  expect(restarted).toMatchObject({
    documentId: id,
    status: 'open',
    signers: [{ signedAt: null }, { signedAt: null }],
  })
  expect(await refusal(sign(signing.signers[1], '1'))).toMatchObject({ code: 'signing_closed' })

  await buyer.post(`/signers/${restarted.signers[1].id}/refusal`, { reason: 'Wrong floor' })
  expect((await state()).signing).toMatchObject({
    status: 'declined',
    signers: [{}, { declineReason: 'Wrong floor' }],
  })

  await send()
  await admin.post(`${path}/changes`, { buyerContactIds: [contact.id] })
  expect((await state()).signing.status).toBe('void')
  await expect(send()).rejects.toThrow('contract_out_of_date')
})

test('after the signature, a change proposes an amendment, which is signed in turn and notified again', async () => {
  const { admin, project, contact, path, signing, addUnit, send, complete } = await outForSigning()
  await complete(signing)
  await admin.post(`${path}/withdrawal-notices`, {
    contactId: contact.id,
    method: 'handDelivery',
    presentedOn: '2027-01-06',
  })
  const amend = () => admin.try.post(`${path}/letters`, { purpose: 'amendment' })
  expect(await refusal(amend())).toMatchObject({ code: 'nothing_to_amend' })

  const parking = await addUnit(project, { lot: 'P1', type: 'parking', price: 15_000_00 })
  await admin.post(`${path}/changes`, { annexUnitIds: [parking.id] })
  expect((await admin.get(`${path}/contract-changes`)).toAmend).toEqual([
    { field: 'units', from: 'A1', to: 'A1, P1' },
    { field: 'sale.netPrice', from: '€300,000', to: '€315,000' },
  ])
  await amend()
  expect((await pagesOf(await complete(await send())))[0]).toMatch(
    /Amendment 1.*Price with VAT €300,000 €315,000/,
  )
  expect((await admin.get(`${path}/contract-changes`)).toAmend).toEqual([])
  expect((await admin.get(`${path}/follow-up`)).withdrawals).toMatchObject([
    { notice: null },
    { notice: null },
  ])
})

test('a draft cannot be sent, nor anything without mail, but a paper signature is always taken', async () => {
  const withMail = await approvedSale()
  const { admin, submit } = await newSalesOffice()
  const sale = await moveSale(admin, await submit(), 'approved')
  const contractPath = async (office) =>
    `/documents/${(await office.admin.get(`/sales/${office.sale.id}/signing`)).unsigned.id}`
  expect(await refusal(withMail.admin.try.post(`${await contractPath(withMail)}/signing`))).toMatchObject({
    code: 'contract_is_draft',
  })
  const path = await contractPath({ admin, sale })
  expect(await refusal(admin.try.post(`${path}/signing`))).toMatchObject({ code: 'mail_not_set_up' })

  clock.advance({ days: 5 })
  const copy = await admin.post(
    `${path}/signed-copy?on=2027-01-08`,
    file('scan.pdf', await pdfSaying('Signed')),
  )
  expect(copy).toMatchObject({ kind: 'contract', version: 2, signedOn: '2027-01-08' })
  expect(await admin.get(`/sales/${sale.id}`)).toMatchObject({ step: 'signed', stepOn: '2027-01-08' })
})

test('a signing that paper overtook does not send the next amendment by itself', async () => {
  const { admin, path, state, send } = await outForSigning()
  async function amend(discount) {
    await admin.post(`${path}/changes`, { discount })
    await admin.post(`${path}/letters`, { purpose: 'amendment' })
    return (await state()).signing.status
  }
  const { stepOn } = await admin.post(`${path}/steps`, { to: 'signed' })
  expect(await amend(1000_00)).toBe('void')

  const scan = file('Scan.pdf', await pdfSaying('Signed in ink'))
  await admin.post(`/documents/${(await send()).documentId}/signed-copy?on=${stepOn}`, scan)
  expect(await amend(2000_00)).toBe('void')
})

test('the seller cannot countersign for a unit that the buyers have since left', async () => {
  const { admin, project, path, signing, addUnit, complete } = await outForSigning()
  await admin.post(`${path}/changes`, { unitId: (await addUnit(project)).id })
  await expect(complete(signing)).rejects.toThrow('contract_out_of_date')
  expect((await admin.get(path)).step).toBe('approved')
})
