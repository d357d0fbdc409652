export const system = {
  photosPermission: 'Para converter as fotos e os vídeos que você escolher. Eles ficam neste celular.',
  savePhotosPermission: 'Para adicionar as fotos e os vídeos convertidos à sua fototeca.',
  openBench: 'Abrir a Bancada',
  convertUnits: 'Converter unidades',
  runRecipe: 'Usar uma receita',
  amount: 'Quantidade e unidades',
  amountQuestion: 'O que você quer converter? Por exemplo, 5 milhas em km.',
  recipe: 'Receita',
  files: 'Arquivos',
  sayOpenBench: 'Abrir a Bancada no {{app}}',
  sayConvertUnits: 'Converter unidades com o {{app}}',
  sayRunRecipe: 'Usar uma receita no {{app}}',
  widgetName: 'Receitas',
  widgetDescription: 'Inicie uma conversão salva com um toque.',
  widgetUnopened: 'Abra o app para ver suas receitas aqui.',
} as const;

export const widget = {
  locked: 'Este widget faz parte do Pro. Toque para desbloquear.',
  empty: 'Nenhuma receita ainda. Toque para adicionar.',
} as const;

export const share = {
  title: 'Converter',
  nothing: 'Nada para converter',
  nothingAdvice: 'O outro app não enviou nenhum arquivo. Salve o arquivo no celular e compartilhe de novo.',
  recipeHint: 'Aplica a estes arquivos',
  stopQuestion: 'Parar a conversão?',
  stopConsequence: 'Os arquivos já prontos são mantidos.',
  stop: 'Parar e fechar',
  keepConverting: 'Continuar convertendo',
  savedLater: 'Os resultados vão para a pasta do app e para o histórico na próxima vez que você abrir o app.',
  tooMuch: 'Isto é pesado demais para converter de dentro de outro app.',
  continueInApp: 'Continuar no app',
  handedOver: 'Abra o Offline Converter para continuar',
  handedOverAdvice: 'Seus arquivos e ajustes ficam esperando na Bancada por dois dias.',
  proInApp: 'O Pro é comprado no app',
} as const;

export const links = {
  invalid: 'Não é possível abrir este link',
  invalidAdvice: 'Veja se há um erro de digitação ou crie o atalho de novo.',
  unknownPhrase: 'Nenhuma quantidade com unidade encontrada',
  unknownPhraseAdvice: 'Não foi possível entender “{{phrase}}”. Tente algo como “5 milhas em km”.',
  recipeGone: 'Esta receita não existe mais',
  recipeGoneAdvice: 'Escolha outra aqui e no atalho que você usou.',
  filesGone: 'Estes arquivos não estão mais aqui',
  filesGoneAdvice: 'Execute o atalho de novo ou escolha os arquivos na Bancada.',
} as const;

export const shareProblems = {
  'needs-app': 'Isto só funciona no próprio app. Escolha “Continuar no app”.',
} as const;
