import { delMany, get, keys, set } from 'idb-keyval'

export const store = { get, set, keys, remove: delMany }
