import { getAttachment } from '@crm/domain/documents/attachment-contract'
import FileText from 'lucide-react-native/icons/file-text'
import ImageOff from 'lucide-react-native/icons/image-off'
import { Image, StyleSheet, View } from 'react-native'
import { usePicture } from '../../data/pictures'
import { Icon } from '../../ui/icon'

/** An attachment, filling its parent. One that is no picture, or cannot be fetched, is an icon. */
export function Photo({ id, fit }: { id: string; fit: 'cover' | 'contain' }) {
  const { address, loading } = usePicture(getAttachment, { params: { id } }, {})
  if (address) return <Image source={{ uri: address }} resizeMode={fit} style={styles.fill} />
  return (
    <View style={[styles.fill, styles.centred]}>
      {!loading && <Icon glyph={address === null ? FileText : ImageOff} color="muted" size={24} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  centred: { alignItems: 'center', justifyContent: 'center' },
})
