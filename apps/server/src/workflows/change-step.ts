import * as routes from '@crm/domain/sales/contract'
import { isBeforeDeed } from '@crm/domain/sales/steps'
import { freeSlot } from '../features/handover/slots.ts'
import { lockPayments } from '../features/payments/accounts.ts'
import { followStep } from '../features/payments/call-sales.ts'
import { changeStep } from '../features/sales/change-step.ts'
import { getSale } from '../features/sales/get-sale.ts'
import { getSaleRecord } from '../features/sales/sale-record.ts'
import { write } from '../http/endpoint.ts'

export const changeStepEndpoint = write(routes.changeStep, {
  async change(tx, { params: { id }, body }) {
    // Before the sale's own lock, as a stage that is reached takes them.
    await lockPayments(tx, (await getSaleRecord(tx, id)).projectId)
    await changeStep(tx, id, body)
    const sale = await getSaleRecord(tx, id)
    await followStep(tx, sale)
    if (sale.step === 'cancelled' || isBeforeDeed(sale.step)) await freeSlot(tx, id)
    return id
  },
  present: getSale,
})
