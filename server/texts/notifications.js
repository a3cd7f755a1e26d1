import { DOCUMENT_KIND_NAMES } from '#domain/names/documentKinds.js';
import { INCIDENT_CATEGORY_NAMES } from '#domain/names/incidentCategories.js';
import { FLAG_KIND_NAMES } from '#domain/names/payments.js';

export const fr = {
  callIssued: {
    title: 'Nouvel appel de fonds',
    title_withdrawn: 'Ancien appel de fonds',
    body_one: '{{label}} : {{amount}} à régler pour le {{date}} ({{buildingName}}).',
    body_other:
      '{{label}} : {{amount}} au total pour vos {{count}} lots, à régler pour le {{date}} ({{buildingName}}).',
    body_withdrawn: '{{label}}, {{buildingName}} : le syndic a retiré cet appel depuis.',
  },
  callReminder: {
    title: 'Votre échéance approche',
    title_withdrawn: 'Ancien rappel d’échéance',
    body_one: '{{buildingName}} : un appel de fonds de {{amount}} est à régler pour le {{date}}.',
    body_other: '{{buildingName}} : {{count}} appels de fonds, soit {{amount}}, sont à régler pour le {{date}}.',
    body_withdrawn: '{{buildingName}} : ce rappel pour le {{date}} est sans objet, après le retrait d’un appel.',
  },
  callWithdrawn: {
    title: 'Appel de fonds retiré',
    body_one: '{{label}}, {{buildingName}} : le syndic a retiré cet appel de {{amount}}. Ne le payez pas.',
    body_other: '{{label}}, {{buildingName}} : le syndic a retiré {{count}} appels, soit {{amount}}. Ne les payez pas.',
  },
  paymentReversed: {
    title: 'Paiement annulé',
    body: '{{buildingName}} : le syndic a annulé un paiement de {{amount}}. Il ne compte plus dans votre solde.',
  },
  paymentFlagged: {
    title: 'Paiement à vérifier',
    body: '{{reason}} : {{amount}}.',
    body_placed: '{{reason}} : {{amount}}. {{buildingName}}, lot {{lotNumber}}.',
  },
  meetingPublished: {
    title: 'Nouvelle assemblée générale',
    body: '{{buildingName}} : le {{moment}}.',
  },
  meetingChanged: {
    title: 'Assemblée générale modifiée',
    body: '{{buildingName}} : consultez les changements pour l’assemblée du {{moment}}.',
  },
  meetingCancelled: {
    title: 'Assemblée générale annulée',
    body: '{{buildingName}} : l’assemblée du {{moment}} n’aura pas lieu.',
  },
  meetingReminder: {
    title: 'Votre assemblée générale approche',
    body: '{{buildingName}} : le {{moment}}.',
  },
  requestSubmitted: {
    title: 'Nouvelle demande de document',
    body: '{{type}} : {{buildingName}}, lot {{lotNumber}}.',
  },
  requestStatusChanged: {
    title: 'Votre demande de document a évolué',
    title_in_progress: 'Votre demande est prise en charge',
    title_delivered: 'Votre document est disponible',
    title_rejected: 'Votre demande a été refusée',
    body: '{{type}} : le syndic s’en occupe.',
    body_delivered: '{{type}} : vous pouvez le télécharger.',
    body_rejected: '{{type}} : lisez la réponse du syndic.',
  },
  documentPublished: { title: 'Nouveau document', body: '{{title}}' },
  incidentReported: {
    title: 'Nouvel incident',
    body: '{{category}} : {{buildingName}}, lot {{lotNumber}}.',
  },
  urgentIncidentReported: {
    title: 'Incident urgent',
    body: '{{category}} : {{buildingName}}, lot {{lotNumber}}.',
  },
  incidentStatusChanged: {
    title: 'Un incident a évolué',
    title_acknowledged: 'Incident pris en compte',
    title_in_progress: 'Incident en cours de traitement',
    title_resolved: 'Incident résolu',
    title_closed: 'Incident clos',
    body: '{{category}} : consultez le suivi.',
  },
  messageReceived: { title: 'Nouveau message · {{category}}', body: '{{excerpt}}' },
  payeeChanged: {
    title: 'Coordonnées de paiement modifiées',
    body: '{{buildingName}} : le compte qui reçoit les paiements a changé. Vérifiez ce changement.',
  },
  deletionRequested: {
    title: 'Demande de suppression de données',
    body: 'Elle doit être traitée au plus tard le {{date}}.',
  },
  deletionReminder: {
    title: 'Suppression de données à effectuer',
    body: 'Le délai légal d’une demande prend fin le {{date}}.',
  },
  type: DOCUMENT_KIND_NAMES.fr,
  category: INCIDENT_CATEGORY_NAMES.fr,
  reason: FLAG_KIND_NAMES.fr,
  moment: '{{date}} à {{time}}',
  timeFormat: 'H [h] mm',
  mail: {
    subject: '{{title}} – {{firmName}}',
    text: 'Bonjour,\n\n{{title}}\n{{body}}\n\nOuvrir dans votre espace :\n{{link}}\n\n{{firmName}}\nMerci de ne pas répondre à cet e-mail. Vous choisissez vos notifications dans votre profil.\n',
  },
};

