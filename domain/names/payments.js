// The app's pages and the server's notices, receipts and exports use the same words.
export const PAYMENT_METHOD_NAMES = {
  fr: { card: 'Carte bancaire', transfer: 'Virement', cheque: 'Chèque', debit: 'Prélèvement', credit: 'Avoir' },
  en: { card: 'Card', transfer: 'Transfer', cheque: 'Cheque', debit: 'Direct debit', credit: 'Credit note' },
};

export const FLAG_KIND_NAMES = {
  fr: {
    refund: 'Remboursement fait dans Stripe',
    refund_failed: 'Remboursement échoué',
    dispute: 'Paiement contesté',
    dispute_lost: 'Contestation perdue',
    dispute_won: 'Contestation close sans perte',
    unmatched: 'Paiement non rapproché',
    unverified: 'Paiement à vérifier dans Stripe',
    surplus: 'Somme reçue pour un appel déjà soldé',
  },
  en: {
    refund: 'Refund made in Stripe',
    refund_failed: 'Failed refund',
    dispute: 'Disputed payment',
    dispute_lost: 'Dispute lost',
    dispute_won: 'Dispute closed without loss',
    unmatched: 'Unmatched payment',
    unverified: 'Payment to check in Stripe',
    surplus: 'Money received for a call already settled',
  },
};

export const NATURE_NAMES = {
  fr: { budget: 'Budget courant', works: 'Travaux', worksFund: 'Fonds de travaux', advance: 'Avance', other: 'Autre' },
  en: { budget: 'Running budget', works: 'Works', worksFund: 'Works fund', advance: 'Advance', other: 'Other' },
};
