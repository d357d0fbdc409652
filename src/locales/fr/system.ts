export const system = {
  photosPermission:
    'Pour convertir les photos et vidéos que vous choisissez. Elles restent sur ce téléphone.',
  savePhotosPermission: 'Pour ajouter les photos et vidéos converties à votre photothèque.',
  openBench: 'Ouvrir l’Atelier',
  convertUnits: 'Convertir des unités',
  runRecipe: 'Lancer une recette',
  amount: 'Quantité et unités',
  amountQuestion: 'Que voulez-vous convertir ? Par exemple, 5 miles en km.',
  recipe: 'Recette',
  files: 'Fichiers',
  sayOpenBench: 'Ouvre l’Atelier dans {{app}}',
  sayConvertUnits: 'Convertis des unités avec {{app}}',
  sayRunRecipe: 'Lance une recette dans {{app}}',
  widgetName: 'Recettes',
  widgetDescription: 'Lancez une conversion enregistrée d’un seul geste.',
  widgetUnopened: 'Ouvrez l’app pour voir vos recettes ici.',
} as const;

export const widget = {
  locked: 'Ce widget fait partie de Pro. Touchez pour le débloquer.',
  empty: 'Aucune recette. Touchez pour en ajouter une.',
} as const;

export const share = {
  title: 'Convertir',
  nothing: 'Rien à convertir',
  nothingAdvice:
    'L’autre app n’a transmis aucun fichier. Enregistrez-le d’abord sur votre téléphone, puis partagez-le à nouveau.',
  recipeHint: 'L’applique à ces fichiers',
  stopQuestion: 'Arrêter la conversion ?',
  stopConsequence: 'Les fichiers déjà terminés sont conservés.',
  stop: 'Arrêter et fermer',
  keepConverting: 'Poursuivre',
  savedLater: 'Les résultats rejoindront le dossier de l’app et l’historique à sa prochaine ouverture.',
  tooMuch: 'C’est trop lourd pour être converti depuis une autre app.',
  continueInApp: 'Continuer dans l’app',
  handedOver: 'Ouvrez Offline Converter pour continuer',
  handedOverAdvice: 'Vos fichiers et réglages vous attendront deux jours dans l’Atelier.',
  proInApp: 'Pro s’achète dans l’app',
} as const;

export const links = {
  invalid: 'Impossible d’ouvrir ce lien',
  invalidAdvice: 'Vérifiez qu’il est bien écrit ou recréez le raccourci.',
  unknownPhrase: 'Aucune quantité avec unité trouvée',
  unknownPhraseAdvice: '« {{phrase}} » n’a pas été compris. Essayez par exemple « 5 miles en km ».',
  recipeGone: 'Cette recette n’existe plus',
  recipeGoneAdvice: 'Choisissez-en une autre, ici et dans le raccourci utilisé.',
  filesGone: 'Ces fichiers ne sont plus là',
  filesGoneAdvice: 'Relancez le raccourci ou choisissez les fichiers dans l’Atelier.',
} as const;

export const shareProblems = {
  'needs-app': 'Cela ne fonctionne que dans l’app elle-même. Choisissez « Continuer dans l’app ».',
} as const;
