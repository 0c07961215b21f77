import * as passwordRoutes from '@crm/domain/accounts/password-contract'
import * as sessionRoutes from '@crm/domain/accounts/session-contract'
import * as userRoutes from '@crm/domain/accounts/user-contract'
import { refuse } from '@crm/domain/errors'
import * as organizationRoutes from '@crm/domain/organization/contract'
import { loadActor } from '../../access/load-actors.ts'
import { countAttempt } from '../../http/attempts.ts'
import { actorOfToken, bearerToken, contextOf } from '../../http/authenticate.ts'
import { direct, read, write } from '../../http/endpoint.ts'
import { addressKey } from '../../http/guessing.ts'
import { transact } from '../../platform/work.ts'
import { acceptInvitation, describeInvitation, linkInvitation } from './accept-invitation.ts'
import { editMe, editUser } from './edit-user.ts'
import { inviteUser, renewInvitation, revokeInvitation } from './invite-user.ts'
import { editOrganization, getOrganization } from './organization.ts'
import { clearSessionCookie, presentMe, presentSession, sessionCookie } from './present-session.ts'
import { findProjectTeam, findUsers, getUser } from './queries.ts'
import { forgotPassword, resetPassword, resetPasswordOf } from './reset-password.ts'
import { endSession, renewSession } from './sessions.ts'
import { preparePasswordChange, setPassword } from './set-password.ts'
import { signIn } from './sign-in.ts'

export const accountEndpoints = [
  direct(sessionRoutes.signIn, async (exchange, { body }) =>
    presentSession(exchange, await signIn(exchange.runtime.newWork(), body)),
  ),
  direct(sessionRoutes.refreshSession, async (exchange, { body }) => {
    const { runtime, request } = exchange
    const refreshToken = body.refreshToken ?? sessionCookie(exchange)
    const proof = refreshToken ? { refreshToken } : await actorOfToken(runtime, bearerToken(request))
    return presentSession(
      exchange,
      await renewSession(runtime.newWork(), proof ?? refuse({ code: 'signed_out' })),
    )
  }),
  direct(sessionRoutes.signOut, async (exchange) => {
    await transact(contextOf(exchange), endSession)
    clearSessionCookie(exchange)
  }),
  direct(sessionRoutes.readInvitation, ({ runtime }, { body }) =>
    describeInvitation(runtime.newWork(), body.code),
  ),
  direct(sessionRoutes.acceptInvitation, async (exchange, { body }) =>
    presentSession(exchange, await acceptInvitation(exchange.runtime.newWork(), body)),
  ),
  write(sessionRoutes.linkInvitation, { change: (tx, { body }) => linkInvitation(tx, body.code) }),
  read(sessionRoutes.getMe, async ({ actor }) => presentMe(actor)),
  write(sessionRoutes.editMe, {
    change: (tx, { body }) => editMe(tx, body),
    present: async (context) => presentMe(await loadActor(context, context.actor.sessionId)),
  }),

  write(passwordRoutes.changePassword, {
    prepare: (context, { body }) => preparePasswordChange(context, body),
    change: (tx, _input, passwordHash) => setPassword(tx, tx.actor, passwordHash),
  }),
  direct(passwordRoutes.forgotPassword, async ({ runtime, request }, { body }) => {
    await countAttempt(runtime.newWork(), [
      { key: `reset from ${addressKey(request)}`, max: 60, minutes: 60 },
    ])
    await transact(runtime.newWork(), (tx) => forgotPassword(tx, body))
  }),
  direct(passwordRoutes.resetPassword, async (exchange, { body }) =>
    presentSession(exchange, await resetPassword(exchange.runtime.newWork(), body)),
  ),
  write(passwordRoutes.issuePasswordReset, {
    change: (tx, { params }) => resetPasswordOf(tx, params.id),
    present: (_context, resetCode) => Promise.resolve({ resetCode }),
  }),

  read(userRoutes.listUsers, (context, { query }) => findUsers(context, query)),
  write(userRoutes.inviteUser, { change: (tx, { body }) => inviteUser(tx, body), present: getUser }),
  write(userRoutes.editUser, {
    change: (tx, { params, body }) => editUser(tx, params.id, body),
    present: getUser,
  }),
  write(userRoutes.renewInvitation, {
    change: (tx, { params }) => renewInvitation(tx, params.id),
    present: getUser,
  }),
  write(userRoutes.revokeInvitation, { change: (tx, { params }) => revokeInvitation(tx, params.id) }),
  read(userRoutes.listProjectTeam, (context, { params, query }) =>
    findProjectTeam(context, params.id, query),
  ),

  read(organizationRoutes.getOrganization, getOrganization),
  write(organizationRoutes.editOrganization, {
    change: (tx, { body }) => editOrganization(tx, body),
    present: getOrganization,
  }),
]
