import { getDocumentFile } from '@crm/domain/documents/contract'
import { t } from '@lingui/core/macro'
import Download from 'lucide-react-native/icons/download'
import { useFile } from '../../data/actions'
import { IconButton } from '../../ui/button'

export function SaveDocumentButton({ id, name }: { id: string; name: string }) {
  const { save } = useFile(getDocumentFile)
  return <IconButton label={t`Download ${name}`} icon={Download} onPress={() => save({ params: { id } })} />
}
