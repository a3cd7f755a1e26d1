import { BUILDINGS, sampleId } from '#demo/sampleFirm/property.js';

const building = `buildings/${BUILDINGS.tilleuls.id}`;
const water = sampleId('announcement water');

export default [
  { name: 'my-building', as: 'owner', path: building },
  { name: 'my-building-as-member', as: 'neighbour', path: building },
  { name: 'my-council', as: 'neighbour', path: `${building}/council` },
  { name: 'announcement', as: 'owner', path: `news/${water}` },
  { name: 'staff-announcements', as: 'manager', path: 'staff/news' },
  { name: 'staff-announcement', as: 'manager', path: `staff/news/${water}` },
  { name: 'staff-announcement-form', as: 'manager', path: `staff/news/form?buildingId=${BUILDINGS.tilleuls.id}` },
  { name: 'staff-council', as: 'manager', path: `staff/${building}/council` },
  { name: 'staff-council-empty', as: 'manager', path: `staff/buildings/${BUILDINGS.artisans.id}/council` },
  {
    name: 'staff-council-seat',
    as: 'manager',
    path: `staff/${building}/council`,
    steps: (app) => app.tap(/^(Ajouter un membre|Add a member)$/),
  },
  { name: 'staff-building-photo', as: 'manager', path: `staff/${building}`, steps: (app) => app.tap(/^Photo$/) },
];
