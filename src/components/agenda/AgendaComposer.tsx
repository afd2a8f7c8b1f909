import type { ItemEditor } from '@/hooks/agenda/use-item-editor';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useStoredValue } from '@/hooks/sync/use-stored-value';

import { ItemComposer } from './ItemComposer';

interface AgendaComposerProps {
  readonly meetingId: string;
  readonly editor: ItemEditor;
  readonly participantNames: readonly string[];
  readonly onFocusChange: (isFocused: boolean) => void;
  readonly onPaste: (text: string) => void;
}

/** ItemComposer with a stored draft. Holding the draft here keeps typing from rendering the list. */
export function AgendaComposer({ meetingId, ...composerProps }: AgendaComposerProps) {
  const offlineReason = useOfflineReason();
  const [text, setText] = useStoredValue(`agenda-draft:${meetingId}`, '');
  return (
    <ItemComposer
      {...composerProps}
      hasPresenters
      text={text}
      onChangeText={(newText) => setText(newText || undefined)}
      disabledReason={offlineReason}
    />
  );
}
