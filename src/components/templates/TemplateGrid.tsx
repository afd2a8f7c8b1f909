import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, useWindowDimensions, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { LIST_WINDOW_SIZE } from '@/constants/lists';
import { useReadyMadeTemplates } from '@/hooks/templates/use-templates';
import { useScrollContentStyle } from '@/hooks/use-scroll-content-style';
import { createStyles, useTheme } from '@/hooks/use-theme';
import { getTemplateColor } from '@/utils/palette';

import { TemplateNote } from './TemplateNote';

type Template = Schemas['Template'];

const MIN_COLUMN_WIDTH = 160;
const MAX_COLUMN_COUNT = 3;
// Starts the ready-made notes on another colour than the user's first row.
const READY_MADE_COLOR_OFFSET = 2;

interface TemplateGridProps {
  readonly ownTemplates: readonly Template[];
  /** Shown while `ownTemplates` is empty. */
  readonly placeholder: ReactElement;
  readonly onSelect: (template: Template) => void;
  readonly onRefresh: () => Promise<void>;
}

/** Splits `templates` into rows of `columnCount` cells, and pads the last row with undefined. */
function splitIntoRows(templates: readonly Template[], columnCount: number) {
  return Array.from({ length: Math.ceil(templates.length / columnCount) }, (_, rowIndex) =>
    Array.from(
      { length: columnCount },
      (_, columnIndex) => templates[rowIndex * columnCount + columnIndex],
    ),
  );
}

export function TemplateGrid({
  ownTemplates,
  placeholder,
  onSelect,
  onRefresh,
}: TemplateGridProps) {
  const styles = useStyles();
  const { t } = useTranslation('templates');
  const { fontScale, sizes } = useTheme();
  const contentStyle = useScrollContentStyle('floatingButton');
  const readyMadeTemplates = useReadyMadeTemplates();
  const width = Math.min(useWindowDimensions().width, sizes.maxContentWidth);
  const fittingColumnCount = Math.floor(width / (MIN_COLUMN_WIDTH * fontScale));
  const columnCount = Math.min(Math.max(1, fittingColumnCount), MAX_COLUMN_COUNT);

  function getNoteColor(template: Template): string {
    const ownIndex = ownTemplates.indexOf(template);
    if (ownIndex >= 0) return getTemplateColor(ownIndex);
    return getTemplateColor(readyMadeTemplates.indexOf(template) + READY_MADE_COLOR_OFFSET);
  }

  return (
    <SectionList
      sections={[
        { key: 'own', title: t('own'), data: splitIntoRows(ownTemplates, columnCount) },
        {
          key: 'readyMade',
          title: t('readyMade'),
          data: splitIntoRows(readyMadeTemplates, columnCount),
        },
      ]}
      keyExtractor={(row, index) => row[0]?.id ?? String(index)}
      renderSectionHeader={({ section }) => <SectionLabel>{section.title}</SectionLabel>}
      renderSectionFooter={({ section }) =>
        section.data.length === 0 ? <View style={styles.placeholder}>{placeholder}</View> : null
      }
      windowSize={LIST_WINDOW_SIZE}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.map((template, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {template && (
                <TemplateNote
                  template={template}
                  color={getNoteColor(template)}
                  onPress={() => onSelect(template)}
                />
              )}
            </View>
          ))}
        </View>
      )}
      initialNumToRender={7}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.cardGap, marginBottom: spacing.cardGap },
  cell: { flex: 1 },
  placeholder: { marginBottom: spacing.cardGap },
}));
