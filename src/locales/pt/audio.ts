export const audio = {
  bitrate: 'Taxa de bits',
  sampleRate: 'Amostragem',
  kbps: '{{kbps, number}} kbps',
  kilohertz: '{{kilohertz, number}} kHz',
  automatic: 'Automática',
  original: 'Original',
  choiceWithValue: '{{choice}} ({{value}})',
  play: 'Reproduzir',
  playEnding: 'Reproduzir os últimos segundos',
  stop: 'Parar',
} as const;

export const trim = {
  title: 'Cortar',
  start: 'Início',
  end: 'Fim',
  startHandle: 'Marcador de início',
  endHandle: 'Marcador de fim',
  whole: 'Duração total, {{length}}',
  keeps: 'Mantém {{kept}} de {{length}}',
  everyFile: 'Os mesmos tempos para todos os arquivos',
  reset: 'Manter tudo',
  badTime: 'Digite um tempo como 1:30 ou 90.5.',
} as const;

export const audioProblems = {
  'trim-outside': 'O corte começa depois do fim do arquivo ({{length}}). Escolha um início anterior.',
  'trim-reversed': 'O fim precisa vir depois do início.',
  'no-decoder': 'Este celular não consegue decodificar {{codec}}',
  'no-sound': 'Este arquivo não tem som para converter.',
  'sound-protected': 'Esta gravação é protegida contra cópia e só toca no app de origem.',
  'too-many-channels':
    'Uma gravação com {{channels}} canais não pode ser convertida para {{format}}. Escolha WAV ou AIFF.',
  'sound-too-long':
    'O resultado passaria dos {{limit, bytes}} que o {{format}} comporta. Escolha FLAC ou corte a gravação.',
  'sound-cut-short':
    'Este arquivo {{format}} está incompleto, por isso o resultado tem só {{length}} de som. Se puder, copie ou baixe o arquivo de novo.',
  'sound-damaged':
    'Partes deste arquivo {{format}} estão danificadas ou faltando, por isso o resultado pode ter saltos ou acabar antes. Se puder, copie ou baixe o arquivo de novo.',
  'sound-track-skipped':
    'Uma faixa de áudio {{codec}} ficou de fora porque este celular não consegue decodificá-la.',
  'sound-only': 'Este arquivo também tem um vídeo, que ficou de fora.',
  'bitrate-adjusted':
    'O {{format}} não aceita este som a {{wanted, number}} kbps, por isso foram usados {{used, number}} kbps.',
  'sample-rate-adjusted':
    'O {{format}} não aceita este som a {{wanted, number}} kHz, por isso foram usados {{used, number}} kHz.',
  'depth-reduced':
    'O som de {{from}} bits foi arredondado para {{to}} bits no {{format}}. WAV e AIFF mantêm todos os bits.',
  'mixed-to-stereo': 'Os {{channels}} canais foram mixados em estéreo, o máximo que o {{format}} comporta.',
  'speakers-changed':
    'Todos os canais foram mantidos, mas o {{format}} envia alguns para outros alto-falantes. O FLAC mantém a disposição.',
  'tags-dropped': 'Não foi possível manter estas tags em {{format}}: {{names}}.',
  'covers-dropped_one': 'Não foi possível manter {{count}} capa em {{format}}.',
  'covers-dropped_many': 'Não foi possível manter {{count}} de capas em {{format}}.',
  'covers-dropped_other': 'Não foi possível manter {{count}} capas em {{format}}.',
  'sound-chapters-dropped': 'Não foi possível manter os capítulos em {{format}}.',
} as const;
