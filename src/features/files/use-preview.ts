import { skipToken, useQuery } from '@tanstack/react-query';
import type { LocalFile } from '../../core/device/files';
import type { PreviewRequest } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
import { useApp } from '../../shell/app-context';

/** Previews are pictures held in memory, so those that nothing shows are soon let go. */
const KEPT_MS = 60_000;

/** The engine stops working on a preview when nothing shows it any more. */
export function usePreview(input: Input | undefined, request: PreviewRequest) {
  const { engine } = useApp();
  return useQuery({
    queryKey: ['preview', input?.file, request],
    queryFn: input ? ({ signal }) => engine.preview(input, request, signal) : skipToken,
    staleTime: Infinity,
    gcTime: KEPT_MS,
  });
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
