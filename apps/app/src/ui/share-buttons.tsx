import { t } from '@lingui/core/macro'
import { setStringAsync } from 'expo-clipboard'
import Link from 'lucide-react-native/icons/link'
import ShareIcon from 'lucide-react-native/icons/share-2'
import { Platform, Share } from 'react-native'
import { toast } from '../platform/toast'
import { Button, IconButton } from './button'
import { Row } from './layout'

/** Copies a text, and on a phone also hands it to another app. */
export function ShareButtons({ label, text }: { label: string; text: string }) {
  return (
    <Row>
      <Button grow icon={Link} label={label} onPress={() => void copy(text)} />
      {Platform.OS !== 'web' && (
        <IconButton
          framed
          label={t`Share`}
          icon={ShareIcon}
          onPress={() => void Share.share({ message: text })}
        />
      )}
    </Row>
  )
}

export async function copy(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(t`Copied`)
  else toast.error(t`Copying is not allowed here. Select the text instead.`)
}
