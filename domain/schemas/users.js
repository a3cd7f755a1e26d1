import { Type } from 'typebox';
import { LOCALES, ROLES } from '#domain/users.js';
import { Field, Id, Instant, Nullable, OneOf, Seen, Text } from './common.js';

/** @import { Static } from 'typebox' */

export const Role = OneOf(ROLES);
/** @typedef {Static<typeof Role>} Role */

export const Locale = OneOf(LOCALES);
/** @typedef {Static<typeof Locale>} Locale */

export const NotifPrefs = Type.Object({
  payments: Type.Boolean(),
  meetings: Type.Boolean(),
  requests: Type.Boolean(),
  incidents: Type.Boolean(),
  news: Type.Optional(Type.Boolean({ description: 'On until it is set.' })),
});
/** @typedef {Static<typeof NotifPrefs>} NotifPrefs */

export const Person = Type.Object({ id: Id, email: Type.String(), displayName: Type.String() });
/** @typedef {Static<typeof Person>} Person */

export const User = Type.Object({
  ...Person.properties,
  phone: Nullable(Type.String()),
  role: Role,
  locale: Locale,
  pushTokens: Type.Array(Type.String()),
  notifPrefs: NotifPrefs,
  deletionRequestedAt: Nullable(Instant),
});
/** @typedef {Static<typeof User>} User */

/** The e-mail is the sign-in provider's, and cannot be changed here. */
export const ProfileChanges = Type.Partial(
  Type.Object({
    displayName: Field,
    phone: Nullable(Field),
    locale: Locale,
    notifPrefs: Type.Partial(NotifPrefs),
    seen: Seen(User, ['displayName', 'phone']),
  }),
);
/** @typedef {Static<typeof ProfileChanges>} ProfileChanges */

/** What anyone may know of this installation. */
export const PortalFacts = Type.Object({
  firmName: Type.String(),
  isDemo: Type.Boolean(),
  cardPayments: Nullable(Type.Object({ publishableKey: Type.String(), testSheetUrl: Nullable(Type.String()) })),
  hasChat: Type.Boolean(),
  hasPush: Type.Boolean(),
});
/** @typedef {Static<typeof PortalFacts>} PortalFacts */

export const Config = Type.Object({
  providers: Type.Array(Type.Object({ id: Type.String(), label: Type.String() })),
  hasEmailCodes: Type.Boolean(),
  firmContact: Type.Object({ phone: Nullable(Type.String()), email: Nullable(Type.String()) }),
  portal: PortalFacts,
});
/** @typedef {Static<typeof Config>} Config */

export const SignInStart = Type.Object({
  provider: Text(100),
  redirect: Text(500),
  challenge: Type.String({ pattern: '^[\\w-]{43}$', description: 'The S256 PKCE challenge.' }),
  state: Text(200),
  invitation: Type.Optional(Text(100)),
});

export const CodeRequest = Type.Object({
  email: Field,
  invitation: Type.Optional(Text(100)),
  locale: Type.Optional(Locale),
});
/** @typedef {Static<typeof CodeRequest>} CodeRequest */

/** A provider's code comes with its `verifier`; one sent by e-mail, with its `email` and any link's `invitation`. */
export const NewSession = Type.Object({
  code: Text(100),
  verifier: Type.Optional(Text(128)),
  email: Type.Optional(Field),
  invitation: Type.Optional(Text(100)),
  locale: Type.Optional(Locale),
  cookie: Type.Optional(Type.Boolean({ description: 'Put the token in an HttpOnly cookie instead of the reply.' })),
});
/** @typedef {Static<typeof NewSession>} NewSession */

export const Session = Type.Object({ token: Nullable(Type.String()), user: User });
/** @typedef {Static<typeof Session>} Session */
