export const problems = {
  'empty-file': 'Este arquivo está vazio.',
  'unknown-format': 'O app não converte este tipo de arquivo.',
  truncated: 'Este arquivo {{format}} está incompleto. Baixe ou copie de novo.',
  damaged: 'Este arquivo {{format}} está danificado e não pode ser lido.',
  'source-missing': '{{name}} foi movido, alterado ou apagado. Escolha o arquivo de novo.',
  'file-too-large': 'Este arquivo passa do limite de {{limit, bytes}}.',
  'not-enough-memory':
    'Isto exige cerca de {{needed, bytes}} de memória, e este celular dispõe de {{limit, bytes}}.',
  'not-enough-space': 'Espaço insuficiente',
  'wrong-target': 'Este tipo de arquivo não pode ser convertido para {{target}}.',
  'cannot-read': 'Este celular não consegue ler {{format}}.',
  'cannot-write': 'Este celular não consegue criar {{format}}.',
  'no-webassembly':
    'O WebAssembly está desativado. Se o Modo de Isolamento estiver ativo, adicione este app às exceções nos Ajustes.',
  'bad-output':
    'O resultado não passou na verificação ({{flaw}}) e foi descartado. Seu original não foi alterado.',
  interrupted: 'Interrompido',
  'engine-stopped': 'O conversor parou, talvez por falta de memória. Feche outros apps e tente de novo.',
  unexpected: 'Algo deu errado: {{detail}}',
} as const;
