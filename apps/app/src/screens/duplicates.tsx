import { listDuplicatePairs } from '@crm/domain/contacts/merge-contract'
import { t } from '@lingui/core/macro'
import UserCheck from 'lucide-react-native/icons/user-check'
import { paths } from '../data/paths'
import { useRead } from '../data/queries'
import { PairCard } from '../features/duplicates/pair-card'
import { Card } from '../ui/card'
import { Screen } from '../ui/screen'
import { EmptyState, Loaded } from '../ui/states'
import { Text } from '../ui/text'

export default function DuplicatesScreen() {
  const read = useRead(listDuplicatePairs, {})
  return (
    <Screen narrow title={t`Merge duplicates`} back={{ label: t`Contacts`, href: paths.contacts }}>
      <Loaded read={read}>
        {({ pairs, more }) => (
          <>
            {pairs.map((pair) => (
              <PairCard key={pair.contacts.map(({ id }) => id).join()} pair={pair} />
            ))}
            {more && <Text color="muted">{t`More pairs will show as you settle these.`}</Text>}
            {pairs.length === 0 && (
              <Card>
                <EmptyState
                  icon={UserCheck}
                  title={t`No likely duplicates`}
                  text={t`Contacts that share an e-mail, a phone or a whole name show here.`}
                  action={{ kind: 'secondary', label: t`Back to contacts`, href: paths.contacts }}
                />
              </Card>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  )
}
