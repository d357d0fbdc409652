export const data = {
  readNumbers: 'Zahlen in CSV erkennen',
  readNumbersHint: '42 und true verlieren die Anführungszeichen. 007 bleibt Text.',
} as const;

export const dataProblems = {
  'not-utf8':
    'Dieser Text ist nicht in UTF-8 codiert, daher könnten Zeichen falsch erscheinen. Speichere ihn als UTF-8 (in Excel „CSV UTF-8“) und wähle ihn erneut aus.',
  'data-empty': 'Hier gibt es keine Daten zum Konvertieren.',
  'data-too-deep':
    'Zeile {{line}}: Die Verschachtelung überschreitet das Limit von {{limit, number}} Ebenen.',
  'data-result-too-large':
    'Das Ergebnis würde das Limit von {{limit, bytes}} überschreiten. Konvertiere einen kleineren Teil.',
  'data-unclosed':
    'Zeile {{line}}: Ein Anführungszeichen oder eine Klammer wird nicht geschlossen. Ergänze das Zeichen oder kopiere den ganzen Text erneut.',
  'data-comments': 'Kommentare wurden weggelassen, der erste in Zeile {{line}}.',
  'data-documents': 'Die Daten enthalten mehrere Dokumente ({{documents, number}}). Daraus wurde eine Liste.',
  'data-renamed':
    'Doppelte Namen wurden nummeriert, damit kein Wert verloren geht: Ein weiteres „{{name}}“ wurde zu „{{renamed}}“.',

  'csv-after-quote':
    'Zeile {{line}}: Eine Zelle geht nach dem schließenden Anführungszeichen weiter. Schreibe Anführungszeichen in solchen Zellen doppelt ("").',
  'csv-title':
    'Die Tabelle beginnt in Zeile {{line}}. Was darüber steht, etwa „{{title}}“, wurde weggelassen.',
  'csv-second-header':
    'Zeile {{line}} sieht aus wie die Kopfzeile einer weiteren Tabelle. Wenn das stimmt, lösche die Zeilen darüber oder konvertiere jede Tabelle einzeln.',
  'csv-no-header':
    'Die Tabelle hat keine Kopfzeile, daher ist Zeile {{line}} ihr erster Datensatz. Die Spalten sind ab „{{name}}“ nummeriert.',
  'csv-odd-header':
    'Zeile {{line}} gilt als Kopfzeile, aber „{{header}}“ sieht aus wie ein Datensatz. Wenn das stimmt, füge darüber eine Zeile mit Spaltennamen ein.',
  'csv-spaces': 'Leerzeichen, die nur Spalten auffüllen, wurden weggelassen.',
  'csv-unnamed':
    'Zeile {{line}}: Spalte {{column}} hat in der Kopfzeile keinen Namen und heißt daher „{{name}}“.',
  'csv-short-row':
    'Einige Zeilen haben weniger Zellen als die Kopfzeile, zuerst Zeile {{line}}. Ihnen fehlen die letzten Spalten.',
  'csv-no-rows':
    'Unter der Kopfzeile „{{header}}“ stehen keine Zeilen, daher ist das Ergebnis eine leere Liste.',
  'csv-nested':
    'CSV kennt keine Verschachtelung. Verschachtelte Werte stehen in Spalten wie „adresse.ort“, Listen als JSON-Text in einer Zelle.',
  'csv-nulls': 'CSV kennt kein „null“. Solche und fehlende Werte wurden zu leeren Zellen.',
  'csv-formula':
    'Vor Text, den eine Tabellenkalkulation als Formel ausführen würde, etwa „{{text}}“, steht jetzt ein Apostroph.',
  'csv-lookalike':
    'CSV kennt keine Datentypen. Text wie „{{text}}“ bleibt in Anführungszeichen, aber eine Tabellenkalkulation behandelt ihn vielleicht nicht als Text.',
  'csv-broken-text': 'Ein Text enthält ein halbes Zeichen, das CSV nicht speichern kann. Daraus wurde „�“.',

  'json-unexpected':
    'Zeile {{line}}: „{{found}}“ darf in JSON hier nicht stehen. Prüfe Kommas, Anführungszeichen und Klammern.',
  'json-bad-text':
    'Zeile {{line}}: Text in Anführungszeichen enthält einen Tabulator, ein Steuerzeichen oder einen Backslash ohne Maskierung.',

  'yaml-syntax':
    'Zeile {{line}}: Das ist kein gültiges YAML. Prüfe Einrückung, Doppelpunkte und Anführungszeichen.',
  'yaml-tab': 'Zeile {{line}} ist mit einem Tabulator eingerückt. YAML braucht Leerzeichen.',
  'yaml-no-break-space':
    'Zeile {{line}} enthält ein geschütztes Leerzeichen, wie oft bei Text von Webseiten. Ersetze es durch ein normales.',
  'yaml-duplicate':
    'Zeile {{line}}: Der Schlüssel „{{name}}“ kommt zweimal vor. Benenne einen um oder entferne ihn.',
  'yaml-alias': 'Zeile {{line}}: „*{{name}}“ verweist auf nichts, was darüber vollständig definiert ist.',
  'yaml-aliases':
    'Zeile {{line}}: Mit aufgelösten Aliasen würde das Limit von {{limit, bytes}} überschritten.',
  'yaml-kept-as-text':
    'Werte, die sich als Zahl ändern würden, bleiben Text, etwa „{{text}}“ in Zeile {{line}}.',
  'yaml-respelled':
    'Einige Zahlen sind jetzt einfache Dezimalzahlen: „{{text}}“ in Zeile {{line}} wurde zu {{number}}.',
  'yaml-key': 'Schlüssel, die kein Text sind, wurden zu Text, etwa „{{name}}“ in Zeile {{line}}.',
  'yaml-tag': 'Tags, etwa „{{tag}}“ in Zeile {{line}}, wurden weggelassen. Ihre Werte sind erhalten.',
} as const;
