import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardHeader } from '@/components/ui/CardHeader';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';

interface RecentSearchesProps {
  readonly queries: readonly string[];
  readonly onSelect: (query: string) => void;
  readonly onClear: () => void;
}

export function RecentSearches({ queries, onSelect, onClear }: RecentSearchesProps) {
  const { t } = useTranslation('search');
  return (
    <Card>
      <CardHeader
        title={t('recent.title')}
        trailing={
          <Button variant="text" size="compact" label={t('recent.clear')} onPress={onClear} />
        }
      />
      {queries.map((query, index) => (
        <Row
          key={query}
          aria-label={query}
          gutter={<Icon name="history" size={20} />}
          hasDivider={index > 0}
          onPress={() => onSelect(query)}
        >
          <AppText numberOfLines={2}>{query}</AppText>
        </Row>
      ))}
    </Card>
  );
}
