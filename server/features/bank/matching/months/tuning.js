// The stock of the generated months that the matcher was tuned on.
const list = (/** @type {string} */ text) => text.split(/,\s+/);

/** @type {import('./generate.js').Stock} */
export const TUNING = {
  surnames:
    list(`Martin, Martinez, Martineau, Bernard, Thomas, Petit, Petitjean, Robert, Richard, Durand, Dubois, Moreau,
    Laurent, Simon, Michel, Lefèvre, Leroy, Le Roy, Roux, David, Bertrand, Morel, Fournier, Girard, Girardin, Bonnet, Dupont,
    Lambert, Fontaine, Rousseau, Vincent, Muller, Faure, André, Mercier, Blanc, Blanchard, Guérin, Boyer, Garnier, Chevalier,
    François, Legrand, Gauthier, Garcia, Perrin, Robin, Clément, Morin, Nicolas, Henry, Roussel, Mathieu, Masson, Marchand,
    Duval, Denis, Dumont, Lemaire, Noël, Meyer, Dufour, Meunier, Brun, Giraud, Joly, Rivière, Lucas, Brunet, Gaillard,
    Le Goff, Da Silva, Dos Santos, Ben Saïd, Nguyen, D'Angelo, De La Tour, Janvier, Lefèvre-Dubois, Saint-Paul`),
  firstNames:
    list(`Jean, Jeanne, Jean-Pierre, Marie, Marie-Hélène, Michel, Pierre, Philippe, Alain, Nathalie, Isabelle, Sylvie,
    Catherine, Françoise, François, Martine, Christine, Christian, Nicolas, Laurent, Thomas, Léa, Hugo, Chloé, Anaïs, Karim,
    Fatima, Thi Lan, Yves, Paul, Pauline, Sophie, Éric, Julien, Julie, Camille, Daniel, Danielle, Bernard, Monique`),
  companies: list(`SCI du Vieux Lavoir, SCI LES GLYCINES, Indivision MORVAN, SARL Boulangerie du Parc, SCI 2B INVEST`),
  purposes: [
    '',
    '',
    'charges',
    'charges T1 2027',
    'appel de fonds janvier',
    'copro Les Tilleuls',
    '1er trimestre',
    'travaux toiture',
  ],
  agencies: list('AGENCE DU CENTRE GERANCE, CABINET EXEMPLE GESTION'),
  banks: [
    (payer, purpose) => `Virement en votre faveur ${payer} ${purpose}`,
    (payer, purpose) => `VIR SEPA RECU /DE ${payer} /MOTIF ${purpose} /REF NOTPROVIDED`,
    (payer, purpose) => `${`VIR SEPA ${payer}`.slice(0, 32)} ${purpose}`,
    (payer, purpose) => `VIR RECU 7281930465S DE: ${payer} MOTIF: ${purpose}`,
  ],
  outsiders: [
    (name) => ['MUTUELLE EXEMPLE ASSURANCES', `indemnite sinistre DDE ${name}`],
    (name) => ['AXA FRANCE IARD', `dossier 88120045 ${name}`],
    (name) => ['SCP TEMOIN NOTAIRES', `vente ${name} frais etat date`],
    (name) => [`${name} PLOMBERIE`, 'remboursement trop percu'],
    (name) => ['STRIPE', `payout ${name}`],
  ],
};
