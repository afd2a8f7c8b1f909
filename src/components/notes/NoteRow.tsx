import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PendingMark } from '@/components/sync/PendingMark';
import { TaskCheckbox } from '@/components/tasks/TaskCheckbox';
import { Avatar } from '@/components/ui/Avatar';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useCurrentUser } from '@/hooks/use-session';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { splitLinks } from '@/utils/split-links';

import { KIND_APPEARANCES } from './note-kinds';
import { NoteContent } from './NoteContent';

interface NoteRowProps {
  readonly note: Schemas['Note'];
  readonly task: Schemas['Task'] | undefined;
  readonly hasDivider: boolean;
  readonly isHighlighted: boolean;
  readonly onPress: (note: Schemas['Note']) => void;
}

export const NoteRow = memo(function NoteRow({
  note,
  task,
  hasDivider,
  isHighlighted,
  onPress,
}: NoteRowProps) {
  const styles = useStyles();
  const { t } = useTranslation(['notes', 'common']);
  const { colors } = useTheme();
  const { email } = useCurrentUser();
  const { author } = note;
  const handlePress = () => onPress(note);
  const actionLabel = t(note.canEdit ? 'editNote' : 'common:moreActions');
  const content = <NoteContent note={note} task={task} />;
  const rowProps = {
    hasDivider,
    stripeColor: colors[KIND_APPEARANCES[note.kind].stripeColor],
    leadingControl: task && <TaskCheckbox task={task} />,
    accessory: (
      <>
        <PendingMark recordId={note.id} />
        {author && author.email !== email && <Avatar person={author} isLabelled />}
      </>
    ),
  };
  // A screen reader cannot reach a link inside a button, so such a row has a separate button.
  const hasLinks = splitLinks(note.text).some(({ kind }) => kind !== 'plain');

  return (
    <View
      testID={isHighlighted ? 'highlighted-note' : undefined}
      style={isHighlighted && styles.highlighted}
    >
      {hasLinks ? (
        <Row
          {...rowProps}
          trailingControl={
            <IconButton
              icon={note.canEdit ? 'edit' : 'more-vert'}
              size={20}
              color="textMuted"
              label={actionLabel}
              onPress={handlePress}
            />
          }
        >
          <Pressable accessible={false} tabIndex={-1} onPress={handlePress}>
            {content}
          </Pressable>
        </Row>
      ) : (
        <Row {...rowProps} accessibilityHint={actionLabel} onPress={handlePress}>
          {content}
        </Row>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing }) => ({
  highlighted: {
    marginHorizontal: -spacing.cardPadding,
    paddingHorizontal: spacing.cardPadding,
    backgroundColor: colors.accentSoft,
  },
}));
