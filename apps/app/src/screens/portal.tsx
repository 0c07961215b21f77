import { getSale, listSales, type Sale } from '@crm/domain/sales/contract'
import { isAnnex } from '@crm/domain/stock/units'
import { t } from '@lingui/core/macro'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import House from 'lucide-react-native/icons/house'
import { useState } from 'react'
import { KeyboardAvoidingView, ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { useList, useRead } from '../data/queries'
import { AccountSettings } from '../features/accounts/account-settings'
import { LanguageToggle } from '../features/accounts/language-toggle'
import { SignOutButton } from '../features/accounts/sign-out-button'
import { InboxButton } from '../features/inbox/inbox-button'
import { Purchase } from '../features/portal/purchase'
import { useShownSection } from '../features/portal/section-links'
import { sectionOf } from '../features/portal/sections'
import { useLanguage } from '../platform/language'
import { IconButton } from '../ui/button'
import { Dialog } from '../ui/dialog'
import { Toggle } from '../ui/filters'
import { Row, Stack } from '../ui/layout'
import { ListState } from '../ui/list-state'
import { ActionMenu } from '../ui/menu'
import { useGoBack, useTitle } from '../ui/screen'
import { Text } from '../ui/text'
import { makeStyles } from '../ui/theme'
import type { ScreenProps } from './params'

export default function PortalScreen({ route, navigation }: ScreenProps<'Portal'>) {
  useLanguage()

  const styles = useStyles()
  const { organization } = useMe()
  const [accountOpen, setAccountOpen] = useState(false)
  const list = useList(listSales, {}, { whole: true })
  const sales = list.items ?? []
  const shown =
    sales.find(({ id }) => id === route.params?.saleId) ??
    sales.find(({ step }) => step !== 'cancelled') ??
    sales[0]
  const sale = useRead(getSale, { params: { id: shown?.id ?? '' } }, { enabled: shown !== undefined }).data
  const section = useShownSection()
  const goBack = useGoBack(shown ? paths.purchase(shown.id) : paths.portal)
  const title = section ? sectionOf(section).title : titleOf(sale)
  useTitle(title)
  const empty = {
    icon: House,
    title: t`Nothing to show yet`,
    text: t`No approved purchase is linked to this account. Your contact can tell you more.`,
  }

  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView
          role="main"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, section && styles.narrow]}
        >
          <Row>
            {section && (
              <Stack style={styles.back}>
                <IconButton label={t`Back`} icon={ChevronLeft} onPress={goBack} />
              </Stack>
            )}
            <Stack grow>
              {!section && <Text color="muted">{organization.name}</Text>}
              <Text heading={1} size={section ? 'large' : 'title'}>
                {title}
              </Text>
            </Stack>
            <InboxButton />
            <ActionMenu
              actions={[
                { label: t`My account`, onPress: () => setAccountOpen(true) },
                { label: t`Add a purchase with a code`, href: paths.invitation() },
              ]}
            />
          </Row>
          {shown && !section && sales.length > 1 && (
            <Toggle
              label={t`Purchase`}
              choices={sales.map(({ id, lot, projectName, step }) => ({
                value: id,
                label: `${lot} · ${step === 'cancelled' ? t`Cancelled` : projectName}`,
              }))}
              value={shown.id}
              onChange={(saleId) => navigation.setParams({ saleId })}
            />
          )}
          {shown ? (
            <Purchase key={shown.id} saleId={shown.id} section={section} />
          ) : (
            <ListState list={list} empty={empty} />
          )}
          {!section && (
            <Row spread wrap>
              <LanguageToggle />
              <SignOutButton />
            </Row>
          )}
          {accountOpen && (
            <Dialog title={t`My account`} onClose={() => setAccountOpen(false)}>
              <AccountSettings />
            </Dialog>
          )}
        </ScrollView>
      </KeyboardAvoidingView>
    </SafeAreaView>
  )
}

function titleOf(sale: Sale | undefined): string {
  if (sale?.step === 'cancelled') return t`Your reservation`
  return sale?.lines.some(({ type }) => !isAnnex(type)) ? t`Your new home` : t`Your purchase`
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    width: '100%',
    maxWidth: wide ? 1040 : 640,
    alignSelf: 'center',
    padding: gutter,
    paddingTop: wide ? 40 : 16,
    gap: 12,
  },
  narrow: { maxWidth: 640 },
  back: { marginLeft: -12, marginRight: -4 },
}))
