import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, ConfirmDialog, Notice, useOpen } from '../../../components';
import { useOutbox } from '../../../infrastructure';
import { useSignOut } from '../hooks/useSignOut';

/** Asks first, and says so if unsent work would be lost. */
export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const question = useOpen();
  const outbox = useOutbox();
  const parcelCount = useStore(outbox.store, parcels => parcels.length);
  const draftCount = useStore(
    outbox.drafts.store,
    drafts => Object.values(drafts).filter(Boolean).length,
  );
  const count = parcelCount + draftCount;
  return (
    <>
      <Button
        variant="outline"
        icon="LogOut"
        label={t('offline.signOut.button')}
        onPress={question.open}
      />
      <ConfirmDialog
        {...question.props}
        destructive={count > 0}
        title={t('offline.signOut.title')}
        body={t('offline.signOut.body')}
        confirmLabel={t(
          `offline.signOut.${count > 0 ? 'discarding' : 'button'}`,
        )}
        onDone={signOut}
      >
        {count > 0 && (
          <Notice
            tone="warning"
            message={t('offline.signOut.unsent', { count })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
