import { drawingRoutes, type Drawing } from '@meokjul/domain/drawings';
import { useQuery } from '@tanstack/react-query';
import { cacheKeys, useService } from '../../../infrastructure';

/** Every revision in a project. All pages are read, since one drawing's revisions can lie on any of them. */
export function useDrawings(projectId: string) {
  const api = useService('api');
  async function readFrom(
    signal: AbortSignal,
    before?: string,
  ): Promise<Drawing[]> {
    const { items, nextCursor } = await api(
      drawingRoutes.list,
      { params: { id: projectId }, query: { limit: 100, before } },
      { signal },
    );
    return nextCursor
      ? [...items, ...(await readFrom(signal, nextCursor))]
      : items;
  }
  return useQuery({
    queryKey: cacheKeys.drawings(projectId),
    queryFn: ({ signal }) => readFrom(signal),
  });
}
