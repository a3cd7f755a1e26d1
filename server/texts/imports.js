export const fr = {
  noLots: 'Le fichier ne contient aucun lot. Il faut une ligne d’en-têtes, puis une ligne par lot.',
  severalSheets:
    'Plusieurs feuilles contiennent des lots ({{sheets}}). Choisissez-en une dans l’aperçu, ou ne gardez qu’elle.',
  noNumberColumn:
    'Aucune colonne ne donne le numéro de lot parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « N° lot ».',
  noSharesColumn:
    'Aucune colonne ne donne les tantièmes généraux parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « Tantièmes ».',
  rivalColumns:
    'Ces colonnes prétendent au même rôle : {{headings}}. Choisissez la bonne dans l’aperçu, ou renommez les autres (« Clé : ascenseur »).',
  tooManyKeys: 'Un immeuble a au plus {{max}} clés de répartition. Ignorez les colonnes inutiles.',
  repeatedKey: 'Deux colonnes portent le nom de cette clé. Renommez ou ignorez l’une d’elles.',
  keyNameTooLong: 'Le nom de cette clé dépasse {{max}} caractères. Raccourcissez l’en-tête.',
  keysInRows:
    'Le fichier a une ligne par lot et par clé. Donnez une seule ligne à chaque lot, et une colonne à chaque clé.',
  noNumber: 'Il manque le numéro du lot. Ajoutez-le, ou supprimez la ligne.',
  dateAsNumber: 'Le tableur a changé ce numéro de lot en date ({{value}}). Mettez la colonne au format texte.',
  severalLots: '« {{value}} » désigne plusieurs lots. Donnez une ligne à chacun.',
  repeatedLot: 'Le lot {{value}} figure déjà à la ligne {{firstRow}}. Gardez une seule ligne par numéro de lot.',
  noShares: 'Il manque les tantièmes. Saisissez-les, ou 0 si le lot n’en a pas.',
  badShares: '« {{value}} » n’est pas un nombre de tantièmes. Écrivez par exemple 760 ou 760/10000.',
  percentShares:
    '« {{value}} » est un pourcentage. Écrivez les tantièmes du règlement de copropriété : 1480 pour 14,8 % de 10000.',
  fractionalShares:
    '« {{value}} » n’est pas un nombre entier de tantièmes. S’ils ont des décimales, multipliez toute la colonne par 10, 100 ou 1000.',
  ambiguousFigure:
    '« {{value}} » peut se lire avec des milliers ou des décimales. Écrivez-le sans séparateur de milliers ni zéros inutiles.',
  mixedBases: '« {{value}} » n’est pas sur {{base}}, comme les lignes précédentes. Gardez une seule base par colonne.',
  tooLarge: '« {{value}} » dépasse {{max}}. Corrigez la valeur.',
  tooLong: '« {{value}} » dépasse {{max}} caractères. Raccourcissez ce texte.',
  badSurface: '« {{value}} » n’est pas une surface. Écrivez-la en mètres carrés, par exemple 68,5.',
  badFloor: '« {{value}} » n’est pas un étage. Écrivez un seul niveau : RDC, 3 ou -1, par exemple.',
  unknownType: '« {{value}} » n’est pas un type de lot connu. Indiquez appartement, parking, cave ou local commercial.',
  badEmail: '« {{value}} » n’est pas une adresse e-mail valide. Corrigez-la, ou videz la cellule.',
  tooManyEmails: 'Un lot a au plus {{max}} adresses e-mail. Retirez-en.',
  ditto: '« {{value}} » renvoie à une autre ligne. Écrivez le nom en entier.',
  skippedRow: 'Cette ligne n’est pas un lot et a été laissée de côté : « {{value}} ».',
  takenAsTotal: 'Cette ligne sans numéro de lot est le total des précédentes et a été laissée de côté.',
  unnumberedFloor: '« {{value}} » n’a pas de numéro d’étage : l’étage restera vide.',
  totalDiffers: 'Le fichier annonce un total de {{stated}}, mais les lots lus jusque-là font {{sum}}.',
  baseDiffers:
    'Les tantièmes sont sur {{base}}, mais les lots du fichier font {{sum}}. Vérifiez qu’il n’en manque pas.',
  unnamedLots:
    'Ces lots n’ont pas de nom de copropriétaire dans le fichier ({{total}}) : {{value}}. Écrivez-le sur chaque ligne, même s’il se répète.',
  severalBuildings: 'Le fichier cite plusieurs immeubles ({{value}}). Tous ses lots iront dans le même.',
  ownerChanged:
    'Le lot {{number}} est au nom de « {{current}} », et le fichier indique « {{value}} ». Le propriétaire ne change pas et personne n’est invité : s’il y a eu vente, enregistrez-la depuis le lot.',
  unnamedOwner:
    'Le lot {{number}} a déjà un propriétaire, et le fichier donne une autre adresse sans nom. Elle ne sera pas invitée : faites-le depuis le lot.',
  absentLots: 'Ces lots de l’immeuble ne figurent pas dans le fichier et sont conservés ({{total}}) : {{value}}',
};

