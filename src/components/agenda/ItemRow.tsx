import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { TimeGutter } from '@/components/ui/TimeGutter';
import type { ItemEditor } from '@/hooks/agenda/use-item-editor';

import { DragHandle } from './DragHandle';

interface ItemRowProps {
  readonly item: Schemas['AgendaItem'];
  readonly index: number;
  readonly startTime?: string;
  /** Without them the row is read-only. */
  readonly commands?: ItemEditor['rowCommands'];
}

export function ItemRow({ item, index, startTime, commands }: ItemRowProps) {
  const { t } = useTranslation(['agenda', 'common']);
  const { id, title, presenter, minutes, isDeferred } = item;
  const duration = minutes > 0 ? t('common:duration.minutes', { minutes }) : undefined;
  return (
    <Row
      title={`${index + 1}. ${title}`}
      subtitle={presenter ?? undefined}
      gutter={<TimeGutter time={startTime} duration={duration} />}
      accessory={isDeferred && <Badge tone="task" label={t('defer.badge')} />}
      accessibilityHint={t('item.editHint')}
      onPress={commands && (() => commands.startEdit(item))}
      trailingControl={
        commands && (
          <DragHandle
            title={title}
            onPress={() => commands.startEdit(item)}
            onMove={(indexOffset) => commands.moveItem(id, index + indexOffset)}
          />
        )
      }
    />
  );
}
