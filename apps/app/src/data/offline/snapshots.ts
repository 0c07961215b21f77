import type { getContactsSnapshot, getProjectSnapshot } from '@crm/domain/offline/contract'
import type { Output } from '@crm/domain/route'
import { observable, reaction, runInAction } from 'mobx'
import { store } from '../../platform/store'
import { session } from '../session'

export const CONTACTS = 'contacts'

/** A project's id, or `CONTACTS`. */
export type SnapshotName = string

/** What is kept for one user. It is small, so that it can be read without the snapshots themselves. */
export interface Catalog {
  etags: Record<SnapshotName, string>
  /** The last moment at which they were all known to be current. */
  asOf: string | null
}

export interface Snapshots {
  projects: Output<typeof getProjectSnapshot>[]
  contacts: Output<typeof getContactsSnapshot> | undefined
}

const ROOT = 'snapshot:'
const CATALOG = 'catalog'
const EMPTY: Catalog = { etags: {}, asOf: null }
const keyOf = (userId: string, name = '') => `${ROOT}${userId}:${name}`

export const snapshotsAsOf = observable.box<string | null>(null)
let loaded: Promise<Snapshots> | undefined

export async function readCatalog(userId: string): Promise<Catalog> {
  return (await store.get<Catalog>(keyOf(userId, CATALOG))) ?? EMPTY
}

export function writeCatalog(userId: string, catalog: Catalog): Promise<void> {
  return write(userId, CATALOG, catalog)
}

/** An answer that arrives after its user has left is dropped. */
export async function write(userId: string, name: SnapshotName, value: unknown): Promise<void> {
  if (session.user?.id !== userId) return
  await store.set(keyOf(userId, name), value)
  loaded = undefined
}

export function remove(userId: string, names: SnapshotName[]): Promise<void> {
  loaded = undefined
  return store.remove(names.map((name) => keyOf(userId, name)))
}

/** They are read into memory only once they are needed. */
export function loadSnapshots(userId: string): Promise<Snapshots> {
  return (loaded ??= load(userId))
}

async function load(userId: string): Promise<Snapshots> {
  const { etags, asOf } = await readCatalog(userId)
  runInAction(() => snapshotsAsOf.set(asOf))
  const projectIds = Object.keys(etags).filter((name) => name !== CONTACTS)
  const projects = await Promise.all(
    projectIds.map((id) => store.get<Snapshots['projects'][number]>(keyOf(userId, id))),
  )
  return {
    projects: projects.filter((project) => project !== undefined),
    contacts: await store.get(keyOf(userId, CONTACTS)),
  }
}

/** Snapshots are their user's, and leave the device with them. */
export function wipeSnapshotsOfLeavers(): () => void {
  return reaction(
    () => session.status === 'ready' && (session.user?.id ?? ''),
    (userId, leaverId) => {
      loaded = undefined
      snapshotsAsOf.set(null)
      if (userId === false) return
      // In the demo, other tabs have other users.
      const isLeft = session.server?.demo
        ? (key: string) => key.startsWith(keyOf(leaverId || ''))
        : (key: string) => key.startsWith(ROOT) && !key.startsWith(keyOf(userId))
      void store.keys().then((keys) => store.remove(keys.filter(isLeft)))
    },
    { fireImmediately: true },
  )
}
