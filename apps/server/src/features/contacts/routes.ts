import * as routes from '@crm/domain/contacts/contract'
import { getContactsSnapshot } from '@crm/domain/offline/contract'
import * as privacyRoutes from '@crm/domain/privacy/contract'
import { read, write } from '../../http/endpoint.ts'
import { addNote } from './add-note.ts'
import { getConsents, recordConsent, withdrawConsent } from './consents.ts'
import { createContact } from './create-contact.ts'
import { deleteContact } from './delete-contact.ts'
import { editContact } from './edit-contact.ts'
import { findDuplicates } from './find-duplicates.ts'
import { findContacts, getContact, getNote, ownContactsSnapshot } from './queries.ts'

export const contactEndpoints = [
  read(routes.listContacts, (context, { query }) => findContacts(context, query)),
  read(routes.getContact, (context, { params }) => getContact(context, params.id)),
  read(routes.findDuplicates, (context, { body }) => findDuplicates(context, body)),
  read(getContactsSnapshot, ownContactsSnapshot),
  write(routes.createContact, { change: (tx, { body }) => createContact(tx, body), present: getContact }),
  write(routes.editContact, {
    change: (tx, { params, body }) => editContact(tx, params.id, body),
    present: getContact,
  }),
  read(privacyRoutes.getConsents, async (context, { params }) => ({
    consents: await getConsents(context, params.id),
  })),
  write(privacyRoutes.recordConsent, {
    change: (tx, { params, body }) => recordConsent(tx, params.id, body),
  }),
  write(privacyRoutes.withdrawConsent, {
    change: (tx, { params, body }) => withdrawConsent(tx, params.id, body.channel),
  }),
  write(routes.deleteContact, { change: (tx, { params }) => deleteContact(tx, params.id) }),
  write(routes.addNote, {
    change: (tx, { params, body }) => addNote(tx, params.id, body),
    present: getNote,
  }),
]
