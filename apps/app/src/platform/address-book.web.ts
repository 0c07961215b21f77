export const addressBook = null
