import { randomUUID } from 'expo-crypto'
import { getDocumentAsync } from 'expo-document-picker'
import { Directory, File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

export interface PickedFile {
  name: string
  bytes: number
  /** As the device guesses it from the name. The server goes by the content. */
  contentType?: string
  content: Blob
}

export interface FetchedFile {
  name: string
  contentType: string
  content: ArrayBuffer
}

export async function pickFiles(contentTypes: string[], { multiple = true } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: contentTypes, multiple })
  return (assets ?? []).map(({ name, uri, mimeType }) => {
    const file = new File(uri)
    return { name, bytes: file.size, contentType: mimeType, content: file }
  })
}

export async function pickFile(contentTypes: string[]): Promise<PickedFile | null> {
  return (await pickFiles(contentTypes, { multiple: false }))[0] ?? null
}

/** The picker has already copied it. */
export const copyOf = (file: PickedFile): Promise<PickedFile> => Promise.resolve(file)

export async function fileOfText(name: string, text: string): Promise<PickedFile> {
  const contentType = 'text/plain'
  const file = new File(
    await addressOf({ name, contentType, content: new TextEncoder().encode(text).buffer }),
  )
  return { name, bytes: file.size, contentType, content: file }
}

const downloads = () => new Directory(Paths.cache, 'downloads')

/** Hands the file to the system's sheet, which previews, prints, sends or keeps it. */
export async function openFile(fetchFile: () => Promise<FetchedFile>): Promise<void> {
  const file = await fetchFile()
  await shareAsync(await addressOf(file), { mimeType: file.contentType })
}

/** Keeps a file on the device until sign-out, and gives its address there. */
export async function addressOf({ name, content }: FetchedFile): Promise<string> {
  // A folder each, so that two files of the same name never replace one another.
  const folder = new Directory(downloads(), randomUUID())
  folder.create({ intermediates: true })
  const file = new File(folder, name.replaceAll('/', '-'))
  await file.write(content)
  return file.uri
}

export const saveFile = openFile

export function forgetDownloads(): void {
  if (downloads().exists) downloads().delete()
}
