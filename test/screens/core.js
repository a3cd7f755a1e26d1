import { NAMED_LOTS } from '#demo/sampleFirm/property.js';

const openCodeForm = (app) => app.tap(/code par e-mail|code by e-mail/);
let codesAsked = 0;

export default [
  { name: 'sign-in', path: '' },
  { name: 'sign-in-address', path: '', steps: openCodeForm },
  {
    name: 'sign-in-code',
    path: '',
    async steps(app) {
      await openCodeForm(app);
      await app.type(/Adresse e-mail|E-mail address/, `jeanne.${(codesAsked += 1)}@example.com`);
      await app.tap(/Envoyer le code|Send the code/);
      await app.see(/Saisissez votre code|Enter your code/);
    },
  },
  { name: 'sign-in-dead-link', path: 'invitation/a-link-that-nobody-was-sent' },
  { name: 'not-linked', path: '', steps: (app) => app.signIn('stranger@example.com') },
  { name: 'home', as: 'owner', path: '' },
  { name: 'home-choose-lot', as: 'owner', path: '', steps: (app) => app.tap(/Lot affiché|Lot shown/) },
  { name: 'home-one-lot', as: 'nguyen', path: '' },
  { name: 'home-empty', as: 'formerOwner', path: '' },
  { name: 'lot', as: 'owner', path: `lots/${NAMED_LOTS.ownerFlat.id}` },
  { name: 'lot-missing', as: 'owner', path: `lots/${NAMED_LOTS.neighbourFlat.id}` },
  { name: 'profile', as: 'owner', path: 'profile' },
  {
    name: 'profile-invalid',
    as: 'owner',
    path: 'profile',
    async steps(app) {
      await app.type(/^(Téléphone|Phone)/, '06 12');
      await app.tap(/^(Enregistrer|Save)$/);
    },
  },
  { name: 'invitation-link', as: 'owner', path: 'invitation/a-link-that-nobody-was-sent' },
  {
    name: 'staff-menu',
    as: 'manager',
    path: 'staff',
    steps: async (app) => app.page().viewportSize().width < 900 && app.tap('Menu'),
  },
  { name: 'staff-profile', as: 'manager', path: 'profile' },
];
