export const video = {
  expected: 'Cerca de {{bytes, bytes}}',
  size: 'Tamanho',
  originalSize: 'Original',
  automaticSize: 'Automático',
  longSide: 'Até {{side}} px',
  wide: '{{width}} px de largura',
  customSize: 'Personalizado',
  mute: 'Sem som',
  muteHint: 'Remove todo o som',
  frameRate: 'Taxa de quadros',
  framesPerSecond: '{{rate, number}} fps',
  frames: 'Quadros para salvar',
  oneFrame: 'Um quadro',
  manyFrames: 'Uma série',
  frameAt: 'Quadro em',
  position: 'Posição',
  chosenFrame: 'O quadro em {{time}}',
  every: 'Um quadro a cada',
  everyMissing: 'Digite um número de segundos.',
  seconds: 's',
  pictures_one: '{{count, number}} imagem',
  pictures_many: '{{count, number}} de imagens',
  pictures_other: '{{count, number}} imagens',
} as const;

export const videoProblems = {
  'cannot-compress':
    'Este celular não consegue reduzir mais este vídeo. Para converter mesmo assim, desative Comprimir.',
  'cannot-encode-size':
    'Este celular não consegue codificar vídeo em {{width}} × {{height}}. Escolha um nível em Comprimir ou outro tamanho.',
  'frame-outside':
    'Este vídeo tem só {{seconds, number(maximumFractionDigits: 1)}} s. Escolha um quadro anterior.',
  'too-many-frames':
    'Seriam {{frames, number}} imagens, e o limite é {{limit, number}}. Corte o vídeo ou aumente o intervalo.',
  'gif-too-long':
    'Com este tamanho e esta taxa de quadros, um GIF pode durar {{seconds, number}} s. Corte o vídeo ou reduza um dos dois.',
  'video-already-small': 'Este celular não consegue reduzir mais este vídeo, por isso a qualidade não mudou.',
  'video-over-size':
    'O menor resultado tem {{bytes, bytes}}, acima de {{limit, bytes}}. Corte o vídeo ou tire o som para reduzir mais.',
  'video-partly-damaged':
    'Partes deste vídeo estão danificadas, por isso o resultado pode ter saltos ou falhas. Confira antes de apagar o original.',
  'video-transparency-left-out':
    'A transparência do vídeo ficou de fora, por isso as áreas transparentes agora são opacas.',
  'mixed-to-surround':
    'Os {{channels}} canais de áudio foram mixados em 5.1, o máximo que todos os celulares reproduzem.',
  'hdr-flattened': 'O HDR virou SDR, por isso as áreas claras brilham menos.',
  'dolby-vision-left-out': 'O vídeo continua em HDR, sem a camada Dolby Vision.',
  'subtitles-left-out_one': '{{count, number}} faixa de legenda ficou de fora.',
  'subtitles-left-out_many': '{{count, number}} de faixas de legenda ficaram de fora.',
  'subtitles-left-out_other': '{{count, number}} faixas de legenda ficaram de fora.',
  'picture-tracks-left-out_one': '{{count, number}} faixa de vídeo adicional ficou de fora.',
  'picture-tracks-left-out_many': '{{count, number}} de faixas de vídeo adicionais ficaram de fora.',
  'picture-tracks-left-out_other': '{{count, number}} faixas de vídeo adicionais ficaram de fora.',
  'data-tracks-left-out_one':
    '{{count, number}} faixa de dados da câmera, que pode conter a localização, ficou de fora.',
  'data-tracks-left-out_many':
    '{{count, number}} de faixas de dados da câmera, que podem conter a localização, ficaram de fora.',
  'data-tracks-left-out_other':
    '{{count, number}} faixas de dados da câmera, que podem conter a localização, ficaram de fora.',
  'attachments-left-out_one': '{{count, number}} anexo, como uma capa ou uma fonte, ficou de fora.',
  'attachments-left-out_many': '{{count, number}} de anexos, como capas ou fontes, ficaram de fora.',
  'attachments-left-out_other': '{{count, number}} anexos, como capas ou fontes, ficaram de fora.',
  'video-chapters-left-out_one': '{{count, number}} marca de capítulo ficou de fora.',
  'video-chapters-left-out_many': '{{count, number}} de marcas de capítulo ficaram de fora.',
  'video-chapters-left-out_other': '{{count, number}} marcas de capítulo ficaram de fora.',
} as const;
