import type { Schemas } from '@/api/types';
import type { IconName } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/theme';

interface KindAppearance {
  readonly icon: IconName;
  readonly textColor: ColorName;
  readonly stripeColor: ColorName;
}

export const KIND_APPEARANCES: Record<Schemas['NoteKind'], KindAppearance> = {
  note: { icon: 'notes', textColor: 'text', stripeColor: 'divider' },
  decision: { icon: 'gavel', textColor: 'decision', stripeColor: 'decision' },
  task: { icon: 'check-box', textColor: 'task', stripeColor: 'task' },
};
