export function serverAddress(): string {
  return location.origin
}

export const chooseServer = null
