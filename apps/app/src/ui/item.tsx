import type { ReactNode } from 'react'
import { Row, Stack } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

interface ItemProps {
  title: string
  detail?: string
  /** An icon or an avatar. */
  leading?: ReactNode
  /** A chip, an amount or buttons. It is outside what `href` and `onPress` make tappable. */
  trailing?: ReactNode
  /** A chip under the text, where the line has no room for it. */
  beneath?: ReactNode
  /** An icon that ends the tappable part. */
  mark?: ReactNode
  href?: string
  onPress?: () => void
}

/** A two-line row, for a `List` on phones or a `Divided` card. */
export function Item({ title, detail, leading, trailing, beneath, mark, href, onPress }: ItemProps) {
  const main = {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 9,
  } as const
  const content = (
    <>
      {leading}
      <Stack grow>
        <Text strong numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text size="small" color="muted" numberOfLines={2}>
            {detail}
          </Text>
        ) : null}
        {beneath && <Row style={{ paddingTop: 4 }}>{beneath}</Row>}
      </Stack>
      {mark}
    </>
  )
  return (
    <Row>
      {href || onPress ? (
        <Touchable href={href} onPress={onPress} feedback="fade" style={main}>
          {content}
        </Touchable>
      ) : (
        <Stack style={main}>{content}</Stack>
      )}
      {trailing}
    </Row>
  )
}
