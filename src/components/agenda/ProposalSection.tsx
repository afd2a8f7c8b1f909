import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useTheme } from '@/hooks/use-theme';

import { ProposalComposer } from './ProposalComposer';
import { ProposalRow } from './ProposalRow';

// The rows are in the agenda list's header or footer, so they are not virtualized.
const COLLAPSED_ROW_COUNT = 10;

interface ProposalSectionProps {
  readonly meeting: Schemas['Meeting'];
  /** For the row in which a participant proposes an item. */
  readonly onFocusChange?: (isFocused: boolean) => void;
}

/** The organizer's proposals to answer, or a participant's own with a row to add one. */
export function ProposalSection({ meeting, onFocusChange }: ProposalSectionProps) {
  const { t } = useTranslation('agenda');
  const { spacing } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { proposals, isOrganizer, canContribute, finishedAt } = meeting;
  const canPropose = canContribute && !isOrganizer && !finishedAt;
  const hasProposals = proposals.length > 0;
  if (!hasProposals && !canPropose) return null;

  const visibleProposals = isExpanded ? proposals : proposals.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View style={isOrganizer && { marginTop: spacing.xs, marginBottom: spacing.md }}>
      {hasProposals && (
        <SectionLabel>{t(isOrganizer ? 'proposals.received' : 'proposals.own')}</SectionLabel>
      )}
      <Card edgeColor="border">
        {visibleProposals.map((proposal, index) => (
          <ProposalRow
            key={proposal.id}
            meeting={meeting}
            proposal={proposal}
            hasDivider={index > 0}
          />
        ))}
        {visibleProposals.length < proposals.length && (
          <Button
            variant="text"
            size="compact"
            label={t('proposals.showAll', { total: proposals.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
        {canPropose && hasProposals && <Divider />}
        {canPropose && onFocusChange && (
          <ProposalComposer meeting={meeting} onFocusChange={onFocusChange} />
        )}
      </Card>
    </View>
  );
}
