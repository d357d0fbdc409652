export const archiveProblems = {
  'archive-password': 'Passwortgeschützte Archive werden nicht unterstützt',
  'archive-method':
    'Dieses Archiv ist so gepackt, dass die App es nicht entpacken kann. Lass es dir als ZIP oder Standard-7z schicken.',
  'archive-empty': 'Dieses Archiv enthält nichts, was ein ZIP aufnehmen kann.',
  'missing-volume': '{{name}} fehlt. Wähle alle Teile dieses Archivs zusammen aus.',
  'too-many-entries': 'Dieses Archiv überschreitet das Limit von {{limit, number}} Einträgen.',
  'unpacked-too-large': 'Entpackt überschreitet dieses Archiv das Limit von {{limit, bytes}}.',
  'already-zip': 'Das war bereits ein ZIP. Es wurde geprüft und im Standardformat neu gepackt.',
  'entries-moved-inside_one': '„{{name}}“ verwies aus dem Archiv heraus und wurde im ZIP abgelegt.',
  'entries-moved-inside_other':
    '{{count, number}} Einträge, etwa „{{name}}“, verwiesen aus dem Archiv heraus und wurden im ZIP abgelegt.',
  'entries-renamed_one': 'Zwei Einträge hatten denselben Namen. Einer heißt jetzt „{{name}}“.',
  'entries-renamed_other':
    '{{count, number}} Einträge hatten bereits vergebene Namen und wurden nummeriert, etwa „{{name}}“.',
  'links-left-out_one': 'Der Link „{{name}}“ verweist aus dem Archiv heraus und wurde weggelassen.',
  'links-left-out_other':
    '{{count, number}} Links, etwa „{{name}}“, verweisen aus dem Archiv heraus und wurden weggelassen.',
  'devices-left-out_one':
    '„{{name}}“ ist ein Gerät oder eine Pipe und wurde weggelassen: Ein ZIP kann so etwas nicht aufnehmen.',
  'devices-left-out_other':
    '{{count, number}} Geräte oder Pipes, etwa „{{name}}“, wurden weggelassen: Ein ZIP kann so etwas nicht aufnehmen.',
} as const;
