import { getDocumentFile } from '@crm/domain/documents/contract'
import type { Named } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import { useFile } from '../../data/actions'
import { Button } from '../../ui/button'
import { Card } from '../../ui/card'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'

/** The very file that is being signed. */
export function ReadDocument({ id, name }: Named) {
  const file = useFile(getDocumentFile)
  return (
    <Card style={{ paddingVertical: 6, paddingLeft: 12, paddingRight: 8 }}>
      <Item
        title={name}
        leading={<Icon glyph={FileText} color="muted" size={20} />}
        trailing={
          <Button
            label={t`Read the PDF`}
            pending={file.pending}
            onPress={() => file.open({ params: { id } })}
          />
        }
      />
    </Card>
  )
}
