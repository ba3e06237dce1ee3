import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Dialog } from '../../src/components';
import type {
  DateDialogProps,
  GradientProps,
  RemoteImageProps,
} from '../../src/infrastructure/views/views';

const fill = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  pointerEvents: 'none',
} as const;

export const BrowserGradient = ({ colors }: GradientProps) => (
  <div
    style={{ ...fill, background: `linear-gradient(${colors.join(',')})` }}
  />
);

/** An img element cannot send a header, so the bytes are fetched first. */
export function BrowserRemoteImage({
  uri,
  authorization,
  fit,
  onError,
}: RemoteImageProps) {
  const [source, setSource] = useState<string>();
  const fail = useEffectEvent(onError);
  useEffect(() => {
    const stop = new AbortController();
    let url = '';
    fetch(uri, { headers: { authorization }, signal: stop.signal })
      .then(response => (response.ok ? response.blob() : Promise.reject()))
      .then(blob => setSource((url = URL.createObjectURL(blob))))
      .catch(() => stop.signal.aborted || fail());
    return () => {
      stop.abort();
      URL.revokeObjectURL(url);
    };
  }, [uri, authorization]);
  return (
    source && <img alt="" src={source} style={{ ...fill, objectFit: fit }} />
  );
}

const dateInput = {
  padding: 12,
  borderRadius: 12,
  border: '1px solid rgb(var(--outline))',
};

export function BrowserDateDialog({
  title,
  day,
  latest,
  onPick,
  onDismiss,
}: DateDialogProps) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState(day);
  return (
    <Dialog visible title={title} onClose={onDismiss}>
      <input
        type="date"
        aria-label={title}
        value={chosen}
        max={latest}
        onChange={event => setChosen(event.target.value)}
        style={dateInput}
      />
      <Button
        label={t('common.choose')}
        disabled={!chosen}
        onPress={() => onPick(chosen)}
      />
    </Dialog>
  );
}
