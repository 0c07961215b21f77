import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { ProjectTab } from '../data/paths'

/** What each screen takes from its address. A `selected` id is the row whose panel is open at a desk. */
export type ScreenParams = {
  SignIn: undefined
  SetUp: { code?: string } | undefined
  Invitation: { code?: string } | undefined
  Portal: { saleId?: string } | undefined
  Reserve: { unitId: string; saleId?: string }
  Stock: undefined
  StockSearch: { selected?: string } | undefined
  NewProject: undefined
  Project: { projectId: string; tab?: ProjectTab; selected?: string }
  EditProject: { projectId: string }
  NewUnit: { projectId: string }
  Unit: { unitId: string }
  EditUnit: { unitId: string }
  Contacts: { selected?: string } | undefined
  Contact: { contactId: string }
  Sales: undefined
  Sale: { saleId: string }
  Inbox: undefined
  More: undefined
  Users: undefined
  Settings: undefined
}

export type ScreenProps<Name extends keyof ScreenParams> = NativeStackScreenProps<ScreenParams, Name>
