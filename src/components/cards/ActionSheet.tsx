import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardAction, CardActionDefinition } from '../../api/cards';
import { useFormatter } from '../../utils/formatter';
import { ConfirmSheet, NumberField, OptionRow, Surface } from '../ui';

interface ActionSheetProps {
  action: CardActionDefinition;
  botName: string;
  /** What was entered for an attempt that was not sent. */
  initialInput: CardAction['input'];
  onSend: (input: CardAction['input']) => void;
  onClose: () => void;
}

/** Confirms an action, and takes its number or choice. */
export function ActionSheet({ action, botName, initialInput, onSend, onClose }: ActionSheetProps) {
  const { t } = useTranslation('cards');
  const { formatNumber, formatNumberInput, parseNumber } = useFormatter();
  const { input } = action;
  const [text, setText] = useState(typeof initialInput === 'number' ? formatNumberInput(initialInput) : '');
  const [choice, setChoice] = useState(typeof initialInput === 'string' ? initialInput : null);
  const [error, setError] = useState<string>();
  const range = input?.type === 'number' && { min: formatNumber(input.min), max: formatNumber(input.max) };

  function handleConfirm() {
    if (input?.type !== 'number') return onSend(choice);
    const parsed = parseNumber(text);
    if (!parsed.isValid) return setError(parsed.hint);
    if (parsed.value < input.min || parsed.value > input.max)
      return setError(t('action.outOfRange', { ...range }));
    onSend(parsed.value);
  }

  function handleChangeText(newText: string) {
    setText(newText);
    setError(undefined);
  }

  return (
    <ConfirmSheet
      isVisible
      title={action.label}
      description={action.description ?? t('action.description', { botName })}
      confirmLabel={t('action.send', { botName })}
      isConfirmDisabled={input?.type === 'choice' && choice === null}
      isDismissible={text === ''}
      onConfirm={handleConfirm}
      onClose={onClose}
    >
      {input?.type === 'number' && (
        <NumberField
          label={action.label}
          isLabelHidden
          unit={input.unit ?? undefined}
          hint={t('action.range', { ...range })}
          error={error}
          value={text}
          onChangeText={handleChangeText}
        />
      )}
      {input?.type === 'choice' && (
        <Surface isPadded={false} role="radiogroup">
          {input.options.map((option, index) => (
            <OptionRow
              key={option}
              title={option}
              isSelected={option === choice}
              hasDivider={index < input.options.length - 1}
              onPress={() => setChoice(option)}
            />
          ))}
        </Surface>
      )}
    </ConfirmSheet>
  );
}
