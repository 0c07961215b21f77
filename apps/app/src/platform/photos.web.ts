export const photos = null
