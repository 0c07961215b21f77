import { editProject, type Papers, type Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { Button } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { Item } from '../../ui/item'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { askedOfChoices } from './labels'
import { PapersDialog } from './papers-dialog'

export function ProjectPapers({ project }: { project: Project }) {
  const { id, papers, version } = project
  const [editing, setEditing] = useState(false)
  const save = useWrite(editProject)
  const editable = project.actions.includes('edit')
  if (!editable && papers.length === 0) return null

  return (
    <Card title={t`Papers asked of buyers`}>
      <Text color="muted">{t`They are requested in the buyers’ portal as soon as a reservation is approved.`}</Text>
      <Divided>
        {papers.map(({ name, of }) => (
          <Item
            key={name + of}
            title={name}
            detail={askedOfChoices().find(({ value }) => value === of)?.label}
          />
        ))}
      </Divided>
      {editable && (
        <Row wrap>
          {papers.length === 0 && (
            <Button
              writes
              label={t`Use the usual list`}
              pending={save.pending}
              onPress={() => save.run({ params: { id }, body: { papers: usualPapers(), version } })}
            />
          )}
          <Button
            writes
            icon={Pencil}
            label={papers.length === 0 ? t`Write a list` : t`Edit the list`}
            onPress={() => setEditing(true)}
          />
        </Row>
      )}
      {editing && <PapersDialog project={project} onClose={() => setEditing(false)} />}
    </Card>
  )
}

function usualPapers(): Papers {
  return [
    { name: t`Proof of identity`, of: 'eachBuyer' },
    { name: t`Proof of address`, of: 'sale' },
    { name: t`Latest tax notice`, of: 'sale' },
    { name: t`Bank’s financing plan`, of: 'loan' },
  ]
}
