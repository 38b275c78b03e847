import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BODY_LENGTH } from '../../api/messages';
import { EMPTY_DRAFT, getDraft, updateDraft } from '../../stores/draftStore';
import {
  addressesBot,
  getSuggestions,
  suggestAskingBot,
  type Participants,
  type Suggestion,
} from '../../utils/chat/suggestions';
import { useCurrentEcosystem } from '../session/useCurrentEcosystem';
import { useDraft } from './useDraft';
import type { SendMessage } from './useSendMessage';

export interface ComposerOptions {
  draftKey: string;
  participants: Participants;
  sendMessage: SendMessage;
}

export function useComposer({ draftKey, participants, sendMessage }: ComposerOptions) {
  const { t } = useTranslation('chat');
  const { role } = useCurrentEcosystem();
  const draft = useDraft(draftKey);
  const [caretIndex, setCaretIndex] = useState(Infinity);
  const body = draft.text.trim();

  function getValidationError(): string | null {
    const excessLength = [...body].length - MAX_BODY_LENGTH;
    if (excessLength > 0) return t('composer.tooLong', { count: excessLength });
    return body.startsWith('/') && !participants.mayHaveBot ? t('composer.noBot') : null;
  }

  function chooseSuggestion({ completedText }: Suggestion) {
    updateDraft(draftKey, { text: completedText });
    setCaretIndex(Infinity);
  }

  // The field is cleared first, so that what is typed while the message is being stored is kept.
  async function sendDraft() {
    const { quote, attachments } = draft;
    updateDraft(draftKey, EMPTY_DRAFT);
    const isQueued = await sendMessage({
      body,
      quote,
      attachments,
      isCommand: addressesBot(body, participants.bots),
    });
    if (!isQueued) updateDraft(draftKey, { ...draft, text: draft.text + getDraft(draftKey).text });
  }

  const validationError = getValidationError();
  return {
    draft,
    validationError,
    canSend: validationError === null && (body !== '' || draft.attachments.length > 0),
    suggestions: [
      ...getSuggestions(draft.text, caretIndex, participants, role),
      ...suggestAskingBot(body, participants.ownerBot, t('composer.askBot')),
    ],
    setCaretIndex,
    chooseSuggestion,
    sendDraft,
  };
}
