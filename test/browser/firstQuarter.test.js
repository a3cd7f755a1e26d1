import { readFileSync } from 'node:fs';
import { addDays, parisDateOf } from '#domain/dates.js';
import { formatMoney } from '#domain/money.js';
import { check, eventually, expect } from '#test/harness/check.js';

const fixture = (name) => readFileSync(new URL(`../../server/features/imports/fixtures/${name}`, import.meta.url));
const LOTS = JSON.parse(fixture('accounting-export.expected.json'));
const LABEL = 'Charges du trimestre';
const [GENERAL_CENTS, LIFT_CENTS] = [1_234_567, 98_765];
const euros = (cents) => formatMoney(cents, 'fr');

/** Largest remainders, written again here so that the portal's split is not checked against itself. */
function split(cents, weights) {
  const total = weights.reduce((sum, weight) => sum + weight);
  const parts = weights.map((weight) => Math.floor((cents * weight) / total));
  const left = cents - parts.reduce((sum, part) => sum + part);
  const remainder = (index) => (cents * weights[index]) % total;
  for (const index of [...weights.keys()].sort((a, b) => remainder(b) - remainder(a)).slice(0, left)) parts[index] += 1;
  return parts;
}

function owedBy(number) {
  const index = LOTS.findIndex((lot) => lot.number === number);
  const general = split(
    GENERAL_CENTS,
    LOTS.map((lot) => lot.shares),
  );
  const lift = split(
    LIFT_CENTS,
    LOTS.map((lot) => lot.keys.ascenseur),
  );
  return general[index] + lift[index];
}

check(
  'from an empty firm to a quarter called, paid by card and by cheque, with arrears right to the cent',
  async ({ server, openApp }) => {
    const desk = await openApp({ as: server.staff.user.email, width: 'desk' });
    await desk.see('Votre premier immeuble');
    await desk.tap('Ajouter un immeuble');
    await desk.type('Nom de l’immeuble', 'Résidence du Parc');
    await desk.type('Adresse', '4 avenue du Parc, 75014 Paris');
    await desk.type('Téléphone du gestionnaire', '01 99 00 12 34');
    await desk.type('IBAN', 'FR76 3000 6000 0112 3456 7890 189');
    await desk.tap('Compte Stripe du portail');
    await desk.tap('Enregistrer');

    await desk.tap('Importer des lots');
    const name = 'accounting-export.csv';
    await desk.pick('Choisir un fichier', [{ name, mimeType: 'text/csv', buffer: fixture(name) }]);
    await desk.see('Clé : ascenseur');
    await desk.tap('Importer 40 lots');
    await desk.see('40 lots importés');

    await desk.tap('Nouvel appel de fonds');
    await desk.type('Libellé', LABEL);
    await desk.setDate('Échéance', addDays(parisDateOf(server.clock.now()), -1));
    await desk.type('Montant 1', '12 345,67');
    await desk.tap('Ajouter un montant');
    await desk.type('Montant 2', '987.65 €');
    await desk.tap('Ascenseur', { role: 'radio', nth: 1 });
    await desk.tap('Voir la répartition');
    await desk.tap('Émettre les 40 appels');
    await desk.see('Appel de fonds émis');

    await desk.tap('Accueil');
    await desk.type('Copropriétaire, lot ou immeuble', 'francois 333');
    await desk.tap('MODELE François');
    await desk.tap('Inviter');
    await desk.type('E-mail', 'francois@example.com');
    await desk.tap('Envoyer l’invitation');
    await desk.seeEnabled('Copier le lien de francois@example.com');

    const owner = await openApp({ as: 'francois@example.com' });
    await owner.tap('Paiements');
    await owner.tap(LABEL);
    await owner.tap(`Payer ${euros(owedBy('333'))} par carte`);
    await owner.tap(`Valider ${euros(owedBy('333'))}`);
    await owner.see('Reçu de paiement');

    await desk.tap('Accueil');
    await desk.type('Copropriétaire, lot ou immeuble', 'anais 334');
    await desk.tap('ECHANTILLON Anaïs');
    await desk.tap('Appels de fonds et encaissements');
    await desk.tap(/AF-[0-9A-F]{8}/);
    await desk.tap('Saisir un règlement');
    await desk.type('Montant reçu', euros(owedBy('334')));
    await desk.tap('Chèque');
    await desk.tap('Enregistrer le règlement');
    await desk.see(`Règlement de ${euros(owedBy('334'))} enregistré`);

    await desk.tap('Impayés');
    await desk.see('38 appels échus');
    await desk.see(euros(GENERAL_CENTS + LIFT_CENTS - owedBy('333') - owedBy('334')));
    await eventually(() => expect(server.standIns.stripe.charges()).toHaveLength(1));
  },
);
