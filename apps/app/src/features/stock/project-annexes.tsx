import { PDF } from '@crm/domain/fields'
import {
  addAnnex,
  type Annex,
  getAnnexFile,
  type Project,
  removeAnnex,
} from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import Trash from 'lucide-react-native/icons/trash-2'
import Upload from 'lucide-react-native/icons/upload'
import { useState } from 'react'
import { showFailure, useFile, useWrite } from '../../data/actions'
import { pickAcceptedFile } from '../../data/pick-file'
import { Button, IconButton } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { Icon } from '../../ui/icon'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'

export function ProjectAnnexes({ project }: { project: Project }) {
  const editable = project.actions.includes('edit')
  const file = useFile(getAnnexFile)
  const add = useWrite(addAnnex)
  const remove = useWrite(removeAnnex)
  const [removing, setRemoving] = useState<Annex | null>(null)

  function upload() {
    pickAcceptedFile([PDF]).then(
      (picked) => picked && add.run({ params: { id: project.id }, file: picked }),
      showFailure,
    )
  }

  return (
    <Card title={t`Annexes`}>
      <Text color="muted">{t`These PDFs are appended to every contract: the technical note, the risk statement, the legal articles.`}</Text>
      <Divided>
        {project.annexes.map((annex) => (
          <Item
            key={annex.id}
            title={annex.name}
            leading={<Icon glyph={FileText} color="muted" />}
            trailing={
              editable && (
                <IconButton label={t`Remove the annex`} icon={Trash} onPress={() => setRemoving(annex)} />
              )
            }
            onPress={() => file.open({ params: { id: annex.id } })}
          />
        ))}
      </Divided>
      {editable && (
        <Row>
          <Button
            icon={Upload}
            label={t`Add an annex`}
            writes
            pending={add.pending}
            progress={add.progress}
            onPress={upload}
          />
        </Row>
      )}
      {removing && (
        <ConfirmDialog
          title={removing.name}
          text={t`Future contracts will go without this annex. Those already made keep it.`}
          confirm={{
            kind: 'danger',
            label: t`Remove the annex`,
            pending: remove.pending,
            onPress: () => remove.run({ params: { id: removing.id } }, () => setRemoving(null)),
          }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Card>
  )
}
