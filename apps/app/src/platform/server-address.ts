/** A phone build is given its server when it is bundled. */
export const serverAddress: string = process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://localhost:4000'
