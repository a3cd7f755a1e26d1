export default {
  fr: {
    privacy: {
      title: 'Données personnelles',
      intro:
        'Votre syndic utilise ces données pour gérer votre copropriété. L’application ne contient ni publicité ni traceur publicitaire.',
      controller: '{{firmName}}, votre syndic, est responsable des données de cet espace.',
      howToDelete:
        'Connectez-vous, ouvrez Profil, puis « Demander la suppression de mes données ». Si vous ne pouvez plus vous connecter, contactez votre syndic. Il supprime votre compte sous {{days}} jours, et met fin à la connexion avec Apple si vous l’utilisiez.',
      retention:
        'Vos données sont conservées tant que votre compte existe, puis dans les sauvegardes jusqu’à leur renouvellement. Votre nom et votre adresse postale restent sur la liste légale des copropriétaires. Une empreinte de votre e-mail reste, pour ne pas vous réinviter automatiquement.',
      download: 'Télécharger mes données',
      fileName: 'mes-donnees.json',
      rights:
        'Vous pouvez obtenir une copie de vos données, les corriger depuis votre profil ou en demander la suppression. Pour toute question, contactez votre syndic ; vous pouvez aussi saisir la CNIL.',
      sections: {
        collected: 'Ce qui est enregistré',
        shared: 'Ce qui est transmis',
        rights: 'Vos droits',
        deletion: 'Supprimer votre compte',
      },
      topics: {
        identity: {
          title: 'Vos coordonnées',
          detail: 'Nom, e-mail, téléphone, vos lots et les locataires que vous déclarez.',
        },
        record: {
          title: 'Votre fiche de copropriétaire',
          detail:
            'Noms et qualités des titulaires, adresse postale et ses changements, mode d’envoi des avis, notes de gestion du syndic.',
        },
        payments: { title: 'Vos paiements', detail: 'Montants, dates et références. Jamais votre numéro de carte.' },
        messages: {
          title: 'Vos demandes et messages',
          detail: 'Ce que vous écrivez au syndic, et vos photos, sans leur localisation.',
        },
        performance: {
          title: 'Les performances de l’application',
          detail: 'Temps d’affichage, erreurs et modèle d’appareil, sans votre identité, pendant 90 jours.',
        },
        stripe: {
          title: 'À Stripe, pour les paiements',
          detail:
            'Si vous payez par carte, Stripe reçoit vos données de carte, le montant et la référence du paiement.',
        },
        chat: {
          title: 'À Rocket.Chat, pour les messages',
          detail: 'Ce service porte vos échanges sur un incident, sans connaître votre nom ni votre e-mail.',
        },
        signIn: {
          title: 'Aux services de connexion et d’e-mail',
          detail:
            'Le compte choisi pour vous connecter sait que vous venez ici. Le service d’e-mail du syndic achemine invitations, codes et avis.',
        },
        push: {
          title: 'À Google et Apple, pour les notifications',
          detail: 'Ils acheminent le texte de vos notifications jusqu’à votre téléphone.',
        },
      },
    },
    deletion: {
      title: 'Suppression des données',
      intro:
        'À votre demande, le syndic supprime votre compte et vos données sous {{days}} jours. Vous restez copropriétaire, mais n’aurez plus accès à cet espace.',
      ask: 'Demander la suppression',
      confirmTitle: 'Demander la suppression ?',
      confirmMessage:
        'Vous pourrez annuler votre demande tant que le syndic ne l’a pas traitée. Ensuite, la suppression est définitive.',
      confirm: 'Envoyer la demande',
      recorded: 'Demande enregistrée',
      deadline: 'Suppression au plus tard\nle {{date}}',
      meanwhile: 'D’ici là, votre espace reste ouvert.',
      withdraw: 'Annuler ma demande',
      withdrawn: 'Votre demande est annulée',
      sections: { erased: 'Ce qui sera supprimé', kept: 'Ce que la loi impose de garder' },
      topics: {
        account: { title: 'Votre compte', detail: 'Nom, e-mail, téléphone, invitations et notifications.' },
        words: { title: 'Ce que vous avez écrit', detail: 'Messages, descriptions d’incidents, photos et notes.' },
        tenants: {
          title: 'Vos locataires et conversations',
          detail: 'Sauf sur un lot détenu à plusieurs : les autres propriétaires gardent ce qui est à eux.',
        },
        payments: { title: 'Les paiements', detail: 'Montant, date et référence, sans aucune donnée personnelle.' },
        owners: {
          title: 'La liste des copropriétaires',
          detail:
            'Votre nom, votre qualité, vos lots et votre adresse postale y restent. L’e-mail et le téléphone de votre compte en sont retirés.',
        },
        ownership: {
          title: 'Le dossier du lot',
          detail: 'Ses documents et les sommes qui restent dues.',
        },
      },
    },
    staffDeletions: {
      subtitle: 'Chaque demande doit être traitée sous {{days}} jours',
      account: 'Compte',
      requestedOn: 'Demandée le',
      timeLeft: 'Délai',
      daysLeft_one: '{{count}} jour restant',
      daysLeft_other: '{{count}} jours restants',
      lastDay: 'Dernier jour',
      late_one: '{{count}} jour de retard',
      late_other: '{{count}} jours de retard',
      lotCount_one: '{{count}} lot',
      lotCount_other: '{{count}} lots',
      sharedLots: '{{lots}}, dont {{count}} avec un autre titulaire',
      noLots: 'Aucun lot',
      staffAccount: 'Membre du cabinet',
      complete: 'Supprimer les données',
      completeFor: 'Supprimer les données de {{name}}',
      confirmTitle: 'Supprimer les données de {{name}} ?',
      erased:
        'Le compte {{email}} sera effacé avec ses messages, photos et notes, ainsi que les locataires et conversations qu’aucun autre propriétaire ne partage. C’est irréversible.',
      kept: 'Les paiements restent, sans donnée personnelle, de même que la fiche du copropriétaire (nom, adresse postale, lots) et ses dettes. L’e-mail et le téléphone du compte en sont retirés, ainsi que vos notes si personne d’autre n’y a accès.',
      confirm: 'Supprimer définitivement',
      completed: 'Données supprimées',
      emptyTitle: 'Aucune demande en attente',
      emptyMessage: 'Les demandes faites depuis un profil arrivent ici, et vous en êtes averti.',
    },
  },
  en: {
    privacy: {
      title: 'Personal data',
      intro:
        'Your manager uses this data to run your building. The app has no advertising and no advertising trackers.',
      controller: '{{firmName}}, your management firm, is responsible for the data in this portal.',
      howToDelete:
        'Sign in, open Profile, then “Request data deletion”. If you can no longer sign in, contact your manager. Your account is deleted within {{days}} days, and Sign in with Apple is ended if you used it.',
      retention:
        'Your data is kept as long as your account exists, then in backups until they are replaced. Your name and postal address stay on the legal list of co-owners. A fingerprint of your e-mail address stays, so that you are not invited again automatically.',
      download: 'Download my data',
      fileName: 'my-data.json',
      rights:
        'You may get a copy of your data, correct it from your profile or ask for it to be deleted. For any question, contact your manager; you may also complain to the CNIL.',
      sections: {
        collected: 'What is recorded',
        shared: 'What is passed on',
        rights: 'Your rights',
        deletion: 'Deleting your account',
      },
      topics: {
        identity: { title: 'Your details', detail: 'Name, e-mail, phone, your lots and the tenants that you record.' },
        record: {
          title: 'Your co-owner’s record',
          detail:
            'The holders’ names and capacities, the postal address and its changes, how notices are sent, your manager’s working notes.',
        },
        payments: { title: 'Your payments', detail: 'Amounts, dates and references. Never your card number.' },
        messages: {
          title: 'Your requests and messages',
          detail: 'What you write to your manager, and your photos, without their location.',
        },
        performance: {
          title: 'The app’s performance',
          detail: 'Loading times, errors and device model, without your identity, for 90 days.',
        },
        stripe: {
          title: 'To Stripe, for payments',
          detail: 'If you pay by card, Stripe receives your card details and the payment’s amount and reference.',
        },
        chat: {
          title: 'To Rocket.Chat, for messages',
          detail: 'This service carries your conversation about an incident, without knowing your name or e-mail.',
        },
        signIn: {
          title: 'To the sign-in and mail services',
          detail:
            'The account that you sign in with knows that you come here. The firm’s mail service carries invitations, codes and notices.',
        },
        push: {
          title: 'To Google and Apple, for notifications',
          detail: 'They carry the text of your notifications to your phone.',
        },
      },
    },
    deletion: {
      title: 'Data deletion',
      intro:
        'If you ask, your manager will delete your account and data within {{days}} days. You remain a co-owner, but will no longer have access to this portal.',
      ask: 'Request deletion',
      confirmTitle: 'Request deletion?',
      confirmMessage:
        'You can withdraw your request until your manager completes it. After that, the deletion is final.',
      confirm: 'Send the request',
      recorded: 'Request recorded',
      deadline: 'Deletion by\n{{date}}',
      meanwhile: 'Until then, your account stays open.',
      withdraw: 'Withdraw my request',
      withdrawn: 'Your request is withdrawn',
      sections: { erased: 'What will be deleted', kept: 'What must be kept by law' },
      topics: {
        account: { title: 'Your account', detail: 'Name, e-mail, phone, invitations and notifications.' },
        words: { title: 'What you wrote', detail: 'Messages, incident descriptions, photos and notes.' },
        tenants: {
          title: 'Your tenants and conversations',
          detail: 'Except on a jointly owned lot: the other owners keep what is theirs.',
        },
        payments: { title: 'Payments', detail: 'Amount, date and reference, with no personal details.' },
        owners: {
          title: 'The list of co-owners',
          detail:
            'Your name, capacity, lots and postal address stay on it. Your account’s e-mail and phone are taken off it.',
        },
        ownership: {
          title: 'The lot’s records',
          detail: 'Its documents and any amounts still owed.',
        },
      },
    },
    staffDeletions: {
      subtitle: 'Each request must be completed within {{days}} days',
      account: 'Account',
      requestedOn: 'Requested on',
      timeLeft: 'Time left',
      daysLeft_one: '{{count}} day left',
      daysLeft_other: '{{count}} days left',
      lastDay: 'Last day',
      late_one: '{{count}} day late',
      late_other: '{{count}} days late',
      lotCount_one: '{{count}} lot',
      lotCount_other: '{{count}} lots',
      sharedLots: '{{lots}}, {{count}} shared with another account',
      noLots: 'No lots',
      staffAccount: 'Staff member',
      complete: 'Delete the data',
      completeFor: 'Delete the data of {{name}}',
      confirmTitle: 'Delete the data of {{name}}?',
      erased:
        'The account {{email}} will be erased with its messages, photos and notes, and the tenants and conversations that no other owner shares. This cannot be undone.',
      kept: 'Payments stay, with no personal details, as do the co-owner’s record (name, postal address, lots) and debts. The account’s e-mail and phone leave the record, and so do your notes if nobody else has access to it.',
      confirm: 'Delete for good',
      completed: 'Data deleted',
      emptyTitle: 'No requests waiting',
      emptyMessage: 'Requests made from a profile arrive here, and you are notified.',
    },
  },
};
