export const typedTools = {
  section: 'Zahlen und Daten',
  pasteInto: 'In „{{label}}“ einfügen',
  clear: '„{{label}}“ leeren',
  characters_one: '{{count, number}} Zeichen',
  characters_other: '{{count, number}} Zeichen',
  result: 'Ergebnis',
  over: 'Über {{bytes, bytes}}',
  tooLongToCopy: 'Das ist zu lang zum Kopieren. Speichere es als Datei.',
  notText: 'Das ist kein UTF-8-Text. Speichere es als Datei, um es zu öffnen.',
  save: 'Als Datei speichern',
  saved: 'Gespeichert · {{bytes, bytes}}',
  fileName: 'Konvertiert',
  unsaved: 'Das ließ sich nicht im Verlauf speichern.',
  reopenHint: 'Öffnet den Eintrag in seinem Tool',
  notKept: 'Dieser Text wurde nicht gespeichert',
  notKeptAdvice: 'Der Verlauf speichert Texte mit bis zu {{limit, number}} Zeichen. Füge ihn erneut ein.',

  bases: {
    title: 'Zahlensysteme',
    summary: 'Binär, hex, jede Basis von 2 bis 36',
    field: 'Zahl',
    from: 'Ausgangsbasis',
    to: 'Andere Basis',
    names: { base2: 'Binär', base8: 'Oktal', base10: 'Dezimal', base16: 'Hexadezimal' },
    other: 'Basis {{base}}',
    repeats: 'Ziffern in Klammern wiederholen sich periodisch.',
    cut: 'Ein Bruch, der auf … endet, ist in dieser Basis nicht exakt darstellbar. Er wird nach {{places}} Stellen abgeschnitten.',
  },
  colour: {
    title: 'Farbcodes',
    summary: 'HEX, RGB, HSL und mehr',
    field: 'Code oder Name',
    swatch: 'Ein Muster der Farbe, ähnlich wie {{name}}',
    name: 'CSS-Name',
    nearestName: 'Ähnlichster CSS-Name',
  },
  timestamp: {
    title: 'Zeitstempel',
    summary: 'Unix-Zeit in Datum und zurück',
    field: 'Unix-Zeit oder Datum',
    unit: 'Einheit',
    units: {
      seconds: 'Sekunden',
      milliseconds: 'Millisekunden',
      microseconds: 'Mikrosekunden',
      nanoseconds: 'Nanosekunden',
    },
    now: 'Aktuelle Zeit verwenden',
    local: 'Ortszeit',
    moment:
      '{{moment, datetime(weekday: short; day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit; second: 2-digit)}}',
    iso: 'ISO 8601, UTC',
    localIso: 'ISO 8601, Ortszeit',
    seconds: 'Unix-Sekunden',
    milliseconds: 'Unix-Millisekunden',
  },
  roman: {
    title: 'Römische Zahlen',
    summary: '1 bis 3999, in beide Richtungen',
    field: 'Arabische oder römische Zahl',
    numeral: 'Römische Zahl',
    number: 'Zahl',
  },
  data: {
    title: 'CSV, JSON, YAML',
    summary: 'In jede Richtung, Werte bleiben',
    field: 'Daten',
    placeholder: 'CSV, JSON oder YAML eingeben oder einfügen',
    from: 'Von',
    to: 'In',
  },
  base64: {
    title: 'Base64',
    summary: 'Text und Dateien codieren oder decodieren',
    direction: 'Richtung',
    encode: { name: 'Codieren', field: 'Text', placeholder: 'Text eingeben oder einfügen', result: 'Base64' },
    decode: {
      name: 'Decodieren',
      field: 'Base64',
      placeholder: 'Base64 oder Data-URL einfügen',
      result: 'Decodiert',
    },
    style: 'Variante',
    styles: { standard: 'Standard', urlSafe: 'URL-sicher', dataUrl: 'Data-URL' },
  },
  hash: {
    title: 'Prüfsummen',
    summary: 'Downloads prüfen: MD5, SHA-1, SHA-256',
    field: 'Text',
    placeholder: 'Text eingeben oder einfügen',
    expected: 'Erwartete Prüfsumme',
    expectedPlaceholder: 'Hier einfügen',
    matches: 'Die {{algorithm}}-Prüfsumme stimmt überein.',
    differs: 'Die {{algorithm}}-Prüfsumme stimmt nicht überein. Der Inhalt ist nicht derselbe.',
  },
} as const;

export const toolProblems = {
  'base-digit':
    '„{{digit}}“ ist keine Ziffer zur Basis {{base}}. Korrigiere sie oder wähle die Basis, in der die Zahl geschrieben ist.',
  'base-invalid': 'Gib Ziffern mit höchstens einem Punkt ein, etwa 101.01.',
  'colour-invalid': 'Das ist keine Farbe. Schreibe z. B. #ff8800, rgb(255, 136, 0) oder teal.',
  'colour-outside':
    'Diese Farbe liegt außerhalb von sRGB. Die Codes unten gelten für die ähnlichste sRGB-Farbe.',
  'time-invalid':
    'Gib eine Unix-Zeit oder ein Datum wie 2024-05-02 14:30 ein, eine Zeitzone als UTC oder wie +02:00.',
  'time-no-such-date': 'Dieses Datum oder diese Uhrzeit gibt es nicht. Prüfe Tag, Monat und Stunde.',
  'time-ambiguous':
    'In „{{text}}“ könnten beide Zahlen der Monat sein. Schreibe das Jahr zuerst, etwa 2024-05-02.',
  'time-range': 'Das liegt außerhalb der Jahre 1 bis 9999.',
  'time-too-fine': 'Das ist feiner als eine Nanosekunde. Lass die letzten Nachkommastellen weg.',
  'time-skipped':
    'Diese Uhrzeit wurde hier bei der Zeitumstellung übersprungen. Ergänze die Zeitzone, etwa +01:00.',
  'time-repeated':
    'Wegen der Zeitumstellung gab es diese Uhrzeit hier zweimal. Dies ist die erste. Ergänze für die andere eine Zeitzone.',
  'roman-range': 'Römische Zahlen sind ganze Zahlen von 1 bis {{limit}}.',
  'roman-letter':
    '„{{letter}}“ kommt in römischen Zahlen nicht vor. Sie bestehen aus I, V, X, L, C, D und M.',
  'roman-malformed':
    '{{numeral}} ist keine gültige römische Zahl. Schreibe von groß nach klein, kein Zeichen öfter als dreimal, und subtrahiere nur als IV, IX, XL, XC, CD und CM.',
  'base64-character':
    '„{{character}}“ kommt in Base64 nicht vor. Prüfe, was kopiert wurde, oder wähle „Codieren“.',
  'base64-cut-short': 'Dieser Base64-Text ist unvollständig. Kopiere ihn noch einmal ganz.',
  'base64-padding': 'Base64 hat höchstens zwei „=“, ganz am Ende. Decodiere jeden Teil einzeln.',
  'checksum-invalid':
    'Das ist keine MD5-, SHA-1- oder SHA-256-Prüfsumme. Diese haben 32, 40 oder 64 Hexadezimalziffern.',
} as const;
