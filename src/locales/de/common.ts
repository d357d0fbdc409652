export const common = {
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  ok: 'OK',
  tryAgain: 'Erneut versuchen',
  working: 'In Arbeit',
  failed: 'Das hat nicht geklappt',
  needsPro: 'Nur mit Pro',
  copy: '{{label}} kopieren',
  copied: 'Kopiert',
  decrease: '{{label}} verringern',
  increase: '{{label}} erhöhen',
  number: {
    invalid: 'Gib eine Zahl ein, nur in Ziffern.',
    notWhole: 'Gib eine ganze Zahl ein.',
    ambiguous: 'Das ist nicht eindeutig. Lass das Tausendertrennzeichen weg.',
    atLeast: 'Gib mindestens {{min, number}} ein.',
    atMost: 'Gib höchstens {{max, number}} ein.',
  },
} as const;

export const shell = {
  failed: 'Die App konnte nicht starten',
  failedAdvice: 'Schließe sie und öffne sie erneut. Deine Dateien sind unverändert.',
} as const;
