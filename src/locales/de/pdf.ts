export const pdf = {
  section: 'PDF',
  tool: 'Tool',
  tools: {
    fromImages: 'Bilder in PDF',
    toImages: 'PDF in Bilder',
    merge: 'Zusammenfügen',
    split: 'Aufteilen',
    rotate: 'Drehen',
    compress: 'Komprimieren',
    fromText: 'Text in PDF',
    toText: 'PDF in Text',
  },
  toolHints: {
    fromImages: 'Eine Seite pro Foto',
    toImages: 'Jede Seite als JPEG oder PNG',
    merge: 'PDFs in deiner Reihenfolge',
    split: 'Nach Bereichen oder seitenweise',
    rotate: 'Alle oder einzelne Seiten',
    compress: 'Klein genug zum Senden',
    fromText: 'Aus Datei oder eingefügtem Text',
    toText: 'Liest auch gescannte Seiten',
  },

  page: 'Seite {{page, number}}',
  pageNumber: '{{page, number}}',
  pages: 'Seiten',
  allPages: 'Alle oder z. B. 1-3, 7',
  pagesHint: 'Tippe auf Seiten, um nur diese zu verwenden',
  chosen: 'Gewählt',
  resolution: 'Auflösung',
  dpi: '{{dpi, number}} dpi',
  scanLanguage: 'Sprache gescannter Seiten',
  languages: { any: 'Automatisch', eng: 'Englisch', deu: 'Deutsch', fra: 'Französisch', spa: 'Spanisch' },

  presetHints: {
    none: 'Die Datei wird nur dichter gepackt, ohne Qualitätsverlust.',
    small: 'Bilder reichen fürs Handydisplay. Text bleibt Text.',
    medium: 'Bilder reichen für jeden Bildschirm. Text bleibt Text.',
    high: 'Bilder reichen zum Drucken. Text bleibt Text.',
    size: 'Bilder bleiben so scharf, wie deine Dateigröße es erlaubt. Text bleibt Text.',
  },

  order: 'Reihenfolge der Dateien',
  mergeNeedsTwo: 'Füge mindestens ein weiteres PDF hinzu.',
  mergeOrder: 'Die Dateien werden in der Reihenfolge ihrer Auswahl zusammengefügt.',

  splitBy: 'Aufteilen',
  eachPage: 'Jede Seite',
  byRanges: 'Bereiche',
  ranges: 'Ein PDF pro Bereich',
  rangesExample: 'Z. B. 1-3, 4-',
  rangesMissing: 'Gib mindestens einen Bereich ein.',
  splitHint: 'Tippe auf eine Seite, um dort einen neuen Teil zu beginnen',
  part: 'Teil {{number, number}}',
  makes_one: 'Ergibt {{count, number}} PDF',
  makes_other: 'Ergibt {{count, number}} PDFs',

  rotateHint: 'Tippe auf eine Seite, um nur sie zu drehen',
  degrees: '{{degrees, number}}°',

  text: 'Text',
  textPlaceholder: 'Hier eingeben oder einfügen',
  pickTextFile: 'Textdatei wählen',
  continue: 'Weiter',
} as const;

export const pdfProblems = {
  'pdf-password':
    'Dieses PDF braucht ein Passwort. Öffne es in einer PDF-App, speichere eine Kopie ohne Passwort und wähle diese aus.',
  'too-many-pages':
    'Das überschreitet das Limit von {{limit, number}} Seiten. Verwende einen kleineren Teil.',
  'bad-page-range': '„{{range}}“ ist kein Seitenbereich. Schreibe z. B. 1-3, 5, 8-.',
  'no-such-page_one': 'Seite {{page}} gibt es nicht. Dieses PDF hat {{count, number}} Seite.',
  'no-such-page_other': 'Seite {{page}} gibt es nicht. Dieses PDF hat {{count, number}} Seiten.',
  'page-damaged':
    'Seite {{page}} von {{name}} ist beschädigt. Verwende eine andere Kopie der Datei oder lass diese Seite weg.',
  'page-too-large':
    'Seite {{page}} ist bei dieser Auflösung zu groß für JPEG. Wähle eine niedrigere oder PNG.',
  'links-dropped_one':
    '{{count, number}} Link führte zu einer Seite in einem anderen Teil und wurde weggelassen.',
  'links-dropped_other':
    '{{count, number}} Links führten zu Seiten in anderen Teilen und wurden weggelassen.',
  'signature-dropped':
    'Eine digitale Signatur gilt nur für die signierte Datei, daher hat das neue PDF keine.',
  'restrictions-dropped':
    'Die Beschränkungen des Originals für Drucken, Kopieren oder Bearbeiten gelten im neuen PDF nicht.',
  'dynamic-form-dropped':
    'Dieses Formular (XFA) zeigt nur Adobe Reader an, im neuen PDF fehlt es. Drucke es zuerst dort als PDF.',
  'already-compact':
    'Dieses PDF ließ sich mit dieser Einstellung nicht verkleinern. Das Ergebnis ist eine exakte Kopie.',
  'pdf-above-target':
    'Dieses PDF lässt sich nur auf {{size, bytes}} verkleinern, also nicht auf deine Dateigröße. Teile es in kleinere Dateien auf.',
  'no-text-found':
    'Auf diesen Seiten wurde kein Text gefunden. Scans werden auf Englisch, Deutsch, Französisch und Spanisch erkannt.',
  'recognition-unsure_one':
    'Seite {{pages}} war schwer lesbar, prüfe daher den Text. Scans werden auf Englisch, Deutsch, Französisch und Spanisch erkannt.',
  'recognition-unsure_other':
    'Die Seiten {{pages}} waren schwer lesbar, prüfe daher den Text. Scans werden auf Englisch, Deutsch, Französisch und Spanisch erkannt.',
} as const;
