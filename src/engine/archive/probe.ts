import type { Container } from '../../core/formats/archive';
import type { Conversion, ConvertTask, Produced, Task } from '../domain';
import { inputInMemory } from '../input-in-memory';
import { loadFileBytes } from '../io/shipped';
import { trialTask } from '../trial';
import sevenZip from './samples/sample.7z?file';
import rar from './samples/sample.rar?file';
import tar from './samples/sample.tar?file';
import bz2 from './samples/sample.tar.bz2?file';
import gz from './samples/sample.tar.gz?file';
import xz from './samples/sample.tar.xz?file';
import zip from './samples/sample.zip?file';

const SAMPLES: Record<Container, string> = { tar, rar, '7z': sevenZip, gz, bz2, xz, zip };
const PICTURES_IN_A_SAMPLE = 2;

/** Converts a bundled sample, whose checksums prove the decoder, and throws the output away. */
export async function trySample(
  container: Container,
  task: Task,
  convert: (inputs: Conversion['inputs'], task: ConvertTask) => Promise<Produced>,
): Promise<void> {
  const sample = inputInMemory(await loadFileBytes(SAMPLES[container]), container);
  const { expect } = await convert([sample], trialTask(task));
  if ((expect?.entries ?? expect?.pages) !== PICTURES_IN_A_SAMPLE) throw new Error('The sample was misread.');
}
