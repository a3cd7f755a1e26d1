import { FLAG_KIND_NAMES } from '#domain/names/payments';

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
        total: 'Encaissé net du {{from}} au {{to}}',
        file: 'Journal de trésorerie du {{from}} au {{to}}',
      },
      flags: {
        close: 'Marquer comme traité',
        closeWarning: 'Une fois close, cette alerte ne sera plus affichée, ni pour vous ni pour vos collègues.',
        confirmClose: 'Clore l’alerte',
        more: 'D’autres alertes suivront une fois celles-ci traitées.',
        names: FLAG_KIND_NAMES.fr,
        recorded: {
          refund:
            'C’est inscrit au compte du copropriétaire. Si la somme n’est pas due, annulez l’appel ou accordez un avoir.',
          refund_failed:
            'La somme est revenue chez Stripe, et c’est inscrit au compte. Remboursez autrement s’il le faut.',
          dispute_lost: 'La banque a repris la somme. C’est inscrit au compte du copropriétaire.',
          dispute_won: 'La somme reste acquise, et figure au compte du copropriétaire.',
        },
        advice: {
          refund: 'Ce n’est pas inscrit au compte, ou pas en entier. Comparez le relevé avec Stripe.',
          refund_failed:
            'La somme est revenue chez Stripe sans être réinscrite au compte. Comparez le relevé avec Stripe.',
          dispute: 'Répondez dans Stripe avant la date limite qui y est indiquée. Le compte ne change qu’à l’issue.',
          dispute_lost:
            'La banque a repris la somme. Ce n’est pas inscrit au compte, ou pas en entier : comparez le relevé avec Stripe.',
          dispute_won: 'La somme reste acquise. Vérifiez qu’elle figure au relevé du copropriétaire.',
          surplus: 'Elle est inscrite au crédit du compte. Pour la rendre, remboursez-la dans Stripe.',
          unmatched:
            'Stripe a encaissé cette somme sans qu’un appel soit soldé. Retrouvez-la dans Stripe, puis saisissez le règlement.',
          unverified: 'Stripe n’a pas pu confirmer l’abandon de ce paiement. Vérifiez qu’il n’a pas abouti.',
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
        total: 'Net collected {{from}} – {{to}}',
        file: 'Cash journal from {{from}} to {{to}}',
      },
      flags: {
        close: 'Mark as dealt with',
        closeWarning: 'Once closed, this alert will not be shown again, to you or to your colleagues.',
        confirmClose: 'Close the alert',
        more: 'More alerts will follow once these are dealt with.',
        names: FLAG_KIND_NAMES.en,
        recorded: {
          refund:
            'This is recorded on the co-owner’s account. If the sum is not owed, cancel the call or grant a credit note.',
          refund_failed:
            'The money is back at Stripe, and this is recorded on the account. Refund it another way if need be.',
          dispute_lost: 'The bank took the money back. This is recorded on the co-owner’s account.',
          dispute_won: 'The money is kept, and is on the co-owner’s account.',
        },
        advice: {
          refund: 'This is not recorded on the account, or not in full. Compare the statement with Stripe.',
          refund_failed: 'The money is back at Stripe, but not on the account. Compare the statement with Stripe.',
          dispute: 'Answer in Stripe before the deadline shown there. The account changes only with the outcome.',
          dispute_lost:
            'The bank took the money back. This is not recorded, or not in full: compare the statement with Stripe.',
          dispute_won: 'The money is kept. Check that it is on the co-owner’s statement.',
          surplus: 'It is recorded as credit on the account. To give it back, refund it in Stripe.',
          unmatched: 'Stripe took this money, but it paid no call. Find it in Stripe, then record the payment.',
          unverified: 'Stripe could not confirm that this payment was abandoned. Check that it did not go through.',
        },
      },
    },
  },
};
