import type { Audience } from '@crm/domain/documents/contract'
import { chooseAudience } from '@crm/domain/documents/policy'
import type { Tx } from '../../access/actor.ts'
import { type StoredFile } from '../../platform/files.ts'
import { tellReaders } from '../inbox/notify-readers.ts'
import { addDocument, recordFileOfSale } from './add-document.ts'

export async function uploadDocument(
  tx: Tx,
  saleId: string,
  file: StoredFile,
  asked?: Audience,
): Promise<string> {
  const { actor } = tx
  const fileId = await recordFileOfSale(tx, saleId, file)
  const audience = chooseAudience(actor, asked)
  const document = await addDocument(tx, {
    saleId,
    fileId,
    audience,
    kind: 'upload',
    name: file.name,
    status: 'received',
  })
  await tellReaders(tx, document, 'fileUploaded')
  return document.id
}