export const en = {
  callIssued: {
    title: 'New call for funds',
    title_withdrawn: 'Former call for funds',
    body_one: '{{label}}: {{amount}} due by {{date}} ({{buildingName}}).',
    body_other: '{{label}}: {{amount}} in all for your {{count}} lots, due by {{date}} ({{buildingName}}).',
    body_withdrawn: '{{label}}, {{buildingName}}: your manager has since withdrawn this call.',
  },
  callReminder: {
    title: 'A payment is due soon',
    title_withdrawn: 'Former payment reminder',
    body_one: '{{buildingName}}: a call for funds of {{amount}} is due by {{date}}.',
    body_other: '{{buildingName}}: {{count}} calls for funds, {{amount}} in all, are due by {{date}}.',
    body_withdrawn: '{{buildingName}}: this reminder for {{date}} no longer applies, as a call was withdrawn.',
  },
  callWithdrawn: {
    title: 'Call for funds withdrawn',
    body_one: '{{label}}, {{buildingName}}: your manager has withdrawn this call of {{amount}}. Do not pay it.',
    body_other:
      '{{label}}, {{buildingName}}: your manager has withdrawn {{count}} calls, {{amount}} in all. Do not pay them.',
  },
  paymentReversed: {
    title: 'Payment reversed',
    body: '{{buildingName}}: your manager has reversed a payment of {{amount}}. It no longer counts towards your balance.',
  },
  paymentFlagged: {
    title: 'Payment to check',
    body: '{{reason}}: {{amount}}.',
    body_placed: '{{reason}}: {{amount}}. {{buildingName}}, lot {{lotNumber}}.',
  },
  meetingPublished: { title: 'New general meeting', body: '{{buildingName}}: {{moment}}.' },
  meetingChanged: {
    title: 'General meeting changed',
    body: '{{buildingName}}: see what changed for the meeting of {{moment}}.',
  },
  meetingCancelled: {
    title: 'General meeting cancelled',
    body: '{{buildingName}}: the meeting of {{moment}} will not take place.',
  },
  meetingReminder: {
    title: 'Your general meeting is coming up',
    body: '{{buildingName}}: {{moment}}.',
  },
  requestSubmitted: {
    title: 'New document request',
    body: '{{type}}: {{buildingName}}, lot {{lotNumber}}.',
  },
  requestStatusChanged: {
    title: 'Your document request has news',
    title_in_progress: 'Your request is in hand',
    title_delivered: 'Your document is ready',
    title_rejected: 'Your request was rejected',
    body: '{{type}}: your manager is seeing to it.',
    body_delivered: '{{type}}: you can download it now.',
    body_rejected: '{{type}}: read your manager’s reply.',
  },
  documentPublished: { title: 'New document', body: '{{title}}' },
  incidentReported: {
    title: 'New incident',
    body: '{{category}}: {{buildingName}}, lot {{lotNumber}}.',
  },
  urgentIncidentReported: {
    title: 'Urgent incident',
    body: '{{category}}: {{buildingName}}, lot {{lotNumber}}.',
  },
  incidentStatusChanged: {
    title: 'An incident has news',
    title_acknowledged: 'Incident acknowledged',
    title_in_progress: 'Incident in progress',
    title_resolved: 'Incident resolved',
    title_closed: 'Incident closed',
    body: '{{category}}: see the latest.',
  },
  messageReceived: { title: 'New message · {{category}}', body: '{{excerpt}}' },
  payeeChanged: {
    title: 'Payment details changed',
    body: '{{buildingName}}: the account that receives payments has changed. Please check this change.',
  },
  deletionRequested: {
    title: 'Data deletion request',
    body: 'It must be completed by {{date}}.',
  },
  deletionReminder: {
    title: 'Data deletion to complete',
    body: 'The legal time limit for a request ends on {{date}}.',
  },
  type: DOCUMENT_KIND_NAMES.en,
  category: INCIDENT_CATEGORY_NAMES.en,
  reason: FLAG_KIND_NAMES.en,
  moment: '{{date}} at {{time}} (Paris time)',
  timeFormat: 'HH:mm',
  mail: {
    subject: '{{title}} – {{firmName}}',
    text: 'Hello,\n\n{{title}}\n{{body}}\n\nOpen it in the portal:\n{{link}}\n\n{{firmName}}\nPlease do not reply to this e-mail. You choose your notifications in your profile.\n',
  },
};
