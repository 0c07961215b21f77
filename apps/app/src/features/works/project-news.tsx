import type { Project } from '@crm/domain/stock/project-contract'
import { t } from '@lingui/core/macro'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { NewsFeed } from '../news/news-feed'
import { PostDialog } from '../news/post-dialog'
import { Column } from './column'

export function ProjectNews({ project }: { project: Project }) {
  const [writing, setWriting] = useState(false)
  return (
    <Column action={{ label: t`Write a post`, icon: Pencil, onPress: () => setWriting(true) }}>
      <NewsFeed
        projectId={project.id}
        empty={{
          text: t`Show buyers how their home is coming along. Moves of the delivery are logged here too.`,
        }}
      />
      {writing && <PostDialog projectId={project.id} onClose={() => setWriting(false)} />}
    </Column>
  )
}
