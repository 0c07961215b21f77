import { useTheme } from '../../ui/theme'

/** The unit whose panel is open. Without `onSelect`, a unit opens on its own screen. */
export interface UnitSelection {
  selectedId?: string
  onSelect?: (unit: { id: string }) => void
}

/** Only a desk has room for the panel. */
export function useUnitSelection(
  selectedId: string | undefined,
  select: (id: string) => void,
): UnitSelection {
  return useTheme().wide ? { selectedId, onSelect: ({ id }) => select(id) } : {}
}
