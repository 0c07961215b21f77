import { getUnit } from '@crm/domain/stock/unit-contract'
import { useNavigation } from '@react-navigation/native'
import { useCallback } from 'react'
import { useWindowDimensions } from 'react-native'
import { readAhead } from '../../data/queries'

const PANEL_FROM = 1280

/** The unit whose panel is open. Without `onSelect`, a unit opens on its own screen. */
export interface UnitSelection {
  selectedId?: string
  onSelect?: (unit: { id: string }) => void
}

/** Keeps the selection in the screen's address. On a smaller desk the panel would crush the units beside it. */
export function useUnitSelection(selectedId: string | undefined): UnitSelection {
  const navigation = useNavigation<{ setParams: (params: { selected: string }) => void }>()
  const onSelect = useCallback(
    ({ id }: { id: string }) => navigation.setParams({ selected: id }),
    [navigation],
  )
  return useWindowDimensions().width >= PANEL_FROM ? { selectedId, onSelect } : {}
}

/** Called as a unit is pressed, so that its answer is there by the time it is released. */
export function readUnitAhead({ id }: { id: string }): void {
  readAhead(getUnit, { params: { id } })
}
