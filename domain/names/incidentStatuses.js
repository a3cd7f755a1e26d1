// The app's pages and the server's files use the same words.
export const INCIDENT_STATUS_NAMES = {
  fr: { open: 'Signalé', acknowledged: 'Pris en compte', in_progress: 'En cours', resolved: 'Résolu', closed: 'Clos' },
  en: {
    open: 'Open',
    acknowledged: 'Acknowledged',
    in_progress: 'In progress',
    resolved: 'Resolved',
    closed: 'Closed',
  },
};
