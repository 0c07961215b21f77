/** The address of every screen. `navigation/linking.ts` maps them to screens. */
export const paths = {
  signIn: '/sign-in',
  invitation: (code = '') => `/invitation${code && `?code=${code}`}`,
  stock: '/stock',
  stockSearch: '/stock/search',
  newProject: '/projects/new',
  project: (id: string, tab?: ProjectTab) => `/projects/${id}${tab ? `?tab=${tab}` : ''}`,
  editProject: (id: string) => `/projects/${id}/edit`,
  newUnit: (projectId: string) => `/projects/${projectId}/units/new`,
  unit: (id: string) => `/units/${id}`,
  editUnit: (id: string) => `/units/${id}/edit`,
  reserve: (unitId: string) => `/units/${unitId}/reserve`,
  correctSale: (unitId: string, saleId: string) => `/units/${unitId}/reserve?saleId=${saleId}`,
  contacts: '/contacts',
  contact: (id: string) => `/contacts/${id}`,
  sales: '/sales',
  sale: (id: string) => `/sales/${id}`,
  inbox: '/inbox',
  more: '/more',
  users: '/users',
  settings: '/settings',
  portal: '/portal',
}

export type ProjectTab = 'units' | 'sales' | 'details'
