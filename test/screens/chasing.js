import { BUILDINGS } from '#demo/sampleFirm/property.js';

const { id } = BUILDINGS.artisans;

export default [
  { name: 'staff-reminders', as: 'manager', path: `staff/arrears/${id}/reminder` },
  { name: 'staff-demands', as: 'manager', path: `staff/arrears/${id}/demand` },
  { name: 'staff-chase-pile', as: 'manager', path: 'staff/arrears/letters' },
];
