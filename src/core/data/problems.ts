type ReadingProblem =
  | 'not-utf8'
  | 'data-empty'
  | 'data-too-deep'
  | 'data-comments'
  | 'data-documents'
  | 'data-renamed'
  | 'data-unclosed'
  | 'csv-after-quote'
  | 'csv-title'
  | 'csv-second-header'
  | 'csv-no-header'
  | 'csv-odd-header'
  | 'csv-spaces'
  | 'csv-unnamed'
  | 'csv-short-row'
  | 'csv-no-rows'
  | 'json-unexpected'
  | 'json-bad-text'
  | 'yaml-syntax'
  | 'yaml-tab'
  | 'yaml-no-break-space'
  | 'yaml-duplicate'
  | 'yaml-alias'
  | 'yaml-aliases'
  | 'yaml-kept-as-text'
  | 'yaml-respelled'
  | 'yaml-key'
  | 'yaml-tag';

type WritingProblem =
  'data-result-too-large' | 'csv-nested' | 'csv-nulls' | 'csv-formula' | 'csv-lookalike' | 'csv-broken-text';

export type DataProblem = ReadingProblem | WritingProblem;
