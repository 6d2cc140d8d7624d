import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useServices } from '@/lib/services';

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/**
 * A stored photo as a data URI. Each fetch is audited, so it is never refetched, and it leaves
 * memory with the last component that shows it.
 */
export function usePhoto(id: string): UseQueryResult<string> {
  const { api } = useServices();
  return useQuery({
    queryKey: ['getDocumentFile', id],
    queryFn: async () => readDataUri(await api.downloadFile('getDocumentFile', { params: { id } })),
    staleTime: 'static',
    gcTime: 0,
  });
}
