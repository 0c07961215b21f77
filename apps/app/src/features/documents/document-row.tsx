import { getDocumentFile, type SaleDocument } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import FileText from 'lucide-react-native/icons/file-text'
import Paperclip from 'lucide-react-native/icons/paperclip'
import { useFile } from '../../data/actions'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useMe } from '../../data/me'
import { IconButton } from '../../ui/button'
import { Chip } from '../../ui/chip'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { audienceLabel } from './labels'

export function DocumentRow({ document }: { document: SaleDocument }) {
  const { role } = useMe()
  const file = useFile(getDocumentFile)
  const { id, name, version, kind, draft, superseded } = document
  const input = { params: { id } }
  const facts = [
    version > 1 || superseded ? t`Version ${version}` : '',
    shortDay(dayOfMoment(document.createdAt)),
    role === 'client' ? '' : audienceLabel(document.audience),
  ]
  return (
    <Item
      title={name}
      detail={facts.filter(Boolean).join(' · ')}
      leading={<Icon glyph={kind === 'upload' ? Paperclip : FileText} color="muted" size={20} />}
      onPress={() => file.open(input)}
      trailing={
        <Row gap={2}>
          {superseded ? (
            <Chip tone="grey" label={t`Replaced`} />
          ) : (
            draft && <Chip tone="amber" label={t({ message: 'Draft', context: 'contract' })} />
          )}
          <IconButton label={t`Download ${name}`} icon={Download} onPress={() => file.save(input)} />
        </Row>
      }
    />
  )
}
