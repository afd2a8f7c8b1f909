import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useItemSummary } from '@/hooks/templates/use-templates';
import { createStyles } from '@/hooks/use-theme';

const PREVIEWED_ITEM_COUNT = 4;

interface TemplateNoteProps {
  readonly template: Schemas['Template'];
  readonly color: string;
  readonly onPress: () => void;
}

/** A template as a sticky note. */
export function TemplateNote({ template: { name, items }, color, onPress }: TemplateNoteProps) {
  const styles = useStyles();
  const summarizeItems = useItemSummary();
  return (
    <Touchable onPress={() => onPress()} style={[styles.note, { backgroundColor: color }]}>
      <View style={styles.edge} />
      <View style={styles.content}>
        <AppText weight="bold" color="onTemplate" numberOfLines={3}>
          {name}
        </AppText>
        <View style={styles.items}>
          {items.slice(0, PREVIEWED_ITEM_COUNT).map(({ title }, index) => (
            <AppText key={index} variant="caption" color="onTemplate" numberOfLines={1}>
              {index + 1}. {title}
            </AppText>
          ))}
        </View>
        <AppText variant="caption" weight="semibold" color="onTemplate">
          {summarizeItems(items)}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, spacing, shadows }) => ({
  note: { flexGrow: 1, borderRadius: spacing.xs, boxShadow: shadows.card },
  edge: {
    height: 10,
    borderTopLeftRadius: spacing.xs,
    borderTopRightRadius: spacing.xs,
    backgroundColor: colors.templateEdge,
  },
  content: { flexGrow: 1, gap: 6, padding: spacing.md, paddingTop: 10 },
  items: { flexGrow: 1, gap: 1 },
}));
