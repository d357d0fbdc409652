export const paywall = {
  title: 'Débloquez tout avec Pro',
  promise: 'Un seul paiement. Jamais d’abonnement.',
  owned: 'Vous avez Pro',
  thanks: 'Merci. Tout cela est à vous pour toujours.',
  benefits: {
    limits: { title: 'Aucune limite', detail: 'Tous les lots, toutes les durées, à volonté' },
    documents: {
      title: 'Tous les outils PDF',
      detail: 'Fusionner, diviser, pivoter, compresser et lire les scans',
    },
    extras: {
      title: 'Options vidéo et image',
      detail: 'GIF, images extraites, redimensionnement et AVIF sur les téléphones compatibles',
    },
    recipes: { title: 'Recettes illimitées', detail: 'Avec un widget pour l’écran d’accueil' },
    ads: { title: 'Sans publicité', detail: 'Ni bannière ni pop-up' },
  },
  advertisement: 'Publicité',
  buy: 'Acheter Pro',
  buyFor: 'Acheter Pro pour {{price}}',
  restore: 'Restaurer l’achat',
  continue: 'Continuer',
  storeUnavailable: 'Boutique indisponible, réessayez plus tard',
  pending: 'Votre achat est en attente d’approbation. Pro sera débloqué dès sa validation.',
  nothingToRestore: 'Ce compte n’a pas acheté Pro. Vérifiez que vous utilisez celui qui a servi à l’achat.',
} as const;

export const limits = {
  line: {
    images_one: 'Gratuit : jusqu’à {{count, number}} image à la fois',
    images_many: 'Gratuit : jusqu’à {{count, number}} d’images à la fois',
    images_other: 'Gratuit : jusqu’à {{count, number}} images à la fois',
    audio: 'Conversions audio restantes aujourd’hui : {{left, number}} sur {{limit, number}}',
    video: 'Conversions vidéo restantes aujourd’hui : {{left, number}} sur {{limit, number}}',
    archive: 'Conversions d’archives restantes aujourd’hui : {{left, number}} sur {{limit, number}}',
    videoLength: 'jusqu’à {{length}} chacune',
    proOnly: 'Cette conversion nécessite Pro',
  },
  proOnlyAdvice: 'Un seul achat débloque tous les formats et outils, pour toujours.',
  imageBatch: 'Trop d’images pour la version gratuite',
  imageBatchAdvice_one:
    'La version gratuite convertit {{count, number}} image à la fois. Pro n’a pas de limite.',
  imageBatchAdvice_many:
    'La version gratuite convertit jusqu’à {{count, number}} d’images à la fois. Pro n’a pas de limite.',
  imageBatchAdvice_other:
    'La version gratuite convertit jusqu’à {{count, number}} images à la fois. Pro n’a pas de limite.',
  noneLeft: 'Limite du jour atteinte',
  fewLeft_one: 'Plus que {{count, number}} conversion aujourd’hui',
  fewLeft_many: 'Plus que {{count, number}} de conversions aujourd’hui',
  fewLeft_other: 'Plus que {{count, number}} conversions aujourd’hui',
  dailyAdvice: {
    audio:
      'La version gratuite inclut {{limit, number}} conversions audio par jour, renouvelées à minuit. Pro n’a pas de limite.',
    video:
      'La version gratuite inclut {{limit, number}} conversions vidéo par jour, renouvelées à minuit. Pro n’a pas de limite.',
    archive:
      'La version gratuite inclut {{limit, number}} conversions d’archives par jour, renouvelées à minuit. Pro n’a pas de limite.',
  },
  videoLength: 'Vidéo trop longue pour la version gratuite',
  videoLengthAdvice: 'Raccourcissez-la à {{length}} ou moins, ou passez à Pro pour lever la limite.',
  goPro: 'Passer à Pro',
  notNow: 'Plus tard',
} as const;
