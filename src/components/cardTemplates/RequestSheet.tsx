import { useTranslation } from 'react-i18next';

import type { CardTemplate, TemplateCard } from '../../api/cardTemplates';
import { getServerUrl } from '../../api/serverAddress';
import { useSession } from '../../hooks/session/useSession';
import { buildReadingsRequest } from '../../utils/cardTemplates/buildReadingsRequest';
import { Button, CodeBlock, Sheet } from '../ui';

interface RequestSheetProps {
  template: CardTemplate;
  card: TemplateCard;
  onOpenCard: () => void;
  onDetach: () => void;
  onClose: () => void;
}

/** Shows the request with which a bot posts readings to its card. */
export function RequestSheet({ template, card, onOpenCard, onDetach, onClose }: RequestSheetProps) {
  const { t } = useTranslation('cardTemplates');
  const url = getServerUrl(useSession().serverAddress, '/bot/readings');

  return (
    <Sheet isVisible title={card.botName} description={t('request.description')} onClose={onClose}>
      <CodeBlock
        code={buildReadingsRequest(url, card.key, template.fields)}
        copyLabel={t('request.copy')}
        testID="readings-request"
      />
      <Button label={t('request.openCard')} variant="secondary" size="regular" onPress={onOpenCard} />
      <Button label={t('detach.confirm')} variant="destructive" size="regular" onPress={onDetach} />
    </Sheet>
  );
}
