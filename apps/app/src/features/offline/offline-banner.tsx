import { t } from '@lingui/core/macro'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { observer } from 'mobx-react-lite'
import { type ReactNode, useEffect } from 'react'
import { View } from 'react-native'
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context'
import { dayAndTime, dayOfMoment, time, today } from '../../data/dates'
import { loadSnapshots, snapshotsAsOf } from '../../data/offline/snapshots'
import { session } from '../../data/session'
import { useOffline } from '../../platform/connectivity'
import { Icon } from '../../ui/icon'
import { Row } from '../../ui/layout'
import { Text } from '../../ui/text'
import { radius, useTheme } from '../../ui/theme'

/** Puts the banner above every screen. It then takes the status bar's room in their place. */
export const UnderOfflineBanner = observer(function UnderOfflineBanner({
  children,
}: {
  children: ReactNode
}) {
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const userId = session.user?.id
  const shown = useOffline() && userId !== undefined
  useEffect(() => {
    if (shown) void loadSnapshots(userId)
  }, [shown, userId])
  const asOf = snapshotsAsOf.get()
  const moment = asOf && (dayOfMoment(asOf) === today() ? time(asOf) : dayAndTime(asOf))
  return (
    <View style={{ flex: 1, backgroundColor: colors.page }}>
      {shown && (
        <Row
          role="status"
          style={{
            margin: 8,
            marginTop: insets.top + 8,
            marginBottom: 0,
            paddingVertical: 6,
            paddingHorizontal: 12,
            borderRadius: radius.control,
            backgroundColor: colors.tones.amber.tint,
          }}
        >
          <Icon glyph={WifiOff} color="amber" size={16} />
          <Text size="small" strong color="amber" style={{ flex: 1 }}>{t`Offline — changes paused`}</Text>
          {moment && <Text size="small" color="amber">{t`as of ${moment}`}</Text>}
        </Row>
      )}
      <SafeAreaInsetsContext value={shown ? { ...insets, top: 0 } : insets}>{children}</SafeAreaInsetsContext>
    </View>
  )
})
