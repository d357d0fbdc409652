import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { LocalFile, OutputFile } from '../../core/device/files';
import type { Engine, PreviewRequest } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
import { glimpseOf } from '../../core/tools/result';
import { flowOf } from '../../core/tools/source';
import { useApp } from '../../shell/app-context';

/** Previews are pictures held in memory, so those that nothing shows are soon let go. */
const KEPT_MS = 60_000;

/** Fills a phone's width. Android's cropper would shrink a larger one, and give its box in the shrunken pixels. */
export const LARGE_PICTURE = { kind: 'picture', size: 1200 } as const;

function previewQuery(engine: Engine, input: Input | undefined, request: PreviewRequest) {
  return queryOptions({
    queryKey: ['preview', input?.file, request],
    queryFn: input ? ({ signal }) => engine.preview(input, request, signal) : skipToken,
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
}

/** The engine stops working on a preview when nothing shows it any more. */
export function usePreview(input: Input | undefined, request: PreviewRequest) {
  return useQuery(previewQuery(useApp().engine, input, request));
}

/** For a preview that an action needs, and no screen shows yet. */
export function useFetchPreview() {
  const { engine } = useApp();
  const client = useQueryClient();
  return (input: Input, request: PreviewRequest) => client.fetchQuery(previewQuery(engine, input, request));
}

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
