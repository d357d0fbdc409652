export const problems = {
  'empty-file': 'Ce fichier est vide.',
  'unknown-format': 'L’app ne peut pas convertir ce type de fichier.',
  truncated: 'Ce fichier {{format}} est incomplet. Téléchargez-le ou copiez-le à nouveau.',
  damaged: 'Ce fichier {{format}} est endommagé et illisible.',
  'source-missing': '{{name}} a été déplacé, modifié ou supprimé. Choisissez-le à nouveau.',
  'file-too-large': 'Ce fichier dépasse la limite de {{limit, bytes}}.',
  'not-enough-memory':
    'Il faut environ {{needed, bytes}} de mémoire, et ce téléphone ne dispose que de {{limit, bytes}}.',
  'not-enough-space': 'Espace insuffisant',
  'wrong-target': 'Ce type de fichier ne peut pas être converti en {{target}}.',
  'cannot-read': 'Ce téléphone ne peut pas lire le format {{format}}.',
  'cannot-write': 'Ce téléphone ne peut pas créer de fichier {{format}}.',
  'no-webassembly':
    'WebAssembly est désactivé. Si le mode Isolement est activé, excluez-en cette app dans Réglages.',
  'bad-output':
    'Le résultat a échoué à la vérification ({{flaw}}) et n’a pas été conservé. Votre original est intact.',
  interrupted: 'Interrompu',
  'engine-stopped':
    'Le convertisseur s’est arrêté, peut-être par manque de mémoire. Fermez d’autres apps et réessayez.',
  unexpected: 'Une erreur s’est produite : {{detail}}',
} as const;
