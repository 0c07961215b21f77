import { getContactsSnapshot, getProjectSnapshot } from '@crm/domain/offline/contract'
import { api } from '../api'
import { now } from '../clock'
import { isRefusal } from '../transport'
import { onOwnWrite } from './own-writes'
import {
  type Catalog,
  CONTACTS,
  readCatalog,
  remove,
  type SnapshotName,
  write,
  writeCatalog,
} from './snapshots'

/** On a launch evening a project changes every second, and every open app must not fetch it each time. */
const AFTER_OTHERS_MS = 30_000
const AFTER_OWN_MS = 1000

/** Keeps one user's snapshots current. */
export class SnapshotSync {
  readonly #userId: string
  readonly #stale = new Set<SnapshotName>()
  readonly #stopListening = onOwnWrite(() => this.syncWithin(AFTER_OWN_MS))
  #stopped = false
  #names: SnapshotName[] | undefined
  #turn = Promise.resolve()
  #next: { at: number; timer: ReturnType<typeof setTimeout> } | undefined

  constructor(userId: string) {
    this.#userId = userId
  }

  stop(): void {
    clearTimeout(this.#next?.timer)
    this.#stopListening()
    this.#stopped = true
  }

  /** Checks every snapshot, and drops those of the projects that the user has lost. */
  follow(projectIds: string[], { atOnce }: { atOnce: boolean }): void {
    this.#names = [CONTACTS, ...projectIds]
    for (const name of this.#names) this.#stale.add(name)
    this.syncWithin(atOnce ? 0 : AFTER_OTHERS_MS)
  }

  markStale(name: SnapshotName): void {
    this.#stale.add(name)
    this.syncWithin(AFTER_OTHERS_MS)
  }

  syncWithin(delayMs: number): void {
    const at = Date.now() + delayMs
    if (this.#stopped || (this.#next && this.#next.at <= at)) return
    clearTimeout(this.#next?.timer)
    const timer = setTimeout(() => {
      this.#next = undefined
      // What failed is still stale, and is tried again with the next change or connection.
      this.#turn = this.#turn.then(() => this.#sync()).catch(() => {})
    }, delayMs)
    this.#next = { at, timer }
  }

  async #sync(): Promise<void> {
    const names = this.#names
    if (!names) return
    const asOf = now().toISOString()
    const before = await readCatalog(this.#userId)
    const lost = Object.keys(before.etags).filter((name) => !names.includes(name))
    await remove(this.#userId, lost)
    const catalog = {
      ...before,
      etags: Object.fromEntries(Object.entries(before.etags).filter(([name]) => !lost.includes(name))),
    }
    try {
      for (const name of names)
        if (!this.#stopped && this.#stale.delete(name)) await this.#fetch(name, catalog)
      catalog.asOf = asOf
    } finally {
      await writeCatalog(this.#userId, catalog)
    }
  }

  async #fetch(name: SnapshotName, catalog: Catalog): Promise<void> {
    const etag = catalog.etags[name]
    try {
      const changed = await (name === CONTACTS
        ? api(getContactsSnapshot, { etag })
        : api(getProjectSnapshot, { params: { id: name }, etag }))
      if (!changed) return
      await write(this.#userId, name, changed.data)
      catalog.etags[name] = changed.etag
    } catch (error) {
      if (!isRefusal(error, 'not_found')) {
        this.#stale.add(name)
        throw error
      }
      Reflect.deleteProperty(catalog.etags, name)
      await remove(this.#userId, [name])
    }
  }
}
