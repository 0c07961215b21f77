import { listProjects } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import { useList } from '../../data/queries'
import { IconButton } from '../../ui/button'
import { Card, Divided } from '../../ui/card'
import { FirstFew } from '../../ui/first-few'
import { Item } from '../../ui/item'
import { copy } from '../../ui/share-buttons'

/** A website names a project by its id. */
export function ProjectIds() {
  const projects = useList(listProjects, {}, { whole: true }).items
  if (!projects?.length) return null
  return (
    <Card title={t`Project ids for your website`}>
      <FirstFew items={projects} count={5}>
        {(first) => (
          <Divided>
            {first.map(({ id, name }) => (
              <Item
                key={id}
                title={name}
                detail={id}
                trailing={
                  <IconButton icon={Copy} label={[t`Copy`, name].join(', ')} onPress={() => void copy(id)} />
                }
              />
            ))}
          </Divided>
        )}
      </FirstFew>
    </Card>
  )
}
