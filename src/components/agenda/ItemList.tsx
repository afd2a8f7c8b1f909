import { useState, type ReactElement, type ReactNode } from 'react';
import ReorderableList, { type ReorderableListReorderEvent } from 'react-native-reorderable-list';

import type { Schemas } from '@/api/types';
import { CardSegment } from '@/components/ui/Card';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Divider } from '@/components/ui/Divider';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { MAX_AGENDA_ITEMS } from '@/constants/limits';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useDragGesture } from '@/hooks/agenda/use-drag-gesture';
import type { ItemEditor } from '@/hooks/agenda/use-item-editor';
import { useItemListScroll } from '@/hooks/agenda/use-item-list-scroll';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';
import { playLightHaptic } from '@/services/haptics';

import { PasteSheet } from './PasteSheet';

type AgendaItem = Schemas['AgendaItem'];

interface FooterCallbacks {
  /** Reports an entry row's focus, so that the list keeps it above the keyboard. */
  readonly onFocusChange: (isFocused: boolean) => void;
  /** Opens the paste sheet with `text` in it. */
  readonly onPaste: (text: string) => void;
}

interface ItemListProps {
  readonly editor: ItemEditor;
  /** Renders an ItemRow or an ItemEditForm, and any details below it. */
  readonly renderItem: (item: AgendaItem, index: number) => ReactNode;
  readonly header: ReactElement;
  readonly renderFooter: (callbacks: FooterCallbacks) => ReactElement;
  readonly hasPresenters: boolean;
  readonly participantNames?: readonly string[];
  /** Whether the footer begins with an ItemComposer, which closes the card. */
  readonly hasComposer: boolean;
  readonly highlightedItemId?: string;
  readonly onRefresh?: () => Promise<void>;
}

/** The reorderable card of an agenda's or a template's items. */
export function ItemList({
  editor,
  renderItem,
  header,
  renderFooter,
  hasPresenters,
  participantNames,
  hasComposer,
  highlightedItemId,
  onRefresh,
}: ItemListProps) {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle('bar');
  const { items, edit } = editor;
  const [isPasting, setIsPasting] = useState(false);
  const [pastedText, setPastedText] = useState('');
  const { dragProps, isDragging } = useDragGesture();
  const { listRef, scrollProps, setComposerFocused } = useItemListScroll<AgendaItem>({
    editedIndex: items.findIndex(({ id }) => id === edit?.itemId),
    highlightedIndex: items.findIndex(({ id }) => id === highlightedItemId),
  });

  function handleReorder({ from, to }: ReorderableListReorderEvent) {
    const item = items[from];
    if (item) editor.moveItem(item.id, to);
    playLightHaptic();
  }

  return (
    <>
      <ReorderableList
        {...dragProps}
        {...scrollProps}
        ref={listRef}
        data={[...items]}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <CardSegment
            isFirst={index === 0}
            isLast={!hasComposer && index === items.length - 1}
            style={item.id === highlightedItemId && styles.highlighted}
          >
            {index > 0 && <Divider />}
            {renderItem(item, index)}
          </CardSegment>
        )}
        onReorder={handleReorder}
        initialNumToRender={8}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <PullToRefresh enabled={!isDragging} onRefresh={onRefresh} />}
        ListHeaderComponent={header}
        ListFooterComponent={renderFooter({
          onFocusChange: setComposerFocused,
          onPaste: (text) => {
            setPastedText(text);
            setIsPasting(true);
          },
        })}
      />
      {/* A sibling of the list, because the sheet contains a virtualized list of its own. */}
      <DeferredMount>
        <PasteSheet
          isVisible={isPasting}
          hasPresenters={hasPresenters}
          participantNames={participantNames}
          text={pastedText}
          onChangeText={setPastedText}
          capacity={MAX_AGENDA_ITEMS - items.length}
          onAdd={editor.addItems}
          onClose={() => setIsPasting(false)}
        />
      </DeferredMount>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  highlighted: { backgroundColor: colors.accentSoft },
}));
