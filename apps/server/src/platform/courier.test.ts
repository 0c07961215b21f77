import { expect, onTestFinished, test } from 'vitest'
import { stubServer } from '../../test/stub-server.ts'
import { createCourier } from './courier.ts'

// The lookup is injected, and `refuses` opens no connection.
const resolvingTo = (addresses: string[], allowPrivate = false) =>
  createCourier({
    allowPrivate,
    addressesOf: async () => addresses.map((address) => ({ address, family: address.includes(':') ? 6 : 4 })),
  })

test.each([
  '127.0.0.1',
  '0.0.0.0',
  '10.1.2.3',
  '172.16.0.1',
  '192.168.1.1',
  '169.254.0.1',
  '100.64.0.1',
  '::1',
  'fd00::1',
  '::ffff:10.0.0.1',
])('a name with %s among its addresses is refused', async (address) =>
  expect(await resolvingTo(['93.184.215.14', address]).refuses('https://hooks.example.com')).toBe(true),
)

test('a name with only public addresses is not', async () => {
  expect(await resolvingTo(['93.184.215.14']).refuses('https://hooks.example.com')).toBe(false)
})

test('a delivery is checked again, and goes to the address that was checked', async () => {
  const stub = await stubServer()
  onTestFinished(stub.close)
  const url = `http://${stub.host.replace('127.0.0.1', 'hooks.invalid')}`
  expect([await resolvingTo(['127.0.0.1']).post(url, {}, '{}'), stub.requests.length]).toEqual(['refused', 0])
  expect(await resolvingTo(['127.0.0.1'], true).post(url, {}, '{}')).toBe(200)
})
