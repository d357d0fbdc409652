export const settings = {
  title: 'Ajustes',
  free: 'Plano grátis',
  restoreHint: 'Se você comprou o Pro em outro celular ou antes de reinstalar',
  restored: 'Pro restaurado',
  notRestored: 'Nada para restaurar',
  general: 'Geral',
  language: 'Idioma',
  phoneLanguage: 'Igual ao do celular',
  capabilitiesHint: 'O que este celular consegue converter',
  currency: 'Moedas',
  storage: {
    title: 'Armazenamento',
    none: 'Nada',
    results: {
      title: 'Arquivos convertidos',
      clear: 'Apagar arquivos convertidos',
      question: 'Apagar todos os arquivos convertidos?',
      consequence:
        'Eles serão removidos da pasta do app ({{used}}), e não é possível desfazer. O que você salvou ou compartilhou em outro lugar é mantido.',
    },
    copies: {
      title: 'Cópias dos arquivos escolhidos',
      clear: 'Apagar as cópias',
      question: 'Apagar as cópias agora?',
      consequence:
        'As cópias ({{used}}) permitem repetir uma conversão pelo histórico e somem sozinhas após dois dias. Seus originais são mantidos.',
    },
    confirm: 'Apagar',
    historyHint: 'Seus arquivos convertidos são mantidos',
  },
  about: 'Sobre',
  rate: 'Avaliar o app',
  feedback: {
    title: 'Enviar feedback',
    hint: 'Com a versão e a compatibilidade do app, sem nomes de arquivos',
    subject: 'Feedback sobre o Offline Converter',
    noMail: 'Nenhum app de e-mail encontrado',
    noMailAdvice: 'Escreva para {{address}} de onde preferir e cole os dados do app.',
    copy: 'Copiar os dados',
  },
  version: 'Versão {{version}}',
  privacy: 'Sem conta e sem análise de uso. Arquivos, histórico e receitas ficam neste celular.',
} as const;

export const capabilities = {
  title: 'Compatibilidade',
  summary: '{{available, number}} de {{total, number}} conversões funcionam neste celular',
  measuredAt:
    'Testado em {{moment, datetime(day: numeric; month: short; year: numeric; hour: numeric; minute: 2-digit)}}',
  underWay: 'Testando uma amostra de cada formato…',
  remeasure: 'Testar de novo',
  inputs: 'De',
  codecs: 'Com estes codecs',
  to: 'Para {{target}}',
  pro: 'Pro',
  available: 'Disponível',
  unavailable: 'Indisponível',
  measuring: 'Testando',
  typed: 'Unidades e números',
  units: 'Unidades e tamanhos',
  tools: 'Ferramentas de números e dados',
  currency: 'Moedas, com as últimas cotações baixadas',
} as const;

export const licences = {
  title: 'Licenças',
  open: 'Licenças de código aberto',
  ffmpeg: 'FFmpeg',
  ffmpegBuild:
    'O FFmpeg deste app está sob a GPL, porque sua compilação inclui x264 e x265. Ele é distribuído sem modificações, em arquivos próprios, e o app usa apenas os componentes LGPL.',
  ffmpegRelease:
    'Antes de publicar uma versão de código fechado em uma loja, é preciso trocá-lo por uma compilação LGPL com estes componentes.',
  components: 'Componentes em uso',
  data: 'Dados',
  names: 'Os nomes das moedas e as regras de plural vêm do Unicode CLDR.',
  weights:
    'Os pesos dos ingredientes vêm do GNU units ou foram conferidos com o vanilla-cookbook. Os tamanhos seguem tabelas publicadas.',
  software_one: '{{count, number}} pacote',
  software_many: '{{count, number}} de pacotes',
  software_other: '{{count, number}} pacotes',
  inside: 'Incluído em {{name}}',
} as const;
