import { formatLabel } from '../../core/formats/catalogue';
import { Failure, type Problem, type ProblemCode, problemOf } from '../../core/problems';

// In the words of V8, JavaScriptCore and Emscripten, since only an error's message leaves a worker.
const OUT_OF_MEMORY = /out of memory|allocation ?failed|allocate|enlarge memory|\bOOM\b/i;
const MISLED_BY_FILE =
  /out of bounds|outside the bounds|unreachable|divi\w+ by zero|invalid (typed )?array length/i;
/** FFmpeg prints the bytes of a codec's tag that are no letters in brackets. */
const GARBLED_TAG = /\[\d+]/;

type FileKind = Parameters<typeof formatLabel>[0];

function causeOf({ code, values = {} }: Problem): ProblemCode {
  if (code === 'no-decoder' && GARBLED_TAG.test(String(values.codec))) return 'damaged';
  if (code !== 'unexpected') return code;
  if (OUT_OF_MEMORY.test(String(values.detail))) return 'engine-stopped';
  return MISLED_BY_FILE.test(String(values.detail)) ? 'damaged' : code;
}

/** What went wrong in the work on a file, as the user should hear it. Its readers do not know what it is called. */
export function explained(error: unknown, file: FileKind): Failure {
  const problem = problemOf(error);
  const code = causeOf(problem);
  const isBadFile = code === 'damaged' || code === 'truncated';
  return new Failure(code, isBadFile ? { ...problem.values, format: formatLabel(file) } : problem.values);
}

export const explaining =
  (file: FileKind) =>
  (error: unknown): Promise<never> =>
    Promise.reject(explained(error, file));
