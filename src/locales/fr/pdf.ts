export const pdf = {
  section: 'PDF',
  tool: 'Outil',
  tools: {
    fromImages: 'Images en PDF',
    toImages: 'PDF en images',
    merge: 'Fusionner',
    split: 'Diviser',
    rotate: 'Pivoter',
    compress: 'Compresser',
    fromText: 'Texte en PDF',
    toText: 'PDF en texte',
  },
  toolHints: {
    fromImages: 'Une page par photo',
    toImages: 'Un JPEG ou PNG par page',
    merge: 'Dans l’ordre de votre choix',
    split: 'Par plages ou page par page',
    rotate: 'Toutes les pages ou certaines',
    compress: 'Assez léger pour l’envoi',
    fromText: 'D’un fichier ou d’un texte collé',
    toText: 'Lit aussi les pages scannées',
  },

  page: 'Page {{page, number}}',
  pageNumber: '{{page, number}}',
  pages: 'Pages',
  allPages: 'Toutes, ou par ex. 1-3, 7',
  pagesHint: 'Touchez les pages à utiliser',
  chosen: 'Choisie',
  resolution: 'Résolution',
  dpi: '{{dpi, number}} ppp',
  scanLanguage: 'Langue des pages scannées',
  languages: { any: 'Automatique', eng: 'Anglais', deu: 'Allemand', fra: 'Français', spa: 'Espagnol' },

  presetHints: {
    none: 'Le fichier est seulement compacté, sans perte de qualité.',
    small: 'Images adaptées à un téléphone. Le texte reste du texte.',
    medium: 'Images adaptées à tout écran. Le texte reste du texte.',
    high: 'Images adaptées à l’impression. Le texte reste du texte.',
    size: 'Images aussi nettes que le poids le permet. Le texte reste du texte.',
  },

  order: 'Ordre des fichiers',
  mergeNeedsTwo: 'Ajoutez au moins un autre PDF à fusionner.',
  mergeOrder: 'Les fichiers sont assemblés dans l’ordre où vous les choisissez.',

  splitBy: 'Diviser par',
  eachPage: 'Pages',
  byRanges: 'Plages',
  ranges: 'Un PDF par plage',
  rangesExample: 'Par ex. 1-3, 4-',
  rangesMissing: 'Saisissez au moins une plage.',
  splitHint: 'Touchez une page pour y commencer une nouvelle partie',
  part: 'Partie {{number, number}}',
  makes_one: 'Crée {{count, number}} PDF',
  makes_many: 'Crée {{count, number}} de PDF',
  makes_other: 'Crée {{count, number}} PDF',

  rotateHint: 'Touchez une page pour la faire pivoter seule',
  degrees: '{{degrees, number}}°',

  text: 'Texte',
  textPlaceholder: 'Saisissez-le ou collez-le ici',
  pickTextFile: 'Choisir un fichier texte',
  continue: 'Continuer',
} as const;

export const pdfProblems = {
  'pdf-password':
    'Ce PDF demande un mot de passe. Ouvrez-le dans un lecteur PDF, enregistrez une copie sans mot de passe et choisissez-la.',
  'too-many-pages': 'La limite de {{limit, number}} pages est dépassée. Utilisez une partie plus petite.',
  'bad-page-range': '« {{range}} » n’est pas une plage de pages. Écrivez par exemple 1-3, 5, 8-.',
  'no-such-page_one': 'La page {{page}} n’existe pas. Ce PDF compte {{count, number}} page.',
  'no-such-page_many': 'La page {{page}} n’existe pas. Ce PDF compte {{count, number}} de pages.',
  'no-such-page_other': 'La page {{page}} n’existe pas. Ce PDF compte {{count, number}} pages.',
  'page-damaged':
    'La page {{page}} de {{name}} est endommagée. Utilisez une autre copie du fichier ou excluez cette page.',
  'page-too-large':
    'La page {{page}} est trop grande pour un JPEG à cette résolution. Baissez la résolution ou choisissez PNG.',
  'links-dropped_one': '{{count, number}} lien menait à une page d’une autre partie et a été retiré.',
  'links-dropped_many':
    '{{count, number}} de liens menaient à des pages d’autres parties et ont été retirés.',
  'links-dropped_other': '{{count, number}} liens menaient à des pages d’autres parties et ont été retirés.',
  'signature-dropped':
    'Une signature numérique ne vaut que pour le fichier signé : le nouveau PDF n’en a pas.',
  'restrictions-dropped':
    'Le nouveau PDF ne reprend pas les restrictions d’impression, de copie ou de modification de l’original.',
  'dynamic-form-dropped':
    'Ce formulaire (XFA) ne s’affiche que dans Adobe Reader et ne figure pas dans le nouveau PDF. Imprimez-le d’abord en PDF depuis Adobe Reader.',
  'already-compact': 'Ce PDF n’a pas pu être allégé avec ce réglage : le résultat est une copie exacte.',
  'pdf-above-target':
    'Ce PDF ne peut pas descendre sous {{size, bytes}}, ce qui dépasse votre limite. Divisez-le pour obtenir des fichiers plus légers.',
  'no-text-found':
    'Aucun texte trouvé sur ces pages. Les scans peuvent être lus en anglais, allemand, français et espagnol.',
  'recognition-unsure_one':
    'La page {{pages}} était difficile à lire : vérifiez le texte. Les scans peuvent être lus en anglais, allemand, français et espagnol.',
  'recognition-unsure_many':
    'Les pages {{pages}} étaient difficiles à lire : vérifiez le texte. Les scans peuvent être lus en anglais, allemand, français et espagnol.',
  'recognition-unsure_other':
    'Les pages {{pages}} étaient difficiles à lire : vérifiez le texte. Les scans peuvent être lus en anglais, allemand, français et espagnol.',
} as const;
