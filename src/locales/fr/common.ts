export const common = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  ok: 'OK',
  tryAgain: 'Réessayer',
  working: 'En cours',
  failed: 'Cela n’a pas fonctionné',
  needsPro: 'Pro requis',
  copy: 'Copier {{label}}',
  copied: 'Copié',
  decrease: 'Diminuer {{label}}',
  increase: 'Augmenter {{label}}',
  number: {
    invalid: 'Saisissez un nombre, en chiffres uniquement.',
    notWhole: 'Saisissez un nombre entier.',
    ambiguous: 'Ce nombre est ambigu. Retirez le séparateur de milliers.',
    atLeast: 'Saisissez {{min, number}} ou plus.',
    atMost: 'Saisissez {{max, number}} ou moins.',
  },
} as const;

export const shell = {
  failed: 'Impossible d’ouvrir l’app',
  failedAdvice: 'Fermez-la, puis rouvrez-la. Vos fichiers sont intacts.',
} as const;
