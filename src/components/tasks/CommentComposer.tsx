import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Field } from '@/components/ui/Field';
import { MessageInput } from '@/components/ui/MessageInput';
import { MAX_COMMENT_LENGTH } from '@/constants/limits';
import { useTaskActions } from '@/hooks/sync/use-write-actions';
import { useLengthError } from '@/hooks/use-length-error';
import { useSubmittableDraft } from '@/hooks/use-submittable-draft';

interface CommentComposerProps {
  readonly task: Schemas['TaskDetail'];
  readonly onAdd: () => void;
}

export function CommentComposer({ task, onAdd }: CommentComposerProps) {
  const { t } = useTranslation('tasks');
  const { createComment } = useTaskActions();
  const { draft, setDraft, submitDraft } = useSubmittableDraft<string>(
    `comment-draft:${task.id}`,
    '',
    (body) => {
      onAdd();
      return createComment(task, body.trim());
    },
  );
  const error = useLengthError(draft, MAX_COMMENT_LENGTH);
  return (
    <BottomBar>
      <Field error={error}>
        <MessageInput
          label={t('comments.placeholder')}
          placeholder={t('comments.placeholder')}
          sendLabel={t('comments.send')}
          value={draft}
          isInvalid={error !== null}
          isSendDisabled={error !== null}
          onChangeText={setDraft}
          onSend={submitDraft}
        />
      </Field>
    </BottomBar>
  );
}
