import { isTeam } from '@crm/domain/accounts/roles'
import { getRegistrationWarning } from '@crm/domain/registrations/contract'
import { t } from '@lingui/core/macro'
import { dayOfMoment, shortDay } from '../../data/dates'
import { useMe } from '../../data/me'
import { useRead } from '../../data/queries'
import { Notice } from '../../ui/notice'

/** Tells the team that a partner has registered this person on the project. */
export function RegistrationWarning({ contactId, projectId }: { contactId: string; projectId: string }) {
  const enabled = isTeam(useMe())
  const { data } = useRead(
    getRegistrationWarning,
    { params: { id: contactId }, query: { projectId } },
    { enabled },
  )
  return data?.partners.map(({ name, until }) => {
    const day = shortDay(dayOfMoment(until))
    return (
      <Notice
        key={name + until}
        tone="blue"
        text={t`The partner ${name} has registered this client on the project until ${day}.`}
      />
    )
  })
}
