// The app's pages and the server's letters use the same words.
export const REJECTION_NAMES = {
  fr: {
    AM04: 'provision insuffisante sur le compte',
    MD06: 'remboursement demandé par le titulaire du compte',
    MS02: 'prélèvement refusé par le titulaire du compte',
    AC04: 'compte clôturé',
    AC01: 'numéro de compte incorrect',
    AC06: 'compte bloqué',
    AG01: 'ce compte n’accepte pas les prélèvements',
    MD01: 'mandat inconnu de la banque, ou contesté',
    MD02: 'mandat incomplet',
    MD07: 'titulaire du compte décédé',
    SL01: 'consigne donnée à la banque (plafond ou liste de créanciers)',
    AM05: 'prélèvement présenté en double',
    BE05: 'créancier non reconnu par la banque',
    RC01: 'banque mal identifiée',
    FF01: 'erreur dans le fichier remis à la banque',
    RR04: 'motif réglementaire',
    MS03: 'motif non communiqué par la banque',
  },
  en: {
    AM04: 'not enough money in the account',
    MD06: 'refund requested by the account holder',
    MS02: 'refused by the account holder',
    AC04: 'account closed',
    AC01: 'wrong account number',
    AC06: 'account blocked',
    AG01: 'this account takes no direct debits',
    MD01: 'mandate unknown to the bank, or disputed',
    MD02: 'incomplete mandate',
    MD07: 'the account holder has died',
    SL01: 'an instruction given to the bank (a limit or a list of creditors)',
    AM05: 'the debit was presented twice',
    BE05: 'creditor not recognised by the bank',
    RC01: 'bank wrongly identified',
    FF01: 'an error in the file given to the bank',
    RR04: 'a regulatory reason',
    MS03: 'the bank gave no reason',
  },
};

export const MANDATE_ENDING_NAMES = {
  fr: {
    owner: 'à la demande du copropriétaire',
    staff: 'arrêté par le syndic',
    replaced: 'remplacé par un nouveau mandat',
    noLot: 'le compte n’a plus de lot dans l’immeuble',
    unused: '36 mois sans prélèvement',
    merged: 'deux comptes ont été réunis, et l’autre mandat est conservé',
    rejected: 'la banque n’accepte plus de prélèvement sur ce compte',
    erased: 'son signataire a fait effacer ses données',
  },
  en: {
    owner: 'at the co-owner’s request',
    staff: 'stopped by the manager',
    replaced: 'replaced by a new mandate',
    noLot: 'the account has no lot left in the building',
    unused: '36 months without a debit',
    merged: 'two accounts were merged, and the other mandate is kept',
    rejected: 'the bank takes no more debits from this account',
    erased: 'the person who signed it had their data erased',
  },
};

/** What the SEPA Core scheme has every mandate say. */
export const MANDATE_WORDING = {
  fr: {
    authority:
      'En signant ce formulaire de mandat, vous autorisez (A) {{creditor}} à envoyer des instructions à votre banque pour débiter votre compte, et (B) votre banque à débiter votre compte conformément aux instructions de {{creditor}}.',
    refund:
      'Vous bénéficiez du droit d’être remboursé par votre banque selon les conditions décrites dans la convention que vous avez passée avec elle. Une demande de remboursement doit être présentée dans les 8 semaines suivant la date de débit de votre compte pour un prélèvement autorisé.',
    rights:
      'Vos droits concernant le présent mandat sont expliqués dans un document que vous pouvez obtenir auprès de votre banque.',
  },
  en: {
    authority:
      'By signing this mandate form, you authorise (A) {{creditor}} to send instructions to your bank to debit your account and (B) your bank to debit your account in accordance with the instructions from {{creditor}}.',
    refund:
      'As part of your rights, you are entitled to a refund from your bank under the terms and conditions of your agreement with your bank. A refund must be claimed within 8 weeks starting from the date on which your account was debited.',
    rights: 'Your rights regarding this mandate are explained in a statement that you can obtain from your bank.',
  },
};
