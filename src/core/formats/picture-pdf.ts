import type { Target } from './types';

/** A PDF with a picture on each page, which images and comics can both become. */
export const PICTURE_PDF: Target = {
  label: 'PDF',
  extension: 'pdf',
  mime: 'application/pdf',
  options: ['compressPreset', 'pageSize', 'stripLocation'],
};

export const DEFAULT_PAGE_SIZE = 'fit';
