const escaped = (character: string) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`;

/**
 * Escapes all but letters, digits and `-_.`. expo-file-system's own joining leaves brackets, which Android's URI
 * parser refuses, and apostrophes, after which Android finds no extension and so no media type.
 */
export function uriOf(path: string): string {
  const parts = path.split('/').map((part) => encodeURIComponent(part).replace(/[!'()*~]/g, escaped));
  return `file://${parts.join('/')}`;
}

/** react-native-blob-util takes plain paths: it would read an escape as part of the name. */
export const pathOf = (uri: string): string => decodeURIComponent(uri.replace(/^file:\/\//, ''));

const withoutAlias = (uri: string) => uri.replace(/^file:\/\/\/private\/var\//, 'file:///var/');

/** iOS names the app's container both with and without `/private`. */
export const isSameFile = (one: string, other: string): boolean => withoutAlias(one) === withoutAlias(other);
