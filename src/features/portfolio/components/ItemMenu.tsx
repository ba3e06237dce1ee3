import { without } from '@meokjul/domain/lists';
import { portfolioRoutes, type PortfolioItem } from '@meokjul/domain/portfolio';
import type { Body } from '@meokjul/domain/route';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  ConfirmDialog,
  Dialog,
  IconButton,
  showToast,
  useOpen,
} from '../../../components';
import { useFormat } from '../../../i18n/format';
import { useChanged, useService } from '../../../infrastructure';
import { useScreens } from '../../../routes';
import { CoverChoices } from './CoverChoices';

/** What staff can do to a portfolio item. */
export function ItemMenu({ item }: { item: PortfolioItem }) {
  const { id, published, photoIds } = item;
  const { t } = useTranslation();
  const format = useFormat();
  const screens = useScreens();
  const api = useService('api');
  const changed = useChanged();
  const [menu, covers, removal] = [useOpen(), useOpen(), useOpen()];
  const params = { id };
  const switchTo = published ? 'unpublish' : 'publish';

  function announce(message: string) {
    changed({ type: 'portfolio.changed' });
    showToast(message);
  }
  const edit = (body: Body<typeof portfolioRoutes.edit>, message: string) =>
    api(portfolioRoutes.edit, { params, body }).then(
      () => announce(message),
      error => showToast(format.failure(error)),
    );
  function makeCover(photoId: string) {
    covers.props.onClose();
    edit(
      {
        photoIds: [photoId, ...without(photoIds, [photoId])],
        seenPhotoIds: photoIds,
      },
      t('common.saved'),
    );
  }

  const coverAction = {
    icon: 'Image',
    tone: 'neutral',
    title: t('portfolio.chooseCover'),
    subtitle: t('portfolio.chooseCoverHint'),
    onPress: covers.open,
  } as const;

  return (
    <>
      <IconButton
        icon="EllipsisVertical"
        label={t('portfolio.actions')}
        onPress={menu.open}
      />
      <ActionSheet
        {...menu.props}
        title={t('portfolio.actions')}
        actions={[
          {
            icon: published ? 'EyeOff' : 'Eye',
            title: t(`portfolio.${switchTo}`),
            subtitle: t(`portfolio.${switchTo}Hint`),
            onPress: () =>
              edit({ published: !published }, t(`portfolio.${switchTo}ed`)),
          },
          {
            icon: 'Pencil',
            tone: 'neutral',
            title: t('portfolio.edit'),
            subtitle: t('portfolio.editHint'),
            onPress: () => screens.navigate('PortfolioForm', { item }),
          },
          ...(photoIds.length > 1 ? [coverAction] : []),
          {
            icon: 'Trash2',
            tone: 'danger',
            title: t('portfolio.remove'),
            subtitle: t('portfolio.removeHint'),
            onPress: removal.open,
          },
        ]}
      />
      <Dialog sheet {...covers.props} title={t('portfolio.chooseCover')}>
        <CoverChoices photoIds={photoIds} onChoose={makeCover} />
      </Dialog>
      <ConfirmDialog
        {...removal.props}
        destructive
        title={t('portfolio.removeTitle')}
        body={t('portfolio.removeBody')}
        confirmLabel={t('portfolio.remove')}
        onConfirm={() => api(portfolioRoutes.remove, { params })}
        onDone={() => {
          screens.goBack();
          announce(t('portfolio.removed'));
        }}
      />
    </>
  );
}
