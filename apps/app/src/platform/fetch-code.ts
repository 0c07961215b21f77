const RETRY_MS = 2000

/** For code that the app cannot do without: it is asked for again until the network lets it through. */
export async function fetchCode<Code>(load: () => Promise<Code>): Promise<Code> {
  try {
    return await load()
  } catch {
    await new Promise((resolve) => setTimeout(resolve, RETRY_MS))
    return fetchCode(load)
  }
}
