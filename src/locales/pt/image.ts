export const image = {
  size: 'Tamanho',
  sizes: {
    original: 'Original',
    large: 'Grande, {{side}} px',
    medium: 'Médio, {{side}} px',
    small: 'Pequeno, {{side}} px',
    percent: 'Em porcentagem',
    pixels: 'Em pixels',
  },
  scale: 'Escala',
  width: 'Largura máxima',
  height: 'Altura máxima',
  pixels: 'px',
  crop: 'Recortar',
  cropNone: 'Imagem inteira',
  cropFree: 'Livre',
  cropShape: '{{width}}:{{height}}',
  framed: 'Como a imagem será enquadrada',
  result_one: 'O resultado terá {{width}} × {{height}}',
  result_many: 'As {{count, number}} terão as mesmas alterações. A primeira terá {{width}} × {{height}}',
  result_other: 'As {{count, number}} terão as mesmas alterações. A primeira terá {{width}} × {{height}}',
  quality: 'Qualidade',
  qualityHint: 'Quanto mais baixa, menor o arquivo',
  qualityUnchanged: 'Inalterada',
  losslessFitHint: 'Este formato só diminui com dimensões menores',
  allowSmaller: 'Permitir dimensões menores',
  allowSmallerHint: 'Assim sempre cabe',
  before: 'Antes',
  after: 'Depois',
  divider: 'Divisória entre antes e depois',
} as const;

export const imageProblems = {
  'picture-too-large': 'Esta imagem passa do limite de {{limit, number}} megapixels.',
  'frames-too-large': 'Somados, os quadros ou as páginas passam do limite de {{limit, number}} megapixels.',
  'side-too-long':
    'O {{format}} aceita até {{limit, number}} pixels por lado. Reduza a imagem ou escolha PNG.',
  'crop-outside': 'O recorte fica fora desta imagem, que tem {{width}} × {{height}} pixels.',
  'raw-unsupported':
    'Os dados do sensor estão incompletos ou danificados, ou são de uma câmera que o app não conhece.',
  'dng-jpeg-xl':
    'Este DNG foi comprimido com JPEG XL, que o app não consegue revelar. Na câmera, escolha JPEG sem perdas para RAW.',
  'picture-over-size':
    'O menor resultado tem {{size, bytes}}, acima do seu limite de {{limit, bytes}}. Permita dimensões menores ou informe um tamanho maior.',
  'picture-made-smaller': 'A imagem foi reduzida para {{width}} × {{height}} pixels para caber.',
  'transparency-flattened':
    'O {{format}} não tem transparência, por isso as áreas transparentes ficaram brancas.',
  'soft-edges-flattened':
    'O {{format}} não tem transparência parcial, por isso as bordas suaves ficaram duras.',
  'animation-dropped': 'Só o primeiro quadro foi mantido. Escolha GIF ou WebP para manter a animação.',
  'colours-converted':
    'Não foi possível manter o perfil de cor, por isso as cores foram convertidas para sRGB.',
  'hdr-picture-mapped': 'Esta imagem HDR foi convertida para o brilho padrão.',
  'colour-depth-reduced': 'A profundidade de cor foi reduzida de {{bits}} para 8 bits por canal.',
  'photo-details-dropped': 'O {{format}} não guarda a data da captura, os dados da câmera nem as legendas.',
  'photo-details-trimmed':
    'Algumas legendas, palavras-chave ou notas de edição não couberam e ficaram de fora.',
  'layers-flattened': 'As camadas foram mescladas em uma só imagem.',
  'motion-dropped': 'O vídeo da foto com movimento ficou de fora.',
  'other-pictures-dropped': 'Este arquivo tem várias imagens. Só a principal foi convertida.',
  'linked-pictures-skipped': 'As imagens vinculadas a este SVG ficaram de fora. Incorpore-as para mantê-las.',
} as const;
