import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PendingMark } from '@/components/sync/PendingMark';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { AppText } from '@/components/ui/AppText';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Skeleton } from '@/components/ui/Skeleton';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useIsOnline } from '@/hooks/sync/use-connectivity';
import { useScrollToNewRow } from '@/hooks/tasks/use-scroll-to-new-row';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles } from '@/hooks/use-theme';

import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { TaskHeading } from './TaskHeading';
import { TaskMenu } from './TaskMenu';
import { TaskProperties } from './TaskProperties';
import type { TaskTextField } from './TaskTextFields';
import { TaskTextSheet } from './TaskTextSheet';

interface TaskDetailProps {
  readonly task: Schemas['TaskDetail'];
  readonly onRefresh: () => Promise<void>;
}

/** Replaces the comments of a task that has none, or that is known only from a list. */
function CommentNotice({ task }: Pick<TaskDetailProps, 'task'>) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const isOnline = useIsOnline();
  const isIncomplete = task.comments.length < task.commentCount;
  if (isIncomplete && isOnline) return <Skeleton rowCounts={[1]} hasHeaders={false} />;
  if (!isIncomplete && task.comments.length > 0) return null;
  return (
    <AppText variant="label" color="textMuted" style={styles.notice}>
      {t(isIncomplete ? 'comments.notLoaded' : 'comments.empty')}
    </AppText>
  );
}

export function TaskDetail({ task, onRefresh }: TaskDetailProps) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const contentStyle = useScrollContentStyle('bar');
  const [editedField, setEditedField] = useState<TaskTextField | null>(null);
  const { listRef, handleContentSizeChange, requestScroll } =
    useScrollToNewRow<Schemas['Comment']>();
  const lastIndex = task.comments.length - 1;

  return (
    <Screen avoidsKeyboard footer={<CommentComposer task={task} onAdd={requestScroll} />}>
      <HeaderBar
        title={t('detail.title')}
        actions={
          <>
            <PendingMark recordId={task.id} />
            <TaskMenu task={task} onEdit={() => setEditedField('title')} />
          </>
        }
      />
      <SyncBanner style={styles.banner} />
      <FlatList
        ref={listRef}
        data={task.comments}
        keyExtractor={({ id }) => id}
        initialNumToRender={3}
        windowSize={LIST_WINDOW_SIZE}
        renderItem={({ item, index }) => (
          <CommentRow comment={item} isFirst={index === 0} isLast={index === lastIndex} />
        )}
        contentContainerStyle={contentStyle}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onContentSizeChange={handleContentSizeChange}
        refreshControl={<PullToRefresh onRefresh={onRefresh} />}
        ListHeaderComponent={
          <View style={styles.header}>
            <TaskHeading task={task} onEdit={setEditedField} />
            <TaskProperties task={task} />
            <View>
              <SectionLabel>{t('comments.title')}</SectionLabel>
              <CommentNotice task={task} />
            </View>
          </View>
        }
      />
      <DeferredMount>
        <TaskTextSheet
          task={task}
          focusedField={editedField}
          onClose={() => setEditedField(null)}
        />
      </DeferredMount>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  banner: { marginHorizontal: spacing.screen },
  header: { gap: spacing.md },
  notice: { marginBottom: spacing.sm },
}));
