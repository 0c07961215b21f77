import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { plural } from '@lingui/core/macro'
import { useState } from 'react'
import { Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'

const MAX_LOTS_NAMED = 20

/** The units that a dialog acts on, as they were when it opened. An annex without its home is a stray. */
export function useSelectedLots(ticked: UnitSummary[]) {
  const [units] = useState(ticked)
  const all = new Set(units.map(({ id }) => id))
  const kept = units.filter(({ homeId }) => homeId === null || all.has(homeId))
  return {
    ids: kept.map(({ id }) => id),
    lots: kept.map(({ lot }) => lot),
    strays: units.length - kept.length,
  }
}

export function SelectedLots({ lots, strays, effect }: { lots: string[]; strays: number; effect: string }) {
  return (
    <>
      {lots.length > 0 && (
        <Stack gap={4}>
          <Text
            strong
          >{`${lots.slice(0, MAX_LOTS_NAMED).join(', ')}${lots.length > MAX_LOTS_NAMED ? '…' : ''}`}</Text>
          <Text color="muted">{effect}</Text>
        </Stack>
      )}
      {strays > 0 && (
        <Notice
          tone="amber"
          text={plural(strays, {
            one: '# parking or cellar is left out: it follows its home, which is not selected.',
            other: '# parkings or cellars are left out: they follow their homes, which are not selected.',
          })}
        />
      )}
    </>
  )
}
