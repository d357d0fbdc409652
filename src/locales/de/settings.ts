export const settings = {
  title: 'Einstellungen',
  free: 'Gratisversion',
  restoreHint: 'Falls du Pro auf einem anderen Handy oder vor einer Neuinstallation gekauft hast',
  restored: 'Pro wiederhergestellt',
  notRestored: 'Kein Kauf gefunden',
  general: 'Allgemein',
  language: 'Sprache',
  phoneLanguage: 'Systemsprache',
  capabilitiesHint: 'Was dieses Handy konvertieren kann',
  currency: 'Währung',
  storage: {
    title: 'Speicher',
    none: 'Keine',
    results: {
      title: 'Konvertierte Dateien',
      clear: 'Konvertierte Dateien löschen',
      question: 'Alle konvertierten Dateien löschen?',
      consequence:
        'Sie werden endgültig aus dem Ordner der App entfernt ({{used}}). Was du anderswo gespeichert oder geteilt hast, bleibt erhalten.',
    },
    copies: {
      title: 'Kopien gewählter Dateien',
      clear: 'Kopien löschen',
      question: 'Kopien jetzt löschen?',
      consequence:
        'Mit ihnen ({{used}}) kann der Verlauf eine Konvertierung wiederholen. Nach zwei Tagen verschwinden sie von selbst. Deine Originale bleiben erhalten.',
    },
    confirm: 'Löschen',
    historyHint: 'Deine konvertierten Dateien bleiben erhalten',
  },
  about: 'Info',
  rate: 'App bewerten',
  feedback: {
    title: 'Feedback senden',
    hint: 'Mit Version und Funktionsumfang der App, ohne Dateinamen',
    subject: 'Feedback zu Offline Converter',
    noMail: 'Keine E-Mail-App gefunden',
    noMailAdvice: 'Schreibe auf anderem Weg an {{address}} und füge die Angaben zur App ein.',
    copy: 'Angaben kopieren',
  },
  version: 'Version {{version}}',
  privacy: 'Kein Konto, keine Nutzungsanalyse. Dateien, Verlauf und Rezepte bleiben auf diesem Handy.',
} as const;

export const capabilities = {
  title: 'Funktionsumfang',
  summary: '{{available, number}} von {{total, number}} Konvertierungen funktionieren auf diesem Handy',
  measuredAt:
    'Geprüft am {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'Jedes Format wird kurz ausprobiert …',
  remeasure: 'Erneut prüfen',
  inputs: 'Von',
  codecs: 'Mit diesen Codecs',
  to: 'In {{target}}',
  pro: 'Pro',
  available: 'Verfügbar',
  unavailable: 'Nicht verfügbar',
  measuring: 'Wird geprüft',
  typed: 'Einheiten und Zahlen',
  units: 'Einheiten und Größen',
  tools: 'Tools für Zahlen und Daten',
  currency: 'Währungen, mit den zuletzt geladenen Kursen',
} as const;

export const licences = {
  title: 'Lizenzen',
  open: 'Open-Source-Lizenzen',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'Das FFmpeg in dieser App steht unter der GPL, weil sein Build x264 und x265 enthält. Es wird unverändert in eigenen Dateien mitgeliefert, und die App nutzt nur seine LGPL-Komponenten.',
  ffmpegRelease:
    'Vor einer Store-Veröffentlichung ohne Quellcode muss es durch einen LGPL-Build mit diesen Komponenten ersetzt werden.',
  components: 'Verwendete Komponenten',
  data: 'Daten',
  names: 'Währungsnamen und Pluralregeln stammen aus dem Unicode CLDR.',
  weights:
    'Die Gewichte der Zutaten stammen aus GNU units oder wurden mit vanilla-cookbook abgeglichen. Größen folgen veröffentlichten Tabellen.',
  software_one: '{{count, number}} Paket',
  software_other: '{{count, number}} Pakete',
  inside: 'Enthalten in {{name}}',
} as const;
