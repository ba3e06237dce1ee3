import { nameOnDisk } from '@meokjul/domain/fileNames';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useService } from '../../../infrastructure';
import { downloader, type ServerFile } from '../downloader';

/** Fetches a file, saves it where the user can find it, and opens the share sheet. */
export function useDownload(file: ServerFile) {
  const { t } = useTranslation();
  const format = useFormat();
  const fetchFile = useService(downloader);
  const downloads = useService('downloads');
  const { store } = useService('device');
  const [pct, setPct] = useState(0);
  const stop = useRef(() => {});
  const gone = useRef(false);
  useEffect(() => {
    gone.current = false;
    return () => {
      gone.current = true;
    };
  }, []);

  const sharing = useMutation({ mutationFn: downloads.share });
  const saving = useMutation({
    async mutationFn() {
      const transfer = fetchFile(file, 'full', setPct);
      stop.current = transfer.stop;
      const copy = {
        uri: await transfer.done,
        name: nameOnDisk(file.fileName, file.mime),
        mime: file.mime,
      };
      return { copy, outcome: await downloads.save(copy) };
    },
    onSettled(result) {
      if (result?.outcome === 'saved') {
        showToast(t(`files.saved.${store}`));
      } else if (gone.current) {
        showToast(t('files.failedAway'));
      }
    },
  });

  function start() {
    setPct(0);
    sharing.reset();
    // Leaving the screen lets the save finish, but this callback, and so the sheet, is then dropped.
    saving.mutate(undefined, {
      onSuccess: ({ copy, outcome }) =>
        outcome === 'saved' && sharing.mutate(copy),
    });
  }

  const outcome = sharing.isError
    ? 'unshared'
    : (saving.data?.outcome ?? 'saved');
  return {
    start,
    cancel() {
      saving.reset();
      stop.current();
    },
    busy: saving.isPending,
    pct,
    denied: outcome === 'denied',
    problem: saving.error
      ? t('files.notFetched', { reason: format.failure(saving.error) })
      : outcome !== 'saved' && t(`files.${outcome}`),
  };
}
export type Download = ReturnType<typeof useDownload>;
