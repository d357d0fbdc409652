import { skipToken, useQuery } from '@tanstack/react-query';
import type { LocalFile, OutputFile } from '../../core/device/files';
import type { Input } from '../../core/formats/types';
import { glimpseOf } from '../../core/tools/result';
import { flowOf } from '../../core/tools/source';
import { useApp } from '../../shell/app-context';

/** Looks at a file afresh each time, since the user can change or delete an output. */
export function useInspected(file: LocalFile) {
  const { engine } = useApp();
  return useQuery({
    queryKey: ['inspect', file],
    queryFn: async ({ signal }): Promise<Input> => ({ file, info: await engine.inspect(file, signal) }),
    gcTime: 0,
  });
}

const TEXT_TYPES = /^text\/|\/(json|yaml)$/;

/** What an output says, where it is text. */
export function useGlimpse(output: OutputFile) {
  const { device } = useApp();
  return useQuery({
    queryKey: ['glimpse', output],
    queryFn: TEXT_TYPES.test(output.mime)
      ? ({ signal }) => glimpseOf(flowOf(device, output), signal)
      : skipToken,
    gcTime: 0,
  });
}
