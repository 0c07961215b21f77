import {
  addContact,
  client,
  control,
  joinWith,
  network,
  newOrganization,
  PASSWORD,
  reservation,
  see,
  signIn,
  startApp,
  tap,
  type,
  uniqueEmail,
  until,
} from './support/phone'

// The smallest file that is a JPEG by its content.
const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, 0, 0])

test('a first start asks for the server, and takes it and the code from an invitation link', async () => {
  const { admin } = await newOrganization()
  const { invitationCode } = await admin.post('/users', { name: 'Inès', email: uniqueEmail(), role: 'staff' })
  await startApp()
  await type('Address or invitation link', 'not an address')
  await tap('Continue')
  await see(/Enter an address like/)
  await type('Address or invitation link', ` ${network.url}/invitation?code=${invitationCode}`)
  await tap('Continue')
  await type('Choose a password', PASSWORD)
  await tap('Create my account')
  await see('No projects yet')

  await startApp()
  await see('No projects yet')
})

test('a link that opens the app fills the server in, and waits for its user’s word', async () => {
  const { admin } = await newOrganization()
  const { invitationCode: code } = await admin.post('/users', {
    name: 'Inès',
    email: uniqueEmail(),
    role: 'staff',
  })
  globalThis.device.link = `newhomesales://connect?server=${encodeURIComponent(network.url)}&code=${code}`
  await startApp()
  await control('Continue')
  expect(globalThis.device.storage.has('server-address')).toBe(false)
  await tap('Continue')
  await see('Welcome, Inès')
})

test('a salesperson places an option and reserves, and the admin approves', async () => {
  const { admin, addUser, addProject, addUnit } = await newOrganization()
  const staff = await addUser('staff')
  await addUnit(await addProject())
  await addContact(staff)
  await signIn(staff)
  await tap(/Les Jardins/)
  await tap(/^A1/)
  await tap('Place option')
  await tap(/Hélène Lefèvre/)
  await tap('Confirm option')
  await see('Option for Hélène Lefèvre')
  await tap('Reserve')
  for (const step of ['price', 'financing', 'deposit']) await tap(`Next: ${step}`)
  await tap('Submit reservation')
  await see(/Waiting for an admin’s approval/)

  await tap('More')
  await tap('Sign out')
  await type('E-mail', admin.email)
  await type('Password', PASSWORD)
  await tap('Sign in')
  await tap(/^Inbox/)
  await tap(/submitted a reservation/)
  await tap('Approve reservation')
  await tap('Approve reservation')
  await control('Record signature')
  expect((await admin.get('/units')).items).toMatchObject([{ status: 'reserved' }])
})

test('a partner registers a client', async () => {
  const { addUser, addProject } = await newOrganization()
  const partner = await addUser('partner', { projectIds: [(await addProject()).id] })
  await addContact(partner)
  await signIn(partner)
  await tap('Contacts')
  await tap(/Hélène Lefèvre/)
  await tap('Register on a project')
  await see(/No other partner has registered/)
  await tap('Register client')
  await see('Registration accepted')
  expect((await partner.get('/registrations')).total).toBe(1)
})

test('a buyer answers a request with a photo, and writes to the team', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const { id } = await admin.post(
    '/sales',
    reservation(await addUnit(await addProject()), await addContact(admin)),
  )
  const { buyers } = await admin.post(`/sales/${id}/steps`, { to: 'approved' })
  const request = await admin.post(`/sales/${id}/requests`, { name: 'Passport', dueOn: '2099-01-01' })
  globalThis.device.photo = JPEG
  await signIn(await joinWith(client, buyers[0].invitationCode))
  await tap('Send this document')
  await tap('Take a photo')
  await see('Being checked')
  expect([...(await admin.get(`/documents/${request.id}/file`))]).toEqual([...JPEG])

  await tap(/^Messages/)
  await type('Your message', 'Here it is')
  await tap('Send')
  await until(async () =>
    expect((await admin.get(`/sales/${id}/messages`)).items).toMatchObject([{ text: 'Here it is' }]),
  )
})

test('a sale’s To do records the deposit, and a deed asks about what is still outstanding', async () => {
  const { admin, addProject, addUnit } = await newOrganization()
  const terms = reservation(await addUnit(await addProject()), await addContact(admin), { deposit: 5000_00 })
  const path = `/sales/${(await admin.post('/sales', terms)).id}`
  for (const to of ['approved', 'signed']) await admin.post(`${path}/steps`, { to })
  await signIn(admin)
  await tap('Sales')
  await tap(/Hélène Lefèvre/)
  await tap('Record, Deposit not received')
  await tap('Save')
  await see('Draft deed to notify')
  await tap('Record deed')
  await tap('Record deed')
  await see(/withdrawal period has not ended/)
  await tap('Record it all the same')
  await tap('Record deed')
  await control('Start the handover')
  expect((await admin.get(`${path}/follow-up`)).depositReceivedOn).not.toBeNull()
})
