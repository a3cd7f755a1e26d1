import { DATE_FORMAT, inParis } from '#domain/dates.js';
import { NAMED_LOTS, sampleId } from './property.js';

/** @import { Seed } from './index.js' */

const { ownerStudio, ownerParking, neighbourShop } = NAMED_LOTS;

/** A lease runs from the first day of one month to the last of another, both counted from this month. */
const TENANTS = [
  {
    lot: ownerStudio,
    firstName: 'Léa',
    lastName: 'Dumont',
    phone: '+33199004410',
    email: 'lea.dumont@example.com',
    from: -16,
    to: 1,
    note: 'Préavis reçu. État des lieux de sortie à fixer.',
  },
  { lot: ownerStudio, firstName: 'Yanis', lastName: 'Belkacem', phone: '+33199007702', from: 2 },
  { lot: ownerStudio, firstName: 'Chloé', lastName: 'Vidal', email: 'chloe.vidal@example.com', from: -52, to: -18 },
  {
    lot: ownerParking,
    firstName: 'Bruno',
    lastName: 'Tessier',
    phone: '+33199003391',
    from: -9,
    note: 'A le second bip du portail.',
  },
  { lot: neighbourShop, firstName: 'Maëlle', lastName: 'Le Goff', phone: '+33199006654', from: -30, to: 77 },
];

/** @type {Seed} */
export async function seed(trx, portal) {
  /** @param {number} months */
  const monthsAway = (months) => inParis(portal.now()).add(months, 'months');
  const rows = TENANTS.map(({ lot, from, to, ...tenant }) => ({
    ...tenant,
    id: sampleId(`tenant ${tenant.lastName}`),
    holdingId: lot.holdingId,
    leaseStart: monthsAway(from).startOf('month').format(DATE_FORMAT),
    leaseEnd: to === undefined ? null : monthsAway(to).endOf('month').format(DATE_FORMAT),
    noteAuthorId: tenant.note && lot.ownerIds[0],
    createdBy: lot.ownerIds[0],
  }));
  await trx.insertInto('tenants').values(rows).execute();
}
