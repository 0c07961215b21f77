import { t } from '@lingui/core/macro'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useMe } from '../../data/me'
import { paths } from '../../data/paths'
import { Screen } from '../../ui/screen'
import { EmptyState } from '../../ui/states'

/** Spares someone who was sent the address a form that the server would refuse. */
export function AdminsOnly({ children }: { children: ReactNode }) {
  if (useMe().role === 'admin') return children
  return (
    <Screen title={t`Not allowed`} back={{ label: t`Stock`, href: paths.stock }}>
      <EmptyState icon={Lock} title={t`This screen is for admins.`} />
    </Screen>
  )
}
