export const fr = {
  fileTooLarge: 'Le fichier dépasse 10 Mo. Exportez une période plus courte.',
  fileTooHeavy: 'Ce fichier est trop long ou trop lourd à lire. Exportez une période plus courte.',
  tooManyLines: 'Le relevé compte plus de {{max}} opérations. Exportez une période plus courte.',
  tooManyAccounts: 'Le fichier porte sur plus de {{max}} comptes. Exportez-les en plusieurs fois.',
  unreadableFile:
    'Ce fichier est illisible. Téléchargez le relevé en CSV, xlsx, OFX, CFONB 120 ou camt ; un ancien classeur xls s’enregistre en xlsx.',
  notAStatement:
    'Aucune opération datée n’a été trouvée dans ce fichier. Téléchargez le relevé en CSV, xlsx, OFX, CFONB 120 ou camt.',
  pdf: 'Un relevé en PDF ne peut pas être lu. Téléchargez les opérations en CSV, xlsx, OFX, CFONB 120 ou camt.',
  noLines: 'Ce relevé ne contient aucune opération comptabilisée. Vérifiez la période exportée.',
  doctype: 'Ce fichier XML déclare un DOCTYPE ou des entités, ce qu’aucun relevé ne fait. Téléchargez-le de nouveau.',
  tooDeep: 'Ce fichier imbrique plus de {{max}} niveaux, ce qu’aucun relevé ne fait. Téléchargez-le de nouveau.',
  brokenXml: 'Ce fichier XML est abîmé ou incomplet. Téléchargez-le de nouveau.',
  cutShort: 'Le relevé s’interrompt avant sa fin. Téléchargez-le de nouveau.',
  badRecord: '« {{value}} » n’est pas un enregistrement CFONB 120 à sa place. Téléchargez de nouveau le fichier.',
  notEuros: 'Ce relevé compte en « {{currency}} ». Seuls les comptes en euros sont lus.',
  amountTooLarge: '« {{value}} » dépasse 20 millions d’euros. Vérifiez qu’il s’agit bien d’un montant.',
  noSide: 'Rien ne dit si cette opération est un débit ou un crédit (« {{value}} »). Exportez de nouveau le relevé.',
  bothSides: 'Cette ligne a un débit et un crédit. Ne gardez que l’un des deux.',
  contrarySign: 'Ce débit n’a pas le signe des autres. S’il annule un débit, portez-le dans la colonne des crédits.',
  noAmount: 'Cette ligne a une date mais pas de montant. Complétez-la ou supprimez-la.',
  unbalanced:
    'Les opérations ({{linesCents}}) ne mènent pas du solde de départ ({{openingCents}}) au solde final ({{closingCents}}) : l’écart est de {{gapCents}}. Exportez de nouveau le relevé, sans filtre.',
  brokenBalance:
    'Le solde de cette ligne ne découle pas des autres : une opération manque ou a été modifiée. Exportez de nouveau le relevé, sans filtre.',
  missingPeriod:
    'Les soldes des relevés de ce fichier ne se suivent pas : une période manque ou figure deux fois. Exportez de nouveau toute la période.',
  questions: {
    dateOrder: 'Comment lire la date « {{example}} » ?',
    sign: 'Dans quel sens vont les montants, par exemple « {{example}} » ?',
    dateColumn: 'Quelle colonne donne la date de l’opération ?',
    amountColumn: 'Quelle colonne donne les sommes reçues ?',
  },
  choices: {
    dayFirst: 'Le jour, puis le mois',
    monthFirst: 'Le mois, puis le jour',
    asWritten: 'Un montant positif est une somme reçue',
    reversed: 'Un montant positif est une dépense',
    byWording: 'Sans signe : prélèvements, cartes, frais et virements émis sont des dépenses',
    column: 'Colonne {{value}} ({{example}})',
  },
};

export const en = {
  fileTooLarge: 'The file is larger than 10 MB. Export a shorter period.',
  fileTooHeavy: 'This file takes too long, or too much memory, to read. Export a shorter period.',
  tooManyLines: 'The statement has more than {{max}} lines. Export a shorter period.',
  tooManyAccounts: 'The file covers more than {{max}} accounts. Export them in several files.',
  unreadableFile:
    'This file cannot be read. Download the statement as CSV, xlsx, OFX, CFONB 120 or camt; save an old xls workbook as xlsx.',
  notAStatement: 'No dated amount was found in this file. Download the statement as CSV, xlsx, OFX, CFONB 120 or camt.',
  pdf: 'A PDF statement cannot be read. Download the transactions as CSV, xlsx, OFX, CFONB 120 or camt.',
  noLines: 'This statement has no booked line. Check the period that was exported.',
  doctype: 'This XML file declares a DOCTYPE or entities, which no statement does. Download it again.',
  tooDeep: 'This file nests more than {{max}} levels, which no statement does. Download it again.',
  brokenXml: 'This XML file is damaged or incomplete. Download it again.',
  cutShort: 'The statement stops before its end. Download it again.',
  badRecord: '“{{value}}” is not a CFONB 120 record in its place. Download the file again.',
  notEuros: 'This statement counts in “{{currency}}”. Only accounts in euros are read.',
  amountTooLarge: '“{{value}}” is more than 20 million euros. Check that it is an amount.',
  noSide: 'Nothing says whether this line is a debit or a credit (“{{value}}”). Export the statement again.',
  bothSides: 'This row has both a debit and a credit. Keep only one.',
  contrarySign: 'This debit has not the sign of the others. If it takes a debit back, move it to the credit column.',
  noAmount: 'This row has a date but no amount. Complete it or remove it.',
  unbalanced:
    'The lines ({{linesCents}}) do not lead from the opening balance ({{openingCents}}) to the closing balance ({{closingCents}}): the gap is {{gapCents}}. Export the statement again, with no filter.',
  brokenBalance:
    'This row’s balance does not follow from the others: a line is missing or was changed. Export the statement again, with no filter.',
  missingPeriod:
    'The balances of this file’s statements do not follow one another: a period is missing or is there twice. Export the whole period again.',
  questions: {
    dateOrder: 'How is the date “{{example}}” to be read?',
    sign: 'Which way do the amounts go, such as “{{example}}”?',
    dateColumn: 'Which column gives the date of the transaction?',
    amountColumn: 'Which column gives the money received?',
  },
  choices: {
    dayFirst: 'Day, then month',
    monthFirst: 'Month, then day',
    asWritten: 'A positive amount is money in',
    reversed: 'A positive amount is money out',
    byWording: 'No signs: direct debits, cards, fees and transfers sent are money out',
    column: 'Column {{value}} ({{example}})',
  },
};
