import { NAMED_LOTS, sampleId } from '#demo/sampleFirm/property.js';

const path = `lots/${NAMED_LOTS.ownerStudio.id}/tenants`;

export default [
  { name: 'tenants', as: 'owner', path },
  { name: 'tenants-empty', as: 'owner', path: `lots/${NAMED_LOTS.ownerFlat.id}/tenants` },
  { name: 'tenants-delete', as: 'owner', path, steps: (app) => app.tap(/^(Supprimer|Delete) Léa/) },
  { name: 'tenant-form', as: 'owner', path: `${path}/form?tenantId=${sampleId('tenant Dumont')}` },
  { name: 'tenant-form-errors', as: 'owner', path: `${path}/form`, steps: (app) => app.tap(/^(Enregistrer|Save)$/) },
  { name: 'staff-lot-tenants', as: 'manager', path: `staff/lots/${NAMED_LOTS.ownerStudio.id}` },
];
