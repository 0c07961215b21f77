import { t } from '@lingui/core/macro'
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native'
import { createContext, type ReactNode, useState } from 'react'
import { useAskBeforeClosing } from '../../platform/closing'
import { useOffline } from '../../platform/connectivity'
import { Button, type ButtonProps } from '../button'
import { ConfirmDialog, Dialog } from '../dialog'
import { Stack } from '../layout'
import { Notice } from '../notice'
import { useTheme } from '../theme'

/** The part of `useRouteForm` that these components need. */
export interface FormState {
  submit: () => void
  pending: boolean
  progress?: number
  unsaved: boolean
  failure: string | null
}

/** Lets Enter in any field submit its form. */
export const SubmitContext = createContext<(() => void) | undefined>(undefined)

export function Form({
  form,
  children,
}: {
  form: Pick<FormState, 'submit' | 'failure'>
  children: ReactNode
}) {
  return (
    <SubmitContext value={form.submit}>
      <Stack gap={16}>
        {form.failure !== null && <Notice tone="red" text={form.failure} />}
        {children}
      </Stack>
    </SubmitContext>
  )
}

interface FormDialogProps {
  title: string
  form: FormState
  submit: Pick<ButtonProps, 'label' | 'kind' | 'disabled'>
  onClose: () => void
  children: ReactNode
}

/** A form in a dialog, which asks before it throws away what was typed. */
export function FormDialog({ title, form, submit, onClose, children }: FormDialogProps) {
  const { wide } = useTheme()
  const [asking, setAsking] = useState(false)
  useAskBeforeClosing(form.unsaved)
  const offline = useOffline()
  const footer = (
    <>
      {(offline || form.failure !== null) && (
        <Stack style={{ width: '100%' }}>
          {offline ? (
            <Notice tone="amber" text={t`Offline — changes paused`} />
          ) : (
            <Notice tone="red" text={form.failure ?? undefined} />
          )}
        </Stack>
      )}
      <Button
        kind="primary"
        writes
        grow={!wide}
        {...submit}
        pending={form.pending}
        progress={form.progress}
        onPress={form.submit}
      />
    </>
  )
  return (
    <Dialog title={title} footer={footer} onClose={() => (form.unsaved ? setAsking(true) : onClose())}>
      <SubmitContext value={form.submit}>{children}</SubmitContext>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Dialog>
  )
}

/** Asks before a screen with an unsaved form is left. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction | null>(null)
  useAskBeforeClosing(unsaved)
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action))
  return (
    leaving && (
      <DiscardDialog onDiscard={() => navigation.dispatch(leaving)} onKeep={() => setLeaving(null)} />
    )
  )
}

function DiscardDialog({ onDiscard, onKeep }: { onDiscard: () => void; onKeep: () => void }) {
  return (
    <ConfirmDialog
      title={t`Discard your changes?`}
      text={t`What you entered has not been saved.`}
      cancelLabel={t`Keep editing`}
      confirm={{ label: t`Discard`, kind: 'danger', onPress: onDiscard }}
      onClose={onKeep}
    />
  )
}
