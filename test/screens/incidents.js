import { NAMED_LOTS, sampleId } from '#demo/sampleFirm/property.js';

const leak = `incidents/${sampleId('incident leak')}`;
const urgentLift = `incidents/${sampleId('incident lift')}`;
const sharedLift = sampleId('shared lift');
const staffLift = `incidents/${sharedLift}`;
const form = `incidents/new?lotId=${NAMED_LOTS.ownerFlat.id}`;

export default [
  { name: 'assistance', as: 'owner', path: 'assistance' },
  { name: 'assistance-empty', as: 'nguyen', path: 'assistance' },
  { name: 'incident-form', as: 'owner', path: form },
  {
    name: 'incident-form-errors',
    as: 'owner',
    path: form,
    steps: (app) => app.tap(/Envoyer la demande|Send the request/),
  },
  { name: 'incident-sent', as: 'owner', path: `${leak}/confirmation` },
  { name: 'incident-sent-urgent', as: 'daSilva', path: `${urgentLift}/confirmation` },
  { name: 'incident', as: 'owner', path: leak },
  { name: 'incident-photo', as: 'owner', path: leak, steps: (app) => app.tap(/Agrandir|Enlarge/) },
  { name: 'incident-resolved', as: 'owner', path: `incidents/${sampleId('incident gate')}` },
  { name: 'incident-closed', as: 'owner', path: `incidents/${sampleId('incident light')}` },
  { name: 'incident-question', as: 'owner', path: `${form}&kind=question` },
  {
    name: 'incident-already-known',
    as: 'owner',
    path: form,
    steps: (app) => app.choose(/Catégorie|Category/, /Ascenseur|Lift/),
  },
  { name: 'incident-shared', as: 'owner', path: `assistance/shared/${sharedLift}` },
  { name: 'incident-attached', as: 'neighbour', path: `incidents/${sampleId('incident lift duplicate')}` },
  { name: 'staff-incident-form', as: 'manager', path: 'staff/incidents/new' },
  { name: 'staff-incident-shared', as: 'manager', path: staffLift },
  {
    name: 'staff-incident-notes',
    as: 'manager',
    path: staffLift,
    steps: (app) => app.tap(/Notes internes|Private notes/),
  },
  {
    name: 'staff-incident-correct',
    as: 'manager',
    path: staffLift,
    steps: (app) => app.tap(/Corriger la saisie|Correct the entry/),
  },
  { name: 'staff-incident-assign', as: 'manager', path: urgentLift, steps: (app) => app.tap(/Confier à|Give to/) },
  { name: 'staff-incident-share', as: 'manager', path: leak, steps: (app) => app.tap(/Partager avec|Share with/) },
  { name: 'staff-incidents', as: 'manager', path: 'staff/incidents' },
  { name: 'staff-incident', as: 'manager', path: urgentLift },
  {
    name: 'staff-incident-status',
    as: 'manager',
    path: urgentLift,
    steps: (app) => app.tap(/Changer le statut|Change the status/),
  },
];
