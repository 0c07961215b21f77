import { listSales } from '@crm/domain/sales/contract'
import { t } from '@lingui/core/macro'
import House from 'lucide-react-native/icons/house'
import { ScrollView } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { useMe } from '../data/me'
import { paths } from '../data/paths'
import { useList } from '../data/queries'
import { LanguageToggle } from '../features/accounts/language-toggle'
import { signOut } from '../features/accounts/sign-out'
import { Purchase } from '../features/portal/purchase'
import { useLanguage } from '../platform/language'
import { Button } from '../ui/button'
import { Toggle } from '../ui/filters'
import { Row, Stack } from '../ui/layout'
import { ListState } from '../ui/list'
import { ActionMenu } from '../ui/menu'
import { useTitle } from '../ui/screen'
import { Text } from '../ui/text'
import { makeStyles } from '../ui/theme'
import type { ScreenProps } from './params'

export default function PortalScreen({ route, navigation }: ScreenProps<'Portal'>) {
  useLanguage()

  const styles = useStyles()
  const { organization } = useMe()
  const list = useList(listSales, {}, { whole: true })
  const sales = list.items ?? []
  const shown =
    sales.find(({ id }) => id === route.params?.saleId) ??
    sales.find(({ step }) => step !== 'cancelled') ??
    sales[0]
  const title = shown?.step === 'cancelled' ? t`Your reservation` : t`Your new home`
  useTitle(title)
  const empty = {
    icon: House,
    title: t`Nothing to show yet`,
    text: t`Your purchase appears here once its reservation is approved.`,
  }

  return (
    <SafeAreaView style={styles.page}>
      <ScrollView role="main" contentContainerStyle={styles.content}>
        <Row>
          <Stack grow>
            <Text color="muted">{organization.name}</Text>
            <Text heading={1} size="title">
              {title}
            </Text>
          </Stack>
          <ActionMenu actions={[{ label: t`Add a purchase with a code`, href: paths.invitation() }]} />
        </Row>
        {shown && sales.length > 1 && (
          <Toggle
            label={t`Purchase`}
            choices={sales.map(({ id, lot, projectName }) => ({
              value: id,
              label: `${lot} · ${projectName}`,
            }))}
            value={shown.id}
            onChange={(saleId) => navigation.setParams({ saleId })}
          />
        )}
        {shown ? <Purchase key={shown.id} saleId={shown.id} /> : <ListState list={list} empty={empty} />}
        <Row spread wrap>
          <LanguageToggle />
          <Button label={t`Sign out`} onPress={signOut} />
        </Row>
      </ScrollView>
    </SafeAreaView>
  )
}

const useStyles = makeStyles(({ colors, gutter, wide }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    width: '100%',
    maxWidth: 640,
    alignSelf: 'center',
    padding: gutter,
    paddingTop: wide ? 40 : 16,
    gap: 12,
  },
}))
