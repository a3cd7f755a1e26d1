/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Contacts', path: 'contacts', role: 'coowner', load: () => import('#src/pages/Contacts/ContactsPage') },
    {
      name: 'StaffContacts',
      path: 'staff/contacts',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffContacts/StaffContactsPage'),
    },
    {
      name: 'StaffContactForm',
      path: 'staff/contacts/form',
      role: 'staff',
      load: () => import('#src/pages/staff/buildings/StaffContactForm/StaffContactFormPage'),
    },
  ],
};
