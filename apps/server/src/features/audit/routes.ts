import { listAuditEntries } from '@crm/domain/audit/contract'
import { read } from '../../http/endpoint.ts'
import { findAuditEntries } from './queries.ts'

export const auditEndpoints = [
  read(listAuditEntries, (context, { query }) => findAuditEntries(context, query)),
]
