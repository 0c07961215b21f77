// What a phone provides, over one `device` object that outlives a restart of the app.
beforeEach(() => {
  globalThis.device = {
    storage: new Map(),
    keychain: new Map(),
    permissions: { notifications: 'undetermined', contacts: 'undetermined', camera: 'undetermined' },
    /** What its user answers when asked. */
    allows: { notifications: true, contacts: true, camera: true },
    cards: [],
    shown: [],
    tapped: null,
    tapListeners: new Set(),
    link: null,
    photo: null,
    files: new Map(),
  }
})

function mockPermission(name) {
  const { device } = globalThis
  return { status: device.permissions[name], granted: device.permissions[name] === 'granted' }
}

async function mockAsk(name) {
  const { permissions, allows } = globalThis.device
  if (permissions[name] === 'undetermined') permissions[name] = allows[name] ? 'granted' : 'denied'
  return mockPermission(name)
}

jest.mock('expo-sqlite/kv-store', () => {
  const { storage } = globalThis.device
  return {
    getItemSync: (key) => storage.get(key) ?? null,
    setItemSync: (key, value) => storage.set(key, value),
    removeItemSync: (key) => storage.delete(key),
    getItemAsync: async (key) => storage.get(key) ?? null,
    setItemAsync: async (key, value) => storage.set(key, value),
    getAllKeysAsync: async () => [...storage.keys()],
    multiRemove: async (keys) => keys.forEach((key) => storage.delete(key)),
  }
})

jest.mock('expo-secure-store', () => {
  const { keychain } = globalThis.device
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => keychain.set(key, value),
    deleteItemAsync: async (key) => keychain.delete(key),
  }
})

jest.mock('expo-notifications', () => {
  const { device } = globalThis
  return {
    AndroidImportance: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => {},
    getPermissionsAsync: async () => mockPermission('notifications'),
    requestPermissionsAsync: () => mockAsk('notifications'),
    scheduleNotificationAsync: async ({ content }) => device.shown.push(content),
    dismissAllNotificationsAsync: async () => {},
    getLastNotificationResponse: () => device.tapped,
    clearLastNotificationResponse: () => (device.tapped = null),
    addNotificationResponseReceivedListener(listener) {
      device.tapListeners.add(listener)
      return { remove: () => device.tapListeners.delete(listener) }
    },
  }
})

jest.mock('expo-contacts', () => ({
  ContactField: {},
  ContactsSortOrder: {},
  getPermissionsAsync: async () => mockPermission('contacts'),
  requestPermissionsAsync: () => mockAsk('contacts'),
  Contact: {
    getAllDetails: async (_fields, { offset, limit }) =>
      globalThis.device.cards.slice(offset, offset + limit),
  },
}))

jest.mock('expo-image-picker', () => ({
  UIImagePickerPreferredAssetRepresentationMode: {},
  requestCameraPermissionsAsync: () => mockAsk('camera'),
  launchCameraAsync: async () => ({ assets: [{ uri: 'file:///photo' }] }),
}))

jest.mock('expo-file-system', () => {
  const { files } = globalThis.device
  const uriOf = (parts) => parts.map((part) => part.uri ?? part).join('/')
  return {
    Paths: { cache: 'cache', document: 'document' },
    Directory: class {
      constructor(...parts) {
        this.uri = uriOf(parts)
        this.exists = true
      }
      create() {}
      delete() {
        for (const uri of files.keys()) if (uri.startsWith(`${this.uri}/`)) files.delete(uri)
      }
    },
    File: class extends Blob {
      constructor(...parts) {
        const uri = uriOf(parts)
        super([uri === 'file:///photo' ? globalThis.device.photo : files.get(uri)])
        this.uri = uri
        this.exists = files.has(uri)
      }
      write(content) {
        files.set(this.uri, content)
      }
    },
  }
})

require('react-native-gesture-handler/jestSetup')
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))
jest.mock('@react-native-community/datetimepicker', () => () => null)
jest.mock('expo-crypto', () => ({
  getRandomBytes: require('node:crypto').randomBytes,
  randomUUID: require('node:crypto').randomUUID,
}))
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }))
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

// Nothing has a size here, and the list would draw no row.
jest.mock('@legendapp/list/react-native', () => ({ LegendList: require('react-native').FlatList }))
