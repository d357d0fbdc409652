export const archiveProblems = {
  'archive-password': 'Arquivos compactados com senha não são compatíveis',
  'archive-method':
    'Este arquivo foi compactado de um jeito que o app não consegue abrir. Peça uma versão em ZIP ou 7z padrão.',
  'archive-empty': 'Este arquivo compactado não tem nada que um ZIP possa guardar.',
  'missing-volume': 'Falta {{name}}. Escolha todas as partes deste arquivo compactado de uma vez.',
  'too-many-entries': 'Este arquivo compactado passa do limite de {{limit, number}} itens.',
  'unpacked-too-large': 'Descompactado, este arquivo passa do limite de {{limit, bytes}}.',
  'already-zip': 'Já era um ZIP. Ele foi verificado e compactado de novo no formato padrão.',
  'entries-moved-inside_one': '“{{name}}” apontava para fora do arquivo e foi colocado dentro do ZIP.',
  'entries-moved-inside_many':
    '{{count, number}} de itens, como “{{name}}”, apontavam para fora do arquivo e foram colocados dentro do ZIP.',
  'entries-moved-inside_other':
    '{{count, number}} itens, como “{{name}}”, apontavam para fora do arquivo e foram colocados dentro do ZIP.',
  'entries-renamed_one': 'Dois itens tinham o mesmo nome. Um deles agora é “{{name}}”.',
  'entries-renamed_many':
    '{{count, number}} de itens tinham nomes já em uso e foram numerados, como “{{name}}”.',
  'entries-renamed_other':
    '{{count, number}} itens tinham nomes já em uso e foram numerados, como “{{name}}”.',
  'links-left-out_one': 'O link “{{name}}” aponta para fora do arquivo e foi ignorado.',
  'links-left-out_many':
    '{{count, number}} de links, como “{{name}}”, apontam para fora do arquivo e foram ignorados.',
  'links-left-out_other':
    '{{count, number}} links, como “{{name}}”, apontam para fora do arquivo e foram ignorados.',
  'devices-left-out_one': '“{{name}}” foi ignorado: é um dispositivo ou pipe, que um ZIP não pode guardar.',
  'devices-left-out_many':
    '{{count, number}} de dispositivos ou pipes, como “{{name}}”, foram ignorados: um ZIP não pode guardá-los.',
  'devices-left-out_other':
    '{{count, number}} dispositivos ou pipes, como “{{name}}”, foram ignorados: um ZIP não pode guardá-los.',
} as const;
