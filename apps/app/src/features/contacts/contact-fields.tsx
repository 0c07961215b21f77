import { type contactFields, maritalStatuses } from '@crm/domain/contacts/contract'
import { t } from '@lingui/core/macro'
import type { Control } from 'react-hook-form'
import type { z } from 'zod'
import { today } from '../../data/dates'
import { DayField } from '../../ui/form/day-field'
import { NumberField } from '../../ui/form/number-field'
import { SelectField } from '../../ui/form/select-field'
import { TextField } from '../../ui/form/text-field'
import { Columns } from '../../ui/layout'
import { languageChoices } from '../accounts/labels'
import { maritalStatusLabel } from './labels'

export type ContactValues = z.input<typeof contactFields> & { notes?: string | null; version?: number }

interface FieldsProps {
  control: Control<ContactValues>
  company: boolean
}

export function MainFields({ control, company, emailLocked }: FieldsProps & { emailLocked: boolean }) {
  return (
    <>
      {company ? (
        <>
          <TextField control={control} name="companyName" kind="name" label={t`Company name`} autoFocus />
          <Columns always>
            <TextField control={control} name="siren" kind="code" label={t`SIREN`} />
            <TextField control={control} name="signatory" kind="name" label={t`Signatory`} />
          </Columns>
        </>
      ) : (
        <Columns always>
          <TextField control={control} name="firstName" kind="name" label={t`First name`} autoFocus />
          <TextField control={control} name="lastName" kind="name" label={t`Last name`} />
        </Columns>
      )}
      <Columns>
        <TextField
          control={control}
          name="email"
          kind="email"
          label={t`E-mail`}
          readOnly={emailLocked}
          hint={emailLocked ? t`Only the team changes a buyer’s e-mail.` : undefined}
        />
        <TextField control={control} name="phone" alsoChecks="email" kind="phone" label={t`Phone`} />
      </Columns>
      <Columns always>
        <TextField control={control} name="postcode" kind="code" label={t`Postcode`} />
        <NumberField control={control} name="budget" kind="money" label={t`Budget`} />
      </Columns>
    </>
  )
}

/** What a contract prints when it is known. */
export function CivilFields({ control, company }: FieldsProps) {
  const notGiven = { value: null, label: t`Not given` }
  return (
    <>
      <Columns>
        <TextField control={control} name="address" label={t`Address`} />
        <TextField control={control} name="city" kind="name" label={t`City`} />
      </Columns>
      {!company && (
        <>
          <Columns>
            <DayField control={control} name="birthDate" label={t`Birth date`} max={today()} />
            <TextField control={control} name="birthPlace" kind="name" label={t`Birth place`} />
          </Columns>
          <SelectField
            control={control}
            name="maritalStatus"
            label={t`Marital status`}
            choices={[
              notGiven,
              ...maritalStatuses.map((value) => ({ value, label: maritalStatusLabel(value) })),
            ]}
          />
        </>
      )}
      <Columns>
        <SelectField
          control={control}
          name="language"
          label={t`Language of documents`}
          choices={[notGiven, ...languageChoices]}
        />
        <TextField control={control} name="source" label={t`Source`} />
      </Columns>
    </>
  )
}
