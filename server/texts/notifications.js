import { REJECTION_NAMES } from '#domain/names/debits.js';
import { DOCUMENT_KIND_NAMES } from '#domain/names/documentKinds.js';
import { INCIDENT_CATEGORY_NAMES } from '#domain/names/incidentCategories.js';
import { FLAG_KIND_NAMES } from '#domain/names/payments.js';
import * as incidents from './incidentNotifications.js';

export const fr = {
  callIssued: {
    title: 'Nouvel appel de fonds',
    body_debited:
      '{{label}} : appel de {{amount}}. Il sera prélevé le {{date}}, vous n’avez rien à faire ({{buildingName}}).',
    title_withdrawn: 'Ancien appel de fonds',
    body_one: '{{label}} : {{amount}} à régler pour le {{date}} ({{buildingName}}).',
    body_other:
      '{{label}} : {{amount}} au total pour vos {{count}} lots, à régler pour le {{date}} ({{buildingName}}).',
    body_covered: '{{label}} : {{amount}}, couverts par votre crédit. Vous n’avez rien à verser ({{buildingName}}).',
    body_partlyCovered:
      '{{label}} : {{left}} à régler pour le {{date}}, soit {{amount}} moins {{covered}} de crédit ({{buildingName}}).',
    body_withdrawn: '{{label}}, {{buildingName}} : le syndic a annulé cet appel depuis.',
  },
  callReminder: {
    title: 'Votre échéance approche',
    title_withdrawn: 'Ancien rappel d’échéance',
    body_one: '{{buildingName}} : un appel de fonds de {{amount}} est à régler pour le {{date}}.',
    body_other: '{{buildingName}} : {{count}} appels de fonds, soit {{amount}}, sont à régler pour le {{date}}.',
    body_covered: '{{buildingName}} : votre crédit couvre les {{amount}} appelés pour le {{date}}.',
    body_partlyCovered:
      '{{buildingName}} : il reste {{left}} à régler pour le {{date}}, soit {{amount}} moins {{covered}} de crédit.',
    body_withdrawn: '{{buildingName}} : ce rappel pour le {{date}} est sans objet, après l’annulation d’un appel.',
  },
  callWithdrawn: {
    title: 'Appel de fonds annulé',
    body_one: '{{label}}, {{buildingName}} : le syndic a annulé cet appel de {{amount}}. Ne le payez pas.',
    body_other: '{{label}}, {{buildingName}} : le syndic a annulé {{count}} appels, soit {{amount}}. Ne les payez pas.',
    body_credited:
      '{{label}}, {{buildingName}} : le syndic a annulé cet appel de {{amount}}. Si vous l’aviez payé, cette somme reste à votre crédit.',
  },
  callCorrected: {
    title: 'Appel de fonds corrigé',
    title_withdrawn: 'Ancien appel de fonds',
    body: '{{label}}, {{buildingName}} : votre part est maintenant de {{amount}}, à l’échéance du {{date}}. Tout versement déjà fait reste sur votre compte.',
    body_withdrawn: '{{label}}, {{buildingName}} : le syndic a annulé cet appel depuis.',
  },
  accountCredited: {
    title: 'Régularisation en votre faveur',
    title_cancelled: 'Régularisation annulée',
    body: '{{label}}, {{buildingName}} : votre compte est crédité de {{amount}}.',
    body_cancelled:
      '{{label}}, {{buildingName}} : le syndic a annulé ce crédit de {{amount}}. Il ne compte plus dans votre solde.',
  },
  paymentReceived: {
    title: 'Règlement reçu',
    body: '{{buildingName}} : le syndic a reçu {{amount}}. Cette somme compte dans votre solde.',
  },
  paymentReversed: {
    title: 'Paiement annulé',
    title_restored: 'Paiement rétabli',
    body_restored:
      '{{buildingName}} : {{amount}} ne sont finalement pas retournés sur la carte, et comptent de nouveau dans votre solde.',
    body: '{{buildingName}} : le syndic a annulé un paiement de {{amount}}. Il ne compte plus dans votre solde.',
  },
  debitRejected: {
    title: 'Prélèvement rejeté',
    title_restored: 'Prélèvement rétabli',
    body: '{{buildingName}} : votre banque a rejeté le prélèvement de {{amount}} du {{date}} ({{rejection}}). Voyez ce qui reste à régler.',
    body_restored:
      '{{buildingName}} : le prélèvement de {{amount}} du {{date}} n’a pas été rejeté. Ne le réglez pas une seconde fois.',
  },
  paymentFlagged: {
    title: 'Paiement à vérifier',
    body: '{{reason}} : {{amount}}.',
    body_placed: '{{reason}} : {{amount}}. {{origin}}.',
  },
  meetingPublished: {
    title: 'Nouvelle assemblée générale',
    body: '{{buildingName}} : le {{moment}}.',
  },
  meetingChanged: {
    title: 'Assemblée générale modifiée',
    title_postponed: 'Assemblée générale reportée',
    title_advanced: 'Assemblée générale avancée',
    body: '{{buildingName}} : consultez les changements pour l’assemblée du {{moment}}.',
    body_postponed: '{{buildingName}} : l’assemblée du {{formerMoment}} est reportée au {{moment}}.',
    body_advanced: '{{buildingName}} : l’assemblée du {{formerMoment}} est avancée au {{moment}}.',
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
    body: '{{type}} : {{origin}}.',
  },
  requestWithdrawn: { title: 'Demande de document retirée', body: '{{type}} : {{origin}}.' },
  requestStatusChanged: {
    title: 'Votre demande de document a évolué',
    title_in_progress: 'Votre demande est prise en charge',
    title_delivered: 'Votre document est disponible',
    title_rejected: 'Votre demande a été refusée',
    title_answered: 'Le syndic a répondu à votre demande',
    title_answerWithdrawn: 'La réponse du syndic a été retirée',
    body_answered: '{{type}} ({{origin}}) : lisez sa réponse.',
    body_answerWithdrawn: '{{type}} ({{origin}}) : n’en tenez pas compte. Le syndic reprend votre demande.',
    title_reopened: 'Le document envoyé a été retiré',
    body_reopened: '{{type}} ({{origin}}) : ne tenez pas compte du fichier reçu. Le syndic reprend votre demande.',
    body: '{{type}} ({{origin}}) : le syndic s’en occupe.',
    body_delivered: '{{type}} ({{origin}}) : vous pouvez le télécharger.',
    body_rejected: '{{type}} ({{origin}}) : lisez la réponse du syndic.',
  },
  documentPublished: {
    title: 'Nouveau document',
    body: '{{buildingName}} : {{title}}',
    body_council: '{{buildingName}} : un document réservé au conseil syndical.',
  },
  documentsPublished: { title: 'Nouveaux documents', body: 'Le syndic a publié {{count}} documents.' },
  documentChanged: {
    title: 'Document déplacé',
    title_replaced: 'Document remplacé',
    body: '{{buildingName}} : le document publié le {{publicationMoment}} a été classé ailleurs.',
    body_replaced:
      '{{buildingName}} : le document publié le {{publicationMoment}} a une nouvelle version. Ne tenez plus compte de l’ancienne.',
  },
  documentWithdrawn: {
    title_several: 'Documents retirés',
    body_several: 'Le syndic a retiré {{count}} documents. N’en tenez pas compte.',
    title: 'Document retiré',
    body: '{{buildingName}} : le syndic a retiré le document publié le {{publicationMoment}} ({{type}}). N’en tenez pas compte.',
  },
  ...incidents.fr,
  lotsGained: {
    title: 'Vos lots ont changé',
    title_saleCancelled: 'Vente annulée',
    body_one: '{{buildingName}} : le lot {{lotNumber}} figure désormais dans votre espace.',
    body_other: '{{buildingName}} : les lots {{lotNumber}} figurent désormais dans votre espace.',
    body_saleCancelled_one:
      '{{buildingName}} : le syndic a annulé la vente du lot {{lotNumber}}. Vous le retrouvez, avec ses appels de fonds.',
    body_saleCancelled_other:
      '{{buildingName}} : le syndic a annulé la vente des lots {{lotNumber}}. Vous les retrouvez, avec leurs appels de fonds.',
  },
  lotsLost: {
    title: 'Vos lots ont changé',
    title_saleCancelled: 'Vente annulée',
    body_one:
      '{{buildingName}} : le lot {{lotNumber}} ne figure plus dans votre espace. Ne payez pas ses appels de fonds.',
    body_other:
      '{{buildingName}} : les lots {{lotNumber}} ne figurent plus dans votre espace. Ne payez pas leurs appels de fonds.',
  },
  cardsStopped: {
    title: 'Paiement par carte suspendu',
    body: '{{buildingName}} : son compte Stripe ne peut pas encaisser. Seul le virement est proposé.',
  },
  cardsResumed: {
    title: 'Paiement par carte rétabli',
    body: '{{buildingName}} : son compte Stripe encaisse de nouveau.',
  },
  announcementPublished: { title: 'Annonce : {{title}}', body: '{{gist}}' },
  announcementCorrected: { title: 'Annonce corrigée : {{title}}', body: '{{gist}}' },
  announcementWithdrawn: { title: 'Annonce retirée', body: 'Ne tenez pas compte de l’annonce « {{title}} ».' },
  councilSeated: {
    title: 'Vous siégez au conseil syndical',
    title_chair: 'Vous présidez le conseil syndical',
    body: '{{gist}}. L’espace du conseil s’ouvre depuis la page de votre immeuble.',
  },
  councilSeatChanged: {
    title: 'Votre mandat au conseil syndical a changé',
    body: '{{gist}}, comme membre.',
    body_chair: '{{gist}}, à la présidence.',
  },
  councilSeatEnded: {
    title: 'Votre mandat au conseil syndical a pris fin',
    body: '{{buildingName}} : vous n’avez plus accès à l’espace du conseil.',
  },
  councilSeatRemoved: {
    title: 'Votre mandat au conseil syndical est annulé',
    body: '{{buildingName}} : le syndic a supprimé le mandat qui avait été saisi à votre nom.',
  },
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
  rejection: REJECTION_NAMES.fr,
  place: '{{buildingName}}, lot {{lotNumber}}',
  moment: '{{date}} à {{time}}',
  mail: {
    subject: '{{title}} – {{firmName}}',
    text: 'Bonjour,\n\n{{title}}\n{{body}}\n\nOuvrir dans votre espace :\n{{link}}\n\n{{firmName}}\nMerci de ne pas répondre à cet e-mail. Vous choisissez vos notifications dans votre profil.\n',
  },
};

