import { PDF_MIME } from '@meokjul/domain/media';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { cacheKeys, useService } from '../../../infrastructure';
import { downloader, type ServerFile } from '../downloader';

/** The address of a copy to show: a PDF itself, or an image in a size that a phone can decode. */
export function useViewedCopy(file: ServerFile) {
  const fetchFile = useService(downloader);
  const [pct, setPct] = useState(0);
  const copy = useQuery({
    queryKey: cacheKeys.viewedCopy(file.fileId),
    queryFn({ signal }) {
      const { done, stop } = fetchFile(
        file,
        file.mime === PDF_MIME ? 'full' : 'large',
        setPct,
      );
      signal.addEventListener('abort', stop);
      return done;
    },
    retry: false,
    staleTime: 'static',
    // The system may clear cached files at any time, so the address is not remembered.
    gcTime: 0,
  });
  return { copy, pct };
}
