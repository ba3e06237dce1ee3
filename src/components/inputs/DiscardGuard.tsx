import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useScreens } from '../../routes';
import { ConfirmDialog } from '../Dialog';
import { useOpen } from '../useOpen';

interface Props {
  unsaved: boolean;
  /** Called when the user confirms, before the screen is left. */
  onDiscard?(): void;
}

/** Asks before a screen with unsaved work is left, by button, swipe or Android's Back. */
export function DiscardGuard({ unsaved, onDiscard }: Props) {
  const { t } = useTranslation();
  const screens = useScreens();
  const question = useOpen();
  const leaving = useRef<NavigationAction>(null);
  usePreventRemove(unsaved, ({ data }) => {
    leaving.current = data.action;
    question.open();
  });
  return (
    <ConfirmDialog
      {...question.props}
      destructive
      title={t('common.discard.title')}
      body={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.stay')}
      onConfirm={onDiscard}
      onDone={() => leaving.current && screens.dispatch(leaving.current)}
    />
  );
}
