import { sampleId } from '#demo/sampleFirm/property.js';
import { addDays, parisDateOf } from '#domain/dates.js';

const meeting = (name) => `meetings/${sampleId(`meeting ${name}`)}`;

export default [
  { name: 'meetings', as: 'owner', path: 'meetings' },
  { name: 'meetings-past', as: 'owner', path: 'meetings', steps: (app) => app.tap(/^(Passées|Past)$/) },
  { name: 'meetings-empty', as: 'formerOwner', path: 'meetings' },
  { name: 'meeting', as: 'owner', path: meeting('next') },
  { name: 'meeting-cancelled', as: 'owner', path: meeting('cancelled') },
  { name: 'staff-meetings', as: 'manager', path: 'staff/meetings' },
  { name: 'staff-meeting', as: 'manager', path: `staff/${meeting('next')}` },
  {
    name: 'staff-meeting-attach',
    as: 'manager',
    path: `staff/${meeting('past')}`,
    steps: (app) => app.tap(/^(Joindre un|Attach a) document/),
  },
  {
    name: 'staff-meeting-form',
    as: 'manager',
    path: `staff/meetings/form?meetingId=${sampleId('meeting next')}`,
    steps: (app) => app.setDate(/^Date/, `${addDays(parisDateOf(new Date()), 12)}T18:30`),
  },
];
