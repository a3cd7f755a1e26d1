import { sampleId } from '#demo/sampleFirm/property.js';

export default [
  { name: 'contacts', as: 'owner', path: 'contacts' },
  { name: 'staff-contacts', as: 'manager', path: 'staff/contacts' },
  {
    name: 'staff-contact-form',
    as: 'manager',
    path: `staff/contacts/form?contactId=${sampleId('contact Ascensoriste')}`,
  },
];
