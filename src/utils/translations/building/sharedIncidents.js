// Shared incidents and questions, as owners read them.
export default {
  fr: {
    incidents: {
      showMore: 'Afficher la suite',
      alreadyWritten: 'Ce premier texte est dans la liste. Rouvrez la page pour en écrire un autre.',
      question: {
        ask: 'Poser une question',
        detail: 'Charges, travaux, règlement…',
        label: 'Votre question',
        submit: 'Envoyer la question',
      },
      shared: {
        list: 'Incidents de l’immeuble',
        one: 'Incident de l’immeuble',
        since: 'Signalé le {{date}}',
        link: 'Suivi pour tout l’immeuble : voir les nouvelles',
        follow: 'Moi aussi',
        unfollow: 'Ne plus suivre',
        followed: 'Vous le suivez',
        nowFollowing: 'C’est noté : vous recevrez les nouvelles.',
        unfollowed: 'Vous ne suivez plus cet incident.',
        updates: 'Nouvelles du syndic',
        noUpdates: 'Aucune nouvelle pour l’instant.',
        corrected: '{{when}} · corrigée depuis',
        openOwn: 'Voir ma demande',
        known: 'Déjà signalé : {{title}}',
        knownWithoutUpdate: 'Le syndic est au courant.',
        knownAdvice: 'C’est le même problème ? Dites-le, sans remplir la suite.',
        knownAndFollowed: 'Vous le suivez déjà : inutile d’envoyer une demande pour le même problème.',
        standing: {
          outside:
            'Le syndic est au courant. Si cela vous touche, dites « Moi aussi » pour recevoir les nouvelles. Vos voisins ne verront pas votre nom.',
          following: 'Vous suivez cet incident : vous recevrez chaque nouvelle.',
          reported:
            'Votre demande y est rattachée : vous recevrez chaque nouvelle. Vos messages et vos photos restent privés.',
          reportedAndOver: 'Le problème persiste chez vous ? Écrivez-le dans votre demande.',
          over: 'Le problème persiste chez vous ? Envoyez une demande au syndic.',
        },
      },
    },
  },
  en: {
    incidents: {
      showMore: 'Show more',
      alreadyWritten: 'That first text is in the list. Reopen the page to write another.',
      question: {
        ask: 'Ask a question',
        detail: 'Charges, works, rules…',
        label: 'Your question',
        submit: 'Send the question',
      },
      shared: {
        list: 'Incidents in the building',
        one: 'Building incident',
        since: 'Reported on {{date}}',
        link: 'Handled for the whole building: see the updates',
        follow: 'Me too',
        unfollow: 'Stop following',
        followed: 'Following',
        nowFollowing: 'Noted: you will get the updates.',
        unfollowed: 'You no longer follow this incident.',
        updates: 'Updates from your manager',
        noUpdates: 'No updates yet.',
        corrected: '{{when}} · since corrected',
        openOwn: 'Open my request',
        known: 'Already reported: {{title}}',
        knownWithoutUpdate: 'Your manager knows of it.',
        knownAdvice: 'Is it the same problem? Say so, and skip the rest.',
        knownAndFollowed: 'You already follow it: there is no need for a request about the same problem.',
        standing: {
          outside:
            'Your manager knows of it. If it affects you, say “Me too” to get the updates. Your neighbours will not see your name.',
          following: 'You follow this incident, and will get each update.',
          reported:
            'Your request is attached to it, so you will get each update. Your messages and photos stay private.',
          reportedAndOver: 'Still not fixed for you? Say so in your request.',
          over: 'Still not fixed for you? Send your manager a request.',
        },
      },
    },
  },
};
