export const fr = {
  noLots: 'Le fichier ne contient aucun lot. Il faut une ligne d’en-têtes, puis une ligne par lot.',
  severalSheets:
    'Plusieurs feuilles contiennent une liste ({{sheets}}). Choisissez-en une dans l’aperçu, ou ne gardez qu’elle.',
  noNumberColumn:
    'Aucune colonne ne donne le numéro de lot parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « N° lot ».',
  noSharesColumn:
    'Aucune colonne ne donne les tantièmes généraux parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « Tantièmes ».',
  rivalColumns:
    'Ces colonnes prétendent au même rôle : {{headings}}. Choisissez la bonne dans l’aperçu, ou renommez les autres (« Clé : ascenseur »).',
  tooManyKeys: 'Un immeuble a au plus {{max}} clés de répartition. Ignorez les colonnes inutiles.',
  repeatedKey: 'Deux colonnes portent le nom de cette clé. Renommez ou ignorez l’une d’elles.',
  keyNameTooLong: 'Le nom de cette clé dépasse {{max}} caractères. Raccourcissez l’en-tête.',
  noNumber: 'Il manque le numéro du lot. Ajoutez-le, ou supprimez la ligne.',
  dateAsNumber: 'Le tableur a changé ce numéro de lot en date ({{value}}). Mettez la colonne au format texte.',
  severalLots: '« {{value}} » désigne plusieurs lots. Donnez une ligne à chacun.',
  repeatedLot: 'Le lot {{value}} figure déjà à la ligne {{firstRow}}. Gardez une seule ligne par numéro de lot.',
  noShares: 'Il manque les tantièmes. Saisissez-les, ou 0 si le lot n’en a pas.',
  badShares: '« {{value}} » n’est pas un nombre de tantièmes. Écrivez par exemple 760 ou 760/10000.',
  percentShares:
    '« {{value}} » est un pourcentage. Écrivez les tantièmes du règlement de copropriété : 1480 pour 14,8 % de 10000.',
  mixedBases: '« {{value}} » n’est pas sur {{base}}, comme les lignes précédentes. Gardez une seule base par colonne.',
  tooLarge: '« {{value}} » dépasse {{max}}. Corrigez la valeur.',
  tooLong: '« {{value}} » dépasse {{max}} caractères. Raccourcissez ce texte.',
  badSurface: '« {{value}} » n’est pas une surface. Écrivez-la en mètres carrés, par exemple 68,5.',
  badFloor: '« {{value}} » n’est pas un étage. Écrivez un seul niveau : RDC, 3 ou -1, par exemple.',
  unknownType: '« {{value}} » n’est pas un type de lot connu. Indiquez appartement, parking, cave ou local commercial.',
  badEmail: '« {{value}} » n’est pas une adresse e-mail valide. Corrigez-la, ou videz la cellule.',
  tooManyEmails: 'Un lot a au plus {{max}} adresses e-mail. Retirez-en.',
  ditto: '« {{value}} » renvoie à une autre ligne. Écrivez le nom en entier.',
  ambiguousFigure:
    '« {{value}} » peut se lire avec des milliers ou des décimales. Écrivez les milliers sans séparateur (1480), et les décimales sur deux ou quatre chiffres (1,48 ou 1,4850).',
  tooManyDecimals: '« {{value}} » a plus de {{max}} décimales. Écrivez les tantièmes du règlement de copropriété.',
  noGeneralKey: 'Aucune de ces clés n’est la clé générale : {{keys}}. Nommez-la « Charges générales ».',
  tooManyFindings: 'Presque rien n’est lisible dans ce fichier. Vérifiez le rôle de chaque colonne.',
  tooManyOwners: 'Un lot a au plus {{max}} lignes de copropriétaires. Vérifiez qu’il ne manque pas de numéros de lot.',
  jointOrRepeated:
    'Le lot {{value}} figure déjà à la ligne {{firstRow}}, sous un autre nom. Confirmez qu’ils le possèdent ensemble, ou corrigez le numéro.',
  balanceSign:
    'Le fichier ne dit pas si « {{value}} » est dû ou au crédit du copropriétaire. Indiquez ce que signifie un solde positif, ou ignorez la colonne.',
  negativeBalance:
    '« {{value}} » est négatif là où le sens du solde est déjà donné. Retirez le signe, ou changez le montant de colonne.',
  balancesDiffer:
    'Les lots de « {{value}} » n’ont pas le même solde. Confirmez que les soldes sont par lot et s’additionnent, ou corrigez-les.',
  jointBalances:
    '« {{value}} » ont des soldes ou des comptes distincts pour un même lot. Donnez-leur un seul compte et un seul solde.',
  ownerlessBalance: 'Ce lot a un solde, mais pas de copropriétaire. Écrivez son nom, ou reportez celui du dessus.',
  namesToCarry:
    'Ces lots n’ont pas de nom de copropriétaire ({{total}}) : {{value}}. S’ils sont à la personne nommée au-dessus, reportez les noms vers le bas.',
  takenAsJoint: '« {{value}} » est compté parmi les propriétaires du lot {{number}}.',
  namesakes:
    'Plusieurs lignes portent le nom « {{value}} » avec des coordonnées différentes : ce lot va à un copropriétaire distinct. Donnez un même code aux lots d’une même personne.',
  codeShared:
    '« {{value}} » a le même code qu’un autre nom, à la ligne {{firstRow}} : ils forment un seul copropriétaire. Corrigez le code si ce n’est pas le cas.',
  badPhone: '« {{value}} » n’est pas un numéro de téléphone valide et a été laissé de côté.',
  unknownCapacity:
    '« {{value}} » n’est pas une qualité connue (propriétaire, indivisaire, usufruitier, nu-propriétaire, représentant) : elle restera vide.',
  unknownDelivery: '« {{value}} » ne désigne ni le courrier ni l’e-mail : le mode d’envoi restera vide.',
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
  erasedAddress:
    'L’adresse {{value}} ne sera pas invitée (lots : {{numbers}}) : cette personne a fait supprimer son compte. Si elle le souhaite, vous pouvez l’inviter vous-même depuis le lot.',
  absentLots: 'Ces lots de l’immeuble ne figurent pas dans le fichier et sont conservés ({{total}}) : {{value}}',
  perhapsAnotherBuilding:
    'Le fichier donne un autre propriétaire à {{total}} lots de cet immeuble. Vérifiez que c’est le bon fichier, et le bon immeuble.',
  codeLeftOut:
    'Le code {{code}} est celui de « {{current}} », et le fichier le donne à « {{value}} ». Il est laissé de côté : corrigez le fichier ou la fiche.',
  otherAccount:
    'Le lot {{number}} appartient à un autre compte au nom de « {{current}} ». Il y reste et personne n’est invité : déplacez-le depuis la fiche du copropriétaire.',
  keptApart:
    '« {{value}} » a {{total}} comptes dans cet immeuble, qui restent distincts. Si c’est la même personne, fusionnez-les depuis sa fiche.',
  newNamesake:
    'L’immeuble a déjà un copropriétaire nommé « {{value}} », mais ni un code ni un lot ne prouve que c’est le même : un second compte sera créé.',
  ownersOwnChoice:
    '« {{value}} » a modifié son adresse ou son mode d’envoi depuis son profil. Son choix est conservé : mettez votre fichier à jour.',
  balanceOfNobody:
    'Le solde de « {{value}} » ne peut aller à aucun compte, car ses lots sont à un autre nom. Corrigez le fichier, ou n’importez pas les soldes.',
  noBalances: 'Le fichier ne contient aucun montant. Il faut une ligne d’en-têtes, puis une ligne par copropriétaire.',
  noOwnerColumn:
    'Aucune colonne ne donne le code ou le nom du copropriétaire parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « Compte » ou « Nom ».',
  noAmountColumn:
    'Aucune colonne ne donne le montant parmi : {{headings}}. Désignez-la dans l’aperçu, ou intitulez-la « Solde ».',
  noAmount: '« {{value}} » n’a pas de montant : son compte ne change pas. Écrivez 0 s’il est soldé.',
  skippedNote: 'Cette ligne ne nomme aucun copropriétaire et a été laissée de côté : « {{value}} ».',
  amountsDiffer: 'Le fichier annonce un total de {{stated}} €, mais les lignes lues jusque-là font {{sum}} €.',
  ownerlessAmount: 'Ce montant n’a ni code ni nom. Écrivez à qui il est, ou supprimez la ligne.',
  unknownOwner:
    '« {{value}} » n’est pas un copropriétaire de cet immeuble. Écrivez son nom comme sur sa fiche, ou ajoutez-y son code.',
  unknownButSettled:
    '« {{value}} » n’est pas un copropriétaire de cet immeuble et n’a pas de solde : la ligne est laissée de côté.',
  severalOwners:
    '« {{value}} » désigne plusieurs comptes : {{owners}}. Écrivez l’un de ces codes dans une colonne « Compte », ou fusionnez-les.',
  codeDisagrees:
    'Le fichier indique « {{value}} », mais le portail connaît « {{current}} » sous le code {{code}}. Corrigez le fichier ou la fiche.',
  namesakesInFile:
    '« {{value}} » figure déjà à la ligne {{firstRow}}, sous un autre code. Ajoutez le bon code à la fiche de chacun.',
  repeatedOwner:
    '« {{value}} » a déjà un montant à la ligne {{firstRow}}. Indiquez s’ils s’additionnent, ou gardez une seule ligne.',
  absentOwner:
    '« {{value}} » a un solde dans le portail mais ne figure pas dans le fichier : son compte ne change pas.',
  dateToCome: 'Le {{value}} est à venir. Choisissez le jour auquel les soldes ont été arrêtés.',
  laterBalances:
    'Des soldes au {{value}} ont déjà été importés, et un écart plus ancien les fausserait. Importez des soldes à cette date ou après, ou annulez cet import.',
  differenceTooLarge: 'L’écart de « {{value}} » dépasse {{max}} €. Vérifiez son montant.',
  labels: {
    opening: 'Solde repris au {{date}}',
    adjustment: 'Ajustement du solde au {{date}}',
    yearsAdjustment: 'Régularisation des charges {{year}}',
    undone: 'Import annulé',
  },
};

