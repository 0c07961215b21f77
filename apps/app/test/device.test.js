import {
  addContact,
  closeApp,
  control,
  controls,
  isShown,
  network,
  newOrganization,
  reservation,
  see,
  signIn,
  startApp,
  tap,
  tapNotification,
  type,
  until,
} from './support/phone'

const stored = () => [...globalThis.device.storage.values()].join()
/** Snapshots are fetched once the channel is joined. */
const untilLive = () => until(() => expect(stored()).toMatch(/"asOf":"/))
const unread = async (user) => (await user.get('/notifications?unread=true')).total

async function office() {
  const organization = await newOrganization()
  const project = await organization.addProject()
  const staff = await organization.addUser('staff', { name: 'Sam Roux' })
  const contact = await addContact(staff)
  return {
    ...organization,
    project,
    staff,
    contact,
    reserve: async () => staff.post('/sales', reservation(await organization.addUnit(project), contact)),
  }
}

test('a notification shows on the device, and a tap opens its sale and marks it read, also on a cold start', async () => {
  const { admin, reserve } = await office()
  const { shown } = globalThis.device
  await signIn(admin)
  await untilLive()
  const sale = await reserve()
  await until(() => expect(shown).toHaveLength(1))
  expect(shown[0]).toEqual({
    title: 'Atelier Habitat',
    body: 'Sam Roux submitted a reservation of lot A1 · Les Jardins de l’Erdre',
    data: { type: 'sale', targetType: 'sale', targetId: sale.id },
  })
  await tapNotification(shown[0])
  await see(/^Lot A1 ·/)
  await until(async () => expect(await unread(admin)).toBe(0))

  await reserve()
  await until(() => expect(shown).toHaveLength(2))
  await closeApp()
  await tapNotification(shown[1])
  await startApp()
  await see(/^Lot A2 ·/)
  await until(async () => expect(await unread(admin)).toBe(0))
})

test('with notifications refused, the Inbox still works live', async () => {
  const { admin, reserve } = await office()
  globalThis.device.allows.notifications = false
  await signIn(admin)
  await untilLive()
  await tap(/^Inbox/)
  await see('Nothing new')
  await reserve()
  await see(/Sam Roux submitted a reservation/)
  await tap('More')
  await see(/settings block them/)
  expect(globalThis.device.shown).toEqual([])
})

test('only the cards that are ticked are imported, and one that is known is not added twice', async () => {
  const { staff, contact } = await office()
  const card = (givenName, emails, phones) => ({
    id: givenName,
    givenName,
    familyName: 'Cœur',
    company: null,
    emails,
    phones,
  })
  globalThis.device.cards = [
    card('Loïc', [], [{ number: '06 39 98 12 34' }]),
    card('Private', [], [{ number: '0639980000' }]),
    card('Hélène', [{ address: contact.email }], []),
    card('Nobody', [], []),
  ]
  await signIn(staff)
  await tap('Contacts')
  await tap('Import from the address book')
  await see('Nobody Cœur has no usable e-mail or phone.')
  await tap(/^Loïc Cœur/)
  await tap(/^Hélène Cœur/)
  await tap('Import 2 contacts')
  await see('1 contact imported')
  expect((await staff.get('/contacts')).items).toMatchObject([
    { firstName: 'Loïc', phone: '+33639981234' },
    { id: contact.id },
  ])
})

test('once the address book is refused, its import is hidden, also after a restart', async () => {
  const { staff } = await office()
  globalThis.device.allows.contacts = false
  await signIn(staff)
  await tap('Contacts')
  await tap('Import from the address book')
  await until(() => expect(controls('Import from the address book')).toEqual([]))
  await startApp()
  await tap('Contacts')
  await see('Hélène Lefèvre')
  expect(controls('Import from the address book')).toEqual([])
})

test('acceptance check 11: offline after a restart, the stock shows, Place option is disabled, and a note waits', async () => {
  const { staff, contact, project, addUnit } = await office()
  await addUnit(project)
  await signIn(staff)
  await untilLive()
  network.cut()
  await startApp()
  await see('Offline — changes paused')
  await tap(/Les Jardins/)
  await tap(/^A1/)
  expect((await control('Place option')).props.accessibilityState.disabled).toBe(true)
  await tap('Contacts')
  await tap(/Hélène Lefèvre/)
  await type('Notes', 'Call back on Friday')
  await tap('Save note')
  await see('Waiting to be sent')

  await startApp()
  await see('Offline — changes paused')
  network.mend()
  await until(() =>
    expect([isShown('Offline — changes paused'), stored().includes('"notes":[]}')]).toEqual([false, true]),
  )
  expect((await staff.get(`/contacts/${contact.id}`)).notes).toMatchObject([{ text: 'Call back on Friday' }])
})
