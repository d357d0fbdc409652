export const imageProblems = {
  'picture-too-large': 'This picture is over the limit of {{limit, number}} megapixels.',
} as const;
