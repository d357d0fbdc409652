/** What the system itself shows. The native projects take these from each language when they are generated. */
export const system = {
  photosPermission: 'To convert the photos and videos that you pick. They stay on this phone.',
  savePhotosPermission: 'To add converted photos and videos to your library.',
  /** Titles of shortcuts, the control and the tile. A launcher shows about 20 characters. */
  openBench: 'Open the Bench',
  convertUnits: 'Convert units',
  runRecipe: 'Run a recipe',
  /** What a shortcut asks for. */
  amount: 'Amount and units',
  amountQuestion: 'What do you want to convert? For example, 5 miles to km.',
  recipe: 'Recipe',
  files: 'Files',
  /** Said to Siri. Each must hold the app's name once. */
  sayOpenBench: 'Open the Bench in {{app}}',
  sayConvertUnits: 'Convert units with {{app}}',
  sayRunRecipe: 'Run a recipe in {{app}}',
  widgetName: 'Recipes',
  widgetDescription: 'Start a saved conversion with one tap.',
  widgetUnopened: 'Open the app to see your recipes here.',
} as const;

export const widget = {
  locked: 'This widget is part of Pro. Tap to unlock it.',
  empty: 'No recipes yet. Tap to add one.',
} as const;

/** The compact Bench that opens over another app. */
export const share = {
  title: 'Convert',
  nothing: 'Nothing to convert',
  nothingAdvice: 'The other app handed over no file. Save it to your phone first, then share it again.',
  recipeHint: 'Runs it on these files',
  stopQuestion: 'Stop converting?',
  stopConsequence: 'Files that are already done are kept.',
  stop: 'Stop and close',
  keepConverting: 'Keep converting',
  savedLater: 'Results move to the app’s folder and History when you next open the app.',
  tooMuch: 'This is too much to convert over another app.',
  continueInApp: 'Continue in the app',
  handedOver: 'Open Offline Converter to continue',
  handedOverAdvice: 'Your files and settings will be on its Bench. They wait for two days.',
  proInApp: 'Pro is bought in the app',
} as const;

export const links = {
  invalid: 'This link cannot be opened',
  invalidAdvice: 'Check it for a typing mistake, or make the shortcut again.',
  unknownPhrase: 'No amount and unit found',
  unknownPhraseAdvice: '“{{phrase}}” could not be read. Try one like “5 miles to km”.',
  recipeGone: 'This recipe no longer exists',
  recipeGoneAdvice: 'Choose another here, and in the shortcut that led here.',
  filesGone: 'These files are no longer here',
  filesGoneAdvice: 'Run the shortcut again, or pick the files on the Bench.',
} as const;

export const shareProblems = {
  'needs-app': 'This works only in the app itself. Choose “Continue in the app”.',
} as const;
