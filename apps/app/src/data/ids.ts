import { getRandomBytes } from 'expo-crypto'
import { v4 } from 'uuid'

// Not randomUUID, which browsers withhold from a page served over plain HTTP on a local network.
export function newId(): string {
  return v4({ random: getRandomBytes(16) })
}
