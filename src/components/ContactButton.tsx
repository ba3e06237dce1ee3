import { isEmail, showAddress } from '@meokjul/domain/addresses';
import { useService } from '../infrastructure';
import { IconButton } from './Button';
import { showToast } from './Toast';

/** Calls a number or writes to an e-mail address. A device that cannot shows the address instead. */
export function ContactButton({
  address,
  label,
}: {
  address: string;
  label: string;
}) {
  const device = useService('device');
  const url = isEmail(address)
    ? `mailto:${address.split('@').map(encodeURIComponent).join('@')}`
    : `tel:${address.replace(/[^+\d]/g, '')}`;
  return (
    <IconButton
      icon={isEmail(address) ? 'Mail' : 'Phone'}
      color="on-accent"
      className="bg-accent"
      label={label}
      onPress={() =>
        device.openUrl(url).catch(() => showToast(showAddress(address)))
      }
    />
  );
}
