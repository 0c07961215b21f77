import fs from 'node:fs'

/** Makes a file's content, or a folder's entries, survive a power cut. */
export function syncToDisk(path: string): void {
  const isFolder = fs.statSync(path).isDirectory()
  // Windows cannot open a folder, and journals its entries itself.
  if (isFolder && process.platform === 'win32') return
  const descriptor = fs.openSync(path, isFolder ? 'r' : 'r+')
  try {
    fs.fsyncSync(descriptor)
  } finally {
    fs.closeSync(descriptor)
  }
}
