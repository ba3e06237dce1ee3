import type { Contract } from '@meokjul/domain/contracts';
import { idCheckRoutes } from '@meokjul/domain/idChecks';
import { MINUTE } from '@meokjul/domain/seoul';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  cacheKeys,
  useRouteQuery,
  useService,
  type LocalFile,
} from '../../../infrastructure';
import { uploader } from '../../media';

export function useIdCapture({ id, projectId }: Contract) {
  const api = useService('api');
  const upload = useService(uploader);
  const localFiles = useService('localFiles');
  const queryClient = useQueryClient();
  const [photo, setPhoto] = useState<LocalFile>();
  const [sentFileId, setSentFileId] = useState<string>();
  const params = { id };
  const progress = useRouteQuery(
    cacheKeys.contracts(projectId, id, 'id-check'),
    idCheckRoutes.progress,
    { params },
    // The attempts come back at midnight, which no event announces.
    { staleTime: 0, refetchInterval: MINUTE },
  );

  // Sent, retaken or abandoned, the photo does not stay on the phone.
  useEffect(
    () => () => {
      if (photo) {
        localFiles.forgetPicked(photo);
      }
    },
    [photo, localFiles],
  );

  const sending = useMutation({
    async mutationFn(file: LocalFile) {
      setSentFileId(undefined);
      const { id: fileId } = await upload(file, { kind: 'id_card', projectId });
      setPhoto(undefined);
      setSentFileId(fileId);
      await api(
        idCheckRoutes.submit,
        { params, body: { fileId } },
        { timeout: MINUTE },
      );
    },
    // The verdict is read back from the server, so a lost reply changes nothing.
    onSettled: () =>
      queryClient.invalidateQueries({
        queryKey: cacheKeys.contracts(projectId),
      }),
  });
  const arrived = sentFileId && progress.data?.latest?.fileId === sentFileId;

  return {
    progress,
    photo,
    choose(file?: LocalFile) {
      sending.reset();
      setPhoto(file);
    },
    send: () => photo && sending.mutate(photo),
    isSending: sending.isPending,
    failure: arrived ? null : sending.error,
  };
}
export type IdCapture = ReturnType<typeof useIdCapture>;
