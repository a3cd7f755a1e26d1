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
      name: 'SharedIncident',
      path: 'assistance/shared/:incidentId',
      role: 'coowner',
      load: () => import('#src/pages/SharedIncident/SharedIncidentPage'),
    },
    {
      name: 'StaffIncidentForm',
      path: 'staff/incidents/new',
      role: 'staff',
      load: () => import('#src/pages/staff/incidents/StaffIncidentForm/StaffIncidentFormPage'),
    },
    {
      name: 'StaffIncidents',
      path: 'staff/incidents',
      role: 'staff',
      load: () => import('#src/pages/staff/incidents/StaffIncidents/StaffIncidentsPage'),
    },
  ],
};
