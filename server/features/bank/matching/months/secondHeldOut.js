// The stock of generated months that was written after the first set held out.
const list = (/** @type {string} */ text) => text.split(/,\s+/);

/** @type {import('./generate.js').Stock} */
export const SECOND_HELD_OUT = {
  surnames:
    list(`Albertini, Albert, Bacquet, Baquet, Barbe, Barbier, Bouchard, Boucher, Bouchet, Caron, Carlier, Chauvin,
    Chauvet, Costa, Da Costa, Delorme, Deschamps, Devaux, Fabre, Favre, Ferrand, Gomez, Gomes, Grondin, Hoarau, Huynh, Imbert,
    Jourdan, Jourdain, Kaya, Keïta, Lacroix, La Fontaine, Langlois, Le Corre, Le Gall, Leclerc, Leclercq, Lopez, M'Barek,
    Maury, Mendy, Navarro, Ollivier, Payet, Pelletier, Peltier, Rey, Reynaud, Salmon, Sanchez, Seguin, Sow, Thibault, Valentin,
    Vallée, Vallet, Verger, Yilmaz, Zhang, Aït Ahmed, Saint-Martin, Barbier-Rey, Gérard, Benoît, Rémy, Roger, Marty, Bailly`),
  firstNames:
    list(`Adèle, Agnès, Albert, Alexandre, Alexandra, Benoît, Bruno, Carole, Caroline, Cédric, Denise, Didier, Fabien,
    Fabienne, Florence, Florent, Gérard, Hervé, Jean-Luc, Joël, Joëlle, Leïla, Marie-France, Mehmet, Moussa, Nadia, Pascal,
    Pascale, Patrice, Patricia, Rémy, Roger, Serge, Stéphane, Stéphanie, Thibault, Valentin, Valérie, Yasmine, Yvette`),
  companies: list(`SCI DU MOULIN NEUF, SCI Les Quatre Vents, EURL Optique Centrale, Indivision FAUCHEUX, SCI K2`),
  purposes: [
    '',
    '',
    'Q3 2027',
    'chges copro juillet',
    'Le Clos Fleuri',
    'appel no 3',
    'fonds alur',
    'chaudiere',
    'reliquat',
  ],
  agencies: list('SQUARE HABITAT, LAMY LOCATION, ATMP DU RHONE'),
  banks: [
    (payer, purpose) => `VIREMENT SEPA RECU ${payer} LIB: ${purpose}`,
    (payer, purpose) => `VIR ${payer.slice(0, 27)} VG71830ZT4K01A01 ${purpose}`,
    (payer, purpose) => `VIREMENT INSTANTANE DE ${payer} ${purpose.slice(0, 35)}`,
    (payer, purpose) => `${payer} ${purpose}`,
    (payer, purpose) => `AVIS DE CREDIT D/O ${payer} MOTIF ${purpose}`,
  ],
  outsiders: [
    (name) => ['GALIAN', `GLI ${name}`],
    (name) => ['MUTUELLE DE POITIERS', `${name} bris de glace`],
    (name) => ['ME ROUX NOTAIRE', `art 20 ${name}`],
    (name) => [`MENUISERIE ${name}`, 'erreur de virement'],
    (name) => ['JCDECAUX', `panneau pignon ${name}`],
    (name) => ['STRIPE TECHNOLOGY EUROPE', name],
  ],
};
