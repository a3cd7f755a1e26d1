import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { understandLots } from './understand.js';

const read = (...rows) => understandLots(Buffer.from(rows.join('\r\n')));

/** Reads one column of values, and gives each row's field or its problem's code. */
async function readColumn(heading, field, values) {
  const header = field === 'shares' ? `Lot;${heading}` : `Lot;${heading};Tantièmes`;
  const rows = values.map((value, index) => `${index + 1};"${value}"${field === 'shares' ? '' : ';10'}`);
  const { entries, problems } = await read(header, ...rows);
  return values.map((_, index) => {
    const entry = entries.find(({ row }) => row === index + 2);
    return entry ? entry.lot[field] : problems.find(({ row }) => row === index + 2)?.code;
  });
}

const split = (list) => list.split(/\s*\|\s*/);

const HEADINGS = {
  number: `Lot | LOTS | N° de lot | Nº lot | No. lot | N°Lot | Numéro du lot | num_lot | NUMLOT | lotNumber | Lot # | Réf. lot
    | N° lot RCP | Lot de copropriété | Unit | Unit no. | N° | Nouveau n° de lot | Apt | Flat no.`,
  shares: `Tantièmes | TANTIEMES | Tant. | Millièmes | Dix-millièmes | Quote-part | Quotes-parts | Q.P. | Nombre de tantièmes
    | Tantièmes (/10000) | Tantièmes / 10 000èmes | Millièmes généraux | Tantièmes de copropriété | Charges générales
    | Quote-part des parties communes | Clé 1 : charges générales | Clé générale | Tantièmes CG | General shares
    | 10 000èmes | Share of common areas | Key: general | Shares (out of 10,000) | Charges communes générales
    | Quote-part dans la propriété du sol et des parties communes | Unit entitlement | Common interest | Nouveaux tantièmes | NB_TANTIEMES
    | Ch. générales /10000 | Chges communes`,
  type: 'Type | Nature | Type de lot | Nature du bien | Catégorie | Désignation | Usage | Unit type | TypeLot | LIB_TYPE_LOT',
  floor: 'Étage | ETAGE | Etg | Ét. | Niveau | N° étage | Floor | Level | Floor no.',
  surfaceM2:
    'Surface | Superficie | Surface (m²) | Surf. Carrez | m2 | Loi Carrez | Floor area | surface_m2 | Area (sqm) | Square metres',
  ownerName: `Copropriétaire | Propriétaire(s) | Nom | Nom du copropriétaire | Nom et prénom | Nom / Raison sociale | Owner
    | Co-owner | ownerName | Titulaire | Proprietor | Leaseholder | Intitulé du compte`,
  ownerFirstName: 'Prénom | First name | Prénom du propriétaire',
  email: 'E-mail | Mail 2 | Courriel | Adresse e-mail | Mél | Email(s) | Owner email | Adresse électronique',
  ownerCode: 'N° cop | Code copropriétaire | Compte | N° de compte | Réf. client | Code tiers | Owner ID | Account no.',
  ownerTitle: 'Civilité | Civ. | Titre | Title',
  capacity: 'Qualité | Type de droit | Nature du droit | Capacity | Type de propriété',
  phone: 'Téléphone | Tél. | Tél. portable | Mobile | N° de téléphone | Tel domicile | Phone 2',
  address: 'Adresse du propriétaire | Adresse 2 | Adresse postale | Complément d’adresse | Rue | Address line 1 | ADR1',
  postcode: 'CP | C.P. | Code postal | Postcode | Zip code | Code postal du copropriétaire',
  city: 'Ville | Commune | Localité | CP Ville | Code postal et ville | Town',
  country: 'Pays | Code pays | Country',
  delivery: 'Mode d’envoi | Envoi par mail | Envoi des appels | Dématérialisation | Delivery method',
  balance: 'Solde | Solde au 31/12/2026 | Solde (€) | Balance | Solde débiteur/créditeur | Solde (négatif = dû)',
  debit: 'Solde débiteur | Solde dû | Reste à payer | Impayés | Débit | Amount due | SOLDE DU',
  credit: 'Solde créditeur | Crédit',
  ignored: `N° plan | Adresse du lot | Tél. locataire | Fax | Solde fonds travaux | Ancien lot | Anciens tantièmes | Nb de lots | Escalier | Bâtiment | Porte cave
    | Locataire | E-mail locataire | Montant des charges | Charges (€) | Type de chauffage
    | Surface terrasse | Area (sq ft) | Total tantièmes | Nom de l’immeuble`,
};
const SAMPLE_VALUES = {
  capacity: 'Usufruitier',
  ownerName: 'Exemple',
  ownerFirstName: 'Zoé',
  email: 'zoe@example.com',
  type: 'Cave',
};

