import type { PickedFile } from './files'
import { store } from './store'

const keyOf = (folder: string, name = '') => `kept:${folder}/${name}`

export const keptFiles = {
  // The bytes, since a picked file is only a pointer to one that may be moved.
  keep: async (folder: string, name: string, { content }: PickedFile) =>
    store.set(keyOf(folder, name), await content.arrayBuffer()),
  async read(folder: string, name: string): Promise<PickedFile | undefined> {
    const bytes = await store.get<ArrayBuffer>(keyOf(folder, name))
    return bytes && { name, bytes: bytes.byteLength, content: new Blob([bytes]) }
  },
  forget: async (folder: string) =>
    store.remove((await store.keys()).filter((key) => key.startsWith(keyOf(folder)))),
}
