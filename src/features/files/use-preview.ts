import { queryOptions, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Engine, PreviewRequest } from '../../core/engine/contract';
import type { Input } from '../../core/formats/types';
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

/** The address of a preview that is one picture, once it has come. */
export const usePicture = (input: Input | undefined, request: PreviewRequest): string | undefined =>
  usePreview(input, request).data?.images?.[0];

/** For a preview that an action needs, and no screen shows yet. */
export function useFetchPreview() {
  const { engine } = useApp();
  const client = useQueryClient();
  return (input: Input, request: PreviewRequest) => client.fetchQuery(previewQuery(engine, input, request));
}
