import { filterUnits } from '@crm/domain/offline/find'
import { MAX_UNITS_AT_ONCE } from '@crm/domain/stock/price-contract'
import { plural, t } from '@lingui/core/macro'
import { useIsFocused } from '@react-navigation/native'
import X from 'lucide-react-native/icons/x'
import { observer } from 'mobx-react-lite'
import { useMemo } from 'react'
import { useShortcut } from '../../platform/keyboard'
import { currentFormats } from '../../platform/language'
import { Button, IconButton } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, useTheme } from '../../ui/theme'
import { AllotButtons } from '../partners/allot-buttons'
import type { UnitSearch } from '../stock/unit-search'
import { useEveryUnit } from '../stock/use-every-unit'
import { BatchButtons } from './batch-buttons'
import { isUnheld, type UnitBatch } from './unit-batch'

interface BatchBarProps {
  projectId: string
  search: UnitSearch
  batch: UnitBatch
}

/** Under the units while they are being ticked: how many are, and what can be done with them. */
export const BatchBar = observer(function BatchBar({ projectId, search: { query }, batch }: BatchBarProps) {
  const { wide } = useTheme()
  const styles = useStyles()
  const { ids } = batch
  const { data: units, failure, retry } = useEveryUnit(projectId)
  const found = useMemo(() => filterUnits(units ?? [], query), [units, query])
  const offered = found.filter(isUnheld)
  const ticked = (units ?? []).filter((unit) => ids?.has(unit.id) && isUnheld(unit))
  const focused = useIsFocused()
  useShortcut(({ key }) => focused && key === 'Escape', batch.end)

  const count = ticked.length
  const inView = offered.filter(({ id }) => ids?.has(id)).length
  const all = currentFormats().number(offered.length)
  const remark = failure ?? remarks({ count, held: found.length - offered.length, hidden: count - inView })
  const selectAll =
    count > 0 && inView === offered.length
      ? { label: t`Select none`, onPress: () => batch.tick(ticked, false) }
      : {
          label: t`Select all (${all})`,
          disabled: offered.length === 0,
          pending: !units,
          onPress: () => batch.tick(offered, true),
        }
  const allots = batch.purpose === 'allotment'
  const chosen = { units: count > MAX_UNITS_AT_ONCE ? [] : ticked, onDone: batch.end }
  const buttons = allots ? <AllotButtons {...chosen} projectId={projectId} /> : <BatchButtons {...chosen} />

  return (
    <Stack role="region" aria-label={allots ? t`Allot units` : t`Manage prices`} gap={4} style={styles.bar}>
      <Row wrap={wide} gap={wide ? 8 : 0} style={styles.top}>
        <IconButton label={t`Stop selecting`} icon={X} onPress={batch.end} />
        <Stack grow aria-live="polite" style={styles.words}>
          <Text strong>
            {count === 0
              ? t`Select units`
              : plural(count, { one: '# unit selected', other: '# units selected' })}
          </Text>
          {remark !== '' && (
            <Text size="small" color={failure ? 'red' : 'muted'}>
              {remark}
            </Text>
          )}
        </Stack>
        <Button kind="quiet" {...(failure ? { label: t`Try again`, onPress: retry } : selectAll)} />
        {wide && buttons}
      </Row>
      {!wide && buttons}
    </Stack>
  )
})

function remarks({ count, held, hidden }: Record<'count' | 'held' | 'hidden', number>): string {
  const limit = currentFormats().number(MAX_UNITS_AT_ONCE)
  if (count > MAX_UNITS_AT_ONCE) return t`Select at most ${limit} at once.`
  return [
    hidden > 0 &&
      plural(hidden, { one: '# is hidden by the filters.', other: '# are hidden by the filters.' }),
    held > 0 &&
      plural(held, {
        one: '# with an option or a sale is left out.',
        other: '# with an option or a sale are left out.',
      }),
  ]
    .filter(Boolean)
    .join(' ')
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  bar: {
    marginHorizontal: -gutter,
    marginTop: -12,
    paddingHorizontal: gutter,
    paddingTop: wide ? 12 : 6,
    paddingBottom: 12,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  top: { marginLeft: wide ? 0 : -12, minHeight: 40 },
  words: { minWidth: wide ? 200 : 0 },
}))
