import { ascii } from '../../io/bytes';
import { nameOf } from '../objects/content';
import { chainOf, createRenamer, descend, kidsOf } from '../objects/trees';
import { byteText, Dict, dictOf, indirect } from '../objects/values';
import { nameSyntax } from '../write/syntax';
import type { Original } from './original';
import type { Structure } from './selection';

interface Form {
  original: Original;
  dict: Dict;
  fields: Dict[];
  /** Fields that hold a value and show on no page. */
  unplaced: Dict[];
}

const widgetsOn = (page: Dict) =>
  page.dicts('Annots').filter((annotation) => annotation.get('Subtype') === 'Widget');

export function fieldsOf(originals: Original[]): Structure {
  const forms = originals.flatMap(readForm);
  const [renameField, renameFont] = [createRenamer(), createRenamer()];
  for (const form of forms) {
    separateFields(form, renameField);
    separateFonts(form, renameFont);
  }

  return {
    bound: forms.flatMap(({ fields }) => fields),
    select(selection) {
      const present = forms.filter(({ original }) => selection.originals.includes(original));
      const leaves = [
        ...selection.pages.flatMap(({ dict }) => widgetsOn(dict)),
        ...present.flatMap(({ original, unplaced }) => (selection.hasStartOf(original) ? unplaced : [])),
      ];
      for (const leaf of leaves) for (const field of chainOf(leaf, 'Parent')) selection.keep(field);
      return { AcroForm: leaves.length > 0 ? joinForms(present.map(({ dict }) => dict)) : undefined };
    },
  };
}

function readForm(original: Original): Form[] {
  const dict = original.catalog.dict('AcroForm');
  if (!dict) return [];
  const roots = dict.dicts('Fields');
  for (const root of roots)
    root.assign({ DA: root.get('DA') ?? dict.get('DA'), Q: root.get('Q') ?? dict.get('Q') });
  const fields = descend(roots, kidsOf);
  const placed = new Set(original.pages.flatMap(widgetsOn));
  return [
    { original, dict, fields, unplaced: fields.filter((field) => !field.has('Kids') && !placed.has(field)) },
  ];
}

/** Fields of one name share one value, so two filled copies of a form would show the same answers. */
function separateFields({ dict }: Form, rename: (name: string) => string) {
  const renamed = new Map<string, string>();
  for (const field of descend(dict.dicts('Fields'), (node) => (node.has('T') ? [] : kidsOf(node)))) {
    const title = field.bytes('T');
    if (!title) continue;
    const name = renamed.get(byteText(title)) ?? rename(byteText(title));
    renamed.set(byteText(title), name);
    field.set('T', ascii(name));
  }
}

/** Fields name their font from one list a file, and "F1" is a different font in each. */
function separateFonts({ dict, fields }: Form, rename: (name: string) => string) {
  const fonts = [...(dict.dict('DR')?.dict('Font') ?? [])].map(([old, font]) => ({
    old,
    font,
    name: rename(old),
  }));
  dict.set('DR', dictOf({ Font: new Dict(fonts.map(({ name, font }) => [name, font])) }));
  const renamed = new Map(fonts.map(({ old, name }) => [old, nameSyntax(name)]));
  for (const field of fields) {
    const look = field.bytes('DA');
    if (look)
      field.set(
        'DA',
        ascii(byteText(look).replace(/\/\S+/g, (token) => renamed.get(nameOf(token)) ?? token)),
      );
  }
}

function joinForms(forms: Dict[]): Dict {
  const calculated = forms.flatMap((form) => form.dicts('CO'));
  return indirect(
    dictOf({
      Fields: forms.flatMap((form) => form.dicts('Fields')),
      CO: calculated.length > 0 ? calculated : undefined,
      DR: dictOf({ Font: new Dict(forms.flatMap((form) => [...(form.dict('DR')?.dict('Font') ?? [])])) }),
      NeedAppearances: forms.some((form) => form.get('NeedAppearances') === true) || undefined,
    }),
  );
}
