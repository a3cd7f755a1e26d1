export default {
  fr: {
    errors: {
      already_saved: 'Votre premier envoi avait été enregistré, sans vos dernières modifications.',
      changed_meanwhile:
        'Des informations ont changé entre-temps : elles sont indiquées sous leur champ. Votre saisie n’a pas été enregistrée. Enregistrez à nouveau pour les remplacer.',
      incident_moved: 'Le statut a changé entre-temps. Votre choix n’a pas été enregistré.',
      key_removed:
        'Une clé de répartition a été supprimée entre-temps, et son champ avec elle. Rien n’a été enregistré : relisez, puis enregistrez à nouveau.',
      meeting_changed:
        'Cette assemblée a été modifiée entre-temps, et n’a pas été annulée. Relisez-la avant de confirmer.',
      request_edited:
        'Le copropriétaire a modifié sa demande entre-temps. Rien n’a été envoyé : relisez-la ci-dessus avant de répondre.',
      saved_before_correction:
        'Votre premier envoi avait été enregistré, avec les valeurs indiquées sous les champs. Validez à nouveau pour le corriger.',
      unanswered:
        'La réponse du portail s’est perdue. Votre envoi lui est peut-être parvenu : réessayez pour le savoir.',
    },
    conflicts: {
      closeMessage: 'Fermer ce message',
      noValue: 'rien',
      openSaved: 'Voir ce qui est enregistré',
      savedValue: 'Actuellement enregistré : {{value}}\nValidez à nouveau pour le remplacer.',
      answered: 'Cette demande a reçu la réponse indiquée ci-dessus, et ne peut pas en recevoir d’autre.',
      currentStatus: 'Statut actuel',
      due: '{{label}} : {{amount}}, à régler le {{date}}',
      sale: 'Vendu à {{name}} le {{date}}.',
      advice: {
        attachment: 'Pour le corriger, fermez ce formulaire, retirez ce document et joignez le bon.',
        call: 'Pour le corriger, annulez cet appel, puis revenez ici émettre le bon.',
        delivery: 'Pour le corriger, retirez ce document ci-dessus, puis envoyez le bon.',
        invitation: 'Pour la corriger, révoquez cette invitation, puis envoyez-en une nouvelle.',
        meeting: 'Pour changer d’immeuble, annulez cette assemblée, puis revenez ici publier la bonne.',
        payment: 'Pour le corriger, annulez ce paiement, puis enregistrez le bon.',
        request: 'Pour changer de lot, retirez cette demande, puis revenez ici envoyer la bonne.',
        sale: 'Pour la corriger, annulez-la depuis la fiche du vendeur, puis enregistrez-la de nouveau.',
      },
    },
  },
  en: {
    errors: {
      already_saved: 'What you first sent had been saved, without your latest changes.',
      changed_meanwhile:
        'Some details have changed in the meantime: each is shown under its field. What you typed was not saved. Save again to replace them.',
      incident_moved: 'The status has changed in the meantime. Your choice was not saved.',
      key_removed:
        'A cost key was removed in the meantime, and its field with it. Nothing was saved: check the form, then save again.',
      meeting_changed:
        'This meeting was changed in the meantime, and has not been cancelled. Read it again before confirming.',
      request_edited:
        'The co-owner has edited their request in the meantime. Nothing was sent: read it again above before answering.',
      saved_before_correction:
        'What you first sent had been saved, with the values shown under the fields. Submit again to correct it.',
      unanswered: 'The portal’s answer was lost. What you sent may have reached it: try again to find out.',
    },
    conflicts: {
      closeMessage: 'Close this message',
      noValue: 'nothing',
      openSaved: 'See what was saved',
      savedValue: 'Currently saved: {{value}}\nSubmit again to replace it.',
      answered: 'This request has had the answer shown above, and cannot take another.',
      currentStatus: 'Current status',
      due: '{{label}}: {{amount}}, due on {{date}}',
      sale: 'Sold to {{name}} on {{date}}.',
      advice: {
        attachment: 'To correct it, close this form, withdraw that document and attach the right one.',
        call: 'To correct it, cancel that call, then come back here to issue the right one.',
        delivery: 'To correct it, withdraw that document above, then send the right one.',
        invitation: 'To correct it, revoke that invitation, then send a new one.',
        meeting: 'To change the building, cancel that meeting, then come back here to publish the right one.',
        payment: 'To correct it, reverse that payment, then record the right one.',
        request: 'To change the lot, withdraw that request, then come back here to send the right one.',
        sale: 'To correct it, cancel it from the seller’s record, then record it again.',
      },
    },
  },
};
