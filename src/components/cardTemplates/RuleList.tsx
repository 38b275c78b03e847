import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlarmRule } from '../../api/cards';
import { RULE_DIRECTIONS, RULE_SEVERITIES } from '../../hooks/cardTemplates/useRuleForm';
import { spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { upsertItem } from '../../utils/upsertItem';
import { Button, Field, Icon, IconButton, ListRow, statusIcons, Surface } from '../ui';
import { RuleSheet } from './RuleSheet';

interface RuleListProps {
  rules: AlarmRule[];
  fieldLabel: string;
  unit: string | null;
  onChange: (rules: AlarmRule[]) => void;
}

const MAX_RULE_COUNT = RULE_DIRECTIONS.length * RULE_SEVERITIES.length;

/** A field's alarm rules, which the screen calls limits. */
export function RuleList({ rules, fieldLabel, unit, onChange }: RuleListProps) {
  const { t } = useTranslation(['cardTemplates', 'common']);
  const { formatValue } = useFormatter();
  const [editing, setEditing] = useState<{ index?: number } | null>(null);
  const editedRule = editing?.index === undefined ? undefined : rules[editing.index];

  function saveRule(rule: AlarmRule) {
    onChange(upsertItem(rules, rule, (other) => other === editedRule));
    setEditing(null);
  }

  return (
    <Field label={t('rule.listTitle')} hint={rules.length === 0 ? t('rule.listHint') : undefined}>
      <View style={styles.list}>
        {rules.map((rule, index) => {
          const title = t(`rule.summary.${rule.direction}`, { value: formatValue(rule.threshold, { unit }) });
          return (
            <Surface key={`${rule.direction}-${rule.severity}`} isPadded={false} style={styles.rule}>
              <ListRow
                title={title}
                subtitle={[t(`common:severities.${rule.severity}`), rule.title].filter(Boolean).join(' · ')}
                leading={<Icon name={statusIcons[rule.severity]} tone={rule.severity} />}
                hasChevron={false}
                onPress={() => setEditing({ index })}
                style={styles.row}
              />
              <IconButton
                icon="trash-outline"
                tone="secondary"
                label={t('rule.delete', { name: title })}
                onPress={() => onChange(rules.filter((other) => other !== rule))}
              />
            </Surface>
          );
        })}
        {rules.length < MAX_RULE_COUNT && (
          <Button
            label={t('rule.new')}
            icon="add"
            variant="secondary"
            size="regular"
            onPress={() => setEditing({})}
          />
        )}
      </View>
      {editing && (
        <RuleSheet
          rule={editedRule}
          otherRules={rules.filter((rule) => rule !== editedRule)}
          fieldLabel={fieldLabel}
          unit={unit ?? undefined}
          onSave={saveRule}
          onClose={() => setEditing(null)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  rule: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1 },
});
