import {
  decideDiscount,
  type DiscountRequest,
  listDiscountRequests,
} from '@crm/domain/sales/discount-contract'
import { t } from '@lingui/core/macro'
import { useWrite } from '../../data/actions'
import { useMe } from '../../data/me'
import { useList } from '../../data/queries'
import { currentFormats } from '../../platform/language'
import { toast } from '../../platform/toast'
import { Button } from '../../ui/button'
import { Row } from '../../ui/layout'
import { Notice } from '../../ui/notice'
import { Text } from '../../ui/text'
import { discountShare } from './labels'

/** The requests that wait for an admin. On a unit, also the answer to the user's latest one. */
export function DiscountRequests({ unitId }: { unitId?: string }) {
  const me = useMe()
  const requests =
    useList(listDiscountRequests, { query: unitId ? { unitId } : { status: ['pending'] } }).items ?? []
  const latestOwn = requests.find(({ userId }) => userId === me.id)
  return requests
    .filter((request) => request.status === 'pending' || (request === latestOwn && request.status !== 'used'))
    .map((request) => <RequestNotice key={request.id} request={request} named={unitId === undefined} />)
}

export function RequestNotice({
  request,
  named,
  onDecided,
}: {
  request: DiscountRequest
  named: boolean
  onDecided?: () => void
}) {
  const { id, lot, projectName, userName, contactName, comment, status } = request
  const decide = useWrite(decideDiscount)
  const amount = `${currentFormats().money(request.amount)} (${discountShare(request.amount, request.price)})`
  if (status === 'approved')
    return <Notice tone="green" text={t`The discount of ${amount} for ${contactName} is approved.`} />
  if (status === 'refused')
    return <Notice tone="grey" text={t`The discount of ${amount} for ${contactName} was refused.`} />

  const answer = (approved: boolean) =>
    decide.run({ params: { id }, body: { approved } }, () => {
      toast.success(approved ? t`Discount approved` : t`Discount refused`)
      onDecided?.()
    })
  return (
    <Notice
      tone="amber"
      title={named ? t`Discount request on lot ${lot}, ${projectName}` : t`Discount request`}
      text={t`${userName} asks for ${amount} for ${contactName}.`}
    >
      {comment !== '' && <Text color="amber">{comment}</Text>}
      {request.actions.includes('decide') && (
        <Row wrap>
          <Button label={t`Approve discount`} disabled={decide.pending} writes onPress={() => answer(true)} />
          <Button label={t`Refuse`} disabled={decide.pending} writes onPress={() => answer(false)} />
        </Row>
      )}
    </Notice>
  )
}
