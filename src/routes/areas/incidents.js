/** @type {import('.').Area} */
export default {
  screens: [
    {
      name: 'Assistance',
      path: 'assistance',
      role: 'coowner',
      load: () => import('#src/pages/Assistance/AssistancePage'),
    },
    {
      name: 'IncidentForm',
      path: 'incidents/new',
      role: 'coowner',
      load: () => import('#src/pages/IncidentForm/IncidentFormPage'),
    },
    {
      name: 'IncidentConfirmation',
      path: 'incidents/:incidentId/confirmation',
      role: 'coowner',
      load: () => import('#src/pages/IncidentConfirmation/IncidentConfirmationPage'),
    },
    {
      name: 'Incident',
      path: 'incidents/:incidentId',
      role: 'both',
      load: () => import('#src/pages/Incident/IncidentPage'),
    },
    {
      name: 'StaffIncidents',
      path: 'staff/incidents',
      role: 'staff',
      load: () => import('#src/pages/staff/incidents/StaffIncidents/StaffIncidentsPage'),
    },
  ],
};
