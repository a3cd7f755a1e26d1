import i18next from 'i18next';

/** What a call or a part of a payment is for. @param {{ label: string | null, isRefunded?: boolean }} item */
export const labelOf = ({ label, isRefunded }) =>
  label ?? i18next.t(isRefunded ? 'payments.refunded' : 'payments.credited');
