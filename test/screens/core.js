import { NAMED_LOTS } from '../../demo/sampleFirm/property.js';

export default [
  { name: 'sign-in', path: '' },
  { name: 'not-linked', path: '', steps: (app) => app.signIn('stranger@example.com') },
  { name: 'home', as: 'owner', path: '' },
  { name: 'home-one-lot', as: 'nguyen', path: '' },
  { name: 'home-empty', as: 'formerOwner', path: '' },
  { name: 'lot', as: 'owner', path: `lots/${NAMED_LOTS.ownerFlat.id}` },
  { name: 'lot-missing', as: 'owner', path: `lots/${NAMED_LOTS.neighbourFlat.id}` },
  { name: 'profile', as: 'owner', path: 'profile' },
  { name: 'staff-profile', as: 'manager', path: 'profile' },
];
