/** @type {import('.').Area} */
export default {
  screens: [
    { name: 'Contacts', path: 'contacts', role: 'coowner', load: () => import('../../pages/Contacts/ContactsPage') },
    {
      name: 'StaffContacts',
      path: 'staff/contacts',
      role: 'staff',
      load: () => import('../../pages/staff/StaffContacts/StaffContactsPage'),
    },
    {
      name: 'StaffContactForm',
      path: 'staff/contacts/form',
      role: 'staff',
      load: () => import('../../pages/staff/StaffContactForm/StaffContactFormPage'),
    },
  ],
};
