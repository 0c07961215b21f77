import { SUMMED_COLUMN } from '@crm/domain/spreadsheets/columns'
import type { ImportResult } from '@crm/domain/spreadsheets/contract'
import { t } from '@lingui/core/macro'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { currentFormats } from '../../platform/language'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { useInputStyles } from '../../ui/form/input-styles'
import { Grid } from '../../ui/grid'
import { Icon } from '../../ui/icon'
import { Row, Stack } from '../../ui/layout'
import { MenuItem } from '../../ui/menu'
import { Popover } from '../../ui/popover'
import { Text } from '../../ui/text'
import { useTheme } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import type { ImportColumn, ImportKind } from './kinds'
import { needsMatching } from './outcome'
import type { Answers } from './use-import'

type Match = ImportColumn | '-'

interface MatchingProps {
  kind: ImportKind
  result: ImportResult
  answers: Answers
  onAnswer: (answers: Answers) => void
}

/** What each of the file's columns was taken for. It stays shut unless a needed one is missing. */
export function ColumnMatching({ kind, result, answers, onAnswer }: MatchingProps) {
  const [opened, setOpened] = useState<boolean>()
  const open = opened ?? needsMatching(result)
  const columns = result.columns.map(({ heading, sample, field }, index) => {
    const number = index + 1
    const match = answers.columns?.[index] ?? ((field ?? '-') as Match)
    return { number, sample, match, heading: heading || t`No heading` }
  })
  const unmatched = columns.filter(({ match }) => match === '-').map(({ heading }) => heading)
  const [matched, total] = [columns.length - unmatched.length, columns.length]
  const headings = currentFormats().list(unmatched)

  // A field is read from one column, so giving it to this one takes it from any other.
  function choose(chosen: number, field: Match) {
    setOpened(true)
    onAnswer({
      columns: columns.map(({ number, match }) =>
        number === chosen ? field : match === field && field !== SUMMED_COLUMN ? '-' : match,
      ),
    })
  }

  return (
    <Card gap={12} style={{ paddingTop: 8, paddingBottom: open ? 16 : 8 }}>
      <Row>
        <Stack grow>
          <Row align="baseline" wrap style={{ rowGap: 0 }}>
            <Text heading={2}>{t`Columns`}</Text>
            <Text color="muted">{t`${matched} of ${total} matched`}</Text>
          </Row>
          {unmatched.length > 0 && !open && (
            <Text color="amber" numberOfLines={3}>{t`Not imported: ${headings}`}</Text>
          )}
        </Stack>
        <Button
          kind="quiet"
          label={open ? t`Hide` : t`Adjust`}
          aria-expanded={open}
          onPress={() => setOpened(!open)}
        />
      </Row>
      {open && (
        <Grid gap={12} minWidth={240}>
          {columns.map(({ number, ...column }) => (
            <ColumnChoice key={number} kind={kind} {...column} onChoose={(field) => choose(number, field)} />
          ))}
        </Grid>
      )}
    </Card>
  )
}

interface ChoiceProps {
  kind: ImportKind
  heading: string
  sample: string
  match: Match
  onChoose: (field: Match) => void
}

function ColumnChoice({ kind, heading, sample, match, onChoose }: ChoiceProps) {
  const { wide } = useTheme()
  const styles = useInputStyles()
  const labelOf = (field: Match) => (field === '-' ? t`Not imported` : kind.label(field))
  const trigger = (open: () => void, isOpen: boolean) => (
    <Touchable
      aria-label={`${heading}, ${labelOf(match)}`}
      aria-expanded={isOpen}
      onPress={open}
      style={styles.frame}
    >
      <Text color={match === '-' ? 'amber' : 'text'} numberOfLines={2} style={{ flex: 1 }}>
        {labelOf(match)}
      </Text>
      <Icon glyph={ChevronDown} color="muted" size={16} />
    </Touchable>
  )
  const Box = wide ? Stack : Row
  return (
    <Box gap={6}>
      <Stack grow={!wide}>
        <Text strong numberOfLines={wide ? 1 : 2}>
          {heading}
        </Text>
        <Text size="small" color="muted" numberOfLines={1}>
          {sample || '—'}
        </Text>
      </Stack>
      <Stack grow={!wide}>
        <Popover title={heading} trigger={trigger}>
          {(close) =>
            (['-', ...kind.columns] as const).map((field) => (
              <MenuItem
                key={field}
                role="radio"
                label={labelOf(field)}
                checked={field === match}
                onPress={() => {
                  close()
                  onChoose(field)
                }}
              />
            ))
          }
        </Popover>
      </Stack>
    </Box>
  )
}
