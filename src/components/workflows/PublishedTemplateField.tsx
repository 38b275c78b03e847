import { useTranslation } from 'react-i18next';

import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { usePublishedTemplates } from '../../hooks/workflows/useTemplates';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { SelectField } from '../ui';

interface PublishedTemplateFieldProps {
  value: string | null;
  onChange: (templateId: string | null) => void;
}

/** Links a published workflow template to an alarm rule. */
export function PublishedTemplateField({ value, onChange }: PublishedTemplateFieldProps) {
  const { t } = useTranslation('workflows');
  const { data, error } = usePublishedTemplates(useCurrentEcosystem().id);
  const templates = data?.filter(({ isQuickTask }) => !isQuickTask) ?? [];

  return (
    <SelectField<string | null>
      label={t('link.label')}
      hint={t(data && templates.length === 0 ? 'link.noTemplates' : 'link.hint')}
      error={!data && error ? getErrorMessage(error) : undefined}
      placeholder={t(data ? 'link.deleted' : 'link.loading')}
      isDisabled={!data}
      options={[
        { value: null, label: t('link.none') },
        ...templates.map(({ id, name, steps }) => ({
          value: id,
          label: name,
          description: t('stepCount', { count: steps.length }),
        })),
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
