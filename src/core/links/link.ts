import * as v from 'valibot';
import { DeliveryIdSchema } from '../share/deliveries';

const LONGEST_LINK = 4000;
const LONGEST_PHRASE = 200;
const PARTS = /^([a-z][a-z\d+.-]*):\/\/\/?([a-z]+)\/?(?:\?([^#]*))?$/i;

/** Any app or web page can open a link, so none holds a file's address, a target or an option. */
const LinkSchema = v.variant('to', [
  v.strictObject({ to: v.picklist(['bench', 'recipes', 'pro']) }),
  v.strictObject({
    to: v.literal('units'),
    phrase: v.optional(v.pipe(v.string(), v.maxLength(LONGEST_PHRASE))),
  }),
  v.strictObject({
    to: v.literal('recipe'),
    id: v.pipe(v.string(), v.nanoid()),
    files: v.optional(DeliveryIdSchema),
  }),
]);

export type Link = v.InferOutput<typeof LinkSchema>;

/** `null` unless the whole of it is one of the app's links. */
export function readLink(url: string, scheme: string): Link | null {
  if (url.length > LONGEST_LINK) return null;
  const [, given = '', to = '', query = ''] = PARTS.exec(url.trim()) ?? [];
  if (given.toLowerCase() !== scheme.toLowerCase()) return null;

  const fields: [string, string][] = [['to', to.toLowerCase()], ...new URLSearchParams(query)];
  if (new Map(fields).size < fields.length) return null;
  const { success, output } = v.safeParse(LinkSchema, Object.fromEntries(fields));
  return success ? output : null;
}

export function writeLink({ to, ...fields }: Link, scheme: string): string {
  const query = new URLSearchParams(Object.entries(fields)).toString();
  return `${scheme}://${to}${query && `?${query}`}`;
}
