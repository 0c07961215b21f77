import { getHealth } from '@crm/domain/organization/health'
import { t } from '@lingui/core/macro'
import { useState } from 'react'
import { paths } from '../data/paths'
import { session } from '../data/session'
import { send } from '../data/transport'
import { parseServerLink } from '../features/accounts/server-link'
import { useGoHome } from '../features/accounts/use-go-home'
import { WelcomeFrame } from '../features/accounts/welcome-frame'
import { useLanguage } from '../platform/language'
import { chooseServer, serverAddress } from '../platform/server-address'
import { Button } from '../ui/button'
import { Form } from '../ui/form/form'
import { Input } from '../ui/form/input'
import { useFollowLink } from '../ui/links'
import type { ScreenProps } from './params'

/** A link only fills the field in: passwords go to this server, so its user confirms it. */
export default function ConnectScreen({ route: { params } }: ScreenProps<'Connect'>) {
  useLanguage()
  const [edited, setEdited] = useState<string>()
  const typed = edited ?? params?.server ?? serverAddress()
  const [error, setError] = useState<string>()
  const [pending, setPending] = useState(false)
  const follow = useFollowLink()
  const goHome = useGoHome()

  async function connect() {
    const link = parseServerLink(typed)
    if (!link) return setError(t`Enter an address like crm.example.com, or paste your invitation link.`)
    const { server, resets, code = edited === undefined ? params?.code : undefined } = link
    if (server !== serverAddress()) {
      if (session.user) return setError(t`Sign out before you change server.`)
      const health = await send(getHealth, {}, { server, timeoutMs: 10_000 }).catch(() => undefined)
      if (health?.status !== 'ok') return setError(t`No New Home Sales server answers at ${server}.`)
      // The credential of one server must never be shown to another.
      await session.close()
      chooseServer?.(server)
      await session.start()
    }
    if (code) follow(resets ? paths.resetPassword(code) : paths.invitation(code))
    else if (session.user) goHome()
    else follow(paths.signIn)
  }

  function submit() {
    setPending(true)
    void connect().finally(() => setPending(false))
  }

  return (
    <WelcomeFrame
      title={t`Your company’s server`}
      subtitle={t`Each developer runs its own. Ask them for its address.`}
    >
      <Form form={{ submit, failure: null }}>
        <Input
          label={t`Address or invitation link`}
          placeholder="crm.example.com"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          value={typed}
          error={error}
          onChangeText={setEdited}
        />
        <Button kind="primary" label={t`Continue`} pending={pending} onPress={submit} />
      </Form>
    </WelcomeFrame>
  )
}
