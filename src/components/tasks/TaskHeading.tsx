import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { LinkedText } from '@/components/ui/LinkedText';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/hooks/use-theme';

import type { TaskTextField } from './TaskTextFields';

interface TaskHeadingProps {
  readonly task: Schemas['Task'];
  readonly onEdit: (field: TaskTextField) => void;
}

export function TaskHeading({ task, onEdit }: TaskHeadingProps) {
  const styles = useStyles();
  const { t } = useTranslation(['tasks', 'common']);
  return (
    <View>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="cardTitle" selectable style={styles.title}>
          {task.title}
        </AppText>
        {task.canEdit && (
          <View style={styles.editButton}>
            <IconButton
              icon="edit"
              size={20}
              label={t('detail.edit')}
              onPress={() => onEdit('title')}
            />
          </View>
        )}
      </View>
      {task.description ? (
        <LinkedText color="textMuted" selectable>
          {task.description}
        </LinkedText>
      ) : null}
      {!task.description && task.canEdit && (
        <Touchable onPress={() => onEdit('description')} style={styles.addDescription}>
          <AppText color="accentText">{t('common:addDescription')}</AppText>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  titleRow: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, paddingVertical: spacing.xs },
  editButton: { alignSelf: 'flex-start', marginRight: -spacing.sm },
  addDescription: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
}));
