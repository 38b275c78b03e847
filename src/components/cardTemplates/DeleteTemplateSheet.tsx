import { useTranslation } from 'react-i18next';

import { deleteCardTemplate, type CardTemplate } from '../../api/cardTemplates';
import { removeCachedCardTemplate } from '../../sync/cardTemplateCache';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';

interface DeleteTemplateSheetProps {
  template: CardTemplate;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTemplateSheet({ template, onDeleted, onClose }: DeleteTemplateSheetProps) {
  const { t } = useTranslation('cardTemplates');
  const botNames = [...new Set(template.cards.map(({ botName }) => botName))].join(', ');

  async function deleteTemplate() {
    await deleteCardTemplate(template.id);
    onDeleted();
    removeCachedCardTemplate(template);
  }

  return (
    <ConfirmRequestSheet
      title={t('delete.title', { name: template.name })}
      description={botNames ? t('delete.descriptionInUse', { botNames }) : t('delete.description')}
      confirmLabel={t('delete.confirm')}
      confirmVariant="destructive"
      request={deleteTemplate}
      onClose={onClose}
    />
  );
}
