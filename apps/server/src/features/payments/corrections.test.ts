import { expect, test } from 'vitest'
import { moveSale, refusal } from '../../../test/sales-office.ts'
import { buildingSite, STAGES, VISIT } from '../../../test/site.ts'

test('a stage moved to an earlier place cannot call an earlier deed past the cap of that place', async () => {
  const { admin, project, deed, amountsOf } = await buildingSite()
  const set = async (stages) =>
    (await admin.put(`/projects/${project.id}/payment-schedule`, { stages })).stages
  const partitions = { name: 'Partitions', milestone: null, cumulativePercent: 85 }
  const { id } = (await set(STAGES.toSpliced(2, 0, partitions)))[2]
  const early = await deed()
  const [first] = await set([{ id, name: 'Earthworks', milestone: null, cumulativePercent: 20 }, ...STAGES])
  const late = await deed()
  await admin.post(`/stages/${first.id}/reach`, { on: '2027-01-06' })
  expect([await amountsOf(early), await amountsOf(late)]).toEqual([[], [60_000_00]])
})

test('a stage whose name no letter could print is refused', async () => {
  const { admin, project } = await buildingSite()
  const stages = STAGES.with(0, { ...STAGES[0], name: 'Fondations 🎉' })
  expect(await refusal(admin.try.put(`/projects/${project.id}/payment-schedule`, { stages }))).toMatchObject({
    code: 'text_not_printable',
    characters: ['🎉'],
  })
})

test('undoing a handover voids what the keys called, so the stages left are called in their turn', async () => {
  const { admin, deed, reach, amountsOf } = await buildingSite()
  const sale = await deed()
  await reach(0)
  await admin.post(`/sales/${sale.id}/handover`, { ...VISIT, settlement: 'escrow' })
  await moveSale(admin, sale, 'notaryDeed', { confirm: true })
  expect((await admin.get(`/sales/${sale.id}/statement`)).totals).toMatchObject({
    called: 105_000_00,
    due: 90_000_00,
    inEscrow: 0,
  })
  await reach(1)
  await moveSale(admin, sale, 'delivered')
  expect(await amountsOf(sale)).toEqual([105_000_00, 105_000_00, 90_000_00])
})
