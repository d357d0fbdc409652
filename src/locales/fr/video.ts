export const video = {
  expected: 'Environ {{bytes, bytes}}',
  size: 'Taille',
  originalSize: 'Originale',
  automaticSize: 'Automatique',
  longSide: 'Jusqu’à {{side}} px',
  wide: '{{width}} px de large',
  customSize: 'Personnalisée',
  mute: 'Sans son',
  muteHint: 'Retire tout le son',
  frameRate: 'Cadence',
  framesPerSecond: '{{rate, number}} i/s',
  frames: 'Images à extraire',
  oneFrame: 'Une image',
  manyFrames: 'Une série',
  frameAt: 'Image à',
  position: 'Position',
  chosenFrame: 'L’image à {{time}}',
  every: 'Une image toutes les',
  everyMissing: 'Saisissez un nombre de secondes.',
  seconds: 's',
  pictures_one: '{{count, number}} image',
  pictures_many: '{{count, number}} d’images',
  pictures_other: '{{count, number}} images',
} as const;

export const videoProblems = {
  'cannot-compress':
    'Ce téléphone ne peut pas alléger cette vidéo. Pour la convertir quand même, désactivez Compresser.',
  'cannot-encode-size':
    'Ce téléphone ne peut pas encoder de vidéo en {{width}} × {{height}}. Choisissez un niveau sous Compresser ou une autre taille.',
  'frame-outside':
    'Cette vidéo ne dure que {{seconds, number(maximumFractionDigits: 1)}} s. Choisissez une image antérieure.',
  'too-many-frames':
    'Cela ferait {{frames, number}} images, pour une limite de {{limit, number}}. Raccourcissez la vidéo ou espacez-les davantage.',
  'gif-too-long':
    'À cette taille et à cette cadence, un GIF peut durer {{seconds, number}} s. Raccourcissez la vidéo ou réduisez l’une des deux.',
  'video-already-small': 'Ce téléphone ne peut pas alléger davantage cette vidéo : sa qualité est inchangée.',
  'video-over-size':
    'Le plus petit résultat pèse {{bytes, bytes}}, soit plus de {{limit, bytes}}. Raccourcissez la vidéo ou retirez le son.',
  'video-partly-damaged':
    'Des parties de cette vidéo sont endommagées : le résultat peut sauter ou présenter des défauts. Vérifiez-le avant de supprimer l’original.',
  'video-transparency-left-out':
    'La transparence de la vidéo n’a pas été conservée : les zones transparentes sont désormais opaques.',
  'mixed-to-surround':
    'Les {{channels}} canaux audio ont été mixés en 5.1, le maximum que tous les téléphones lisent.',
  'hdr-flattened': 'Le HDR a été converti en SDR : les hautes lumières sont moins vives.',
  'dolby-vision-left-out': 'La vidéo reste en HDR, sans sa couche Dolby Vision.',
  'subtitles-left-out_one': '{{count, number}} piste de sous-titres a été ignorée.',
  'subtitles-left-out_many': '{{count, number}} de pistes de sous-titres ont été ignorées.',
  'subtitles-left-out_other': '{{count, number}} pistes de sous-titres ont été ignorées.',
  'picture-tracks-left-out_one': '{{count, number}} piste vidéo supplémentaire a été ignorée.',
  'picture-tracks-left-out_many': '{{count, number}} de pistes vidéo supplémentaires ont été ignorées.',
  'picture-tracks-left-out_other': '{{count, number}} pistes vidéo supplémentaires ont été ignorées.',
  'data-tracks-left-out_one':
    '{{count, number}} piste de données de la caméra, pouvant contenir une position, a été ignorée.',
  'data-tracks-left-out_many':
    '{{count, number}} de pistes de données de la caméra, pouvant contenir une position, ont été ignorées.',
  'data-tracks-left-out_other':
    '{{count, number}} pistes de données de la caméra, pouvant contenir une position, ont été ignorées.',
  'attachments-left-out_one':
    '{{count, number}} pièce jointe, comme une pochette ou une police, a été ignorée.',
  'attachments-left-out_many':
    '{{count, number}} de pièces jointes, comme des pochettes ou des polices, ont été ignorées.',
  'attachments-left-out_other':
    '{{count, number}} pièces jointes, comme des pochettes ou des polices, ont été ignorées.',
  'video-chapters-left-out_one': '{{count, number}} repère de chapitre a été ignoré.',
  'video-chapters-left-out_many': '{{count, number}} de repères de chapitre ont été ignorés.',
  'video-chapters-left-out_other': '{{count, number}} repères de chapitre ont été ignorés.',
} as const;
