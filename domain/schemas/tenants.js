import { Type } from 'typebox';
import { TENANT_STATUSES } from '#domain/property/tenants.js';
import { CalendarDate, ChangesTo, Field, Id, Nullable, OneOf } from './common.js';

/** @import { Static } from 'typebox' */

export const Tenant = Type.Object({
  id: Id,
  lotId: Id,
  firstName: Type.String(),
  lastName: Type.String(),
  phone: Nullable(Type.String({ description: 'E.164.' })),
  email: Nullable(Type.String()),
  leaseStart: CalendarDate,
  leaseEnd: Nullable(CalendarDate),
  note: Nullable(Type.String()),
  createdBy: Nullable(Id),
  status: OneOf(TENANT_STATUSES),
});
/** @typedef {Static<typeof Tenant>} Tenant */

const TenantFields = Type.Object({
  firstName: Field,
  lastName: Field,
  phone: Type.Optional(Nullable(Field)),
  email: Type.Optional(Nullable(Field)),
  leaseStart: CalendarDate,
  leaseEnd: Type.Optional(Nullable(CalendarDate)),
  note: Type.Optional(Nullable(Field)),
});
/** @typedef {Static<typeof TenantFields>} TenantFields */

export const NewTenant = Type.Object({ id: Type.Optional(Id), ...TenantFields.properties });
/** @typedef {Static<typeof NewTenant>} NewTenant */

export const TenantChanges = ChangesTo(TenantFields, Tenant);
/** @typedef {Static<typeof TenantChanges>} TenantChanges */
