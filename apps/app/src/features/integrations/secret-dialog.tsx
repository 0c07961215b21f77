import { t } from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import { Button } from '../../ui/button'
import { Dialog } from '../../ui/dialog'
import { Notice } from '../../ui/notice'
import { copy } from '../../ui/share-buttons'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'

export function SecretDialog({
  title,
  secret,
  onClose,
}: {
  title: string
  secret: string
  onClose: () => void
}) {
  const { colors, wide } = useTheme()
  const footer = (
    <>
      <Button label={t`Done`} onPress={onClose} />
      <Button kind="primary" grow={!wide} icon={Copy} label={t`Copy`} onPress={() => void copy(secret)} />
    </>
  )
  return (
    <Dialog title={title} footer={footer} onClose={onClose}>
      <Notice tone="amber" text={t`Copy this secret now. It will not be shown again.`} />
      <Text selectable style={{ backgroundColor: colors.page, borderRadius: radius.control, padding: 12 }}>
        {secret}
      </Text>
    </Dialog>
  )
}
