import { Directory, File, Paths } from 'expo-file-system'
import type { PickedFile } from './files'

const directoryOf = (folder: string) => new Directory(Paths.document, 'kept', folder)

/** Files that wait on this device to be sent. A picker's own copy is in the cache, which the system may empty. */
export const keptFiles = {
  async keep(folder: string, name: string, { content }: PickedFile): Promise<void> {
    const directory = directoryOf(folder)
    directory.create({ intermediates: true, idempotent: true })
    await new File(directory, name).write(await content.arrayBuffer())
  },
  read(folder: string, name: string): Promise<PickedFile | undefined> {
    const file = new File(directoryOf(folder), name)
    return Promise.resolve(file.exists ? { name, bytes: file.size, content: file } : undefined)
  },
  /** With the folders inside it. */
  forget(folder: string): Promise<void> {
    const directory = directoryOf(folder)
    if (directory.exists) directory.delete()
    return Promise.resolve()
  },
}