for (const [role, headings] of Object.entries(HEADINGS)) {
  test(`headings that mean ${role}`, async () => {
    const misread = [];
    for (const heading of split(headings)) {
      const others = role === 'number' ? 'Tantièmes;Note' : `Lot;${role === 'shares' ? 'Note' : 'Tantièmes'}`;
      const { columns } = await read(`${heading};${others}`, `${SAMPLE_VALUES[role] ?? 3};1;2`);
      if (columns[0].role !== role) misread.push([heading, columns[0].role]);
    }
    assert.deepEqual(misread, []);
  });
}

test('a key is named by what follows its colon, or else by its subject', async () => {
  const names = {
    'Clé 3 : Eau froide': 'Eau froide',
    'Tantièmes : Bât. A (/1000)': 'Bât. A',
    'Tantièmes ascenseur': 'ascenseur',
    'Millièmes d’escalier B': 'escalier B',
    'Charges de chauffage': 'chauffage',
    'Clé de répartition garages': 'garages',
    'Tantièmes (cour)': 'cour',
    'Lift shares': 'Lift',
    Heating: 'Heating',
    'Clé 4': 'Clé 4',
    waterShares: 'water',
    NB_TANT_ASC: 'ASC',
    'Tantièmes spéciaux toiture': 'toiture',
    'Escalier C': 'Escalier C',
  };
  const { entries } = await read(`Lot;Tantièmes;${Object.keys(names).join(';')}`, `1;10${';5'.repeat(14)}`);
  assert.deepEqual(Object.keys(entries[0].lot.keys), Object.values(names));
});

const VALUES = [
  [
    'Type',
    'type',
    'apartment',
    'Appt | APPART. | Appartement avec cave | T3 | F2 bis | 3 pièces | Studio | Flat | Chamb | Maison | Condo | One-bedroom',
  ],
  ['Type', 'type', 'parking', 'Box | Garag | Parki | Pkg | Place de parking | Emplacement | Parking ext. | Car park'],
  ['Type', 'type', 'cellar', 'Caves | Cellier | Grenier | Débarras | Storage | Local à vélos'],
  [
    'Type',
    'type',
    'commercial',
    'Local | Loc. comm. | Local cial | Commerce | Boutique | Bureaux | Local d’activité | Shop',
  ],
  ['Type', 'type', 'unknownType', 'Péniche | Local poubelles | Jardin de l’appartement | C | 4'],
  ['Étage', 'floor', 0, '0 | RDC | R.D.C. | RdC | Rez-de-chaussée | rez de jardin | RDJ | RC | Ground floor | G | -0'],
  [
    'Étage',
    'floor',
    1,
    '1 | 01 | 1,0 | 1er | 1ER ETAGE | 1ᵉʳ | 1ère | premier | Étage 1 | R+1 | +1 | 1st floor | 1er gauche',
  ],
  ['Étage', 'floor', 2, '2e | 2ème | 2 ème étage | 2nd | 2° | deuxième | second floor | Niveau 2 | 2e G'],
  [
    'Étage',
    'floor',
    -1,
    '-1 | −1 | Sous-sol | sous sol | SS | S/S | S-sol | SS1 | 1er sous-sol | R-1 | Basement | (1)',
  ],
  ['Étage', 'floor', -2, '2e sous-sol | 2ème SS | SS-2 | Sous-sol 2 | sous-sol -2 | S2 | Niveau -2 | second basement'],
  ['Étage', 'floor', null, '- | N/A | Combles | Extérieur'],
  ['Étage', 'floor', 'badFloor', '4/5 | 4-5 | 4 et 5 | RDC + 1er | 1,5 | 2027 | haut'],
  [
    'Tantièmes',
    'shares',
    1480,
    "1480 | 1 480 | 1\u202f480 | 1.480 | 1'480 | 1480,00 | 1 480,00 | 1480/10000 | 1 480 / 10 000èmes | 1480/10.000e | 1480 millièmes | 1,48E+03",
  ],
  ['Tantièmes', 'shares', 'badShares', 'beaucoup | -5 | 12 34 | 10000/760 | 120 €'],
  ['Tantièmes', 'shares', 'percentShares', '14,8 % | 25%'],
  ['Tantièmes', 'shares', 'tooManyDecimals', '14,81234'],
  ['Tantièmes', 'shares', 245.5, '245,5 | 245,50 | 245.5 | 245,5/1000'],
  ['Tantièmes', 'shares', 'ambiguousFigure', '76.000 | 148.000'],
  ['Surface', 'surfaceM2', 84.5, '84,5 | 84,50 m² | 84,5m2 | 84,500'],
  ['Surface', 'surfaceM2', 1234.5, '1 234,5 | 1.234,50 | 1,234.5'],
  ['Surface', 'surfaceM2', null, '0 | NC | néant'],
  ['Surface', 'surfaceM2', 'ambiguousFigure', '1.234'],
  ['Surface', 'surfaceM2', 'badSurface', 'grand | 900 sq ft | 40+12'],
  [
    'E-mail',
    'emails',
    ['a@example.com', 'b@example.com'],
    'a@example.com, B@example.com | a@example.com / b@example.com | a@example.com et b@example.com | Témoin, A <a@example.com>; B <b@example.com> | mailto:a@example.com\nb@example.com (fils)',
  ],
  ['E-mail', 'emails', [], 'aucun | pas d’e-mail | -'],
  ['E-mail', 'emails', 'badEmail', 'jean dupont@example.com | a@example,com | a@example.com b <c@example.com>'],
  ['Nom', 'ownerName', 'ditto', 'idem'],
  ['Nom', 'ownerName', 'garbled', 'HÃ©lÃ¨ne | HÈlËne | H‚lŠne'],
];
for (const [heading, field, result, spellings] of VALUES) {
  test(`${heading} values that give ${JSON.stringify(result)}`, async () => {
    const values = split(spellings);
    const results = await readColumn(heading, field, values);
    assert.deepEqual(
      values.map((value, index) => [value, results[index]]),
      values.map((value) => [value, result]),
    );
  });
}

