export const paywall = {
  title: 'Desbloqueie tudo com o Pro',
  promise: 'Pague uma vez. Sem assinatura.',
  owned: 'Você tem o Pro',
  thanks: 'Obrigado. Tudo isto é seu para sempre.',
  benefits: {
    limits: { title: 'Sem limites', detail: 'Qualquer quantidade e duração, quantas vezes quiser' },
    documents: {
      title: 'Todas as ferramentas de PDF',
      detail: 'Junte, divida, gire, comprima e leia digitalizações',
    },
    extras: {
      title: 'Extras de vídeo e imagem',
      detail: 'GIFs, quadros, redimensionamento e AVIF em celulares compatíveis',
    },
    recipes: { title: 'Receitas ilimitadas', detail: 'Com um widget para a tela de início' },
    ads: { title: 'Sem anúncios', detail: 'Nem banner, nem pop-up' },
  },
  advertisement: 'Publicidade',
  buy: 'Comprar o Pro',
  buyFor: 'Comprar o Pro por {{price}}',
  restore: 'Restaurar compra',
  continue: 'Continuar',
  storeUnavailable: 'Loja indisponível, tente mais tarde',
  pending: 'Sua compra aguarda aprovação. O Pro será desbloqueado assim que ela for concluída.',
  nothingToRestore:
    'Esta conta da loja não comprou o Pro. Confira se você entrou com a conta usada na compra.',
} as const;

export const limits = {
  line: {
    images_one: 'Grátis: até {{count, number}} imagem por vez',
    images_many: 'Grátis: até {{count, number}} de imagens por vez',
    images_other: 'Grátis: até {{count, number}} imagens por vez',
    audio: 'Conversões de áudio restantes hoje: {{left, number}} de {{limit, number}}',
    video: 'Conversões de vídeo restantes hoje: {{left, number}} de {{limit, number}}',
    archive: 'Conversões de compactados restantes hoje: {{left, number}} de {{limit, number}}',
    videoLength: 'até {{length}} cada',
    proOnly: 'Esta conversão requer o Pro',
  },
  proOnlyAdvice: 'Uma só compra desbloqueia todos os formatos e ferramentas, para sempre.',
  imageBatch: 'Imagens demais para o plano grátis',
  imageBatchAdvice_one:
    'O plano grátis converte {{count, number}} imagem por vez. O Pro, quantas você quiser.',
  imageBatchAdvice_many:
    'O plano grátis converte até {{count, number}} de imagens por vez. O Pro, quantas você quiser.',
  imageBatchAdvice_other:
    'O plano grátis converte até {{count, number}} imagens por vez. O Pro, quantas você quiser.',
  noneLeft: 'Você atingiu o limite de hoje',
  fewLeft_one: 'Só resta {{count, number}} conversão hoje',
  fewLeft_many: 'Só restam {{count, number}} de conversões hoje',
  fewLeft_other: 'Só restam {{count, number}} conversões hoje',
  dailyAdvice: {
    audio:
      'O plano grátis inclui {{limit, number}} conversões de áudio por dia e recomeça à meia-noite. O Pro não tem limite.',
    video:
      'O plano grátis inclui {{limit, number}} conversões de vídeo por dia e recomeça à meia-noite. O Pro não tem limite.',
    archive:
      'O plano grátis inclui {{limit, number}} conversões de arquivos compactados por dia e recomeça à meia-noite. O Pro não tem limite.',
  },
  videoLength: 'Vídeo longo demais para o plano grátis',
  videoLengthAdvice: 'Corte para {{length}} ou menos, ou obtenha o Pro para qualquer duração.',
  goPro: 'Obter o Pro',
  notNow: 'Agora não',
} as const;
