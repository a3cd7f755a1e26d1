// What an owner sends is a "demande". "Incident" is kept for the breakdown that a building shares.
export const fr = {
  incidentReported: {
    title: 'Nouvelle demande d’assistance',
    title_entered: 'Le syndic a enregistré une demande pour votre lot',
    title_corrected: 'Le syndic a corrigé une demande de votre lot',
    body: '{{category}} : {{origin}}.',
  },
  urgentIncidentReported: { title: 'Demande urgente', body: '{{category}} : {{origin}}.' },
  incidentStatusChanged: {
    title: 'Une demande a évolué',
    title_acknowledged: 'Demande prise en compte',
    title_in_progress: 'Demande en cours de traitement',
    title_resolved: 'Demande résolue',
    title_closed: 'Demande close',
    body: '{{category}} : {{origin}}.',
  },
  messageReceived: {
    title: 'Nouveau message · {{category}}',
    title_reopened: 'Demande rouverte · {{category}}',
    body: '{{origin}} : {{excerpt}}',
  },
  incidentAssigned: {
    title: 'Une demande vous est confiée',
    title_withdrawn: 'Une demande ne vous est plus confiée',
    body: '{{category}} : {{origin}}.',
  },
  incidentAttached: {
    title: 'Votre demande est suivie pour tout l’immeuble',
    title_withdrawn: 'Votre demande est de nouveau suivie à part',
    body: '{{buildingName}} : elle rejoint « {{title}} ». Vos messages et vos photos restent privés.',
    body_withdrawn: '{{category}} : {{origin}}.',
  },
  sharedIncidentChanged: {
    title: 'Incident de l’immeuble pris en compte',
    title_in_progress: 'Incident de l’immeuble en cours de traitement',
    title_reopened: 'Incident de l’immeuble rouvert',
    title_resolved: 'Incident de l’immeuble résolu',
    body: '{{buildingName}} : {{title}}',
  },
  sharedIncidentUpdated: {
    title: 'Du nouveau · {{title}}',
    title_resolved: 'Résolu · {{title}}',
    title_corrected: 'Information corrigée · {{title}}',
    title_withdrawn: 'Information retirée · {{title}}',
    body: '{{buildingName}} : {{excerpt}}',
    body_withdrawn: '{{buildingName}} : ne tenez pas compte de l’information du {{publicationMoment}}.',
  },
  sharedIncidentWithdrawn: {
    title: 'Incident de l’immeuble retiré',
    body: '{{buildingName}} ({{category}}) : le syndic ne suit plus cet incident pour tout l’immeuble. Vos demandes restent suivies. Si vous êtes concerné et n’en avez pas fait, envoyez-en une.',
  },
};

export const en = {
  incidentReported: {
    title: 'New request for help',
    title_entered: 'Your manager has recorded a request for your lot',
    title_corrected: 'Your manager has corrected a request for your lot',
    body: '{{category}}: {{origin}}.',
  },
  urgentIncidentReported: { title: 'Urgent request', body: '{{category}}: {{origin}}.' },
  incidentStatusChanged: {
    title: 'A request has news',
    title_acknowledged: 'Request acknowledged',
    title_in_progress: 'Request in progress',
    title_resolved: 'Request resolved',
    title_closed: 'Request closed',
    body: '{{category}}: {{origin}}.',
  },
  messageReceived: {
    title: 'New message · {{category}}',
    title_reopened: 'Request reopened · {{category}}',
    body: '{{origin}}: {{excerpt}}',
  },
  incidentAssigned: {
    title: 'A request was given to you',
    title_withdrawn: 'A request is no longer yours',
    body: '{{category}}: {{origin}}.',
  },
  incidentAttached: {
    title: 'Your request is being handled for the whole building',
    title_withdrawn: 'Your request is being handled on its own again',
    body: '{{buildingName}}: it joins “{{title}}”. Your messages and photos stay private.',
    body_withdrawn: '{{category}}: {{origin}}.',
  },
  sharedIncidentChanged: {
    title: 'Building incident acknowledged',
    title_in_progress: 'Building incident in progress',
    title_reopened: 'Building incident reopened',
    title_resolved: 'Building incident resolved',
    body: '{{buildingName}}: {{title}}',
  },
  sharedIncidentUpdated: {
    title: 'Update · {{title}}',
    title_resolved: 'Resolved · {{title}}',
    title_corrected: 'Update corrected · {{title}}',
    title_withdrawn: 'Update withdrawn · {{title}}',
    body: '{{buildingName}}: {{excerpt}}',
    body_withdrawn: '{{buildingName}}: please disregard the update of {{publicationMoment}}.',
  },
  sharedIncidentWithdrawn: {
    title: 'Building incident withdrawn',
    body: '{{buildingName}} ({{category}}): your manager no longer handles this incident for the whole building. Your own requests stand. If it affects you and you have made none, please send one.',
  },
};