export const en = {
  noLots: 'The file holds no lot. It needs a row of headings, then one row a lot.',
  severalSheets: 'Several sheets hold lots ({{sheets}}). Choose one in the preview, or keep only that one.',
  noNumberColumn: 'No column gives the lot number among: {{headings}}. Point it out in the preview, or head it “Lot”.',
  noSharesColumn:
    'No column gives the general shares among: {{headings}}. Point it out in the preview, or head it “Shares”.',
  rivalColumns:
    'These columns claim the same role: {{headings}}. Choose the right one in the preview, or rename the others (“Key: lift”).',
  tooManyKeys: 'A building has at most {{max}} keys. Ignore the columns that are not needed.',
  repeatedKey: 'Two columns bear this key’s name. Rename or ignore one of them.',
  keyNameTooLong: 'This key’s name is longer than {{max}} characters. Shorten the heading.',
  keysInRows: 'The file has a row for each lot and key. Give each lot one row, and each key its own column.',
  noNumber: 'The lot number is missing. Add it, or remove the row.',
  dateAsNumber: 'The spreadsheet turned this lot number into a date ({{value}}). Format the column as text.',
  severalLots: '“{{value}}” names several lots. Give each its own row.',
  repeatedLot: 'Lot {{value}} is already on row {{firstRow}}. Keep one row for each lot number.',
  noShares: 'The shares are missing. Enter them, or 0 if the lot has none.',
  badShares: '“{{value}}” is not a number of shares. Write 760 or 760/10000, for example.',
  percentShares: '“{{value}}” is a percentage. Write the shares from the building’s rules: 1480 for 14.8% of 10000.',
  fractionalShares:
    '“{{value}}” is not a whole number of shares. If they have decimals, multiply the whole column by 10, 100 or 1000.',
  ambiguousFigure:
    '“{{value}}” could have thousands or decimals. Write it with no thousands separator and no trailing zeros.',
  mixedBases: '“{{value}}” is not out of {{base}}, as the rows above are. Keep one base a column.',
  tooLarge: '“{{value}}” is more than {{max}}. Correct the value.',
  tooLong: '“{{value}}” is longer than {{max}} characters. Shorten it.',
  badSurface: '“{{value}}” is not a surface. Write it in square metres, such as 68.5.',
  badFloor: '“{{value}}” is not a floor. Write one level, such as 0, 3 or -1.',
  unknownType: '“{{value}}” is not a known type of lot. Say apartment, parking, cellar or commercial.',
  badEmail: '“{{value}}” is not a valid e-mail address. Correct it, or empty the cell.',
  tooManyEmails: 'A lot has at most {{max}} e-mail addresses. Remove some.',
  ditto: '“{{value}}” refers to another row. Write the name in full.',
  skippedRow: 'This row is not a lot and was left out: “{{value}}”.',
  takenAsTotal: 'This row has no lot number and is the total of those above, so it was left out.',
  unnumberedFloor: '“{{value}}” has no floor number: the floor stays empty.',
  totalDiffers: 'The file states a total of {{stated}}, but the lots read so far add up to {{sum}}.',
  baseDiffers: 'The shares are out of {{base}}, but the file’s lots add up to {{sum}}. Check that none is missing.',
  unnamedLots:
    'These lots have no owner’s name in the file ({{total}}): {{value}}. Write it on every row, even where it repeats.',
  severalBuildings: 'The file names several buildings ({{value}}). All of its lots will go into the same one.',
  ownerChanged:
    'Lot {{number}} is in the name of “{{current}}”, and the file says “{{value}}”. The owner stays and nobody is invited: if it was sold, record the sale from the lot.',
  unnamedOwner:
    'Lot {{number}} already has an owner, and the file gives another address with no name. It will not be invited: do that from the lot.',
  absentLots: 'These lots of the building are not in the file and are kept ({{total}}): {{value}}',
};
