import { t } from '@lingui/core/macro'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { View } from 'react-native'
import { IconButton } from '../../ui/button'
import { Row } from '../../ui/layout'
import { makeStyles, radius } from '../../ui/theme'
import { Touchable } from '../../ui/touchable'
import { Photo } from './photo'
import { photoName, PhotoViewer } from './photo-viewer'

interface PhotoStripProps {
  photoIds: readonly string[]
  /** For pictures that are there to be looked at, more than as evidence. */
  large?: boolean
  onRemove?: (id: string) => void
}

/** Thumbnails of attachments, each of which opens full screen. */
export function PhotoStrip({ photoIds, large, onRemove }: PhotoStripProps) {
  const styles = useStyles()
  const [shown, show] = useState<string | null>(null)
  if (photoIds.length === 0) return null
  return (
    <Row wrap>
      {photoIds.map((id) => {
        const name = photoName(photoIds, id)
        return (
          <View
            key={id}
            style={[
              large || onRemove ? styles.large : styles.small,
              large && photoIds.length === 1 && styles.alone,
            ]}
          >
            <Touchable aria-label={name} feedback="fade" style={styles.frame} onPress={() => show(id)}>
              <Photo id={id} fit="cover" />
            </Touchable>
            {onRemove && (
              <View style={styles.corner}>
                <IconButton framed label={t`Remove ${name}`} icon={X} onPress={() => onRemove(id)} />
              </View>
            )}
          </View>
        )
      })}
      {shown !== null && <PhotoViewer photoIds={photoIds} id={shown} onShow={show} />}
    </Row>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  small: { width: 80 },
  large: { width: '48%', maxWidth: 232 },
  alone: { width: '100%', maxWidth: 360 },
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  corner: { position: 'absolute', top: 4, right: 4 },
}))
