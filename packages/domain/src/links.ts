/** The app's addresses that the server writes in mail and on the command line. */
export const links = {
  invitation: (code: string) => `/invitation?code=${code}`,
  /** Once the code is spent, it still leads to the purchase. */
  invitationTo: (saleId: string, code: string) => `/invitation?saleId=${saleId}&code=${code}`,
  passwordReset: (code: string) => `/reset-password?code=${code}`,
  toDo: '/sales',
  purchase: (saleId: string) => `/portal?saleId=${saleId}`,
}
