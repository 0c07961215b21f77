import { contactName } from '@crm/domain/contacts/names'
import { notFound } from '@crm/domain/errors'
import type * as routes from '@crm/domain/follow-up/buyer-contract'
import type { Body } from '@crm/domain/route'
import { checkSaleIsUnderWay } from '@crm/domain/sales/policy'
import type { Reader, Tx } from '../../access/actor.ts'
import { checkSaleIsVisible, clientActsFor, enteredByBuyer } from '../../access/sale-people.ts'
import { saveBuyerDetails } from '../contacts/edit-contact.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { lockSale } from '../sales/lock-sale.ts'

export async function getBuyerFiles(reader: Reader, saleId: string): Promise<routes.BuyerFile[]> {
  await checkSaleIsVisible(reader, saleId)
  const buyers = await reader.db
    .selectFrom('saleBuyers')
    .innerJoin('contacts', 'contacts.id', 'saleBuyers.contactId')
    .selectAll('contacts')
    .select(enteredByBuyer(reader))
    .where('saleId', '=', saleId)
    .where(clientActsFor(reader))
    .orderBy('position')
    .execute()
  return buyers.map((buyer) => {
    const { birthDate, birthPlace, maritalStatus, address, postcode, city } = { ...buyer, ...buyer.entered }
    const [home, civilStatus] = [
      { address, postcode, city },
      { birthDate, birthPlace, maritalStatus },
    ]
    const isCompany = buyer.companyName !== null
    const complete = Object.values({ ...home, ...(!isCompany && civilStatus) }).every(Boolean)
    return { ...home, ...civilStatus, id: buyer.id, name: contactName(buyer), isCompany, complete }
  })
}

export async function completeBuyerFile(
  tx: Tx,
  saleId: string,
  { contactId, ...details }: Body<typeof routes.completeBuyerFile>,
) {
  checkSaleIsUnderWay((await lockSale(tx, saleId)).sale)
  if (!(await getBuyerFiles(tx, saleId)).some(({ id }) => id === contactId)) notFound()
  await saveBuyerDetails(tx, contactId, details)
  await tellReaders(tx, { saleId, audience: 'buyer' }, 'buyerFileCompleted')
}
