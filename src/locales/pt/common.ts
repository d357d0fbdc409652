export const common = {
  back: 'Voltar',
  cancel: 'Cancelar',
  close: 'Fechar',
  done: 'Concluir',
  ok: 'OK',
  tryAgain: 'Tentar de novo',
  working: 'Em andamento',
  failed: 'Não deu certo',
  needsPro: 'Requer o Pro',
  copy: 'Copiar {{label}}',
  copied: 'Copiado',
  decrease: 'Diminuir {{label}}',
  increase: 'Aumentar {{label}}',
  number: {
    invalid: 'Digite um número, só com algarismos.',
    notWhole: 'Digite um número inteiro.',
    ambiguous: 'Isto pode ser lido de duas formas. Tire o separador de milhar.',
    atLeast: 'Digite {{min, number}} ou mais.',
    atMost: 'Digite {{max, number}} ou menos.',
  },
} as const;

export const shell = {
  failed: 'Não foi possível abrir o app',
  failedAdvice: 'Feche e abra de novo. Seus arquivos não foram alterados.',
} as const;
