import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useSectionTitle } from '@/hooks/notes/use-section-title';
import { createStyles } from '@/hooks/use-theme';
import type { NoteSection } from '@/utils/notes/note-rows';

interface SectionFooterProps {
  readonly section: NoteSection;
  readonly hasDivider: boolean;
  /** The current item's menu button. */
  readonly menu: ReactNode;
  /** Set on the current item when another follows it. */
  readonly nextItemId: string | undefined;
  readonly onStartWriting: (sectionId: string | null) => void;
  readonly onGoToSection: (sectionId: string | null) => void;
}

/** A card's empty row, with the current item's controls. */
export const SectionFooter = memo(function SectionFooter({
  section,
  hasDivider,
  menu,
  nextItemId,
  onStartWriting,
  onGoToSection,
}: SectionFooterProps) {
  const styles = useStyles();
  const { t } = useTranslation('notes');
  const title = useSectionTitle()(section);
  return (
    <View style={[styles.footer, hasDivider && styles.divided]}>
      <Touchable
        aria-label={t('emptyRowLabel', { title })}
        onPress={() => onStartWriting(section.id)}
        style={styles.emptyRow}
      >
        <Icon name="add" size={20} />
        <AppText color="textMuted" style={styles.label}>
          {t('emptyRow')}
        </AppText>
      </Touchable>
      <View style={styles.controls}>
        {menu}
        {nextItemId && (
          <Button
            variant="text"
            size="compact"
            icon="arrow-downward"
            label={t('nextItem')}
            onPress={() => onGoToSection(nextItemId)}
          />
        )}
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  divided: { borderTopWidth: 1, borderTopColor: colors.divider },
  emptyRow: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.row,
  },
  label: { flexShrink: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
}));
