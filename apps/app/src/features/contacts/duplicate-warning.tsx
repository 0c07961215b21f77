import { findDuplicates } from '@crm/domain/contacts/contract'
import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import { type Control, useWatch } from 'react-hook-form'
import { useRead } from '../../data/queries'
import { useSettled } from '../../data/settled'
import { Button } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import type { ContactValues } from './contact-fields'
import { howToReach } from './labels'

interface DuplicateWarningProps {
  control: Control<ContactValues>
  /** The contact that is being edited. */
  exceptId?: string
  onUse?: (contact: Named) => void
}

/** It warns and never blocks: a couple may share an address, and two people a name. */
export function DuplicateWarning({ control, exceptId, onUse }: DuplicateWarningProps) {
  const { firstName, lastName, companyName, email, phone } = useSettled(useWatch({ control }), 400)
  const body = {
    firstName,
    lastName,
    companyName: companyName ?? '',
    email: email ?? '',
    phone: phone ?? '',
    exceptId,
  }
  const { data } = useRead(
    findDuplicates,
    { body },
    { enabled: Boolean(lastName || companyName || email || phone) },
  )
  if (!data?.contacts.length) return null
  const reasons = { email: t`Same e-mail`, phone: t`Same phone`, name: t`Same name` }
  return (
    <Notice tone="amber" title={t`This contact may already exist`}>
      {data.contacts.map((contact) => (
        <Row key={contact.id}>
          <Stack grow>
            <Text color="amber">{`${contact.name} · ${reasons[contact.same]}`}</Text>
            <Text size="small" color="amber">
              {howToReach(contact)}
            </Text>
          </Stack>
          {onUse && <Button label={t`Use this one`} onPress={() => onUse(contact)} />}
        </Row>
      ))}
    </Notice>
  )
}
