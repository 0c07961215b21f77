import { useWindowDimensions } from 'react-native'

const PANEL_FROM = 1280

/** The unit whose panel is open. Without `onSelect`, a unit opens on its own screen. */
export interface UnitSelection {
  selectedId?: string
  onSelect?: (unit: { id: string }) => void
}

/** On a smaller desk or a tablet, the panel would crush the units beside it. */
export function useUnitSelection(
  selectedId: string | undefined,
  select: (id: string) => void,
): UnitSelection {
  return useWindowDimensions().width >= PANEL_FROM ? { selectedId, onSelect: ({ id }) => select(id) } : {}
}
