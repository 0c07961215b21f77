import { cuttableLink } from '../../../server/test/cuttable-link.ts'
import { clientsOf } from '../../../server/test/http-client.ts'
import { PASSWORD, setUpOrganization } from '../../../server/test/records.ts'

export { addContact, joinWith, PASSWORD, reservation, uniqueEmail } from '../../../server/test/records.ts'

export const client = clientsOf(async () => process.env.TEST_SERVER_URL)
const WAIT = { timeout: 30_000 }

/** The phone's way to the server. */
export let network
let testing

beforeEach(async () => {
  network = await cuttableLink(process.env.TEST_SERVER_URL)
})

afterEach(async () => {
  await closeApp()
  // A read that is cut short would load the offline code after Jest has gone.
  const reads = require('../../src/data/cache').cache.getQueryCache().getAll()
  await Promise.allSettled(reads.map(({ promise }) => Promise.resolve(promise)))
  network.close()
})

export async function newOrganization() {
  return setUpOrganization(client, (await client().post('/test/setup-code')).code, { language: 'en' })
}

export async function closeApp() {
  await testing?.cleanup()
  testing = undefined
}

/** A cold start: every module is loaded again, and only what the device stores is left. */
export async function startApp() {
  await closeApp()
  jest.resetModules()
  testing = require('@testing-library/react-native/pure')
  const { AppState, Dimensions, Linking, View } = require('react-native')
  const screen = { width: 390, height: 844, scale: 3, fontScale: 1 }
  Dimensions.set({ window: screen, screen })
  AppState.addEventListener.mockReturnValue({ remove() {} })
  Linking.getInitialURL.mockResolvedValue(globalThis.device.link)
  View.prototype.measureInWindow = (measured) => measured(0, 0, 390, 44)
  // The server and its socket act when they please, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false
  const { App } = require('../../src/app')
  await testing.render(require('react').createElement(App))
}

export async function signIn({ email }) {
  globalThis.device.storage.set('server-address', network.url)
  await startApp()
  await type('E-mail', email)
  await type('Password', PASSWORD)
  await tap('Sign in')
}

export const see = (text) => testing.screen.findAllByText(text, {}, WAIT)
export const isShown = (text) => testing.screen.queryAllByText(text).length > 0
export const until = (expectation) => testing.waitFor(expectation, WAIT)

/** Those in the topmost sheet, if one is open. */
export function controls(name) {
  const sheet = testing.screen.container.queryAll((view) => view.type === 'Modal').at(-1)
  return (sheet ? testing.within(sheet) : testing.screen).queryAllByRole(/button|link|tab|radio|checkbox/, {
    name,
  })
}

export async function control(name) {
  await until(async () => {
    await layOut()
    if (controls(name).length === 0) throw new Error(`No control is named ${name}`)
  })
  return controls(name).at(-1)
}

export const tap = async (name) => testing.fireEvent.press(await control(name))

export async function type(label, text) {
  await testing.fireEvent.changeText((await testing.screen.findAllByLabelText(label, {}, WAIT)).at(-1), text)
}

export async function draw(label, points) {
  const pad = (await testing.screen.findAllByLabelText(label, {}, WAIT)).at(-1).parent
  await testing.act(() => {
    for (const [locationX, locationY] of points)
      pad.props.onResponderMove({ nativeEvent: { locationX, locationY } })
    pad.props.onResponderRelease()
  })
}

export async function tapNotification(content) {
  const { device } = globalThis
  device.tapped = { notification: { request: { content } } }
  if (testing) await testing.act(() => device.tapListeners.forEach((listener) => listener(device.tapped)))
}

// A grid draws its cells once it knows its width.
async function layOut() {
  for (const view of testing.screen.container.queryAll(
    ({ props }) => props.onLayout && props.children === false,
  )) {
    view.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 0 } } })
  }
}
