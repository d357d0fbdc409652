export const paywall = {
  title: 'Alles freischalten mit Pro',
  promise: 'Einmal zahlen. Kein Abo.',
  owned: 'Du hast Pro',
  thanks: 'Danke! Das alles gehört dir für immer.',
  benefits: {
    limits: { title: 'Keine Limits', detail: 'Jede Menge, jede Länge, so oft du willst' },
    documents: {
      title: 'Alle PDF-Tools',
      detail: 'Zusammenfügen, aufteilen, drehen, komprimieren und Scans lesen',
    },
    extras: {
      title: 'Extras für Videos und Bilder',
      detail: 'GIFs, Einzelbilder, Größe ändern und AVIF auf Handys, die es schreiben können',
    },
    recipes: { title: 'Unbegrenzt Rezepte', detail: 'Mit Widget für den Home-Bildschirm' },
    ads: { title: 'Keine Werbung', detail: 'Kein Banner, kein Pop-up' },
  },
  advertisement: 'Anzeige',
  buy: 'Pro kaufen',
  buyFor: 'Pro für {{price}} kaufen',
  restore: 'Kauf wiederherstellen',
  continue: 'Weiter',
  storeUnavailable: 'Store nicht erreichbar, versuche es später',
  pending: 'Dein Kauf wartet auf Genehmigung. Sobald sie vorliegt, wird Pro freigeschaltet.',
  nothingToRestore:
    'Mit diesem Store-Konto wurde Pro nicht gekauft. Prüfe, ob du mit dem richtigen Konto angemeldet bist.',
} as const;

export const limits = {
  line: {
    images_one: 'Gratis: bis zu {{count, number}} Bild auf einmal',
    images_other: 'Gratis: bis zu {{count, number}} Bilder auf einmal',
    audio: 'Heute noch {{left, number}} von {{limit, number}} Audiokonvertierungen',
    video: 'Heute noch {{left, number}} von {{limit, number}} Videokonvertierungen',
    archive: 'Heute noch {{left, number}} von {{limit, number}} Archivkonvertierungen',
    videoLength: 'jeweils bis {{length}}',
    proOnly: 'Diese Konvertierung erfordert Pro',
  },
  proOnlyAdvice: 'Ein Kauf schaltet alle Formate und Tools dauerhaft frei.',
  imageBatch: 'Zu viele Bilder für die Gratisversion',
  imageBatchAdvice_one:
    'Die Gratisversion konvertiert {{count, number}} Bild auf einmal, Pro beliebig viele.',
  imageBatchAdvice_other:
    'Die Gratisversion konvertiert bis zu {{count, number}} Bilder auf einmal, Pro beliebig viele.',
  noneLeft: 'Tageslimit erreicht',
  fewLeft_one: 'Heute nur noch {{count, number}} Konvertierung',
  fewLeft_other: 'Heute nur noch {{count, number}} Konvertierungen',
  dailyAdvice: {
    audio:
      'Die Gratisversion enthält {{limit, number}} Audiokonvertierungen am Tag und zählt ab Mitternacht neu. Pro hat kein Limit.',
    video:
      'Die Gratisversion enthält {{limit, number}} Videokonvertierungen am Tag und zählt ab Mitternacht neu. Pro hat kein Limit.',
    archive:
      'Die Gratisversion enthält {{limit, number}} Archivkonvertierungen am Tag und zählt ab Mitternacht neu. Pro hat kein Limit.',
  },
  videoLength: 'Dieses Video ist zu lang für die Gratisversion',
  videoLengthAdvice: 'Kürze es auf höchstens {{length}} oder hol dir Pro für jede Länge.',
  goPro: 'Pro holen',
  notNow: 'Nicht jetzt',
} as const;
