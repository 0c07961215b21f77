import { PDF_OR_PICTURE } from '@crm/domain/fields'
import { t } from '@lingui/core/macro'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import Images from 'lucide-react-native/icons/images'
import Upload from 'lucide-react-native/icons/upload'
import { showFailure } from '../../data/actions'
import { pickAcceptedFile } from '../../data/pick-file'
import type { PickedFile } from '../../platform/files'
import { photos } from '../../platform/photos'
import { toast } from '../../platform/toast'
import { Button, type ButtonProps } from '../../ui/button'
import { MenuItem } from '../../ui/menu'
import { Popover } from '../../ui/popover'

type Source = () => Promise<PickedFile | 'refused' | null>

/** Gets a PDF or a picture: a file, or on a phone a photo too. */
export function PickFileButton({ onPick, ...button }: ButtonProps & { onPick: (file: PickedFile) => void }) {
  const fromFiles = () => pickAcceptedFile(PDF_OR_PICTURE)

  // iOS cannot open a picker while a sheet is closing, so the sheet closes after it.
  async function pick(source: Source, close?: () => void) {
    const file = await source().catch(showFailure)
    close?.()
    if (file === 'refused') toast.error(t`The camera is blocked in this device’s settings.`)
    else if (file) onPick(file)
  }

  const trigger = (onPress: () => void) => <Button writes icon={Upload} {...button} onPress={onPress} />
  if (!photos) return trigger(() => void pick(fromFiles))
  const sources = [
    { label: t`Take a photo`, icon: Camera, source: photos.take },
    { label: t`Choose a photo`, icon: Images, source: photos.choose },
    { label: t`Choose a file`, icon: FileText, source: fromFiles },
  ]
  return (
    <Popover title={button.label} trigger={trigger}>
      {(close) =>
        sources.map(({ source, ...item }) => (
          <MenuItem key={item.label} {...item} onPress={() => void pick(source, close)} />
        ))
      }
    </Popover>
  )
}
