export const data = {
  readNumbers: 'Leer números en CSV',
  readNumbersHint: '42 y true pierden las comillas. 007 sigue siendo texto.',
} as const;

export const dataProblems = {
  'not-utf8':
    'Este texto no está codificado en UTF-8, así que sus letras podrían salir mal. Guárdalo como UTF-8 (en Excel, “CSV UTF-8”) y vuelve a elegirlo.',
  'data-empty': 'Aquí no hay datos que convertir.',
  'data-too-deep': 'Línea {{line}}: el anidamiento supera el límite de {{limit, number}} niveles.',
  'data-result-too-large':
    'El resultado superaría el límite de {{limit, bytes}}. Convierte una parte más pequeña.',
  'data-unclosed':
    'Línea {{line}}: hay comillas, corchetes o llaves sin cerrar. Ciérralos o vuelve a copiar todo el texto.',
  'data-comments': 'Se omitieron los comentarios, el primero en la línea {{line}}.',
  'data-documents': 'Contiene varios documentos ({{documents, number}}). Se reunieron en una lista.',
  'data-renamed':
    'Los nombres repetidos se numeraron para no perder ningún valor: otro “{{name}}” pasó a ser “{{renamed}}”.',

  'csv-after-quote':
    'Línea {{line}}: una celda continúa tras sus comillas de cierre. Dentro de una celda entrecomillada, duplica las comillas ("").',
  'csv-title': 'La tabla empieza en la línea {{line}}. Se omitió lo que hay encima, como “{{title}}”.',
  'csv-second-header':
    'La línea {{line}} parece el encabezado de otra tabla. Si lo es, borra las líneas de encima o convierte cada tabla por separado.',
  'csv-no-header':
    'La tabla no tiene encabezado, así que la línea {{line}} es su primera fila. Las columnas se numeran desde “{{name}}”.',
  'csv-odd-header':
    'La línea {{line}} se tomó como encabezado, pero “{{header}}” parece una fila. Si lo es, añade encima una línea con los nombres de las columnas.',
  'csv-spaces': 'Se omitieron los espacios que solo alinean las columnas.',
  'csv-unnamed':
    'Línea {{line}}: la columna {{column}} no tiene nombre en el encabezado, así que se llama “{{name}}”.',
  'csv-short-row':
    'Algunas filas tienen menos celdas que el encabezado, la primera en la línea {{line}}. Les faltan las últimas columnas.',
  'csv-no-rows': 'No hay filas bajo el encabezado “{{header}}”, así que el resultado es una lista vacía.',
  'csv-nested':
    'CSV no admite anidamiento. Los valores anidados van en columnas como “cliente.ciudad”, y las listas, como texto JSON en una celda.',
  'csv-nulls': 'CSV no admite null. Los valores nulos o ausentes quedaron como celdas vacías.',
  'csv-formula':
    'El texto que una hoja de cálculo ejecutaría como fórmula, como “{{text}}”, ahora lleva un apóstrofo delante.',
  'csv-lookalike':
    'CSV no tiene tipos. El texto como “{{text}}” va entre comillas, pero una hoja de cálculo podría no tratarlo como texto.',
  'csv-broken-text': 'Hay texto con un carácter incompleto, que CSV no admite. Se cambió por “�”.',

  'json-unexpected':
    'Línea {{line}}: “{{found}}” no puede ir aquí en JSON. Revisa las comas, las comillas, los corchetes y las llaves.',
  'json-bad-text':
    'Línea {{line}}: un texto entre comillas tiene un tabulador, un carácter de control o una barra invertida sin escapar.',

  'yaml-syntax': 'Línea {{line}}: no es YAML válido. Revisa la sangría, los dos puntos y las comillas.',
  'yaml-tab': 'La línea {{line}} tiene sangría con tabulador. YAML necesita espacios.',
  'yaml-no-break-space':
    'La línea {{line}} tiene un espacio de no separación, habitual en el texto de páginas web. Cámbialo por un espacio normal.',
  'yaml-duplicate': 'Línea {{line}}: la clave “{{name}}” aparece dos veces. Renombra o quita una.',
  'yaml-alias': 'Línea {{line}}: “*{{name}}” no remite a nada que esté completo más arriba.',
  'yaml-aliases': 'Línea {{line}}: al expandir los alias se superaría el límite de {{limit, bytes}}.',
  'yaml-kept-as-text':
    'Los valores que cambiarían como números se conservaron como texto, por ejemplo “{{text}}” en la línea {{line}}.',
  'yaml-respelled':
    'Algunos números son ahora decimales simples: “{{text}}”, en la línea {{line}}, pasó a ser {{number}}.',
  'yaml-key': 'Las claves que no eran texto pasaron a serlo, como “{{name}}” en la línea {{line}}.',
  'yaml-tag': 'Se omitieron las etiquetas, como “{{tag}}” en la línea {{line}}. Sus valores se conservaron.',
} as const;
