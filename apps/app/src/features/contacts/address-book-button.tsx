import { t } from '@lingui/core/macro'
import BookUser from 'lucide-react-native/icons/book-user'
import { useEffect, useState } from 'react'
import { showFailure } from '../../data/actions'
import { addressBook } from '../../platform/address-book'
import type { Permission } from '../../platform/permission'
import { IconButton } from '../../ui/button'
import { AddressBookDialog } from './address-book-dialog'

/** Hidden where there is no address book, and once its permission is refused. */
export function AddressBookButton() {
  const [permission, setPermission] = useState<Permission>('refused')
  const [open, setOpen] = useState(false)
  useEffect(() => void addressBook?.permission().then(setPermission, showFailure), [])
  if (permission === 'refused') return null

  function answered(answer: Permission) {
    setPermission(answer)
    setOpen(answer === 'granted')
  }

  return (
    <>
      <IconButton
        label={t`Import from the address book`}
        icon={BookUser}
        onPress={() => void addressBook?.ask().then(answered, showFailure)}
      />
      {open && <AddressBookDialog onClose={() => setOpen(false)} />}
    </>
  )
}
