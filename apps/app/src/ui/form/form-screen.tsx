import type { ReactNode } from 'react'
import { Button } from '../button'
import { Row } from '../layout'
import { Notice } from '../notice'
import { Screen } from '../screen'
import { useTheme } from '../theme'
import { type FormState, LeaveGuard, SubmitContext } from './form'

interface FormScreenProps {
  title: string
  back?: { label: string; href: string }
  form: FormState
  submitLabel: string
  /** A second way to save, beside the main button. */
  otherButton?: ReactNode
  actions?: ReactNode
  children: ReactNode
}

/** A form that fills a screen. Its failure stays in view however far the fields have scrolled. */
export function FormScreen({ form, submitLabel, otherButton, children, ...header }: FormScreenProps) {
  const { wide } = useTheme()
  const buttons = (
    <Row grow={!wide}>
      {otherButton}
      <Button
        kind="primary"
        grow={!wide}
        label={submitLabel}
        writes
        pending={form.pending}
        progress={form.progress}
        onPress={form.submit}
      />
    </Row>
  )
  const banner = form.failure !== null && <Notice tone="red" text={form.failure} />
  return (
    <Screen narrow {...header} buttons={buttons} banner={banner}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      <LeaveGuard unsaved={form.unsaved} />
    </Screen>
  )
}
