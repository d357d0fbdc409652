export const settings = {
  title: 'Réglages',
  free: 'Version gratuite',
  restoreHint: 'Si vous avez acheté Pro sur un autre téléphone ou avant une réinstallation',
  restored: 'Pro est restauré',
  notRestored: 'Rien à restaurer',
  general: 'Général',
  language: 'Langue',
  phoneLanguage: 'Celle du téléphone',
  capabilitiesHint: 'Ce que ce téléphone peut convertir',
  currency: 'Devises',
  storage: {
    title: 'Stockage',
    none: 'Vide',
    results: {
      title: 'Fichiers convertis',
      clear: 'Supprimer les fichiers convertis',
      question: 'Supprimer tous les fichiers convertis ?',
      consequence:
        'Ils seront définitivement retirés du dossier de l’app ({{used}}). Ce que vous avez enregistré ou partagé ailleurs est conservé.',
    },
    copies: {
      title: 'Copies des fichiers choisis',
      clear: 'Supprimer les copies',
      question: 'Supprimer les copies maintenant ?',
      consequence:
        'Ces copies ({{used}}) permettent de relancer une conversion depuis l’historique et s’effacent au bout de deux jours. Vos originaux sont conservés.',
    },
    confirm: 'Supprimer',
    historyHint: 'Vos fichiers convertis sont conservés',
  },
  about: 'À propos',
  rate: 'Noter l’app',
  feedback: {
    title: 'Envoyer un commentaire',
    hint: 'Avec la version et la compatibilité de l’app, sans noms de fichiers',
    subject: 'Commentaire sur Offline Converter',
    noMail: 'Aucune app d’e-mail trouvée',
    noMailAdvice: 'Écrivez à {{address}} par un autre moyen et collez les informations de l’app.',
    copy: 'Copier les informations',
  },
  version: 'Version {{version}}',
  privacy: 'Ni compte ni mesure d’audience. Fichiers, historique et recettes restent sur ce téléphone.',
} as const;

export const capabilities = {
  title: 'Compatibilité',
  summary: '{{available, number}} conversions sur {{total, number}} fonctionnent sur ce téléphone',
  measuredAt:
    'Testé le {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'Essai d’un échantillon de chaque format…',
  remeasure: 'Refaire le test',
  inputs: 'De',
  codecs: 'Avec ces codecs',
  to: 'En {{target}}',
  pro: 'Pro',
  available: 'Disponible',
  unavailable: 'Indisponible',
  measuring: 'Test en cours',
  typed: 'Unités et nombres',
  units: 'Unités et tailles',
  tools: 'Outils pour nombres et données',
  currency: 'Devises, aux derniers taux téléchargés',
} as const;

export const licences = {
  title: 'Licences',
  open: 'Licences open source',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'Le FFmpeg de cette app est sous licence GPL, car il est compilé avec x264 et x265. Il est fourni sans modification, dans ses propres fichiers, et l’app n’utilise que ses composants LGPL.',
  ffmpegRelease:
    'Avant toute publication en boutique à code source fermé, il faut le remplacer par une version LGPL dotée de ces composants.',
  components: 'Composants utilisés',
  data: 'Données',
  names: 'Les noms des devises et les règles de pluriel proviennent du CLDR d’Unicode.',
  weights:
    'Les poids des ingrédients proviennent de GNU units ou ont été comparés à vanilla-cookbook. Les tailles suivent des tableaux publiés.',
  software_one: '{{count, number}} paquet',
  software_many: '{{count, number}} de paquets',
  software_other: '{{count, number}} paquets',
  inside: 'Inclus dans {{name}}',
} as const;
