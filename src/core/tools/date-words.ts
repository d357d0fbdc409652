// The words and marks of dates in the app's languages, without capitals or accents.
import { plainLetters } from '../plain-letters';

const MONTHS = [
  'january february march april may june july august september october november december',
  'januar februar marz april mai juni juli august september oktober november dezember',
  'enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre diciembre',
  'janvier fevrier mars avril mai juin juillet aout septembre octobre novembre decembre',
  'janeiro fevereiro marco abril maio junho julho agosto setembro outubro novembro dezembro',
  'يناير فبراير مارس ابريل مايو يونيو يوليو اغسطس سبتمبر اكتوبر نوفمبر ديسمبر',
].map((names) => names.split(' '));

const WEEKDAYS = [
  'monday tuesday wednesday thursday friday saturday sunday',
  'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  'lunes martes miercoles jueves viernes sabado domingo',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'segunda terca quarta quinta sexta',
  'الاثنين الثلاثاء الاربعاء الخميس الجمعه السبت الاحد',
].flatMap((names) => names.split(' '));

/** In order. Together they leave a date's numbers, its month and weekday, and a time as English writes it. */
const REWRITES: [RegExp, string][] = [
  [/^["']|["']$/g, ''],
  // A zone's name adds nothing to its offset.
  [/(:.*[+-]\d\d:?\d\d)(?<!-\d+-\d+)(?: \(.*\)|\[.*\]| [a-z]{2,4}[ct])$/, '$1'],
  // File names, Exif and a web server's log.
  [/^(\d{4})(\d\d)(\d\d)[t_-](\d\d)(\d\d)(\d\d)/, '$1-$2-$3 $4:$5:$6'],
  [/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3 '],
  [/(\/\d{4}):/, '$1 '],
  [/ ?(?:\([月火水木金土日]\)|.曜日|(?:星期|周).) ?/, ' '],
  [/(\d+)年(\d+)月(\d+)[日号] ?/, '$1-$2-$3 '],
  [/[時时点](?=\d分)/, ':0'],
  [/分(\d\d)秒/, ':$1'],
  [/(\d) ?[h時时点] ?(\d\d)/, '$1:$2'],
  [/分$/, ''],
  [/(?:午前|上午) ?([\d:]+)/, '$1am'],
  [/(?:午後|下午) ?([\d:]+)/, '$1pm'],
  [/ ص$/, 'am'],
  [/(:\d\d) م$/, '$1pm'],
  [/(\d) ?([ap])\.? ?m\b\.?/, '$1$2m'],
  [/ (\d\d?)(?=[ap]m| uhr)/, ' $1:00'],
  [/ (\d\d?)\.(?=\d\d(?:[ap]m| uhr|$))/, ' $1:'],
  [/(\d)(?:st\b|nd\b|rd\b|th\b|er\b|\.?°)/, '$1'],
  [/-feira| (?:at|of|um|uhr|del?|a las?|as?|في)(?= |$)/g, ''],
];

export const plainDate = (typed: string): string =>
  REWRITES.reduce((text, [pattern, plain]) => text.replace(pattern, plain), plainLetters(typed));

/** From 1 to 12, for a month's name or enough of its start. */
export function monthOf(word: string): number | undefined {
  const starts = (name: string) => word.length >= 3 && name.startsWith(word);
  const [month, other] = new Set(
    MONTHS.flatMap((names) => names.flatMap((name, at) => (starts(name) ? [at + 1] : []))),
  );
  return other ? undefined : month;
}

export const isWeekday = (word: string): boolean =>
  word.length >= 2 && WEEKDAYS.some((name) => name.startsWith(word));
