import { getAttachment } from '@crm/domain/documents/attachment-contract'
import { t } from '@lingui/core/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Download from 'lucide-react-native/icons/download'
import X from 'lucide-react-native/icons/x'
import { Modal, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFile } from '../../data/actions'
import { IconButton } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { makeStyles } from '../../ui/theme'
import { Photo } from './photo'

export function photoName(photoIds: readonly string[], id: string): string {
  const [rank, count] = [photoIds.indexOf(id) + 1, photoIds.length]
  return t`Photo ${rank} of ${count}`
}

interface PhotoViewerProps {
  photoIds: readonly string[]
  id: string
  /** Null closes it. */
  onShow: (id: string | null) => void
}

export function PhotoViewer({ photoIds, id, onShow }: PhotoViewerProps) {
  const styles = useStyles()
  const { top, bottom } = useSafeAreaInsets()
  const file = useFile(getAttachment)
  const name = photoName(photoIds, id)
  const step = (by: number) => onShow(photoIds.at((photoIds.indexOf(id) + by) % photoIds.length) ?? null)
  const close = () => onShow(null)
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={name} onRequestClose={close}>
      <View style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Row spread style={styles.header}>
          <Text heading={2}>{name}</Text>
          <Row gap={0}>
            <IconButton label={t`Download`} icon={Download} onPress={() => file.save({ params: { id } })} />
            <IconButton label={t`Close`} icon={X} onPress={close} />
          </Row>
        </Row>
        <Photo id={id} fit="contain" />
        {photoIds.length > 1 && (
          <Row gap={16} style={styles.steps}>
            <IconButton framed label={t`Back`} icon={ChevronLeft} onPress={() => step(-1)} />
            <IconButton framed label={t`Next`} icon={ChevronRight} onPress={() => step(1)} />
          </Row>
        )}
      </View>
    </Modal>
  )
}

const useStyles = makeStyles(({ colors, gutter }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  header: { padding: 8, paddingLeft: gutter },
  steps: { justifyContent: 'center', padding: 12 },
}))
