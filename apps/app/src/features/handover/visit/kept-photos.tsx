import { t } from '@lingui/core/macro'
import { useQuery } from '@tanstack/react-query'
import X from 'lucide-react-native/icons/x'
import { Image, View } from 'react-native'
import { photoFolderOf } from '../../../data/visits/kept'
import { addressOf } from '../../../platform/files'
import { keptFiles } from '../../../platform/kept-files'
import { IconButton } from '../../../ui/button'
import { Row } from '../../../ui/layout'
import { makeStyles, radius } from '../../../ui/theme'
import { photoName } from '../../attachments/photo-viewer'

interface KeptPhotosProps {
  saleId: string
  names: string[]
  onRemove?: (name: string) => void
}

/** Thumbnails of photos that are still only on this device. */
export function KeptPhotos({ saleId, names, onRemove }: KeptPhotosProps) {
  const styles = useStyles()
  if (names.length === 0) return null
  return (
    <Row wrap>
      {names.map((file) => {
        const name = photoName(names, file)
        return (
          <View key={file} style={{ width: onRemove ? '48%' : 80 }}>
            <KeptPhoto folder={photoFolderOf(saleId)} name={file} label={name} />
            {onRemove && (
              <View style={styles.corner}>
                <IconButton framed label={t`Remove ${name}`} icon={X} onPress={() => onRemove(file)} />
              </View>
            )}
          </View>
        )
      })}
    </Row>
  )
}

function KeptPhoto({ folder, name, label }: { folder: string; name: string; label: string }) {
  const styles = useStyles()
  const { data: uri } = useQuery({
    queryKey: ['kept', folder, name],
    async queryFn() {
      const content = await (await keptFiles.read(folder, name))?.content.arrayBuffer()
      return content ? addressOf({ name, content, contentType: 'image/jpeg' }) : null
    },
    staleTime: 'static',
  })
  return uri ? (
    <Image aria-label={label} source={{ uri }} style={styles.photo} />
  ) : (
    <View style={styles.photo} />
  )
}

const useStyles = makeStyles(({ colors }) => ({
  photo: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.control, backgroundColor: colors.page },
  corner: { position: 'absolute', top: 4, right: 4 },
}))
