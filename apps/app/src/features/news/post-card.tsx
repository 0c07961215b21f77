import { isTeam } from '@crm/domain/accounts/roles'
import { type Post, removePost } from '@crm/domain/news/contract'
import { t } from '@lingui/core/macro'
import Trash from 'lucide-react-native/icons/trash-2'
import { useState } from 'react'
import { useWrite } from '../../data/actions'
import { dayOfMoment } from '../../data/dates'
import { useMe } from '../../data/me'
import { currentFormats } from '../../platform/language'
import { IconButton } from '../../ui/button'
import { Card } from '../../ui/card'
import { ConfirmDialog } from '../../ui/dialog'
import { Row, Stack } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { PhotoStrip } from '../attachments/photo-strip'

export function PostCard({ post }: { post: Post }) {
  const { fromQuarter, toQuarter } = post
  const removable = isTeam(useMe()) && toQuarter === null
  return (
    <Card role="article">
      <Row>
        <Stack grow>
          <Text heading={3}>{currentFormats().longDay(dayOfMoment(post.at))}</Text>
          <Text size="small" color="muted">
            {post.byName}
          </Text>
        </Stack>
        {removable && <RemoveButton id={post.id} />}
      </Row>
      {fromQuarter !== null && toQuarter !== null && (
        <Notice tone="amber" title={moveText(fromQuarter, toQuarter)} />
      )}
      <Text selectable>{post.text}</Text>
      <PhotoStrip large photoIds={post.photoIds} />
    </Card>
  )
}

function moveText(fromQuarter: string, toQuarter: string): string {
  const format = currentFormats()
  const [from, to] = [format.quarter(fromQuarter), format.quarter(toQuarter)]
  return t`Delivery moved from ${from} to ${to}`
}

function RemoveButton({ id }: { id: string }) {
  const [asking, setAsking] = useState(false)
  const { run, pending } = useWrite(removePost)
  const label = t`Remove the post`
  const close = () => setAsking(false)
  return (
    <>
      <IconButton label={label} icon={Trash} onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          title={label}
          text={t`It leaves the buyers’ portal. The e-mails already sent cannot be taken back.`}
          confirm={{
            kind: 'danger',
            writes: true,
            label,
            pending,
            onPress: () => run({ params: { id } }, close),
          }}
          onClose={close}
        />
      )}
    </>
  )
}
