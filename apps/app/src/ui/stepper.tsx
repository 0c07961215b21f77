import { t } from '@lingui/core/macro'
import Minus from 'lucide-react-native/icons/minus'
import Plus from 'lucide-react-native/icons/plus'
import { IconButton } from './button'
import { Row } from './layout'
import { Text } from './text'

interface StepperProps {
  label: string
  value: number
  max: number
  onChange: (value: number) => void
}

/** A small count, set with the thumb. */
export function Stepper({ label, value, max, onChange }: StepperProps) {
  const step = (by: number) => () => onChange(Math.max(0, Math.min(max, value + by)))
  return (
    <Row role="group" aria-label={label} gap={4} style={{ paddingVertical: 6 }}>
      <Text strong={value > 0} style={{ flex: 1 }}>
        {label}
      </Text>
      <IconButton framed label={t`${label}, one fewer`} icon={Minus} onPress={step(-1)} />
      <Text
        aria-live="polite"
        strong
        color={value > 0 ? 'text' : 'muted'}
        align="center"
        style={{ minWidth: 32 }}
      >
        {value}
      </Text>
      <IconButton framed label={t`${label}, one more`} icon={Plus} onPress={step(1)} />
    </Row>
  )
}
