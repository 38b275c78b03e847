import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions, View } from 'react-native';

import { useComposer, type ComposerOptions } from '../../hooks/chat/useComposer';
import { runInBackground } from '../../services/reportError';
import { updateDraft } from '../../stores/draftStore';
import { removeAttachment, type DraftLocation } from '../../sync/chat/draftAttachments';
import { createThemedStyles, maxFontScales, sizes, spacing, typography } from '../../theme';
import type { LocalMedia } from '../../utils/localMedia';
import { Banner, IconButton } from '../ui';
import { useFieldStyles } from '../ui/useFieldStyles';
import { AttachButton } from './AttachButton';
import { DraftAttachments } from './DraftAttachments';
import { QuotePreview } from './QuotePreview';
import { SuggestionList } from './SuggestionList';

interface ComposerProps extends ComposerOptions {
  location: DraftLocation;
  placeholder: string;
}

const MAX_VISIBLE_LINE_COUNT = 4;

/** Makes one line as high as the buttons beside it, at every font scale. */
function getInputSize(fontScale: number) {
  const lineHeight = typography.body.lineHeight * Math.min(fontScale, maxFontScales.large);
  const padding = (sizes.touchTarget - lineHeight) / 2;
  return {
    paddingTop: padding,
    paddingBottom: padding,
    maxHeight: lineHeight * MAX_VISIBLE_LINE_COUNT + 2 * padding,
  };
}

export function Composer({ location, placeholder, ...options }: ComposerProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { inputColorProps } = useFieldStyles({});
  const inputRef = useRef<TextInput>(null);
  const { draft, validationError, canSend, suggestions, setCaretIndex, chooseSuggestion, sendDraft } =
    useComposer(options);
  const { draftKey } = options;

  const restoredQuoteRef = useRef(draft.quote);
  useEffect(() => {
    if (draft.quote && draft.quote !== restoredQuoteRef.current) inputRef.current?.focus();
  }, [draft.quote]);

  function handleRemoveAttachment(media: LocalMedia) {
    runInBackground(removeAttachment(draftKey, media), 'Deleting an attachment');
  }

  return (
    <View style={styles.composer}>
      <SuggestionList
        suggestions={suggestions}
        onChoose={(suggestion) => {
          chooseSuggestion(suggestion);
          inputRef.current?.focus();
        }}
      />
      {validationError && <Banner tone="warning" message={validationError} />}
      {draft.quote && (
        <View style={styles.reply}>
          <QuotePreview quote={draft.quote} lineCount={1} style={styles.quote} />
          <IconButton
            icon="close"
            iconSize="md"
            tone="secondary"
            label={t('composer.cancelReply')}
            onPress={() => updateDraft(draftKey, { quote: null })}
          />
        </View>
      )}
      <DraftAttachments attachments={draft.attachments} onRemove={handleRemoveAttachment} />
      <View style={styles.pill}>
        <AttachButton location={location} />
        <TextInput
          ref={inputRef}
          {...inputColorProps}
          aria-label={t('composer.label')}
          placeholder={placeholder}
          value={draft.text}
          onChangeText={(text) => updateDraft(draftKey, { text })}
          onSelectionChange={({ nativeEvent }) => setCaretIndex(nativeEvent.selection.end)}
          multiline
          maxFontSizeMultiplier={maxFontScales.large}
          style={[styles.input, getInputSize(fontScale)]}
        />
        <IconButton
          icon="arrow-up"
          label={t('composer.send')}
          variant={canSend ? 'inverse' : 'plain'}
          isDisabled={!canSend}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  reply: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.lg, paddingRight: spacing.xs },
  quote: { flex: 1 },
  pill: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: spacing.xxs,
    borderWidth: sizes.focusBorder,
    borderColor: colors.border,
    borderRadius: sizes.mainAction / 2,
  },
  input: {
    ...typography.body,
    flex: 1,
    alignSelf: 'center',
    minWidth: 0,
    paddingHorizontal: spacing.xs,
    color: colors.text.primary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
