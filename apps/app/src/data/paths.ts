import { links } from '@crm/domain/links'

export const APP_SCHEME = 'newhomesales://'

/** The address of every screen. `navigation/linking.ts` maps them to screens. */
export const paths = {
  signIn: '/sign-in',
  connect: '/connect',
  invitation: (code?: string) => (code ? links.invitation(code) : '/invitation'),
  forgotPassword: '/forgot-password',
  resetPassword: (code?: string) => (code ? links.passwordReset(code) : '/reset-password'),
  search: '/search',
  stock: '/stock',
  stockSearch: '/stock/search',
  newProject: '/projects/new',
  project: (id: string, tab?: ProjectTab) => `/projects/${id}${tab ? `?tab=${tab}` : ''}`,
  editProject: (id: string) => `/projects/${id}/edit`,
  newUnit: (projectId: string) => `/projects/${projectId}/units/new`,
  importGrid: (projectId: string) => `/projects/${projectId}/import`,
  unit: (id: string) => `/units/${id}`,
  editUnit: (id: string) => `/units/${id}/edit`,
  reserve: (unitId: string) => `/units/${unitId}/reserve`,
  correctSale: (unitId: string, saleId: string) => `/units/${unitId}/reserve?saleId=${saleId}`,
  contacts: '/contacts',
  importContacts: '/contacts/import',
  duplicates: '/contacts/duplicates',
  contact: (id: string) => `/contacts/${id}`,
  sales: '/sales',
  options: '/sales?tab=options',
  sale: (id: string, tab?: SaleTab) => `/sales/${id}${tab ? `?tab=${tab}` : ''}`,
  handover: (saleId: string) => `/sales/${saleId}/handover`,
  inbox: '/inbox',
  more: '/more',
  reports: '/reports',
  commissions: '/commissions',
  integrations: '/integrations',
  users: '/users',
  settings: '/settings',
  templates: '/templates',
  newTemplate: '/templates/new',
  template: (id: string) => `/templates/${id}`,
  outbox: '/outbox',
  audit: '/audit',
  portal: '/portal',
  portalInbox: '/portal/inbox',
  purchase: links.purchase,
}

/** The sections of a project's Works tab. */
export const worksTabs = ['works', 'payments', 'news', 'handovers', 'snags'] as const
export type WorksTab = (typeof worksTabs)[number]
export type ProjectTab = 'units' | 'sales' | WorksTab | 'details'

export const saleTabs = ['documents', 'payments', 'follow-up', 'discussion', 'history'] as const
export type SaleTab = (typeof saleTabs)[number]
export type DealsTab = 'sales' | 'options' | 'registrations'
