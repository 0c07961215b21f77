import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import UserCheck from 'lucide-react-native/icons/user-check'
import { useState } from 'react'
import { useMe } from '../../data/me'
import { Button } from '../../ui/button'
import { RegisterClientDialog } from './register-client-dialog'

/** For partners. With no `contact`, it is its screen's main button. */
export function RegisterClientButton({ contact }: { contact?: Named }) {
  const [open, setOpen] = useState(false)
  if (useMe().role !== 'partner') return null
  return (
    <>
      <Button
        writes
        kind={contact ? 'secondary' : 'primary'}
        grow={!contact}
        icon={UserCheck}
        label={contact ? t`Register on a project` : t`Register a client`}
        onPress={() => setOpen(true)}
      />
      {open && <RegisterClientDialog contact={contact} onClose={() => setOpen(false)} />}
    </>
  )
}
