export const pdf = {
  section: 'PDF',
  tool: 'Ferramenta',
  tools: {
    fromImages: 'Imagens para PDF',
    toImages: 'PDF para imagens',
    merge: 'Juntar',
    split: 'Dividir',
    rotate: 'Girar',
    compress: 'Comprimir',
    fromText: 'Texto para PDF',
    toText: 'PDF para texto',
  },
  toolHints: {
    fromImages: 'Uma página por foto',
    toImages: 'Um JPEG ou PNG por página',
    merge: 'Junte PDFs na ordem que quiser',
    split: 'Por intervalos ou por página',
    rotate: 'Todas as páginas ou algumas',
    compress: 'Leve para enviar',
    fromText: 'De um arquivo ou texto colado',
    toText: 'Também lê páginas digitalizadas',
  },

  page: 'Página {{page, number}}',
  pageNumber: '{{page, number}}',
  pages: 'Páginas',
  allPages: 'Todas ou, por ex., 1-3, 7',
  pagesHint: 'Toque nas páginas que quer usar',
  chosen: 'Escolhida',
  resolution: 'Resolução',
  dpi: '{{dpi, number}} dpi',
  scanLanguage: 'Idioma das páginas digitalizadas',
  languages: { any: 'Automático', eng: 'Inglês', deu: 'Alemão', fra: 'Francês', spa: 'Espanhol' },

  presetHints: {
    none: 'O arquivo é apenas compactado, sem perder qualidade.',
    small: 'Imagens boas para a tela do celular. O texto continua sendo texto.',
    medium: 'Imagens boas para qualquer tela. O texto continua sendo texto.',
    high: 'Imagens boas para impressão. O texto continua sendo texto.',
    size: 'Imagens tão nítidas quanto seu limite permitir. O texto continua sendo texto.',
  },

  order: 'Ordem dos arquivos',
  mergeNeedsTwo: 'Adicione pelo menos mais um PDF para juntar.',
  mergeOrder: 'Os arquivos são unidos na ordem em que você os escolhe.',

  splitBy: 'Dividir por',
  eachPage: 'Páginas',
  byRanges: 'Intervalos',
  ranges: 'Um PDF por intervalo',
  rangesExample: 'Por ex., 1-3, 4-',
  rangesMissing: 'Digite pelo menos um intervalo.',
  splitHint: 'Toque em uma página para começar outra parte ali',
  part: 'Parte {{number, number}}',
  makes_one: 'Cria {{count, number}} PDF',
  makes_many: 'Cria {{count, number}} de PDFs',
  makes_other: 'Cria {{count, number}} PDFs',

  rotateHint: 'Toque em uma página para girar só ela',
  degrees: '{{degrees, number}}°',

  text: 'Texto',
  textPlaceholder: 'Digite ou cole aqui',
  pickTextFile: 'Escolher arquivo de texto',
  continue: 'Continuar',
} as const;

export const pdfProblems = {
  'pdf-password':
    'Este PDF exige senha. Abra em um leitor de PDF, salve uma cópia sem senha e escolha essa cópia.',
  'too-many-pages': 'Isto passa do limite de {{limit, number}} páginas. Use uma parte menor.',
  'bad-page-range': '“{{range}}” não é um intervalo de páginas. Escreva assim: 1-3, 5, 8-.',
  'no-such-page_one': 'A página {{page}} não existe. Este PDF tem {{count, number}} página.',
  'no-such-page_many': 'A página {{page}} não existe. Este PDF tem {{count, number}} de páginas.',
  'no-such-page_other': 'A página {{page}} não existe. Este PDF tem {{count, number}} páginas.',
  'page-damaged':
    'A página {{page}} de {{name}} está danificada. Use outra cópia do arquivo ou deixe essa página de fora.',
  'page-too-large':
    'A página {{page}} é grande demais para um JPEG nesta resolução. Escolha uma menor ou PNG.',
  'links-dropped_one': '{{count, number}} link levava a uma página de outra parte e foi removido.',
  'links-dropped_many': '{{count, number}} de links levavam a páginas de outras partes e foram removidos.',
  'links-dropped_other': '{{count, number}} links levavam a páginas de outras partes e foram removidos.',
  'signature-dropped':
    'Uma assinatura digital só vale para o arquivo assinado, por isso o novo PDF não tem assinatura.',
  'restrictions-dropped': 'O novo PDF não tem as restrições de impressão, cópia ou edição do original.',
  'dynamic-form-dropped':
    'Este formulário (XFA) só aparece no Adobe Reader e não está no novo PDF. Primeiro, imprima como PDF por lá.',
  'already-compact':
    'Não foi possível reduzir este PDF com este ajuste, por isso o resultado é uma cópia exata.',
  'pdf-above-target':
    'Este PDF só pode ser reduzido até {{size, bytes}}, acima do seu limite. Divida-o para ter arquivos menores.',
  'no-text-found':
    'Nenhum texto foi encontrado nestas páginas. O app lê digitalizações em inglês, alemão, francês e espanhol.',
  'recognition-unsure_one':
    'Foi difícil ler a página {{pages}}, então confira o texto. O app lê digitalizações em inglês, alemão, francês e espanhol.',
  'recognition-unsure_many':
    'Foi difícil ler as páginas {{pages}}, então confira o texto. O app lê digitalizações em inglês, alemão, francês e espanhol.',
  'recognition-unsure_other':
    'Foi difícil ler as páginas {{pages}}, então confira o texto. O app lê digitalizações em inglês, alemão, francês e espanhol.',
} as const;
