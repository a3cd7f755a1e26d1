export const fr = {
  reminder: {
    title: 'Rappel : charges de copropriété impayées',
    opening:
      'Sauf erreur de notre part, les sommes ci-dessous sont échues et restent dues. Nous vous remercions de les régler dès réception de ce rappel.',
    closing:
      'Si vous venez de payer, ne tenez pas compte de ce courrier. En cas de difficulté, contactez-nous : un échéancier peut être étudié.',
    provisions: 'Appels de fonds de l’exercice en cours',
  },
  demand: {
    title: 'Mise en demeure de payer',
    opening:
      'Lettre recommandée avec avis de réception. En notre qualité de syndic, nous vous mettons en demeure de régler au syndicat des copropriétaires les sommes ci-dessous, dans un délai de {{days}} jours.',
    closing:
      'Si les provisions de l’exercice en cours restent impayées au terme de ce délai, les provisions non encore échues et les sommes restant dues au titre des exercices précédents, après approbation des comptes, deviendront immédiatement exigibles (article 19-2 de la loi du 10 juillet 1965). Les frais nécessaires au recouvrement, à compter de cette mise en demeure, sont à votre charge (article 10-1).',
    provisions: 'Provisions de l’exercice en cours',
  },
  others: 'Exercices précédents et autres sommes',
  date: 'Date',
  building: 'Copropriété',
  total: 'Total à régler',
  credit: 'Crédit déjà sur votre compte, déduit du total : {{amount}}.',
  columns: { dueDate: 'Échéance', label: 'Appel', nature: 'Nature', lot: 'Lot', amount: 'Montant' },
  subtotal: 'Sous-total',
  signature: 'Pour le syndic : {{name}}, votre gestionnaire, qui vous répond au {{phone}}.',
  pile: 'Courriers à poster',
  mail: {
    subject: 'Rappel : {{amount}} à régler, {{buildingName}}',
    body: 'Bonjour,\n\nSauf erreur de notre part, il vous reste {{amount}} à régler pour la copropriété {{buildingName}}. Le détail et les moyens de paiement figurent dans le courrier joint.\n\nSi vous venez de payer, ne tenez pas compte de ce message.\n\n{{firmName}}',
  },
};

/** @type {typeof fr} */
export const en = {
  reminder: {
    title: 'Reminder: unpaid service charges',
    opening:
      'Our records show that the sums below have fallen due and are unpaid. Please pay them on receiving this reminder.',
    closing:
      'If you have just paid, please ignore this letter. If you are in difficulty, contact us about a payment plan.',
    provisions: 'Calls for funds of the current year',
  },
  demand: {
    title: 'Formal demand for payment',
    opening:
      'By registered letter with acknowledgement of receipt. As managing agent, we formally demand that you pay the co-ownership the sums below within {{days}} days.',
    closing:
      'If the current year’s provisions are still unpaid by then, the provisions not yet due, and what remains owed for earlier years whose accounts are approved, will fall due at once (article 19-2 of the law of 10 July 1965). From this demand on, the necessary costs of recovery are charged to you (article 10-1).',
    provisions: 'Provisions of the current year',
  },
  others: 'Earlier years and other sums',
  date: 'Date',
  building: 'Co-ownership',
  total: 'Total to pay',
  credit: 'Credit already on your account, taken off the total: {{amount}}.',
  columns: { dueDate: 'Due', label: 'Call', nature: 'Nature', lot: 'Lot', amount: 'Amount' },
  subtotal: 'Subtotal',
  signature: 'For the managing agent: {{name}}, your manager, whom you can call on {{phone}}.',
  pile: 'Letters to post',
  mail: {
    subject: 'Reminder: {{amount}} to pay, {{buildingName}}',
    body: 'Hello,\n\nOur records show that you still have {{amount}} to pay for {{buildingName}}. The attached letter gives the detail and the ways to pay.\n\nIf you have just paid, please ignore this message.\n\n{{firmName}}',
  },
};
