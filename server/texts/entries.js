export const fr = {
  call: '{{label}}',
  withdrawal: 'Annulation : {{label}}',
  handOver_in: 'Reprise avec le lot : {{label}}',
  handOver_out: 'Transmis avec le lot : {{label}}',
  receipt: '{{method}} {{label}}',
  receipt_credit: '{{label}}',
  reversal: 'Règlement annulé : {{method}} {{label}}',
  reversal_credit: 'Annulation : {{label}}',
  refund: 'Remboursement : {{label}}',
  refundReversal: 'Remboursement annulé : {{label}}',
  refundReversed: 'Remboursement annulé',
  cardRefund: 'Remboursement sur la carte',
  cardDispute: 'Paiement par carte contesté et repris par la banque',
  refundedAndReversed: 'Somme remboursée sur un règlement annulé',
};

/** @type {typeof fr} */
export const en = {
  call: '{{label}}',
  withdrawal: 'Cancelled: {{label}}',
  handOver_in: 'Taken over with the lot: {{label}}',
  handOver_out: 'Passed on with the lot: {{label}}',
  receipt: '{{method}} {{label}}',
  receipt_credit: '{{label}}',
  reversal: 'Payment reversed: {{method}} {{label}}',
  reversal_credit: 'Cancelled: {{label}}',
  refund: 'Refund: {{label}}',
  refundReversal: 'Refund reversed: {{label}}',
  refundReversed: 'Refund reversed',
  cardRefund: 'Refund to the card',
  cardDispute: 'Card payment disputed and taken back by the bank',
  refundedAndReversed: 'Sum refunded from a reversed payment',
};
