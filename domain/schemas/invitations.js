import { Type } from 'typebox';
import { INVITATION_STATUSES, MAX_LOTS_PER_INVITATION } from '#domain/invitations.js';
import { Field, Id, Instant, Nullable, OneOf, PageQuery, Text } from './common.js';
import { Person, Role } from './users.js';

/** @import { Static } from 'typebox' */

export const InvitationStatus = OneOf(INVITATION_STATUSES);
/** @typedef {Static<typeof InvitationStatus>} InvitationStatus */

/** The mail server refused the address, or has not taken the e-mail yet and is being asked again. */
const MailProblem = OneOf(/** @type {const} */ (['refused', 'delayed']));

export const Invitation = Type.Object({
  id: Id,
  email: Type.String(),
  role: Role,
  lotIds: Type.Array(Id),
  lots: Type.Array(Type.Object({ id: Id, number: Type.String(), buildingName: Type.String() })),
  createdBy: Nullable(Id),
  createdAt: Instant,
  status: InvitationStatus,
  link: Nullable(
    Type.String({
      description: "Your own copy of a pending co-owner invitation's link. It ends if you leave the staff.",
    }),
  ),
  linkExpiresAt: Nullable(Instant),
  mailProblem: Nullable(MailProblem),
  acceptedBy: Nullable(Person),
  acceptedAt: Nullable(Instant),
});
/** @typedef {Static<typeof Invitation>} Invitation */

export const NewInvitation = Type.Object({
  id: Type.Optional(Id),
  email: Field,
  role: Type.Optional(Role),
  lotIds: Type.Optional(Type.Array(Id, { maxItems: MAX_LOTS_PER_INVITATION })),
  replaces: Type.Optional({ ...Id, description: 'A pending invitation to revoke, such as one to a mistyped address.' }),
});
/** @typedef {Static<typeof NewInvitation>} NewInvitation */

export const InvitationQuery = PageQuery({
  status: Type.Optional(InvitationStatus),
  role: Type.Optional(Role),
  lotId: Type.Optional(Id),
  ownerAccountId: Type.Optional(Id),
  mailProblem: Type.Optional(MailProblem),
  email: Type.Optional(Type.String({ maxLength: 254, description: 'The start of an address.' })),
});
/** @typedef {Static<typeof InvitationQuery>} InvitationQuery */

export const InvitationLink = Type.Object({ token: Text(100) });

export const LinkState = Type.Object({ isLive: Type.Boolean() });
