import { expect, test } from 'vitest'
import { reservation } from '../../test/organization.ts'
import { newSalesOffice, optionOn, refusal } from '../../test/sales-office.ts'

async function busyOffice() {
  const office = await newSalesOffice()
  const { staff, contact, project, addUnit, submit, admin } = office
  const option = await staff.post('/options', optionOn(await addUnit(project), contact))
  const portfolioOf = ({ id }) => admin.get(`/users/${id}/portfolio`)
  return { ...office, option, sale: await submit(), portfolioOf }
}

test('a leaver’s contacts, options and sales pass to a colleague in one step', async () => {
  const { admin, staff, addUser, option, contact, portfolioOf } = await busyOffice()
  const colleague = await addUser('staff')
  const leaver = await admin.post(`/users/${staff.id}/hand-over`, { userId: colleague.id, deactivate: true })

  expect(leaver.active).toBe(false)
  expect(await portfolioOf(staff)).toEqual({ contacts: 0, options: 0, sales: 0 })
  expect(await portfolioOf(colleague)).toEqual({ contacts: 1, options: 1, sales: 1 })
  expect((await colleague.post('/sales', reservation({ id: option.unitId }, contact))).step).toBe('submitted')
})

test('nothing moves to someone who could not see it, nor to a partner', async () => {
  const { admin, staff, addUser, addPartner, project, portfolioOf } = await busyOffice()
  const handTo = ({ id }) =>
    refusal(admin.try.post(`/users/${staff.id}/hand-over`, { userId: id, deactivate: true }))
  expect(await handTo(await addUser('staff', { projectIds: [] }))).toMatchObject({
    code: 'colleague_lacks_projects',
    projects: [project.name],
  })
  expect(await handTo(await addPartner())).toMatchObject({ code: 'invalid_fields' })
  expect(await handTo(staff)).toMatchObject({ code: 'invalid_fields' })
  expect(await portfolioOf(staff)).toEqual({ contacts: 1, options: 1, sales: 1 })
  expect((await staff.try.get('/me')).status).toBe(200)
})

test('a partner whose deals are handed over stays their introducer, and gets their quota back', async () => {
  const { admin, staff, unit, addPartner } = await newSalesOffice()
  const partner = await addPartner({ optionQuota: 2 })
  const option = await partner.post('/options', optionOn(unit, partner.contact))
  expect(await partner.get('/me/quota')).toEqual({ quota: 2, active: 1 })
  await admin.post(`/users/${partner.id}/hand-over`, { userId: staff.id })
  expect(await partner.get(`/options/${option.id}`)).toMatchObject({
    userId: staff.id,
    partnerId: partner.id,
  })
  expect(await partner.get('/me/quota')).toEqual({ quota: 2, active: 0 })
})
