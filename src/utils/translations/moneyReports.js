export default {
  fr: {
    moneyIn: {
      arrears: {
        total: 'Impayés au {{date}}',
        lateCalls_one: '{{count}} appel échu',
        lateCalls_other: '{{count}} appels échus',
        lots_one: 'Lot {{numbers}}',
        lots_other: 'Lots {{numbers}}',
        formerOwner: 'Ancien propriétaire',
        oldest: 'Plus ancienne échéance',
        calls: 'Appels',
        since: 'Depuis le {{date}}',
        file: 'Impayés au {{date}}',
      },
      period: {
        label: 'Période',
        choices: {
          thisMonth: 'Ce mois-ci',
          lastMonth: 'Le mois dernier',
          thisQuarter: 'Ce trimestre',
          lastQuarter: 'Le trimestre dernier',
          thisYear: 'Cette année',
          lastYear: 'L’année dernière',
          custom: 'Autres dates',
        },
        from: 'Premier jour',
        to: 'Dernier jour',
        total: 'Encaissé du {{from}} au {{to}}',
        lessReversed: '{{received}} reçus, moins {{reversed}} annulés',
        receivedOn: 'Reçu le',
        file: 'Paiements reçus du {{from}} au {{to}}',
      },
      flags: {
        close: 'Marquer comme traité',
        closeWarning: 'Une fois close, cette alerte ne sera plus affichée, ni pour vous ni pour vos collègues.',
        confirmClose: 'Clore l’alerte',
        more: 'D’autres alertes suivront une fois celles-ci traitées.',
        refund: {
          title: 'Remboursement fait dans Stripe',
          advice: 'L’appel reste payé ici. Annulez le paiement s’il redevient dû.',
        },
        refund_failed: {
          title: 'Remboursement échoué',
          advice: 'La somme est revenue sur le compte Stripe. Remboursez autrement.',
        },
        dispute: {
          title: 'Paiement contesté',
          advice: 'Répondez dans Stripe avant la date limite qui y est indiquée.',
        },
        dispute_lost: {
          title: 'Contestation perdue',
          advice: 'La banque a repris la somme. Annulez le paiement pour rendre l’appel dû.',
        },
        dispute_won: {
          title: 'Contestation close sans perte',
          advice: 'La somme reste acquise. Vérifiez que l’appel figure comme payé.',
        },
        surplus: {
          title: 'Somme reçue pour un appel déjà soldé',
          advice: 'Remboursez-la dans Stripe, puis annulez ce paiement.',
        },
        unmatched: {
          title: 'Paiement non rapproché',
          advice:
            'Stripe a encaissé cette somme sans qu’un appel soit soldé. Retrouvez-la dans Stripe, puis saisissez le règlement.',
        },
        unverified: {
          title: 'Paiement à vérifier dans Stripe',
          advice: 'Stripe n’a pas pu confirmer l’abandon de ce paiement. Vérifiez qu’il n’a pas abouti.',
        },
      },
    },
  },
  en: {
    moneyIn: {
      arrears: {
        total: 'Arrears at {{date}}',
        lateCalls_one: '{{count}} call past due',
        lateCalls_other: '{{count}} calls past due',
        lots_one: 'Lot {{numbers}}',
        lots_other: 'Lots {{numbers}}',
        formerOwner: 'Former owner',
        oldest: 'Oldest due date',
        calls: 'Calls',
        since: 'Since {{date}}',
        file: 'Arrears at {{date}}',
      },
      period: {
        label: 'Period',
        choices: {
          thisMonth: 'This month',
          lastMonth: 'Last month',
          thisQuarter: 'This quarter',
          lastQuarter: 'Last quarter',
          thisYear: 'This year',
          lastYear: 'Last year',
          custom: 'Other dates',
        },
        from: 'First day',
        to: 'Last day',
        total: 'Collected {{from}} – {{to}}',
        lessReversed: '{{received}} received, less {{reversed}} reversed',
        receivedOn: 'Received',
        file: 'Payments from {{from}} to {{to}}',
      },
      flags: {
        close: 'Mark as dealt with',
        closeWarning: 'Once closed, this alert will not be shown again, to you or to your colleagues.',
        confirmClose: 'Close the alert',
        more: 'More alerts will follow once these are dealt with.',
        refund: {
          title: 'Refund made in Stripe',
          advice: 'The call stays paid here. Reverse the payment if it is due again.',
        },
        refund_failed: {
          title: 'Failed refund',
          advice: 'The money is back in the Stripe account. Refund it another way.',
        },
        dispute: { title: 'Payment disputed', advice: 'Answer in Stripe before the deadline shown there.' },
        dispute_lost: {
          title: 'Dispute lost',
          advice: 'The bank took the money back. Reverse the payment to make the call due.',
        },
        dispute_won: {
          title: 'Dispute closed without loss',
          advice: 'The money is kept. Check that the call shows as paid.',
        },
        surplus: {
          title: 'Money for a call already settled',
          advice: 'Refund it in Stripe, then reverse this payment.',
        },
        unmatched: {
          title: 'Unmatched payment',
          advice: 'Stripe took this money, but it paid no call. Find it in Stripe, then record the payment.',
        },
        unverified: {
          title: 'Payment to check in Stripe',
          advice: 'Stripe could not confirm that this payment was abandoned. Check that it did not go through.',
        },
      },
    },
  },
};
