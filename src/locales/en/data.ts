export const data = {
  readNumbers: 'Read numbers in CSV',
  readNumbersHint: '42 and true lose their quotes. 007 stays text.',
} as const;

export const dataProblems = {
  'not-utf8':
    'This text is not encoded as UTF-8, so its letters could come out wrong. Save it as UTF-8 (in Excel, “CSV UTF-8”) and pick it again.',
  'data-empty': 'There is no data in this to convert.',
  'data-too-deep': 'Line {{line}}: this is nested deeper than the limit of {{limit, number}} levels.',
  'data-result-too-large': 'The result would be over the limit of {{limit, bytes}}. Convert a smaller part.',
  'data-unclosed':
    'Line {{line}}: a quote or bracket is never closed. Close it, or copy the whole text again.',
  'data-comments': 'Comments were left out, the first on line {{line}}.',
  'data-documents': 'This holds several documents ({{documents, number}}). They became one list.',
  'data-renamed':
    'Repeated names were numbered so that no value is lost: another “{{name}}” became “{{renamed}}”.',

  'csv-after-quote':
    'Line {{line}}: a cell goes on after its closing quote. Write each quote inside a quoted cell twice ("").',
  'csv-title': 'The table starts on line {{line}}. What is above it, such as “{{title}}”, was left out.',
  'csv-second-header':
    'Line {{line}} looks like the header of another table. If it is, delete the lines above it, or convert each table by itself.',
  'csv-no-header':
    'The table has no header, so line {{line}} is its first row. The columns are numbered from “{{name}}”.',
  'csv-odd-header':
    'Line {{line}} was taken as the header, but “{{header}}” looks like a row. If it is, add a line of column names above it.',
  'csv-spaces': 'Spaces that only pad the columns were left out.',
  'csv-unnamed': 'Line {{line}}: column {{column}} has no name in the header, so it is called “{{name}}”.',
  'csv-short-row':
    'Some rows have fewer cells than the header, the first on line {{line}}. They lack the last columns.',
  'csv-no-rows': 'There are no rows under the header “{{header}}”, so the result is an empty list.',
  'csv-nested':
    'CSV has no nesting. Nested values have columns named like “address.city”, and a list is JSON text in one cell.',
  'csv-nulls': 'CSV has no null. Null and missing values became empty cells.',
  'csv-formula':
    'Text that a spreadsheet would run as a formula, such as “{{text}}”, now has an apostrophe before it.',
  'csv-lookalike':
    'CSV has no types. Text such as “{{text}}” is kept in quotes, but a spreadsheet may not treat it as text.',
  'csv-broken-text': 'Some text has half of a character, which CSV cannot hold. It became “�”.',

  'json-unexpected':
    'Line {{line}}: “{{found}}” cannot stand here in JSON. Check the commas, quotes and brackets.',
  'json-bad-text':
    'Line {{line}}: text in quotes has a tab, a control character or a backslash that is not escaped.',

  'yaml-syntax': 'Line {{line}}: this is not valid YAML. Check the indentation, colons and quotes.',
  'yaml-tab': 'Line {{line}} is indented with a tab. YAML needs spaces.',
  'yaml-no-break-space':
    'Line {{line}} has a no-break space, as text from a web page often does. Replace it with an ordinary space.',
  'yaml-duplicate': 'Line {{line}}: the key “{{name}}” is used twice. Rename or remove one.',
  'yaml-alias': 'Line {{line}}: “*{{name}}” refers to nothing that is complete above it.',
  'yaml-aliases': 'Line {{line}}: aliases would expand this past the limit of {{limit, bytes}}.',
  'yaml-kept-as-text':
    'Values that would change as numbers were kept as text, such as “{{text}}” on line {{line}}.',
  'yaml-respelled': 'Some numbers are now plain decimals: “{{text}}” on line {{line}} became {{number}}.',
  'yaml-key': 'Keys that are not text became text, such as “{{name}}” on line {{line}}.',
  'yaml-tag': 'Tags, such as “{{tag}}” on line {{line}}, were left out. Their values were kept.',
} as const;
