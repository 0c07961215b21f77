import { cache } from './cache'

const LOOK_EVERY_MS = 100
/** A first screen that is slow or broken holds nothing back for longer. */
const PATIENCE_MS = 5000

let drawn = false

export function noteScreenDrawn(): void {
  drawn = true
}

/** Waits until a screen shows what it has read, so that nothing else takes the network or the processor before. */
export async function afterFirstScreen(): Promise<void> {
  for (let waited = 0; waited < PATIENCE_MS; waited += LOOK_EVERY_MS) {
    const read = drawn && cache.isFetching() === 0
    await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY_MS))
    if (read) return
  }
}