test('a figure that could have thousands or decimals is settled by its column, or refused', async () => {
  const doubt = 'ambiguousFigure';
  for (const [written, shares] of [
    ['1.000', [doubt]],
    ['1.000 | 760', [1000, 760]],
    ['1.000 | 245.5', [doubt, 245.5]],
    ['1.000 | 245,5', [1000, 245.5]],
    ['1.000 | 0.125', [1, 0.125]],
    ['1,485 | 760', [doubt, 760]],
    ['1,485 | 14,8', [1.485, 14.8]],
    ['9.245 | 755', [9245, 755]],
    ['245,125 | 254,875 | 500', [245.125, 254.875, 500]],
    ['600,000/1000 | 400,000/1000', [600, 400]],
    ['600.000 | 400.000', [doubt, doubt]],
  ]) {
    assert.deepEqual(await readColumn('Tantièmes', 'shares', split(written)), shares, written);
  }
});

test('shares come back exactly, whatever the grouping and the denominator', async () => {
  const style = fc.record({
    locale: fc.constantFrom('fr-FR', 'en-GB', 'de-DE', 'de-CH'),
    base: fc.constantFrom('', '/10000000', ' / 10 000 000e'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(9_999_999)), style, async (others, { locale, base }) => {
      const shares = [25, 1480, ...others];
      const written = shares.map((value) => value.toLocaleString(locale) + base);
      assert.deepEqual(await readColumn('Tantièmes', 'shares', written), shares);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('any text under any header gives lots or problems, and loses no numbered row', async () => {
  const cell = fc.string({ unit: 'grapheme', maxLength: 12 }).map((text) => `"${text.replaceAll('"', '""')}"`);
  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(cell, { minLength: 6, maxLength: 6 }), { minLength: 1 }), async (rows) => {
      const { entries, problems } = await read(
        'Lot;Tantièmes;Type;Étage;Surface;Nom;E-mail',
        ...rows.map((cells, index) => [index + 1, ...cells].join(';')),
      );
      assert.equal(new Set([...entries, ...problems].map(({ row }) => row)).size, rows.length);
    }),
    { seed: 1, numRuns: 40 },
  );
});

test('a capacity that only sellers have is read, and an abbreviated charge names its key', async () => {
  const { columns, entries, owners, problems } = await read(
    'Lot;Tantièmes;Ch. ascenseur;Nom;Qualité;Solde dû',
    '1;10;5;Ana Témoin;;',
    ';;;Odile Partie;Vendeur;12',
  );
  assert.deepEqual([problems, columns[4].role, entries[0].lot.keys], [[], 'capacity', { ascenseur: 5 }]);
  assert.deepEqual(
    owners.map(({ name, lotNumbers }) => [name, lotNumbers]),
    [
      ['Ana Témoin', ['1']],
      ['Odile Partie', []],
    ],
  );
});
