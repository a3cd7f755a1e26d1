import { BUILDINGS } from '#demo/sampleFirm/property.js';

const { id } = BUILDINGS.artisans;

export default [
  { name: 'staff-reminders', as: 'manager', path: `staff/arrears/${id}/letters?step=reminder` },
  { name: 'staff-demands', as: 'manager', path: `staff/arrears/${id}/letters?step=demand` },
  { name: 'staff-chase-pile', as: 'manager', path: 'staff/arrears/letters' },
];
