import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LIST_SCOPES } from '@/api/meetings';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SearchButton } from '@/components/ui/SearchField';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';

export type ListScope = (typeof LIST_SCOPES)[number];

interface MeetingListHeaderProps {
  /** False for a user without meetings, who can still search tasks. */
  readonly hasScopes: boolean;
  readonly scope: ListScope;
  readonly draftCount: number;
  readonly onChangeScope: (scope: ListScope) => void;
}

export function MeetingListHeader({
  hasScopes,
  scope,
  draftCount,
  onChangeScope,
}: MeetingListHeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <SearchButton label={t('list.search')} onPress={() => navigation.navigate('Search')} />
      {hasScopes && (
        <ChipRow label={t('list.scopes')}>
          {LIST_SCOPES.map((value) => (
            <Chip
              key={value}
              label={joinDetails([
                t(`list.${value}`),
                value === 'drafts' && draftCount > 0 && String(draftCount),
              ])}
              isSelected={value === scope}
              onPress={() => onChangeScope(value)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
}));
