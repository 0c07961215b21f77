import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { DealsTab, ProjectTab, SaleTab } from '../data/paths'

/** What each screen takes from its address. A `selected` id is the row whose panel is open at a desk. */
export type ScreenParams = {
  SignIn: undefined
  Connect: { server?: string; code?: string } | undefined
  ForgotPassword: undefined
  ResetPassword: { code?: string } | undefined
  SetUp: { code?: string } | undefined
  Invitation: { code?: string; saleId?: string } | undefined
  Portal: { saleId?: string } | undefined
  PortalInbox: undefined
  Reserve: { unitId: string; saleId?: string }
  Handover: { saleId: string }
  Stock: undefined
  Search: undefined
  StockSearch: { selected?: string } | undefined
  NewProject: undefined
  Project: { projectId: string; tab?: ProjectTab; selected?: string }
  EditProject: { projectId: string }
  NewUnit: { projectId: string }
  ImportGrid: { projectId: string }
  Unit: { unitId: string }
  EditUnit: { unitId: string }
  Contacts: { selected?: string } | undefined
  ImportContacts: undefined
  Duplicates: undefined
  Contact: { contactId: string }
  Sales: { tab?: DealsTab } | undefined
  Sale: { saleId: string; tab?: SaleTab }
  Inbox: undefined
  More: undefined
  Reports: undefined
  Commissions: undefined
  Integrations: undefined
  Users: undefined
  Templates: undefined
  NewTemplate: undefined
  Template: { templateId: string }
  Outbox: undefined
  Audit: undefined
  Settings: undefined
}

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>
