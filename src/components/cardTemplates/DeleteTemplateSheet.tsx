import { useTranslation } from 'react-i18next';

import type { CardTemplate } from '../../api/cardTemplates';
import { useDeleteTemplate } from '../../hooks/cardTemplates/useCardTemplates';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { ConfirmSheet } from '../ui';

interface DeleteTemplateSheetProps {
  template: CardTemplate;
  onDeleted: () => void;
  onClose: () => void;
}

export function DeleteTemplateSheet({ template, onDeleted, onClose }: DeleteTemplateSheetProps) {
  const { t } = useTranslation('cardTemplates');
  const deletion = useDeleteTemplate(template, onDeleted);
  const botNames = [...new Set(template.cards.map(({ botName }) => botName))].join(', ');

  return (
    <ConfirmSheet
      isVisible
      title={t('delete.title', { name: template.name })}
      description={botNames ? t('delete.descriptionInUse', { botNames }) : t('delete.description')}
      confirmLabel={t('delete.confirm')}
      confirmVariant="destructive"
      isBusy={deletion.isPending}
      error={deletion.error ? getErrorMessage(deletion.error) : undefined}
      onConfirm={() => deletion.mutate()}
      onClose={onClose}
    />
  );
}
