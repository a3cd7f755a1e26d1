import { randomUUID } from 'node:crypto';
import { parsePhone } from '#domain/phone.js';
import { tenantRules } from '#domain/property/tenants.js';
import { blankToNull } from '#domain/text.js';
import { requireHolding } from '#server/features/buildings/index.js';
import { isAlreadyCreated } from '#server/http/createOnce.js';
import { assertValid } from '#server/http/errors.js';
import { assertAsSeen } from '#server/http/seen.js';
import { requireTenant, withStatus } from './queries.js';

/** @import { NewTenant, TenantChanges, TenantFields } from '#domain/schemas/tenants.js' */
/** @import { Db } from '#server/db/database.js' */
/** @import { Viewer } from '#server/features/buildings/index.js' */
/** @import { Portal } from '#server/portal.js' */

/** @param {TenantFields} fields */
function toColumns(fields) {
  assertValid(fields, tenantRules);
  return {
    firstName: fields.firstName,
    lastName: fields.lastName,
    phone: fields.phone ? parsePhone(fields.phone) : null,
    email: blankToNull(fields.email?.trim()),
    leaseStart: fields.leaseStart,
    leaseEnd: fields.leaseEnd ?? null,
    note: blankToNull(fields.note),
  };
}

/**
 * @param {Db} trx
 * @param {Portal} portal
 * @param {Viewer} user
 * @param {string} lotId
 * @param {NewTenant} tenant
 */
export async function addTenant(trx, portal, user, lotId, { id = randomUUID(), ...fields }) {
  const { holdingId } = await requireHolding(trx, user, lotId);
  const columns = toColumns(fields);
  const read = async () => withStatus(await requireTenant(trx, user, id), portal.now());
  const creation = { id, userId: user.id, content: { lotId, ...columns }, read };
  if (!(await isAlreadyCreated(trx, { table: 'tenants', creatorColumn: 'createdBy', ...creation }))) {
    await trx
      .insertInto('tenants')
      .values({ id, holdingId, ...columns, noteAuthorId: columns.note && user.id, createdBy: user.id })
      .execute();
  }
  return read();
}

/**
 * The rules apply to the tenant as changed, so two owners cannot each remove one of the two ways to reach them.
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 * @param {TenantChanges} changes
 */
export async function changeTenant(trx, user, id, { seen, ...changes }) {
  const tenant = await requireTenant(trx, user, id, { lock: true });
  const columns = toColumns({ ...tenant, ...changes });
  assertAsSeen(tenant, seen, { wanted: columns });
  const noteAuthorId = columns.note === tenant.note ? tenant.noteAuthorId : columns.note && user.id;
  await trx
    .updateTable('tenants')
    .set({ ...columns, noteAuthorId })
    .where('id', '=', id)
    .execute();
  return { ...tenant, ...columns };
}

/**
 * @param {Db} trx
 * @param {Viewer} user
 * @param {string} id
 */
export async function removeTenant(trx, user, id) {
  await requireTenant(trx, user, id, { lock: true });
  await trx.deleteFrom('tenants').where('id', '=', id).execute();
}
