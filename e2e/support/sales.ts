import { joinWith } from '../../apps/server/test/records.ts'
import { addContact, reservation } from './fixtures.ts'

/** An approved sale of a salesperson's, whose buyer has joined the portal and has no phone. */
export async function approvedSale(org, client) {
  const staff = await org.addUser('staff', { name: 'Sam Roux' })
  const project = await org.addProject()
  const contact = await addContact(staff)
  const { id } = await staff.post('/sales', reservation(await org.addUnit(project), contact))
  const sale = await org.admin.post(`/sales/${id}/steps`, { to: 'approved' })
  return { staff, project, contact, sale, buyer: await joinWith(client, sale.buyers[0].invitationCode) }
}
