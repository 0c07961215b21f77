import { addContact, reservation } from './organization.ts'
import { moveSale, newSalesOffice } from './sales-office.ts'

export const STAGES = Object.entries({ foundations: 35, watertight: 70, completion: 95, handover: 100 }).map(
  ([milestone, cumulativePercent]) => ({ name: milestone, milestone, cumulativePercent }),
)

export const VISIT = {
  on: '2027-01-06',
  balance: 285_000_00,
  settlement: 'paid',
  keys: [{ name: 'Porte', count: 3 }],
  meters: [{ name: 'Eau', reading: '12' }],
  snags: [],
  signedBy: 'Hélène',
  signature: [
    [
      [10, 10],
      [200, 100],
    ],
  ],
}

/** A project with a schedule. `deed` sells one more €300,000 home, with a €15,000 deposit received. */
export async function buildingSite() {
  const office = await newSalesOffice()
  const { admin, staff, project, addUnit, welcomeBuyer } = office
  const { stages } = await admin.put(`/projects/${project.id}/payment-schedule`, { stages: STAGES })
  return {
    ...office,
    stages,
    reach: (index: number, fields = {}) =>
      admin.post(`/stages/${stages[index].id}/reach`, { on: '2027-01-06', ...fields }),
    amountsOf: async ({ id }) =>
      (await admin.get(`/sales/${id}/fund-calls`)).items.map(({ amount }) => amount),
    async deed(unitFields = {}) {
      const sale = await staff.post(
        '/sales',
        reservation(await addUnit(project, unitFields), await addContact(staff), { deposit: 15_000_00 }),
      )
      const buyer = await welcomeBuyer(sale)
      await staff.patch(`/sales/${sale.id}/follow-up`, { depositReceivedOn: '2027-01-06' })
      for (const step of ['signed', 'notaryDeed']) await moveSale(staff, sale, step, { confirm: true })
      return { ...sale, buyer }
    },
  }
}
