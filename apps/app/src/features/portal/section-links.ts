import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { paths } from '../../data/paths'

/** The pages under the portal's overview, in the order of its menu. */
export const sectionNames = [
  'messages',
  'payments',
  'news',
  'handover',
  'snags',
  'documents',
  'file',
  'purchase',
] as const
export type SectionName = (typeof sectionNames)[number]

export const sectionPath = (saleId: string, section: SectionName) =>
  `${paths.purchase(saleId)}&section=${section}`

export function useShownSection(): SectionName | undefined {
  const { section }: { section?: string } = useRoute().params ?? {}
  return sectionNames.find((name) => name === section)
}

/** Pushed rather than linked to, so that Back returns to the overview. */
export function useOpenSection(saleId: string): (section: SectionName) => void {
  const navigation = useNavigation()
  return (section) => navigation.dispatch(StackActions.push('Portal', { saleId, section }))
}
