import { type ConsentChannel, consentEndsOn } from '@crm/domain/privacy/consent'
import { type Consent, recordConsent, withdrawConsent } from '@crm/domain/privacy/contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { today } from '../../data/dates'
import { useRouteForm } from '../../data/forms'
import { useMe } from '../../data/me'
import { Button } from '../../ui/button'
import { DayField } from '../../ui/form/day-field'
import { FormDialog } from '../../ui/form/form'
import { TextField } from '../../ui/form/text-field'
import { Columns, Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { channelLabel, consentState } from './labels'

interface ConsentDialogProps {
  contactId: string
  channel: ConsentChannel
  /** The latest one. */
  consent: Consent | undefined
  onClose: () => void
}

export function ConsentDialog({ contactId, channel, consent, onClose }: ConsentDialogProps) {
  const params = { id: contactId }
  const defaultValues = { channel, givenOn: today(), source: '', endsOn: null }
  const form = useRouteForm(recordConsent, { params, defaultValues, onDone: onClose })
  const withdrawal = useWrite(withdrawConsent)
  const capped = consentEndsOn(defaultValues, useMe().organization.legalRules) !== null
  return (
    <FormDialog
      title={channelLabel(channel)}
      form={form}
      submit={{ label: t`Record consent` }}
      onClose={onClose}
    >
      {consent && (
        <Notice {...consentState(consent)}>
          {consent.valid && (
            <Row>
              <Button
                writes
                label={t`Withdraw consent`}
                pending={withdrawal.pending}
                onPress={() => withdrawal.run({ params, body: { channel } }, onClose)}
              />
            </Row>
          )}
        </Notice>
      )}
      <TextField
        control={form.control}
        name="source"
        label={t`How it was given`}
        placeholder={t`Form signed at the sales office`}
      />
      <Columns>
        <DayField control={form.control} name="givenOn" label={t`Given on`} max={today()} />
        <DayField
          control={form.control}
          name="endsOn"
          label={t`End, if any`}
          hint={capped ? t`It lasts one year at most.` : undefined}
        />
      </Columns>
    </FormDialog>
  )
}
