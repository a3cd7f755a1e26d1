// What JSDoc cannot say: additions to Fastify's own interfaces.
import type { FastifyBaseLogger, FastifyInstance, FastifyTypeProvider } from 'fastify';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Static, TSchema } from 'typebox';
import type { Locale, Role } from '#domain/schemas/users.js';

export type SignedInUser = { id: string; role: Role; locale: Locale; sessionId: string };

/** A handler may give a `Date` where the reply has an instant. */
type Serializable<T> = string extends T ? T | Date : T extends object ? { [Key in keyof T]: Serializable<T[Key]> } : T;

export interface SchemaTypes extends FastifyTypeProvider {
  validator: this['schema'] extends TSchema ? Static<this['schema']> : unknown;
  serializer: this['schema'] extends TSchema ? Serializable<Static<this['schema']>> : unknown;
}

export type App = FastifyInstance<Server, IncomingMessage, ServerResponse, FastifyBaseLogger, SchemaTypes>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    user: SignedInUser;
  }
  interface FastifyContextConfig {
    /** Who may call the route. Left out, it is any signed-in user. */
    access?: 'public' | 'user' | 'coowner' | 'staff';
    /** It makes the server write an e-mail for someone who is not signed in, and so has a tighter limit. */
    sendsMail?: boolean;
  }
}
