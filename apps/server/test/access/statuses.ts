// A row is a route, the status for each caller, and how to make a valid request. The callers, in order:
//   admin staff otherStaff partner rival buyer otherBuyer otherAdmin deactivated nobody
// Words after a route's path name one more case of it.
export const all = (status: number) => Array(10).fill(status).join(' ')
export const EVERYONE = '200 200 200 200 200 200 200 200 401 401'
export const SELLERS = '200 200 200 200 200 403 403 200 401 401'
export const TEAM = '200 200 200 403 403 403 403 200 401 401'
export const OF_PROJECT = '200 200 404 200 200 403 403 404 401 401'
export const OF_DEAL = '200 200 404 200 404 403 403 404 401 401'
export const OF_SALE = '200 200 404 200 404 200 404 404 401 401'
export const OF_CONTACT = '200 200 200 200 404 403 403 404 401 401'
export const TEAM_OF_PROJECT = '200 200 404 403 403 403 403 404 401 401'
export const TEAM_AND_BUYER = '200 200 404 403 403 200 404 404 401 401'
export const BUYER = '403 403 403 403 403 200 404 403 401 401'
export const ADMINS = '200 403 403 403 403 403 403 200 401 401'
export const OWN_ADMIN = '200 403 403 403 403 403 403 404 401 401'
export const created = (statuses: string) => statuses.replaceAll('200', '201')
export const done = (statuses: string) => statuses.replaceAll('200', '204')
