import { t } from '@lingui/core/macro'
import { setStringAsync } from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import ShareIcon from 'lucide-react-native/icons/share-2'
import { Platform, Share } from 'react-native'
import { paths } from '../../data/paths'
import { serverAddress } from '../../platform/server-address'
import { toast } from '../../platform/toast'
import { Button, IconButton } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'

export function InvitationCode({ code }: { code: string }) {
  const { colors } = useTheme()
  const link = serverAddress + paths.invitation(code)
  return (
    <Stack gap={8}>
      <Row spread style={{ backgroundColor: colors.page, borderRadius: radius.control, paddingLeft: 12 }}>
        <Text selectable>{code.replace(/.{5}(?=.)/g, '$&-')}</Text>
        <IconButton label={t`Copy the code`} icon={Copy} onPress={() => void copy(code)} />
      </Row>
      <Row>
        <Button grow icon={Link} label={t`Copy the invitation link`} onPress={() => void copy(link)} />
        {Platform.OS !== 'web' && (
          <IconButton
            framed
            label={t`Share`}
            icon={ShareIcon}
            onPress={() => void Share.share({ message: link })}
          />
        )}
      </Row>
    </Stack>
  )
}

async function copy(text: string): Promise<void> {
  if (await setStringAsync(text)) toast.success(t`Copied`)
  else toast.error(t`Copying is not allowed here. Select the code instead.`)
}
