export const image = {
  size: 'Taille',
  sizes: {
    original: 'Originale',
    large: 'Grande, {{side}} px',
    medium: 'Moyenne, {{side}} px',
    small: 'Petite, {{side}} px',
    percent: 'En pourcentage',
    pixels: 'En pixels',
  },
  scale: 'Échelle',
  width: 'Largeur max.',
  height: 'Hauteur max.',
  pixels: 'px',
  crop: 'Recadrer',
  cropNone: 'Image entière',
  cropFree: 'Libre',
  cropShape: '{{width}}:{{height}}',
  framed: 'Aperçu du cadrage de l’image',
  result_one: 'Le résultat fera {{width}} × {{height}}',
  result_many:
    'Les {{count, number}} d’images auront les mêmes réglages. La première fera {{width}} × {{height}}',
  result_other:
    'Les {{count, number}} images auront les mêmes réglages. La première fera {{width}} × {{height}}',
  quality: 'Qualité',
  qualityHint: 'Plus elle est basse, plus le fichier est léger',
  qualityUnchanged: 'Inchangée',
  losslessFitHint: 'Ce format ne s’allège qu’en réduisant ses dimensions',
  allowSmaller: 'Réduire les dimensions au besoin',
  allowSmallerHint: 'Le poids est alors toujours respecté',
  before: 'Avant',
  after: 'Après',
  divider: 'Séparateur entre avant et après',
} as const;

export const imageProblems = {
  'picture-too-large': 'Cette image dépasse la limite de {{limit, number}} mégapixels.',
  'frames-too-large':
    'Au total, ses images ou ses pages dépassent la limite de {{limit, number}} mégapixels.',
  'side-too-long':
    'Le format {{format}} est limité à {{limit, number}} pixels de côté. Réduisez l’image ou choisissez PNG.',
  'crop-outside': 'Le cadre sort de cette image, qui fait {{width}} × {{height}} pixels.',
  'raw-unsupported':
    'Les données du capteur sont incomplètes, endommagées ou issues d’un appareil inconnu de l’app.',
  'dng-jpeg-xl':
    'Ce DNG est compressé en JPEG XL, que l’app ne peut pas développer. Dans l’appareil photo, choisissez JPEG sans perte pour le RAW.',
  'picture-over-size':
    'Le plus petit résultat pèse {{size, bytes}}, au-delà de votre limite de {{limit, bytes}}. Autorisez des dimensions réduites ou indiquez un poids plus élevé.',
  'picture-made-smaller': 'L’image a été réduite à {{width}} × {{height}} pixels pour respecter le poids.',
  'transparency-flattened':
    'Le format {{format}} n’a pas de transparence : les zones transparentes sont devenues blanches.',
  'soft-edges-flattened':
    'Le format {{format}} n’a pas de transparence partielle : les bords doux sont devenus nets.',
  'animation-dropped':
    'Seule la première image a été conservée. Choisissez GIF ou WebP pour garder l’animation.',
  'colours-converted':
    'Le profil colorimétrique n’a pas pu être conservé : les couleurs ont été converties en sRGB.',
  'hdr-picture-mapped': 'Cette image HDR a été convertie en luminosité standard.',
  'colour-depth-reduced': 'La profondeur de couleur est passée de {{bits}} à 8 bits par canal.',
  'photo-details-dropped':
    'Le format {{format}} ne stocke ni la date de prise de vue, ni les données de l’appareil, ni les légendes.',
  'photo-details-trimmed': 'Faute de place, des légendes, mots-clés ou notes de retouche ont été ignorés.',
  'layers-flattened': 'Les calques ont été fusionnés en une seule image.',
  'motion-dropped': 'La vidéo de la photo animée a été ignorée.',
  'other-pictures-dropped': 'Ce fichier contient plusieurs images. Seule l’image principale a été convertie.',
  'linked-pictures-skipped': 'Les images liées à ce SVG ont été ignorées. Incorporez-les pour les conserver.',
} as const;
