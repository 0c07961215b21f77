import type { Prospect } from '@crm/domain/prospects/contract'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { type ReactNode, useState } from 'react'
import { useOffline } from '../../platform/connectivity'
import { type Glyph, Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { useProspect } from './use-prospect'

interface ProspectRowProps {
  contactId: string
  icon: Glyph
  title: string
  detail: (prospect: Prospect) => string
  dialog: (prospect: Prospect, close: () => void) => ReactNode
}

/** A line that opens its dialog. It holds its place while it loads, and an open dialog outlives the network. */
export function ProspectRow({ contactId, icon, title, detail, dialog }: ProspectRowProps) {
  const { data: prospect, failure, retry } = useProspect(contactId)
  const [open, setOpen] = useState(false)
  const offline = useOffline()
  return (
    <>
      {!offline && (
        <Item
          title={title}
          detail={prospect ? detail(prospect) : (failure ?? '…')}
          leading={<Icon glyph={icon} color="muted" size={20} />}
          mark={<Icon glyph={ChevronRight} color="muted" />}
          onPress={!prospect && failure ? retry : () => setOpen(true)}
        />
      )}
      {open && prospect && dialog(prospect, () => setOpen(false))}
    </>
  )
}
