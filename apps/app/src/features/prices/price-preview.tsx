import { sum } from '@crm/domain/money'
import type { UnitSummary } from '@crm/domain/stock/unit-contract'
import { isAnnex } from '@crm/domain/stock/units'
import { plural, t } from '@lingui/core/macro'
import { currentFormats } from '../../platform/language'
import { Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles, radius } from '../../ui/theme'
import { perM2Label, typeAndSurface, unitPriceLabel } from '../stock/labels'
import { differenceLabel } from './labels'

interface Line {
  unit: UnitSummary
  price: number
}

interface Figures {
  amount: string
  under: string
  wrong?: boolean
}

const isWrong = ({ unit, price }: Line) => unit.price > 0 && price <= 0

/** Old beside new, for the whole selection and then for each unit, those left with no price first. */
export function PricePreview({ lines }: { lines: Line[] }) {
  const styles = useStyles()
  const before = totals(lines.map(({ unit }) => ({ unit, price: unit.price })))
  const after = totals(lines)
  const count = lines.length
  return (
    <Stack gap={8}>
      <Row wrap spread aria-live="polite" style={styles.revenue}>
        <Text>{t`Change in revenue`}</Text>
        <Text size="large">{differenceLabel(before.total, after.total)}</Text>
      </Row>
      <Stack>
        <Row style={styles.head}>
          <Stack grow />
          {[t`Now`, t`New price`].map((title) => (
            <Text key={title} size="small" strong color="muted" align="right" style={styles.figures}>
              {title}
            </Text>
          ))}
        </Row>
        {count > 1 && (
          <Stack style={styles.total}>
            <Comparison
              title={t`Total`}
              detail={plural(count, { one: '# unit', other: '# units' })}
              before={before}
              after={after}
            />
          </Stack>
        )}
        <FirstFew items={[...lines.filter(isWrong), ...lines.filter((line) => !isWrong(line))]} count={20}>
          {(shown) => (
            <Divided>
              {shown.map(({ unit, price }) => (
                <Comparison
                  key={unit.id}
                  title={unit.lot}
                  detail={typeAndSurface(unit)}
                  before={figuresOf({ unit, price: unit.price })}
                  after={figuresOf({ unit, price })}
                />
              ))}
            </Divided>
          )}
        </FirstFew>
      </Stack>
    </Stack>
  )
}

function Comparison({
  title,
  detail,
  before,
  after,
}: {
  title: string
  detail: string
  before: Figures
  after: Figures
}) {
  const styles = useStyles()
  const column = ({ amount, under, wrong }: Figures, changed: boolean) => (
    <Stack style={styles.figures}>
      <Text align="right" strong={changed} color={wrong ? 'red' : changed ? 'text' : 'muted'}>
        {amount}
      </Text>
      <Text align="right" size="small" color={wrong ? 'red' : 'muted'}>
        {under}
      </Text>
    </Stack>
  )
  return (
    <Row role="group" aria-label={title} align="flex-start" style={styles.line}>
      <Stack grow>
        <Text strong>{title}</Text>
        <Text size="small" color="muted">
          {detail}
        </Text>
      </Stack>
      {column(before, false)}
      {column(after, after.amount !== before.amount)}
    </Row>
  )
}

function figuresOf(line: Line): Figures {
  const unit = { ...line.unit, price: line.price }
  const wrong = isWrong(line)
  return { amount: unitPriceLabel(unit), under: wrong ? t`Too low` : perM2Label(unit), wrong }
}

/** The average per m² is that of the homes. */
function totals(lines: Line[]) {
  const total = sum(lines.map(({ price }) => price))
  const homes = lines.filter(({ unit }) => !isAnnex(unit.type))
  const average = {
    price: sum(homes.map(({ price }) => price)),
    surfaceM2: sum(homes.map(({ unit }) => unit.surfaceM2)),
  }
  return { total, amount: currentFormats().money(total), under: perM2Label(average) }
}

const useStyles = makeStyles(({ colors, wide }) => ({
  revenue: { padding: 12, rowGap: 0, backgroundColor: colors.tint, borderRadius: radius.control },
  head: { paddingTop: 4 },
  total: { borderBottomWidth: 1, borderColor: colors.control },
  line: { paddingVertical: 6 },
  figures: { width: wide ? 130 : 112 },
}))
