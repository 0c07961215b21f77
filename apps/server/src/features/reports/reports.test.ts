import { strFromU8, unzipSync } from 'fflate'
import { beforeAll, describe, expect, test } from 'vitest'
import { addContact, reservation } from '../../../test/organization.ts'
import { moveSale, newSalesOffice, optionOn } from '../../../test/sales-office.ts'
import { pagesOf } from '../../../test/samples.ts'
import { clock, START } from '../../../test/server.ts'

const figure = (count, euros, beforeVat) => ({ count, amount: euros * 100, beforeVat: beforeVat * 100 })
const [Q1, Q2] = ['from=2027-01-01&to=2027-03-31', 'from=2027-04-01&to=2027-06-30']

/** Moves the clock in steps that keep the users' sessions alive. */
async function reach(moment: string, users) {
  while (clock.now() < new Date(moment)) {
    clock.set(new Date(Math.min(clock.now().getTime() + 20 * 86_400_000, Date.parse(moment))))
    for (const user of users) await user.get('/me')
  }
}

/*
  Lot  m²   List price  Discount  Net      VAT    Before VAT  By       History
  A    60   246,000     6,000     240,000  20 %   200,000     Sam      approved 6 Jan, deed 10 Mar
  B    40   211,000     0         211,000  5.5 %  200,000     partner  approved 10 Feb, loan refused 20 Apr
  C    100  360,000     0         360,000  20 %   300,000     Sam      approved 10 Feb, withdrawn 10 Mar
  D    50   120,000     0         120,000  20 %   100,000     Sam      submitted 10 Mar, approved 1 Apr at 00:30
  E    50   120,000                                           Sam      rejected 10 Mar
  The office's own home, at 300,000, stays unsold. Its contact only takes an option, and one more takes nothing.
*/
describe('a small history', () => {
  let office
  const report = (query: string) => (
    clock.set('2027-04-30T10:00Z'),
    office.admin.get(`/reports/sales?${query}`)
  )

  beforeAll(async () => {
    clock.set(START)
    office = await newSalesOffice({ legalRules: 'none' })
    const { admin, staff, project, unit, contact, addUnit, addPartner } = office
    const partner = await addPartner({ name: 'Pat' })
    const on = (moment) => reach(moment, [admin, staff, partner])
    async function submit(user, lot, surfaceM2, euros, { vatRate = 20, ...terms } = {}) {
      const home = await addUnit(project, { lot, surfaceM2, price: euros * 100, vatRate })
      return user.post('/sales', reservation(home, user.contact ?? (await addContact(user)), terms))
    }
    const step = (sale, to, reason?) => moveSale(admin, sale, to, { confirm: true, reason })

    await staff.post('/options', optionOn(unit, contact))
    await addContact(staff)
    const a = await step(await submit(staff, 'A', 60, 246_000, { discount: 6000_00 }), 'approved')
    await on('2027-02-10T10:00Z')
    const b = await step(
      await submit(partner, 'B', 40, 211_000, { vatRate: 5.5, financing: 'loan', loanAmount: 100_000_00 }),
      'approved',
    )
    const c = await step(await submit(staff, 'C', 100, 360_000), 'approved')
    for (const sale of [a, b]) await step(sale, 'signed')
    await on('2027-03-10T10:00Z')
    await step(a, 'notaryDeed')
    await step(c, 'cancelled', 'withdrawal')
    await step(await submit(staff, 'E', 50, 120_000), 'cancelled', 'sellerDecision')
    const d = await submit(staff, 'D', 50, 120_000)
    await on('2027-03-31T22:30Z')
    await step(d, 'approved')
    await on('2027-04-20T10:00Z')
    await step(b, 'cancelled', 'loanRefused')
    await admin.patch(`/units/${unit.id}`, { price: 349_000_00 })
    await admin.patch(`/projects/${project.id}`, { presaleThreshold: 40 })
  })

  test('the first quarter', async () => {
    expect(await report(Q1)).toMatchObject({
      reservations: figure(3, 811_000, 700_000),
      cancellations: figure(1, 360_000, 300_000),
      netReservations: figure(2, 451_000, 400_000),
      deeds: figure(1, 240_000, 200_000),
      cancellationsByReason: [{ reason: 'withdrawal', count: 1 }],
      // 811,000 over 200 m², and 6,000 of 817,000.
      averagePricePerM2: 4055_00,
      averageDiscountPercent: expect.closeTo(0.73, 1),
      conversion: { contacts: 7, options: 5, reservations: 4, deeds: 1 },
      // Four homes, at two in 90 days.
      stock: { homes: 4, months: 5.9 },
      byMonth: [
        { month: '2027-01', netReservations: figure(1, 240_000, 200_000) },
        { month: '2027-02', netReservations: figure(2, 571_000, 500_000) },
        { month: '2027-03', netReservations: figure(-1, -360_000, -300_000), deeds: { count: 1 } },
      ],
      byProject: [{ id: office.project.id, reservations: { count: 3 } }],
      bySalesperson: [{ name: 'Sam Roux', reservations: figure(2, 600_000, 500_000), deeds: { count: 1 } }],
      byPartner: [{ name: 'Pat', netReservations: figure(1, 211_000, 200_000) }],
    })
  })

  test('00:30 on 1 April in Paris is in the second quarter, and a cancellation counts on its own day', async () => {
    expect(await report(Q2)).toMatchObject({
      reservations: figure(1, 120_000, 100_000),
      cancellationsByReason: [{ reason: 'loanRefused', ...figure(1, 211_000, 200_000) }],
      netReservations: figure(0, -91_000, -100_000),
      stock: { months: null },
    })
  })

  test('by channel and by project', async () => {
    expect(await report(`${Q1}&channel=partner`)).toMatchObject({
      reservations: figure(1, 211_000, 200_000),
      conversion: { contacts: 1 },
      bySalesperson: [],
    })
    expect((await report(`${Q1}&channel=direct`)).reservations).toEqual(figure(2, 600_000, 500_000))
    const other = await office.addProject({ name: 'Côté Canal' })
    expect(await report(`${Q1}&projectId=${other.id}`)).toMatchObject({
      reservations: figure(0, 0, 0),
      averagePricePerM2: null,
      conversion: { contacts: 0 },
    })
  })

  test('each figure opens the sales behind it', async () => {
    await report(Q1)
    const lots = async (query) =>
      (await office.admin.get(`/sales?${query}`)).items
        .map(({ lot }) => lot)
        .sort((a, b) => a.localeCompare(b))
        .join()
    expect(await lots(`event=reservation&${Q1}`)).toBe('A,B,C')
    expect(await lots(`event=cancellation&${Q1}`)).toBe('C')
    expect(await lots(`event=cancellation&reason=loanRefused&${Q2}`)).toBe('B')
    expect(await lots(`event=reservation&ofNewContacts=true&${Q1}`)).toBe('A,B,C,D')
  })

  test('the bank’s view of a past day has that day’s sales, standings and prices', async () => {
    await report(Q1)
    const on = (day) => office.admin.get(`/projects/${office.project.id}/presales?on=${day}`)
    // 811,000 sold, and 300,000 + 120,000 + 120,000 unsold.
    expect(await on('2027-02-10')).toMatchObject({
      threshold: 40,
      value: 1_351_000_00,
      sold: { count: 3, percent: expect.closeTo(60, 1) },
      deeded: { count: 0 },
      secured: { amount: 240_000_00 },
      atRisk: { amount: 571_000_00 },
      sales: [
        { lots: 'A', risks: [] },
        { lots: 'B', risks: ['loanPending'] },
        { lots: 'C', risks: ['notSigned'] },
      ],
    })
    expect(await on('2027-04-30')).toMatchObject({
      value: 1_400_000_00,
      deeded: { amount: 240_000_00 },
      atRisk: { amount: 120_000_00 },
    })
    expect((await office.admin.try.get(`/projects/${office.project.id}/presales?on=2027-05-01`)).status).toBe(
      422,
    )
  })

  test('it exports as one page and as a workbook, which name no buyer', async () => {
    await report(Q1)
    const as = (format) =>
      office.admin.get(
        `/projects/${office.project.id}/presales/export?on=2027-02-10&language=en&format=${format}`,
      )
    const pages = await pagesOf(await as('pdf'))
    const workbook = Object.values(unzipSync(await as('xlsx')))
      .map((part) => strFromU8(part))
      .join()
    expect(pages).toEqual([expect.stringContaining('811,000')])
    expect(workbook).toContain('211000')
    expect(pages[0] + workbook).not.toMatch(/Lefèvre|Garnier/)
  })
})

test('under the French rules a sale is secured once every buyer’s withdrawal period is over', async () => {
  const { admin, project, contact, submit } = await newSalesOffice()
  const sale = await submit()
  for (const step of ['approved', 'signed']) await moveSale(admin, sale, step)
  await admin.post(`/sales/${sale.id}/withdrawal-notices`, {
    contactId: contact.id,
    method: 'registeredLetter',
    presentedOn: '2027-01-06',
  })
  clock.advance({ days: 20 })
  const on = async (day) => (await admin.get(`/projects/${project.id}/presales?on=${day}`)).sales[0]
  // The tenth day is a Saturday.
  expect([(await on('2027-01-18')).risks, (await on('2027-01-19')).standing]).toEqual([
    ['withdrawalOpen'],
    'secured',
  ])
})
