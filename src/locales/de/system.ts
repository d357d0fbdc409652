export const system = {
  photosPermission:
    'Um die Fotos und Videos zu konvertieren, die du auswählst. Sie bleiben auf diesem Handy.',
  savePhotosPermission: 'Um konvertierte Fotos und Videos deiner Mediathek hinzuzufügen.',
  openBench: 'Werkbank öffnen',
  convertUnits: 'Einheiten umrechnen',
  runRecipe: 'Rezept ausführen',
  amount: 'Wert und Einheiten',
  amountQuestion: 'Was möchtest du umrechnen? Zum Beispiel 5 Meilen in km.',
  recipe: 'Rezept',
  files: 'Dateien',
  sayOpenBench: 'Öffne die Werkbank in {{app}}',
  sayConvertUnits: 'Rechne Einheiten mit {{app}} um',
  sayRunRecipe: 'Führe ein Rezept in {{app}} aus',
  widgetName: 'Rezepte',
  widgetDescription: 'Starte eine gespeicherte Konvertierung mit einem Fingertipp.',
  widgetUnopened: 'Öffne die App, um hier deine Rezepte zu sehen.',
} as const;

export const widget = {
  locked: 'Dieses Widget gehört zu Pro. Zum Freischalten tippen.',
  empty: 'Noch keine Rezepte. Zum Hinzufügen tippen.',
} as const;

export const share = {
  title: 'Konvertieren',
  nothing: 'Nichts zu konvertieren',
  nothingAdvice:
    'Die andere App hat keine Datei übergeben. Speichere die Datei zuerst auf deinem Handy und teile sie dann erneut.',
  recipeHint: 'Wendet es auf diese Dateien an',
  stopQuestion: 'Konvertierung stoppen?',
  stopConsequence: 'Bereits fertige Dateien bleiben erhalten.',
  stop: 'Stoppen und schließen',
  keepConverting: 'Weiter konvertieren',
  savedLater: 'Die Ergebnisse kommen in den Ordner der App und in den Verlauf, sobald du die App öffnest.',
  tooMuch: 'Das ist zu viel, um es aus einer anderen App heraus zu konvertieren.',
  continueInApp: 'In der App fortfahren',
  handedOver: 'Öffne Offline Converter, um fortzufahren',
  handedOverAdvice: 'Deine Dateien und Einstellungen liegen dort zwei Tage lang auf der Werkbank bereit.',
  proInApp: 'Pro kaufst du in der App',
} as const;

export const links = {
  invalid: 'Dieser Link lässt sich nicht öffnen',
  invalidAdvice: 'Prüfe ihn auf Tippfehler oder erstelle den Kurzbefehl neu.',
  unknownPhrase: 'Kein Wert mit Einheit gefunden',
  unknownPhraseAdvice: '„{{phrase}}“ wurde nicht verstanden. Versuche es etwa mit „5 Meilen in km“.',
  recipeGone: 'Dieses Rezept gibt es nicht mehr',
  recipeGoneAdvice: 'Wähle ein anderes, hier und im Kurzbefehl, der hierher geführt hat.',
  filesGone: 'Diese Dateien sind nicht mehr da',
  filesGoneAdvice: 'Führe den Kurzbefehl erneut aus oder wähle die Dateien auf der Werkbank.',
} as const;

export const shareProblems = {
  'needs-app': 'Das geht nur in der App selbst. Wähle „In der App fortfahren“.',
} as const;
