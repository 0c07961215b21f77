import { filterUnits } from '@crm/domain/offline/find'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { Stack } from '../../ui/layout'
import { MenuItem } from '../../ui/menu'
import { SearchBox } from '../../ui/search-box'
import { Text } from '../../ui/text'

const SEARCH_FROM = 8
const MAX_SHOWN = 40

interface UnitChoicesProps {
  units: UnitSummary[]
  label: (unit: UnitSummary) => string
  onChoose: (unit: UnitSummary) => void
}

/** A menu's entries for choosing one unit, with a search when they are many. */
export function UnitChoices({ units, label, onChoose }: UnitChoicesProps) {
  const [q, setQ] = useState('')
  const found = filterUnits(units, { q })
  return (
    <Stack gap={4}>
      {units.length >= SEARCH_FROM && <SearchBox label={t`Lot number`} value={q} onChange={setQ} />}
      <Stack>
        {found.slice(0, MAX_SHOWN).map((unit) => (
          <MenuItem key={unit.id} label={label(unit)} onPress={() => onChoose(unit)} />
        ))}
      </Stack>
      {(found.length === 0 || found.length > MAX_SHOWN) && (
        <Text size="small" color="muted" style={{ padding: 10 }}>
          {found.length === 0 ? t`No match` : t`Type a lot number to find the others.`}
        </Text>
      )}
    </Stack>
  )
}
