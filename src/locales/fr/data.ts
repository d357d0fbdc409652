export const data = {
  readNumbers: 'Lire les nombres du CSV',
  readNumbersHint: '42 et true perdent leurs guillemets. 007 reste du texte.',
} as const;

export const dataProblems = {
  'not-utf8':
    'Ce texte n’est pas encodé en UTF-8 : ses lettres risquent d’être altérées. Enregistrez-le en UTF-8 (dans Excel, « CSV UTF-8 ») et choisissez-le à nouveau.',
  'data-empty': 'Il n’y a aucune donnée à convertir.',
  'data-too-deep': 'Ligne {{line}} : l’imbrication dépasse la limite de {{limit, number}} niveaux.',
  'data-result-too-large':
    'Le résultat dépasserait la limite de {{limit, bytes}}. Convertissez une partie plus petite.',
  'data-unclosed':
    'Ligne {{line}} : un guillemet, un crochet ou une accolade reste ouvert. Fermez-le ou recopiez tout le texte.',
  'data-comments': 'Les commentaires ont été ignorés, le premier à la ligne {{line}}.',
  'data-documents': 'Il y a plusieurs documents ({{documents, number}}). Ils ont été réunis en une liste.',
  'data-renamed':
    'Les noms répétés ont été numérotés pour ne perdre aucune valeur : un autre « {{name}} » est devenu « {{renamed}} ».',

  'csv-after-quote':
    'Ligne {{line}} : une cellule continue après son guillemet fermant. Dans une cellule entre guillemets, doublez chaque guillemet ("").',
  'csv-title': 'Le tableau commence à la ligne {{line}}. Ce qui précède, comme « {{title}} », a été ignoré.',
  'csv-second-header':
    'La ligne {{line}} ressemble à l’en-tête d’un autre tableau. Si c’est le cas, supprimez les lignes au-dessus ou convertissez chaque tableau séparément.',
  'csv-no-header':
    'Le tableau n’a pas d’en-tête : la ligne {{line}} est donc sa première ligne de données. Les colonnes sont numérotées à partir de « {{name}} ».',
  'csv-odd-header':
    'La ligne {{line}} a servi d’en-tête, mais « {{header}} » ressemble à des données. Si c’est le cas, ajoutez au-dessus une ligne de noms de colonnes.',
  'csv-spaces': 'Les espaces servant seulement à aligner les colonnes ont été retirés.',
  'csv-unnamed':
    'Ligne {{line}} : la colonne {{column}} n’a pas de nom dans l’en-tête et s’appelle donc « {{name}} ».',
  'csv-short-row':
    'Certaines lignes ont moins de cellules que l’en-tête, à commencer par la ligne {{line}}. Il leur manque les dernières colonnes.',
  'csv-no-rows': 'Il n’y a aucune ligne sous l’en-tête « {{header}} » : le résultat est une liste vide.',
  'csv-nested':
    'Le CSV ne permet pas l’imbrication. Les valeurs imbriquées ont des colonnes comme « adresse.ville », et une liste devient du texte JSON dans une cellule.',
  'csv-nulls':
    'Le CSV n’a pas de valeur null. Les valeurs null ou absentes sont devenues des cellules vides.',
  'csv-formula':
    'Le texte qu’un tableur exécuterait comme une formule, tel que « {{text}} », est désormais précédé d’une apostrophe.',
  'csv-lookalike':
    'Le CSV n’a pas de types. Un texte comme « {{text}} » reste entre guillemets, mais un tableur peut ne pas le traiter comme du texte.',
  'csv-broken-text':
    'Un texte contient un caractère incomplet, que le CSV ne peut pas stocker. Il est devenu « � ».',

  'json-unexpected':
    'Ligne {{line}} : « {{found}} » n’est pas permis ici en JSON. Vérifiez les virgules, guillemets, crochets et accolades.',
  'json-bad-text':
    'Ligne {{line}} : un texte entre guillemets contient une tabulation, un caractère de contrôle ou une barre oblique inverse sans échappement.',

  'yaml-syntax':
    'Ligne {{line}} : ce YAML n’est pas valide. Vérifiez l’indentation, les deux-points et les guillemets.',
  'yaml-tab': 'La ligne {{line}} est indentée avec une tabulation. Le YAML exige des espaces.',
  'yaml-no-break-space':
    'La ligne {{line}} contient un espace insécable, fréquent dans le texte des pages web. Remplacez-le par un espace normal.',
  'yaml-duplicate':
    'Ligne {{line}} : la clé « {{name}} » apparaît deux fois. Renommez ou supprimez l’une des deux.',
  'yaml-alias': 'Ligne {{line}} : « *{{name}} » ne renvoie à rien de complet plus haut.',
  'yaml-aliases': 'Ligne {{line}} : développer les alias dépasserait la limite de {{limit, bytes}}.',
  'yaml-kept-as-text':
    'Les valeurs qui changeraient en devenant des nombres restent du texte, comme « {{text}} » à la ligne {{line}}.',
  'yaml-respelled':
    'Certains nombres sont désormais en décimal simple : « {{text}} », à la ligne {{line}}, est devenu {{number}}.',
  'yaml-key': 'Les clés qui n’étaient pas du texte le sont devenues, comme « {{name}} » à la ligne {{line}}.',
  'yaml-tag':
    'Les tags, comme « {{tag}} » à la ligne {{line}}, ont été ignorés. Leurs valeurs sont conservées.',
} as const;
