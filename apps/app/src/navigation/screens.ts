import { type ComponentType, lazy } from 'react'
import type { ScreenParams, ScreenProps } from '../screens/params'

export type ScreenName = keyof ScreenParams

type Registry = { [Name in ScreenName]: { path: string; component: ComponentType<ScreenProps<Name>> } }

/** Every screen with its address. Each is fetched when it is first opened. */
export const screens: Registry = {
  SignIn: { path: 'sign-in', component: lazy(() => import('../screens/sign-in')) },
  Connect: { path: 'connect', component: lazy(() => import('../screens/connect')) },
  ForgotPassword: { path: 'forgot-password', component: lazy(() => import('../screens/forgot-password')) },
  ResetPassword: { path: 'reset-password', component: lazy(() => import('../screens/reset-password')) },
  SetUp: { path: 'setup', component: lazy(() => import('../screens/set-up')) },
  Invitation: { path: 'invitation', component: lazy(() => import('../screens/invitation')) },
  Portal: { path: 'portal', component: lazy(() => import('../screens/portal')) },
  PortalInbox: { path: 'portal/inbox', component: lazy(() => import('../screens/inbox')) },
  Reserve: { path: 'units/:unitId/reserve', component: lazy(() => import('../screens/reserve')) },
  Stock: { path: 'stock', component: lazy(() => import('../screens/stock')) },
  Search: { path: 'search', component: lazy(() => import('../screens/search')) },
  StockSearch: { path: 'stock/search', component: lazy(() => import('../screens/stock-search')) },
  NewProject: { path: 'projects/new', component: lazy(() => import('../screens/new-project')) },
  Project: { path: 'projects/:projectId', component: lazy(() => import('../screens/project')) },
  EditProject: { path: 'projects/:projectId/edit', component: lazy(() => import('../screens/edit-project')) },
  NewUnit: { path: 'projects/:projectId/units/new', component: lazy(() => import('../screens/new-unit')) },
  Unit: { path: 'units/:unitId', component: lazy(() => import('../screens/unit')) },
  EditUnit: { path: 'units/:unitId/edit', component: lazy(() => import('../screens/edit-unit')) },
  Contacts: { path: 'contacts', component: lazy(() => import('../screens/contacts')) },
  Contact: { path: 'contacts/:contactId', component: lazy(() => import('../screens/contact')) },
  Sales: { path: 'sales', component: lazy(() => import('../screens/sales')) },
  Sale: { path: 'sales/:saleId', component: lazy(() => import('../screens/sale')) },
  Inbox: { path: 'inbox', component: lazy(() => import('../screens/inbox')) },
  More: { path: 'more', component: lazy(() => import('../screens/more')) },
  Users: { path: 'users', component: lazy(() => import('../screens/users')) },
  Templates: { path: 'templates', component: lazy(() => import('../screens/templates')) },
  NewTemplate: { path: 'templates/new', component: lazy(() => import('../screens/new-template')) },
  Template: { path: 'templates/:templateId', component: lazy(() => import('../screens/template')) },
  Outbox: { path: 'outbox', component: lazy(() => import('../screens/outbox')) },
  Audit: { path: 'audit', component: lazy(() => import('../screens/audit')) },
  Settings: { path: 'settings', component: lazy(() => import('../screens/settings')) },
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
    'Unit',
    'EditUnit',
  ],
  ContactsTab: ['Contacts', 'Contact'],
  SalesTab: ['Sales', 'Sale'],
  InboxTab: ['Inbox'],
  MoreTab: ['More', 'Users', 'Templates', 'NewTemplate', 'Template', 'Outbox', 'Audit', 'Settings'],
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
] as const satisfies ScreenName[]

export function tabOf(screen: string | undefined): string | undefined {
  return Object.entries(tabs).find(([, names]) => names.some((name) => name === screen))?.[0]
}

export const stackableScreens = Object.values(tabs).flatMap((names) => names.slice(1))
