export const archiveProblems = {
  'archive-password': 'Les archives protégées par mot de passe ne sont pas prises en charge',
  'archive-method': 'L’app ne sait pas décompresser ce type d’archive. Demandez-la en ZIP ou en 7z standard.',
  'archive-empty': 'Cette archive ne contient rien qu’un ZIP puisse stocker.',
  'missing-volume': 'Il manque {{name}}. Choisissez toutes les parties de cette archive à la fois.',
  'too-many-entries': 'Cette archive dépasse la limite de {{limit, number}} éléments.',
  'unpacked-too-large': 'Une fois décompressée, cette archive dépasse la limite de {{limit, bytes}}.',
  'already-zip': 'C’était déjà un ZIP. Il a été vérifié et recompressé de façon standard.',
  'entries-moved-inside_one': '« {{name}} » pointait hors de l’archive et a été placé dans le ZIP.',
  'entries-moved-inside_many':
    '{{count, number}} d’éléments, dont « {{name}} », pointaient hors de l’archive et ont été placés dans le ZIP.',
  'entries-moved-inside_other':
    '{{count, number}} éléments, dont « {{name}} », pointaient hors de l’archive et ont été placés dans le ZIP.',
  'entries-renamed_one': 'Deux éléments portaient le même nom. L’un s’appelle désormais « {{name}} ».',
  'entries-renamed_many':
    '{{count, number}} d’éléments portaient un nom déjà pris et ont été numérotés, comme « {{name}} ».',
  'entries-renamed_other':
    '{{count, number}} éléments portaient un nom déjà pris et ont été numérotés, comme « {{name}} ».',
  'links-left-out_one': 'Le lien « {{name}} » pointe hors de l’archive et a été ignoré.',
  'links-left-out_many':
    '{{count, number}} de liens, dont « {{name}} », pointent hors de l’archive et ont été ignorés.',
  'links-left-out_other':
    '{{count, number}} liens, dont « {{name}} », pointent hors de l’archive et ont été ignorés.',
  'devices-left-out_one':
    '« {{name}} » a été ignoré : c’est un périphérique ou un tube, qu’un ZIP ne peut pas stocker.',
  'devices-left-out_many':
    '{{count, number}} de périphériques ou tubes, dont « {{name}} », ont été ignorés : un ZIP ne peut pas les stocker.',
  'devices-left-out_other':
    '{{count, number}} périphériques ou tubes, dont « {{name}} », ont été ignorés : un ZIP ne peut pas les stocker.',
} as const;
