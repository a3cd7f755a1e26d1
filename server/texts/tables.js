export const fr = {
  fileTooLarge: 'Le fichier dépasse 10 Mo. Ne gardez que ce qui concerne cet immeuble.',
  workbookTooLarge:
    'Ce classeur est trop volumineux une fois décompressé. Copiez le tableau dans un classeur neuf, ou enregistrez-le en CSV.',
  unreadableFile:
    'Ce fichier n’est ni un CSV, ni un texte tabulé, ni un classeur xlsx lisible. Enregistrez-le en xlsx ou en CSV, sans mot de passe.',
  unclosedQuote: 'Un guillemet ouvert vers la ligne {{near}} n’est pas refermé. Supprimez-le ou refermez-le.',
  tooManyRows: 'Le fichier compte plus de {{max}} lignes. Scindez-le en plusieurs fichiers.',
  shiftedRow:
    'Cette ligne a plus de valeurs que d’en-têtes. Mettez entre guillemets toute valeur qui contient « {{delimiter}} ».',
  garbled:
    'Les accents de « {{value}} » sont abîmés. Enregistrez le fichier en xlsx ou en « CSV UTF-8 », et corrigez ce texte s’il le reste.',
  fileTooHeavy:
    'Ce fichier est trop long ou trop lourd à lire. Copiez le tableau dans un classeur neuf, ou enregistrez-le en CSV.',
  readerBusy: 'Trop de fichiers sont en cours de lecture. Renvoyez celui-ci dans une minute.',
  errorCell: '« {{value}} » est une erreur du tableur, et non une valeur. Corrigez la cellule.',
  emptiedErrorCell: '« {{value}} » est une erreur du tableur : la cellule compte pour vide.',
  badAmount: '« {{value}} » n’est pas un montant en euros. Écrivez par exemple 1 234,56 ou -120,50.',
  ambiguousAmount:
    '« {{value}} » peut se lire avec des milliers ou des décimales. Écrivez ce montant avec deux décimales.',
  badDate: '« {{value}} » n’est pas une date. Écrivez par exemple 31/01/2027.',
};

export const en = {
  fileTooLarge: 'The file is larger than 10 MB. Keep only what concerns this building.',
  workbookTooLarge: 'This workbook is too large once unpacked. Copy the table into a new workbook, or save it as CSV.',
  unreadableFile:
    'This file is not CSV, tab-separated text or a readable xlsx workbook. Save it as xlsx or CSV, with no password.',
  unclosedQuote: 'A quotation mark opened near row {{near}} is never closed. Remove it or close it.',
  tooManyRows: 'The file has more than {{max}} rows. Split it into several files.',
  shiftedRow:
    'This row has more values than there are headings. Put quotes around any value that holds “{{delimiter}}”.',
  garbled:
    'The accents in “{{value}}” are damaged. Save the file as xlsx or “CSV UTF-8”, and correct this text if they still are.',
  fileTooHeavy:
    'This file takes too long, or too much memory, to read. Copy the table into a new workbook, or save it as CSV.',
  readerBusy: 'Too many files are being read. Send this one again in a minute.',
  errorCell: '“{{value}}” is a spreadsheet’s error, not a value. Correct the cell.',
  emptiedErrorCell: '“{{value}}” is a spreadsheet’s error: the cell counts as empty.',
  badAmount: '“{{value}}” is not an amount in euros. Write 1234.56 or -120.50, for example.',
  ambiguousAmount: '“{{value}}” could have thousands or decimals. Write this amount with two decimals.',
  badDate: '“{{value}}” is not a date. Write 31/01/2027, for example.',
};