export const en = {
  callIssued: {
    body_debited:
      '{{label}}: a call of {{amount}}. It will be debited on {{date}}, and you need do nothing ({{buildingName}}).',
    title: 'New call for funds',
    title_withdrawn: 'Former call for funds',
    body_one: '{{label}}: {{amount}} due by {{date}} ({{buildingName}}).',
    body_other: '{{label}}: {{amount}} in all for your {{count}} lots, due by {{date}} ({{buildingName}}).',
    body_covered: '{{label}}: {{amount}}, covered by your credit. You have nothing to pay for it ({{buildingName}}).',
    body_partlyCovered:
      '{{label}}: {{left}} due by {{date}}, being {{amount}} less {{covered}} of credit ({{buildingName}}).',
    body_withdrawn: '{{label}}, {{buildingName}}: your manager has since cancelled this call.',
  },
  callReminder: {
    title: 'A payment is due soon',
    title_withdrawn: 'Former payment reminder',
    body_one: '{{buildingName}}: a call for funds of {{amount}} is due by {{date}}.',
    body_other: '{{buildingName}}: {{count}} calls for funds, {{amount}} in all, are due by {{date}}.',
    body_covered: '{{buildingName}}: your credit covers the {{amount}} called for {{date}}.',
    body_partlyCovered:
      '{{buildingName}}: {{left}} is left to pay by {{date}}, being {{amount}} less {{covered}} of credit.',
    body_withdrawn: '{{buildingName}}: this reminder for {{date}} no longer applies, as a call was cancelled.',
  },
  callWithdrawn: {
    title: 'Call for funds cancelled',
    body_one: '{{label}}, {{buildingName}}: your manager has cancelled this call of {{amount}}. Do not pay it.',
    body_other:
      '{{label}}, {{buildingName}}: your manager has cancelled {{count}} calls, {{amount}} in all. Do not pay them.',
    body_credited:
      '{{label}}, {{buildingName}}: your manager has cancelled this call of {{amount}}. If you had paid it, that money is now your credit.',
  },
  callCorrected: {
    title: 'Call for funds corrected',
    title_withdrawn: 'Former call for funds',
    body: '{{label}}, {{buildingName}}: your part is now {{amount}}, due on {{date}}. Anything already paid stays on your account.',
    body_withdrawn: '{{label}}, {{buildingName}}: your manager has since cancelled this call.',
  },
  accountCredited: {
    title: 'Adjustment in your favour',
    title_cancelled: 'Adjustment cancelled',
    body: '{{label}}, {{buildingName}}: your account is credited with {{amount}}.',
    body_cancelled:
      '{{label}}, {{buildingName}}: your manager has cancelled this credit of {{amount}}. It no longer counts towards your balance.',
  },
  paymentReceived: {
    title: 'Payment received',
    body: '{{buildingName}}: your manager has received {{amount}}. It counts towards your balance.',
  },
  paymentReversed: {
    title: 'Payment reversed',
    title_restored: 'Payment restored',
    body_restored:
      '{{buildingName}}: {{amount}} did not go back to the card after all, and counts towards your balance again.',
    body: '{{buildingName}}: your manager has reversed a payment of {{amount}}. It no longer counts towards your balance.',
  },
  debitRejected: {
    title: 'Debit rejected',
    title_restored: 'Debit restored',
    body: '{{buildingName}}: your bank rejected the debit of {{amount}} of {{date}} ({{rejection}}). See what is left to pay.',
    body_restored:
      '{{buildingName}}: the debit of {{amount}} of {{date}} was not rejected after all. Do not pay it again.',
  },
  paymentFlagged: {
    title: 'Payment to check',
    body: '{{reason}}: {{amount}}.',
    body_placed: '{{reason}}: {{amount}}. {{origin}}.',
  },
  meetingPublished: { title: 'New general meeting', body: '{{buildingName}}: {{moment}}.' },
  meetingChanged: {
    title: 'General meeting changed',
    title_postponed: 'General meeting postponed',
    title_advanced: 'General meeting brought forward',
    body: '{{buildingName}}: see what changed for the meeting of {{moment}}.',
    body_postponed: '{{buildingName}}: the meeting of {{formerMoment}} is postponed to {{moment}}.',
    body_advanced: '{{buildingName}}: the meeting of {{formerMoment}} is brought forward to {{moment}}.',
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
    body: '{{type}}: {{origin}}.',
  },
  requestWithdrawn: { title: 'Document request withdrawn', body: '{{type}}: {{origin}}.' },
  requestStatusChanged: {
    title: 'Your document request has news',
    title_in_progress: 'Your request is in hand',
    title_delivered: 'Your document is ready',
    title_rejected: 'Your request was rejected',
    title_answered: 'Your manager has answered your request',
    title_answerWithdrawn: 'Your manager’s answer was withdrawn',
    body_answered: '{{type}} ({{origin}}): read the answer.',
    body_answerWithdrawn: '{{type}} ({{origin}}): please disregard it. Your request is in hand again.',
    title_reopened: 'The document sent to you was withdrawn',
    body_reopened: '{{type}} ({{origin}}): please disregard that file. Your request is in hand again.',
    body: '{{type}} ({{origin}}): your manager is seeing to it.',
    body_delivered: '{{type}} ({{origin}}): you can download it now.',
    body_rejected: '{{type}} ({{origin}}): read your manager’s reply.',
  },
  documentPublished: {
    title: 'New document',
    body: '{{buildingName}}: {{title}}',
    body_council: '{{buildingName}}: a document for the council alone.',
  },
  documentsPublished: { title: 'New documents', body: 'Your manager has published {{count}} documents.' },
  documentChanged: {
    title: 'Document moved',
    title_replaced: 'Document replaced',
    body: '{{buildingName}}: the document published on {{publicationMoment}} is now filed elsewhere.',
    body_replaced:
      '{{buildingName}}: the document published on {{publicationMoment}} has a new version. Please disregard the old one.',
  },
  documentWithdrawn: {
    title_several: 'Documents withdrawn',
    body_several: 'Your manager has withdrawn {{count}} documents. Please disregard them.',
    title: 'Document withdrawn',
    body: '{{buildingName}}: your manager has withdrawn the document published on {{publicationMoment}}: {{type}}. Please disregard it.',
  },
  ...incidents.en,
  lotsGained: {
    title: 'Your lots have changed',
    title_saleCancelled: 'Sale cancelled',
    body_one: '{{buildingName}}: lot {{lotNumber}} is now in your portal.',
    body_other: '{{buildingName}}: lots {{lotNumber}} are now in your portal.',
    body_saleCancelled_one:
      '{{buildingName}}: your manager has cancelled the sale of lot {{lotNumber}}. You have it back, with its calls for funds.',
    body_saleCancelled_other:
      '{{buildingName}}: your manager has cancelled the sale of lots {{lotNumber}}. You have them back, with their calls for funds.',
  },
  lotsLost: {
    title: 'Your lots have changed',
    title_saleCancelled: 'Sale cancelled',
    body_one: '{{buildingName}}: lot {{lotNumber}} is no longer in your portal. Do not pay its calls for funds.',
    body_other: '{{buildingName}}: lots {{lotNumber}} are no longer in your portal. Do not pay their calls for funds.',
  },
  cardsStopped: {
    title: 'Card payments suspended',
    body: '{{buildingName}}: its Stripe account cannot take payments. Only transfers are offered.',
  },
  cardsResumed: { title: 'Card payments resumed', body: '{{buildingName}}: its Stripe account takes payments again.' },
  announcementPublished: { title: 'Announcement: {{title}}', body: '{{gist}}' },
  announcementCorrected: { title: 'Announcement corrected: {{title}}', body: '{{gist}}' },
  announcementWithdrawn: { title: 'Announcement withdrawn', body: 'Please disregard the announcement “{{title}}”.' },
  councilSeated: {
    title: 'You are on the owners’ council',
    title_chair: 'You chair the owners’ council',
    body: '{{gist}}. The council’s space opens from your building’s page.',
  },
  councilSeatChanged: {
    title: 'Your term on the council has changed',
    body: '{{gist}}, as a member.',
    body_chair: '{{gist}}, as its chair.',
  },
  councilSeatEnded: {
    title: 'Your term on the council has ended',
    body: '{{buildingName}}: you no longer have access to the council’s space.',
  },
  councilSeatRemoved: {
    title: 'Your term on the council was cancelled',
    body: '{{buildingName}}: your manager has deleted the term that was entered in your name.',
  },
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
  rejection: REJECTION_NAMES.en,
  place: '{{buildingName}}, lot {{lotNumber}}',
  moment: '{{date}} at {{time}} (Paris time)',
  mail: {
    subject: '{{title}} – {{firmName}}',
    text: 'Hello,\n\n{{title}}\n{{body}}\n\nOpen it in the portal:\n{{link}}\n\n{{firmName}}\nPlease do not reply to this e-mail. You choose your notifications in your profile.\n',
  },
};
