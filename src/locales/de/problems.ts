export const problems = {
  'empty-file': 'Diese Datei ist leer.',
  'unknown-format': 'Diese Art von Datei kann die App nicht konvertieren.',
  truncated: 'Diese {{format}}-Datei ist unvollständig. Lade oder kopiere sie erneut.',
  damaged: 'Diese {{format}}-Datei ist beschädigt und nicht lesbar.',
  'source-missing': '{{name}} wurde verschoben, geändert oder gelöscht. Wähle die Datei erneut aus.',
  'file-too-large': 'Diese Datei überschreitet das Limit von {{limit, bytes}}.',
  'not-enough-memory':
    'Dafür sind etwa {{needed, bytes}} Arbeitsspeicher nötig. Dieses Handy hat {{limit, bytes}} übrig.',
  'not-enough-space': 'Nicht genug Speicherplatz',
  'wrong-target': 'Diese Art von Datei lässt sich nicht in {{target}} konvertieren.',
  'cannot-read': 'Dieses Handy kann {{format}} nicht lesen.',
  'cannot-write': 'Dieses Handy kann {{format}} nicht schreiben.',
  'no-webassembly':
    'WebAssembly ist ausgeschaltet. Falls der Blockierungsmodus aktiv ist, nimm diese App in den Einstellungen davon aus.',
  'bad-output':
    'Das Ergebnis hat die Prüfung nicht bestanden ({{flaw}}) und wurde verworfen. Dein Original ist unverändert.',
  interrupted: 'Unterbrochen',
  'engine-stopped':
    'Der Konverter wurde beendet, vielleicht weil Arbeitsspeicher fehlte. Schließe andere Apps und versuche es erneut.',
  unexpected: 'Etwas ist schiefgelaufen: {{detail}}',
} as const;
