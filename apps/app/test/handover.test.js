import {
  addContact,
  draw,
  network,
  newOrganization,
  reservation,
  see,
  signIn,
  startApp,
  tap,
  type,
  control,
  until,
} from './support/phone'

const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
)

test('a handover outlives two restarts with no signal, then arrives with its photo', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const { id } = await admin.post(
    '/sales',
    reservation(await addUnit(await addProject()), await addContact(admin)),
  )
  for (const to of ['approved', 'signed', 'notaryDeed'])
    await admin.post(`/sales/${id}/steps`, { to, confirm: true })
  const { device } = globalThis
  await signIn(admin)
  await tap('Sales')
  await tap(/A1/)
  await tap('Start the handover')
  await tap(/^Paid today/)
  await network.cut()
  await tap('Next: keys and meters')
  await tap('Front door, one more')
  await tap('Next: snags')
  await tap('Kitchen')
  await type('What is wrong', 'The tap leaks')
  device.photo = PNG
  await tap('Add photos')
  await tap('Take a photo')
  await control('Remove Photo 1 of 1')

  // The system has emptied the camera's cache.
  device.photo = null
  await startApp()
  await tap('Sales')
  await tap(/^Handover of lot A1/)
  await tap('Save')
  await tap('Next: read and sign')
  await tap('Sign')
  await draw('Buyer’s signature', [
    [10, 10],
    [900, 80],
  ])
  await tap('Finish the handover')
  await see(/^It goes by itself/)

  await startApp()
  await network.mend()
  await until(async () => expect((await admin.get(`/sales/${id}`)).step).toBe('delivered'))
  const { items } = await admin.get(`/snags?saleId=${id}`)
  expect(items).toMatchObject([{ room: 'Kitchen', text: 'The tap leaks' }])
  expect(PNG.equals(await admin.get(`/attachments/${items[0].photoIds[0]}/file`))).toBe(true)
  await until(() => expect([...device.files.keys()].join()).not.toContain('document/'))
})
