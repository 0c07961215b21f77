const KEY = 'demo-refresh-token'

// A browser's credential is an HttpOnly cookie that scripts never see. Only the demo hands one over,
// so that each tab can keep its own user.
export const credential = {
  inCookie: true,
  read: async (): Promise<string | null> => sessionStorage.getItem(KEY),
  write: async (refreshToken: string): Promise<void> => sessionStorage.setItem(KEY, refreshToken),
  forget: async (): Promise<void> => sessionStorage.removeItem(KEY),
}

const storageOfSession = () => (sessionStorage.getItem(KEY) === null ? localStorage : sessionStorage)

export const sessionNotes = {
  get: (key: string): string | null => storageOfSession().getItem(key),
  set: (key: string, value: string): void => storageOfSession().setItem(key, value),
  remove: (key: string): void => storageOfSession().removeItem(key),
}
