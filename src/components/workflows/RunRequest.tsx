import type { Run } from '../../api/runs';
import { RequestQuote } from './RequestQuote';

export function RunRequest({ run: { sourceMessage, note, createdByName } }: { run: Run }) {
  return (
    <>
      {sourceMessage && <RequestQuote authorName={sourceMessage.senderName} text={sourceMessage.body} />}
      {note && <RequestQuote authorName={createdByName} text={note} />}
    </>
  );
}
