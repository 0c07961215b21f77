import { beforeEach, expect, test } from 'vitest'
import { file } from '../../../test/client.ts'
import { addContact, PASSWORD } from '../../../test/organization.ts'
import { ownServer } from '../../../test/own-server.ts'
import { png } from '../../../test/samples.ts'
import { runQueued } from '../../../test/server.ts'
import { stubServer } from '../../../test/stub-server.ts'
import { pushJob, pushReceiptsJob } from './push.ts'

const GONE = { status: 'error', message: 'Not registered', details: { error: 'DeviceNotRegistered' } }
const tokenOf = (name) => `ExponentPushToken[${name}]`
let expo
let down = false

// A token's name says what Expo does with it.
function answer({ url, text }) {
  const body = JSON.parse(text)
  if (down) return [500, { errors: [{ code: 'INTERNAL_SERVER_ERROR', message: 'Down' }] }]
  if (url.endsWith('getReceipts'))
    return [
      200,
      {
        data: Object.fromEntries(
          body.ids.map((id) => [id, id.includes('uninstalled') ? GONE : { status: 'ok' }]),
        ),
      },
    ]
  if (body.length > 1 && body.some(({ to }) => to.includes('other-build')))
    return [400, { errors: [{ code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: 'Mixed' }] }]
  return [
    200,
    { data: body.map(({ to }) => (to.includes('dead') ? GONE : { status: 'ok', id: `ticket-${to}` })) },
  ]
}

const { server, client, newOrganization, approvedSale } = ownServer(async () => {
  expo = await stubServer(answer)
  // The SDK reads this when it is first imported, which only a server with EXPO_PUSH does.
  process.env.EXPO_BASE_URL = `http://${expo.host}`
  return { EXPO_PUSH: 'true', EXPO_ACCESS_TOKEN: 'access-token' }
})

async function pushed() {
  await runQueued(server, pushJob)
  return expo.requests
    .splice(0)
    .filter(({ url }) => url.endsWith('send'))
    .map(({ text }) => JSON.parse(text))
}

const recipients = async () =>
  (await pushed())
    .flat()
    .map(({ to }) => to)
    .sort((a, b) => a.localeCompare(b))

beforeEach(async () => {
  down = false
  await pushed()
  await runQueued(server, pushReceiptsJob)
})

async function office() {
  const { admin, addUser, addProject, addUnit } = await newOrganization({ language: 'en' })
  const [project, staff] = [await addProject(), await addUser('staff', { name: 'Sam Roux' })]
  const contact = await addContact(staff)
  return {
    admin,
    staff,
    placeOption: async () =>
      staff.post('/options', { unitId: (await addUnit(project)).id, contactId: contact.id }),
    async addPhone(name) {
      const phone = client(await client().post('/auth/sign-in', { email: admin.email, password: PASSWORD }))
      await phone.post('/devices', { token: tokenOf(name) })
      return phone
    },
  }
}

test('a colleague’s phone gets the payload of the specification, and the actor’s nothing', async () => {
  const { staff, addPhone, placeOption } = await office()
  await addPhone('admin')
  await staff.post('/devices', { token: tokenOf('staff') })
  const { unitId } = await placeOption()
  await runQueued(server, pushJob)
  expect(expo.requests.at(-1).headers.authorization).toBe('Bearer access-token')
  const [[message, ...others]] = await pushed()
  expect(others).toEqual([])
  expect(message).toMatchObject({
    to: tokenOf('admin'),
    title: 'Atelier Habitat',
    body: 'Sam Roux placed an option on lot A1 · Les Jardins de l’Erdre',
  })
  expect(message.data).toEqual({ type: 'option', targetType: 'unit', targetId: unitId })
})

test('nothing that a buyer is called or writes reaches a lock screen', async () => {
  const { admin, sale, joinAsBuyer } = await approvedSale()
  await admin.post('/devices', { token: tokenOf('admin') })
  const buyer = await joinAsBuyer()
  await buyer.post(`/sales/${sale.id}/messages`, { text: 'Private words' })
  await buyer.post(`/sales/${sale.id}/uploads`, file('Passeport Lefèvre.png', png()))
  const messages = (await pushed()).flat()
  expect(messages).toHaveLength(2)
  expect(JSON.stringify(messages)).not.toMatch(/Hélène|Lefèvre|Private|Passeport/)
})

test('a phone is silent once its user turns push off, signs out, or gives it to another', async () => {
  const { admin, staff, addPhone, placeOption } = await office()
  await (await addPhone('signed-out')).post('/auth/sign-out')
  await addPhone('passed-on')
  await staff.post('/devices', { token: tokenOf('passed-on') })
  await addPhone('kept')
  await placeOption()
  expect(await recipients()).toEqual([tokenOf('kept')])
  await admin.patch('/me', { pushEnabled: false })
  await placeOption()
  expect(await recipients()).toEqual([])
})

test('a token is dropped when its ticket or, 15 minutes later, its receipt says that the app is gone', async () => {
  const { addPhone, placeOption } = await office()
  for (const name of ['dead', 'live', 'uninstalled']) await addPhone(name)
  await placeOption()
  expect(await recipients()).toHaveLength(3)
  expect(await runQueued(server, pushReceiptsJob)).toEqual([900])
  await placeOption()
  expect(await recipients()).toEqual([tokenOf('live')])
})

test('messages go in batches of 100, and one by one when builds are mixed', async () => {
  const { addPhone, placeOption } = await office()
  for (let phone = 0; phone < 101; phone++) await addPhone(`phone-${phone}`)
  await placeOption()
  expect((await pushed()).map(({ length }) => length)).toEqual([100, 1])

  const mixed = await office()
  for (const name of ['usual', 'other-build']) await mixed.addPhone(name)
  await mixed.placeOption()
  expect((await pushed()).map(({ length }) => length)).toEqual([2, 1, 1])
})

test('when Expo is down the job fails, to be retried, and the Inbox has the record', async () => {
  const { admin, addPhone, placeOption } = await office()
  await addPhone('admin')
  down = true
  await placeOption()
  await expect(runQueued(server, pushJob)).rejects.toThrow('Down')
  expect((await admin.get('/notifications')).items).toMatchObject([{ type: 'option', read: false }])
})