export const en = {
  noLots: 'The file holds no lot. It needs a row of headings, then one row a lot.',
  severalSheets: 'Several sheets hold a list ({{sheets}}). Choose one in the preview, or keep only that one.',
  noNumberColumn: 'No column gives the lot number among: {{headings}}. Point it out in the preview, or head it “Lot”.',
  noSharesColumn:
    'No column gives the general shares among: {{headings}}. Point it out in the preview, or head it “Shares”.',
  rivalColumns:
    'These columns claim the same role: {{headings}}. Choose the right one in the preview, or rename the others (“Key: lift”).',
  tooManyKeys: 'A building has at most {{max}} keys. Ignore the columns that are not needed.',
  repeatedKey: 'Two columns bear this key’s name. Rename or ignore one of them.',
  keyNameTooLong: 'This key’s name is longer than {{max}} characters. Shorten the heading.',
  noNumber: 'The lot number is missing. Add it, or remove the row.',
  dateAsNumber: 'The spreadsheet turned this lot number into a date ({{value}}). Format the column as text.',
  severalLots: '“{{value}}” names several lots. Give each its own row.',
  repeatedLot: 'Lot {{value}} is already on row {{firstRow}}. Keep one row for each lot number.',
  noShares: 'The shares are missing. Enter them, or 0 if the lot has none.',
  badShares: '“{{value}}” is not a number of shares. Write 760 or 760/10000, for example.',
  percentShares: '“{{value}}” is a percentage. Write the shares from the building’s rules: 1480 for 14.8% of 10000.',
  mixedBases: '“{{value}}” is not out of {{base}}, as the rows above are. Keep one base a column.',
  tooLarge: '“{{value}}” is more than {{max}}. Correct the value.',
  tooLong: '“{{value}}” is longer than {{max}} characters. Shorten it.',
  badSurface: '“{{value}}” is not a surface. Write it in square metres, such as 68.5.',
  badFloor: '“{{value}}” is not a floor. Write one level, such as 0, 3 or -1.',
  unknownType: '“{{value}}” is not a known type of lot. Say apartment, parking, cellar or commercial.',
  badEmail: '“{{value}}” is not a valid e-mail address. Correct it, or empty the cell.',
  tooManyEmails: 'A lot has at most {{max}} e-mail addresses. Remove some.',
  ditto: '“{{value}}” refers to another row. Write the name in full.',
  ambiguousFigure:
    '“{{value}}” could have thousands or decimals. Write thousands with no separator (1480), and decimals with two or four digits (1.48 or 1.4850).',
  tooManyDecimals: '“{{value}}” has more than {{max}} decimals. Write the shares from the building’s rules.',
  noGeneralKey: 'None of these keys is the general one: {{keys}}. Name it “General shares”.',
  tooManyFindings: 'Almost nothing in this file can be read. Check each column’s role.',
  tooManyOwners: 'A lot has at most {{max}} rows of owners. Check that no lot numbers are missing.',
  jointOrRepeated:
    'Lot {{value}} is already on row {{firstRow}}, under another name. Confirm that they own it together, or correct the number.',
  balanceSign:
    'The file does not say whether “{{value}}” is owed or in the owner’s favour. Say what a positive balance means, or ignore the column.',
  negativeBalance:
    '“{{value}}” is negative where the balance’s side is already given. Remove the sign, or move the amount to the other column.',
  balancesDiffer:
    'The lots of “{{value}}” have different balances. Confirm that balances are by lot and add up, or correct them.',
  jointBalances: '“{{value}}” have separate balances or accounts for one lot. Give them one account and one balance.',
  ownerlessBalance: 'This lot has a balance but no owner. Write their name, or carry down the one above.',
  namesToCarry:
    'These lots have no owner’s name ({{total}}): {{value}}. If they belong to the person named above, carry the names down.',
  takenAsJoint: '“{{value}}” was taken as another owner of lot {{number}}.',
  namesakes:
    'Several rows bear the name “{{value}}” with different details, so this lot goes to a separate owner. Give one code to the lots of one person.',
  codeShared:
    '“{{value}}” has the same code as another name, on row {{firstRow}}, so they are one owner. Correct the code if they are not.',
  badPhone: '“{{value}}” is not a valid phone number and was left out.',
  unknownCapacity:
    '“{{value}}” is not a known capacity (owner, joint owner, usufructuary, bare owner, representative), so it stays empty.',
  unknownDelivery: '“{{value}}” names neither post nor e-mail, so the choice stays empty.',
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
  erasedAddress:
    '{{value}} will not be invited (lots: {{numbers}}): this person had their account deleted. If they wish, you can invite them yourself from the lot.',
  absentLots: 'These lots of the building are not in the file and are kept ({{total}}): {{value}}',
  perhapsAnotherBuilding:
    'The file gives {{total}} of this building’s lots another owner. Check that it is the right file, and the right building.',
  codeLeftOut:
    'The code {{code}} belongs to “{{current}}”, and the file gives it to “{{value}}”. It is left out: correct the file or the owner’s record.',
  otherAccount:
    'Lot {{number}} belongs to another account in the name of “{{current}}”. It stays there and nobody is invited: move it from the owner’s page.',
  keptApart:
    '“{{value}}” has {{total}} accounts in this building, which stay apart. If they are one person, merge them from the owner’s page.',
  newNamesake:
    'The building already has an owner named “{{value}}”, but no code or lot shows that they are the same, so a second account will be made.',
  ownersOwnChoice:
    '“{{value}}” changed their address or their choice of post in their profile. Their choice is kept: update your file.',
  balanceOfNobody:
    'The balance of “{{value}}” has no account to go to, since their lots are in another name. Correct the file, or leave the balances out.',
  noBalances: 'The file holds no amount. It needs a row of headings, then one row an owner.',
  noOwnerColumn:
    'No column gives the owner’s code or name among: {{headings}}. Point it out in the preview, or head it “Account” or “Name”.',
  noAmountColumn: 'No column gives the amount among: {{headings}}. Point it out in the preview, or head it “Balance”.',
  noAmount: '“{{value}}” has no amount, so their account stays as it is. Write 0 if it is settled.',
  skippedNote: 'This row names no owner and was left out: “{{value}}”.',
  amountsDiffer: 'The file states a total of €{{stated}}, but the rows read so far add up to €{{sum}}.',
  ownerlessAmount: 'This amount has no code or name. Write whose it is, or remove the row.',
  unknownOwner:
    '“{{value}}” is not an owner in this building. Write their name as on their record, or add their code to it.',
  unknownButSettled: '“{{value}}” is not an owner in this building and has no balance, so the row is left out.',
  severalOwners:
    '“{{value}}” stands for several accounts: {{owners}}. Write one of these codes in an “Account” column, or merge them.',
  codeDisagrees:
    'The file says “{{value}}”, but the portal knows “{{current}}” by the code {{code}}. Correct the file or the owner’s record.',
  namesakesInFile:
    '“{{value}}” is already on row {{firstRow}}, under another code. Add the right code to each one’s record.',
  repeatedOwner: '“{{value}}” already has an amount on row {{firstRow}}. Say whether they add up, or keep one row.',
  absentOwner: '“{{value}}” has a balance in the portal but is not in the file, so their account stays as it is.',
  dateToCome: '{{value}} is still to come. Choose the day at which the balances were drawn up.',
  laterBalances:
    'Balances at {{value}} have already been imported, and an earlier difference would upset them. Import balances at that date or later, or undo that import.',
  differenceTooLarge: 'The difference for “{{value}}” is more than €{{max}}. Check their amount.',
  labels: {
    opening: 'Opening balance at {{date}}',
    adjustment: 'Balance adjusted at {{date}}',
    yearsAdjustment: 'Adjustment of charges for {{year}}',
    undone: 'Import undone',
  },
};
