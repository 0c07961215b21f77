import type { ScreenParams, ScreenProps } from '../screens/params'
import { type OnDemand, onDemand } from './on-demand'

export type ScreenName = keyof ScreenParams

type Registry = { [Name in ScreenName]: { path: string; component: OnDemand<ScreenProps<Name>> } }

/** Every screen with its address. Each is fetched when it is first opened. */
export const screens: Registry = {
  SignIn: { path: 'sign-in', component: onDemand(() => import('../screens/sign-in')) },
  Connect: { path: 'connect', component: onDemand(() => import('../screens/connect')) },
  ForgotPassword: {
    path: 'forgot-password',
    component: onDemand(() => import('../screens/forgot-password')),
  },
  ResetPassword: { path: 'reset-password', component: onDemand(() => import('../screens/reset-password')) },
  SetUp: { path: 'setup', component: onDemand(() => import('../screens/set-up')) },
  Invitation: { path: 'invitation', component: onDemand(() => import('../screens/invitation')) },
  Portal: { path: 'portal', component: onDemand(() => import('../screens/portal')) },
  PortalInbox: { path: 'portal/inbox', component: onDemand(() => import('../screens/inbox')) },
  Reserve: { path: 'units/:unitId/reserve', component: onDemand(() => import('../screens/reserve')) },
  Handover: { path: 'sales/:saleId/handover', component: onDemand(() => import('../screens/handover')) },
  Stock: { path: 'stock', component: onDemand(() => import('../screens/stock')) },
  Search: { path: 'search', component: onDemand(() => import('../screens/search')) },
  StockSearch: { path: 'stock/search', component: onDemand(() => import('../screens/stock-search')) },
  NewProject: { path: 'projects/new', component: onDemand(() => import('../screens/new-project')) },
  Project: { path: 'projects/:projectId', component: onDemand(() => import('../screens/project')) },
  EditProject: {
    path: 'projects/:projectId/edit',
    component: onDemand(() => import('../screens/edit-project')),
  },
  NewUnit: {
    path: 'projects/:projectId/units/new',
    component: onDemand(() => import('../screens/new-unit')),
  },
  ImportGrid: {
    path: 'projects/:projectId/import',
    component: onDemand(() => import('../screens/import-grid')),
  },
  Unit: { path: 'units/:unitId', component: onDemand(() => import('../screens/unit')) },
  EditUnit: { path: 'units/:unitId/edit', component: onDemand(() => import('../screens/edit-unit')) },
  Contacts: { path: 'contacts', component: onDemand(() => import('../screens/contacts')) },
  ImportContacts: {
    path: 'contacts/import',
    component: onDemand(() => import('../screens/import-contacts')),
  },
  Duplicates: { path: 'contacts/duplicates', component: onDemand(() => import('../screens/duplicates')) },
  Contact: { path: 'contacts/:contactId', component: onDemand(() => import('../screens/contact')) },
  Sales: { path: 'sales', component: onDemand(() => import('../screens/sales')) },
  Sale: { path: 'sales/:saleId', component: onDemand(() => import('../screens/sale')) },
  Inbox: { path: 'inbox', component: onDemand(() => import('../screens/inbox')) },
  More: { path: 'more', component: onDemand(() => import('../screens/more')) },
  Reports: { path: 'reports', component: onDemand(() => import('../screens/reports')) },
  Commissions: { path: 'commissions', component: onDemand(() => import('../screens/commissions')) },
  Integrations: { path: 'integrations', component: onDemand(() => import('../screens/integrations')) },
  Users: { path: 'users', component: onDemand(() => import('../screens/users')) },
  Templates: { path: 'templates', component: onDemand(() => import('../screens/templates')) },
  NewTemplate: { path: 'templates/new', component: onDemand(() => import('../screens/new-template')) },
  Template: { path: 'templates/:templateId', component: onDemand(() => import('../screens/template')) },
  Outbox: { path: 'outbox', component: onDemand(() => import('../screens/outbox')) },
  Audit: { path: 'audit', component: onDemand(() => import('../screens/audit')) },
  Settings: { path: 'settings', component: onDemand(() => import('../screens/settings')) },
}

/** The screens that belong to each tab, its first screen first. The others can be opened in any tab. */
export const tabs = {
  StockTab: [
    'Stock',
    'Search',
    'StockSearch',
    'NewProject',
    'Project',
    'EditProject',
    'NewUnit',
    'ImportGrid',
    'Unit',
    'EditUnit',
  ],
  ContactsTab: ['Contacts', 'ImportContacts', 'Duplicates', 'Contact'],
  SalesTab: ['Sales', 'Sale'],
  InboxTab: ['Inbox'],
  MoreTab: [
    'More',
    'Reports',
    'Commissions',
    'Integrations',
    'Users',
    'Templates',
    'NewTemplate',
    'Template',
    'Outbox',
    'Audit',
    'Settings',
  ],
} as const satisfies Record<string, ScreenName[]>

/** The screens that cover the tabs, or have none. */
export const fullScreens = [
  'SignIn',
  'Connect',
  'ForgotPassword',
  'ResetPassword',
  'SetUp',
  'Invitation',
  'Portal',
  'PortalInbox',
  'Reserve',
  'Handover',
] as const satisfies ScreenName[]

export function tabOf(screen: string | undefined): string | undefined {
  return Object.entries(tabs).find(([, names]) => names.some((name) => name === screen))?.[0]
}

export const stackableScreens = Object.values(tabs).flatMap((names) => names.slice(1))
