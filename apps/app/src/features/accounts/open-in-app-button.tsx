import { t } from '@lingui/core/macro'
import { Linking } from 'react-native'
import { showFailure } from '../../data/actions'
import { APP_SCHEME, paths } from '../../data/paths'
import { chooseServer, serverAddress } from '../../platform/server-address'
import { Button } from '../../ui/button'
import { useTheme } from '../../ui/theme'

/** In a phone's browser, hands an invitation and its server to the installed app. */
export function OpenInAppButton({ code }: { code: string }) {
  if (useTheme().wide || chooseServer) return null
  const link = `${APP_SCHEME}${paths.connect.slice(1)}?${new URLSearchParams({ server: serverAddress(), code }).toString()}`
  return (
    <Button
      kind="quiet"
      label={t`Open in the app`}
      onPress={() => void Linking.openURL(link).catch(showFailure)}
    />
  )
}
