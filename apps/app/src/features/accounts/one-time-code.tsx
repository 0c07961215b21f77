import { t } from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import { paths } from '../../data/paths'
import { serverAddress } from '../../platform/server-address'
import { IconButton } from '../../ui/button'
import { Row, Stack } from '../../ui/layout'
import { copy, ShareButtons } from '../../ui/share-buttons'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'

export function InvitationCode({ code }: { code: string }) {
  return <OneTimeCode code={code} path={paths.invitation(code)} label={t`Copy the invitation link`} />
}

export function ResetCode({ code }: { code: string }) {
  return <OneTimeCode code={code} path={paths.resetPassword(code)} label={t`Copy the reset link`} />
}

function OneTimeCode({ code, path, label }: { code: string; path: string; label: string }) {
  const { colors } = useTheme()
  return (
    <Stack gap={8}>
      <Row spread style={{ backgroundColor: colors.page, borderRadius: radius.control, paddingLeft: 12 }}>
        <Text selectable>{code.replace(/.{5}(?=.)/g, '$&-')}</Text>
        <IconButton label={t`Copy the code`} icon={Copy} onPress={() => void copy(code)} />
      </Row>
      <ShareButtons label={label} text={serverAddress() + path} />
    </Stack>
  )
}
