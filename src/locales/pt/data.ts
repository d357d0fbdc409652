export const data = {
  readNumbers: 'Ler números no CSV',
  readNumbersHint: '42 e true perdem as aspas. 007 continua sendo texto.',
} as const;

export const dataProblems = {
  'not-utf8':
    'Este texto não está codificado em UTF-8, e as letras podem sair erradas. Salve como UTF-8 (no Excel, “CSV UTF-8”) e escolha o arquivo de novo.',
  'data-empty': 'Não há dados para converter.',
  'data-too-deep': 'Linha {{line}}: o aninhamento passa do limite de {{limit, number}} níveis.',
  'data-result-too-large': 'O resultado passaria do limite de {{limit, bytes}}. Converta uma parte menor.',
  'data-unclosed':
    'Linha {{line}}: há aspas, colchetes ou chaves sem fechar. Feche-os ou copie o texto inteiro de novo.',
  'data-comments': 'Os comentários ficaram de fora, o primeiro na linha {{line}}.',
  'data-documents': 'Há vários documentos ({{documents, number}}). Eles viraram uma só lista.',
  'data-renamed':
    'Os nomes repetidos foram numerados para não perder nenhum valor: outro “{{name}}” virou “{{renamed}}”.',

  'csv-after-quote':
    'Linha {{line}}: uma célula continua depois das aspas de fechamento. Dentro de uma célula entre aspas, duplique as aspas ("").',
  'csv-title': 'A tabela começa na linha {{line}}. O que vem acima, como “{{title}}”, ficou de fora.',
  'csv-second-header':
    'A linha {{line}} parece o cabeçalho de outra tabela. Se for, apague as linhas acima ou converta cada tabela separadamente.',
  'csv-no-header':
    'A tabela não tem cabeçalho, por isso a linha {{line}} é a primeira de dados. As colunas são numeradas a partir de “{{name}}”.',
  'csv-odd-header':
    'A linha {{line}} foi usada como cabeçalho, mas “{{header}}” parece conter dados. Se for o caso, adicione acima uma linha com os nomes das colunas.',
  'csv-spaces': 'Os espaços que só alinham as colunas foram removidos.',
  'csv-unnamed':
    'Linha {{line}}: a coluna {{column}} não tem nome no cabeçalho, por isso se chama “{{name}}”.',
  'csv-short-row':
    'Algumas linhas têm menos células que o cabeçalho, a começar pela linha {{line}}. Faltam nelas as últimas colunas.',
  'csv-no-rows': 'Não há linhas abaixo do cabeçalho “{{header}}”, por isso o resultado é uma lista vazia.',
  'csv-nested':
    'O CSV não tem aninhamento. Valores aninhados ficam em colunas como “cliente.cidade”, e listas viram texto JSON em uma célula.',
  'csv-nulls': 'O CSV não tem null. Valores nulos ou ausentes viraram células vazias.',
  'csv-formula':
    'Textos que uma planilha executaria como fórmula, como “{{text}}”, agora começam com um apóstrofo.',
  'csv-lookalike':
    'O CSV não tem tipos. Textos como “{{text}}” ficam entre aspas, mas uma planilha pode não tratá-los como texto.',
  'csv-broken-text': 'Há texto com um caractere incompleto, que o CSV não aceita. Ele virou “�”.',

  'json-unexpected':
    'Linha {{line}}: “{{found}}” não pode ficar aqui em JSON. Confira vírgulas, aspas, colchetes e chaves.',
  'json-bad-text':
    'Linha {{line}}: um texto entre aspas tem uma tabulação, um caractere de controle ou uma barra invertida sem escape.',

  'yaml-syntax': 'Linha {{line}}: este YAML não é válido. Confira o recuo, os dois-pontos e as aspas.',
  'yaml-tab': 'A linha {{line}} tem recuo com tabulação. O YAML exige espaços.',
  'yaml-no-break-space':
    'A linha {{line}} tem um espaço não separável, comum em textos de páginas da web. Troque por um espaço normal.',
  'yaml-duplicate': 'Linha {{line}}: a chave “{{name}}” aparece duas vezes. Renomeie ou remova uma.',
  'yaml-alias': 'Linha {{line}}: “*{{name}}” não se refere a nada que esteja completo acima.',
  'yaml-aliases': 'Linha {{line}}: expandir os aliases passaria do limite de {{limit, bytes}}.',
  'yaml-kept-as-text':
    'Valores que mudariam ao virar número foram mantidos como texto, como “{{text}}” na linha {{line}}.',
  'yaml-respelled':
    'Alguns números agora são decimais simples: “{{text}}”, na linha {{line}}, virou {{number}}.',
  'yaml-key': 'Chaves que não eram texto viraram texto, como “{{name}}” na linha {{line}}.',
  'yaml-tag': 'As tags, como “{{tag}}” na linha {{line}}, ficaram de fora. Os valores foram mantidos.',
} as const;
