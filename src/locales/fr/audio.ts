export const audio = {
  bitrate: 'Débit',
  sampleRate: 'Échantillonnage',
  kbps: '{{kbps, number}} kbit/s',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: 'Automatique',
  original: 'Original',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'Lire',
  playEnding: 'Lire les dernières secondes',
  stop: 'Arrêter',
} as const;

export const trim = {
  title: 'Raccourcir',
  start: 'Début',
  end: 'Fin',
  startHandle: 'Repère de début',
  endHandle: 'Repère de fin',
  whole: 'Durée totale, {{length}}',
  keeps: 'Garde {{kept}} sur {{length}}',
  everyFile: 'Mêmes repères pour chaque fichier',
  reset: 'Tout garder',
  badTime: 'Saisissez un temps comme 1:30 ou 90.5.',
} as const;

export const audioProblems = {
  'trim-outside': 'L’extrait commence après la fin du fichier ({{length}}). Faites-le commencer plus tôt.',
  'trim-reversed': 'La fin doit venir après le début.',
  'no-decoder': 'Ce téléphone ne peut pas décoder le format {{codec}}',
  'no-sound': 'Ce fichier n’a pas de son à convertir.',
  'sound-protected': 'Cet enregistrement est protégé contre la copie : seule l’app d’origine peut le lire.',
  'too-many-channels':
    'Un enregistrement à {{channels}} canaux ne peut pas être converti en {{format}}. Choisissez WAV ou AIFF.',
  'sound-too-long':
    'Le résultat dépasserait les {{limit, bytes}} permis en {{format}}. Choisissez FLAC ou raccourcissez l’enregistrement.',
  'sound-cut-short':
    'Ce fichier {{format}} est incomplet : le résultat ne contient que {{length}} de son. Si possible, copiez-le ou téléchargez-le à nouveau.',
  'sound-damaged':
    'Des parties de ce fichier {{format}} sont endommagées ou manquantes : le résultat peut sauter ou finir trop tôt. Si possible, copiez-le ou téléchargez-le à nouveau.',
  'sound-track-skipped': 'Une piste audio {{codec}} a été ignorée, car ce téléphone ne peut pas la décoder.',
  'sound-only': 'Ce fichier contient aussi une vidéo, qui a été ignorée.',
  'bitrate-adjusted':
    'Le format {{format}} n’accepte pas ce son à {{wanted, number}} kbit/s. Il a été encodé à {{used, number}} kbit/s.',
  'sample-rate-adjusted':
    'Le format {{format}} n’accepte pas ce son à {{wanted, number}} kHz. Il a été encodé à {{used, number}} kHz.',
  'depth-reduced':
    'Le son a été arrondi de {{from}} à {{to}} bits pour le format {{format}}. WAV et AIFF conservent tous les bits.',
  'mixed-to-stereo': 'Les {{channels}} canaux ont été mixés en stéréo, le maximum en {{format}}.',
  'speakers-changed':
    'Tous les canaux sont conservés, mais le format {{format}} en envoie certains vers d’autres enceintes. FLAC conserve leur disposition.',
  'tags-dropped': 'Ces tags n’ont pas pu être conservés en {{format}} : {{names}}.',
  'covers-dropped_one': '{{count}} pochette n’a pas pu être conservée en {{format}}.',
  'covers-dropped_many': '{{count}} de pochettes n’ont pas pu être conservées en {{format}}.',
  'covers-dropped_other': '{{count}} pochettes n’ont pas pu être conservées en {{format}}.',
  'sound-chapters-dropped': 'Les chapitres n’ont pas pu être conservés en {{format}}.',
} as const;
