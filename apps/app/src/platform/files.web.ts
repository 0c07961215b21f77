import { getDocumentAsync } from 'expo-document-picker'
import type { FetchedFile, PickedFile } from './files'

const addresses = new Set<string>()

export function asPicked(file: File): PickedFile {
  return { name: file.name, bytes: file.size, contentType: file.type, content: file }
}

export async function pickFiles(contentTypes: string[], { multiple = true } = {}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: contentTypes, multiple, base64: false })
  return (assets ?? []).flatMap(({ file }) => (file ? asPicked(file) : []))
}

export async function pickFile(contentTypes: string[]): Promise<PickedFile | null> {
  return (await pickFiles(contentTypes, { multiple: false }))[0] ?? null
}

/** For a file that is sent twice: a browser refuses to send one that was saved again since it was picked. */
export async function copyOf(file: PickedFile): Promise<PickedFile> {
  return { ...file, content: new Blob([await file.content.arrayBuffer()]) }
}

export function fileOfText(name: string, text: string): Promise<PickedFile> {
  return Promise.resolve(asPicked(new File([text], name, { type: 'text/plain' })))
}

export async function openFile(fetchFile: () => Promise<FetchedFile>): Promise<void> {
  // Browsers allow a new tab only during the tap itself, so it opens before the file arrives.
  const tab = navigator.pdfViewerEnabled ? window.open() : null
  if (!tab) return saveFile(fetchFile)
  try {
    tab.location.href = addressOf(await fetchFile())
  } catch (error) {
    tab.close()
    throw error
  }
}

export async function saveFile(fetchFile: () => Promise<FetchedFile>): Promise<void> {
  const file = await fetchFile()
  Object.assign(document.createElement('a'), { href: addressOf(file), download: file.name }).click()
}

export function forgetDownloads(): void {
  for (const address of addresses) URL.revokeObjectURL(address)
  addresses.clear()
}

export function addressOf({ content, contentType }: FetchedFile): string {
  const address = URL.createObjectURL(new Blob([content], { type: contentType }))
  addresses.add(address)
  return address
}
