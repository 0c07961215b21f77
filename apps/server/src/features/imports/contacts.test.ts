import { expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, newOrganization } from '../../../test/organization.ts'
import { newSalesOffice, refusal } from '../../../test/sales-office.ts'
import { sample } from '../../../test/samples.ts'

const load = (user, content) => user.post('/contacts/import', file('list', content))
const faults = async (user, content) =>
  (await refusal(user.try.post('/contacts/import', file('list', content)))).errors.map(
    ({ line, code }) => `${line} ${code}`,
  )
const contactsOf = async (user) =>
  Promise.all((await user.get('/contacts')).items.map(({ id }) => user.get(`/contacts/${id}`)))

test('contacts-french-excel.csv gives four contacts, even when it is sent twice at once', async () => {
  const { admin } = await newOrganization()
  const results = await Promise.all([1, 2].map(() => load(admin, sample('contacts-french-excel.csv'))))
  expect(
    new Set(results.map(({ created, updated, unchanged }) => `${created} ${updated} ${unchanged}`)),
  ).toEqual(new Set(['4 0 0', '0 0 4']))
  expect(await contactsOf(admin)).toMatchObject([
    { lastName: '=1+1', firstName: 'Zoé' },
    { name: 'Loïc Cœur', email: null, phone: '+33261911234' },
    {
      name: 'Hélène Exemple',
      email: 'helene@example.com',
      phone: '+33199001234',
      postcode: '01000',
      budget: 320_000_00,
    },
    { name: 'SCI Modèle', firstName: '', budget: 450_000_00 },
  ])
})

test('a known contact is completed, never emptied, and spouses who share an address stay two', async () => {
  const { admin } = await newOrganization()
  await addContact(admin, { email: 'foyer@example.com', city: 'Nantes' })
  const list =
    'Prénom;Nom;Mail;Ville;Budget;Notes\nHélène;Lefèvre;foyer@example.com;;300K;Salon\nMarc;Lefèvre;foyer@example.com;;;'
  expect(await load(admin, list)).toMatchObject({ created: 1, updated: 1 })
  expect(await load(admin, list)).toMatchObject({ unchanged: 2 })
  expect(await contactsOf(admin)).toMatchObject([
    { firstName: 'Hélène', city: 'Nantes', budget: 300_000_00, notes: [{ text: 'Salon' }] },
    { firstName: 'Marc' },
  ])
})

test('the team and each partner import into their own contacts only', async () => {
  const { staff, addPartner } = await newSalesOffice()
  const [partner, rival] = [await addPartner(), await addPartner()]
  const list = `First name,Last name,Email,City\nPaul,Garnier,${partner.contact.email},Brest`
  for (const other of [staff, rival]) expect(await load(other, list)).toMatchObject({ created: 1 })
  expect((await partner.get(`/contacts/${partner.contact.id}`)).city).toBeNull()
  expect(await load(partner, list)).toMatchObject({ updated: 1 })
})

test('what cannot be a contact is named by its line, and a buyer’s e-mail is left alone', async () => {
  const { staff, submit } = await newSalesOffice()
  await submit({ buyerContactIds: [(await addContact(staff, { email: null, phone: '0199001234' })).id] })
  const lines = [
    'Nom;Tél;Mail;Budget',
    'Roy;;;',
    'Roy;3,36E+10;;',
    'Roy;;roy@example.com;1',
    'Roy;;roy@example.com;2',
    'Lefèvre;0199001234;new@example.com;',
  ]
  expect(await faults(staff, lines.join('\n'))).toEqual([
    '2 email_or_phone_required',
    '3 changed_by_excel',
    '5 differs_from_other_line',
    '6 buyer_email_changed',
  ])
})

const card = (...lines) => ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n')

test('vCards are read as Android, an iPhone, Outlook and Gmail write them', async () => {
  const { admin } = await newOrganization()
  const cards = [
    card(
      'VERSION:2.1',
      'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:=43=C5=93=75=72;=4C=6F=C3=',
      '=AF=63;;;',
      'TEL;HOME:0199001234',
      'TEL;CELL:06 39 98 00 01',
    ),
    card(
      'VERSION:3.0',
      'N:Dupré;Anaïs;;;',
      'ORG:Banque;',
      'item1.EMAIL;type=INTERNET;type=pref:Anais@exam',
      ' ple.com',
      'item2.ADR;type=HOME:;;3\\, rue Neuve;Nantes;;44000;France',
      'NOTE:Salon\\nT3',
    ),
    card(
      'VERSION:2.1',
      'N;LANGUAGE=fr;CHARSET=Windows-1252;ENCODING=QUOTED-PRINTABLE:=C9vrard;No=E9',
      'EMAIL;PREF;INTERNET:noe@example.com',
    ),
    card('VERSION:4.0', 'FN:SCI Pont', 'ORG:SCI Pont', 'TEL;VALUE=uri:tel:+33-1-99-00-56-78'),
  ].join('')
  await load(admin, cards)
  expect(await contactsOf(admin)).toMatchObject([
    { name: 'Loïc Cœur', phone: '+33639980001' },
    {
      name: 'Anaïs Dupré',
      email: 'anais@example.com',
      address: '3, rue Neuve',
      postcode: '44000',
      notes: [{ text: 'Salon\nT3' }],
    },
    { name: 'Noé Évrard', email: 'noe@example.com' },
    { companyName: 'SCI Pont', phone: '+33199005678' },
  ])
  expect(await load(admin, cards.replaceAll('\r', ''))).toMatchObject({ unchanged: 4 })
  expect(await faults(admin, `${card('VERSION:3.0', 'FN:Al Roy')}BEGIN:VCARD\r\nFN:Cut`)).toEqual([
    '1 email_or_phone_required',
    '5 card_unreadable',
  ])
})
