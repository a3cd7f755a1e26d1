// The stock of generated months that was written after tuning: other names, banks, purposes and outsiders.
const list = (/** @type {string} */ text) => text.split(/,\s+/);

/** @type {import('./generate.js').Stock} */
export const FIRST_HELD_OUT = {
  surnames:
    list(`Abadie, Etcheverry, Kerbrat, Le Bihan, Le Floc'h, Schmitt, Schmidt, Weber, Klein, Rossi, Rossignol, Ferrari,
    Pereira, Ferreira, De Oliveira, Gonçalves, Traoré, Diallo, Camara, N'Diaye, Benali, Ben Ali, El Amrani, Haddad, Cohen,
    Lévy, Tran, Pham, Wang, Li, Kowalski, Van Damme, O'Neill, Charpentier, Charles, Carré, Carrel, Delmas, Delattre, Vidal,
    Vasseur, Hamel, Hamelin, Colas, Pasquier, Aubert, Aubry, Besson, Cordier, Tessier, Avril, Cave, Maillard, Mallet, Marie,
    Paris, Prévost, Renard, Renaud, Renault, Sauvage, Tanguy, Texier, Vaillant, Weiss, Du Plessis, Roche-Vidal, Jacquet,
    Jacques, Olivier, Gilbert, Guillot, Guillou, Poulain, Pichon`),
  firstNames:
    list(`Aïcha, Amadou, Anne, Anne-Laure, Annie, Antoine, Béatrice, Benoît, Brigitte, Charles, Charlotte, Claude,
    Colette, Dominique, Élise, Élisabeth, Emmanuel, Emmanuelle, Gaël, Gilbert, Guy, Inès, Jacques, Jacqueline, João, Louis,
    Louise, Luc, Lucie, Marc-Antoine, Maria, Mohamed, Olivier, Rachel, René, Renée, Samir, Wei, Xavier, Zoé`),
  companies: list(
    `SCI L'ORANGERIE, SCI DES 3 PONTS, Succession VERDIER, SAS Pharmacie de la Gare, Consorts HUET, SCI JMB`,
  ),
  purposes: [
    '',
    '',
    'provision 2e trim',
    'ADF 04/2027',
    'Bellevue bat B',
    'ravalement',
    'regul 2026',
    'syndic',
    'quote part ascenseur',
  ],
  agencies: list(`CITYA VAL DE LOIRE, LOGIS CONSEIL TRANSACTIONS, UDAF 37`),
  banks: [
    (payer, purpose) => `VIREMENT DE ${payer} ${purpose} REFERENCE : 0190365400012784`,
    (payer, purpose) => `VIR INST ${payer.slice(0, 22)} ${purpose} CH3V27095L012345`,
    (payer, purpose) => `VIR SCT INST RECU /FRM ${payer} /EID NOTPROVIDED /RNF ${purpose}`,
    (payer, purpose) => `${`EVI ${payer}`.slice(0, 24)} ${purpose.slice(0, 31)}`,
    (payer, purpose) => `VIR.PERMANENT ${payer} - ${purpose}`.toLowerCase(),
  ],
  outsiders: [
    (name) => ['SMACL', `reglement dossier 2027001 ${name}`],
    (name) => ['CREDIT MUTUEL ACM IARD', `recours ${name}`],
    (name) => ['OFFICE NOTARIAL DU MAIL', `etat date ${name}`],
    (name) => [`ETS ${name} ET FILS`, 'double reglement facture 8841'],
    (name) => ['CELLNEX FRANCE', `antenne toiture contact ${name}`],
    (name) => ['STRIPE PAYMENTS EUROPE LTD', name],
  ],
};
