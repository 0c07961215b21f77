import { getDocumentFile } from '@crm/domain/documents/contract'
import type { FollowUp } from '@crm/domain/follow-up/contract'
import { t } from '@lingui/core/macro'
import Timer from 'lucide-react-native/icons/timer'
import { useFile } from '../../data/actions'
import { reachedOn } from '../sales/timeline'
import { noticeMethodLabel } from './labels'
import { NoticeDialog } from './notice-dialog'
import { Line, Subject } from './subject'
import type { Lines } from './use-lines'
import { WithdrawalDialog } from './withdrawal-dialog'

export function WithdrawalSubject({
  lines: { sale, opening, standing },
  buyer: { contactId, name, notice, withdrawnOn },
}: {
  lines: Lines
  buyer: FollowUp['withdrawals'][number]
}) {
  const file = useFile(getDocumentFile)
  const running = sale.actions.includes('change') && reachedOn(sale, 'signed') !== null
  const proofId = notice?.proofId ?? null
  return (
    <Subject icon={Timer} title={t`Withdrawal period of ${name}`}>
      <Line
        label={t`Notice presented`}
        {...standing(notice?.presentedOn ?? null, 'withdrawalNotice')}
        action={
          running &&
          opening(notice ? t`Edit` : t`Notify`, (props) => <NoticeDialog {...props} contactId={contactId} />)
        }
      />
      {notice && (
        <Line
          label={t`Method`}
          value={noticeMethodLabel(notice.method)}
          action={
            proofId !== null && {
              label: t`Proof`,
              pending: file.pending,
              onPress: () => file.open({ params: { id: proofId } }),
            }
          }
        />
      )}
      {notice && <Line label={t`Last day to withdraw`} {...standing(notice.endsOn)} />}
      {(running || withdrawnOn !== null) && (
        <Line
          label={t`Withdrawal`}
          {...standing(withdrawnOn)}
          action={
            running &&
            opening(t`Record`, (props) => <WithdrawalDialog {...props} buyer={{ id: contactId, name }} />)
          }
        />
      )}
    </Subject>
  )
}
