import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TemplatePicker } from '@/components/templates/TemplatePicker';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { Field } from '@/components/ui/Field';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';
import { createStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/formatters';
import { applyFollowUp, applyTemplate } from '@/utils/meeting-form/prefill';
import type { AgendaSource } from '@/utils/meeting-form/values';

import { FollowUpOptions } from './FollowUpOptions';
import { PreviousMeetingPicker } from './PreviousMeetingPicker';

const SOURCE_KINDS = ['blank', 'template', 'followUp'] as const;
const PREVIEWED_ITEM_COUNT = 4;

export function AgendaSourceField({ form }: { readonly form: MeetingFormState }) {
  const styles = useStyles();
  const { t } = useTranslation(['meetings', 'calendar', 'common']);
  const [pickerKind, setPickerKind] = useState<AgendaSource['kind'] | null>(null);
  const { values, context, setValues, setFields } = form;
  const { source, calendarImport } = values;
  const closePicker = () => setPickerKind(null);

  return (
    <View style={styles.section}>
      <Field label={t('source.label')}>
        <ChipRow isWrapping label={t('source.label')}>
          {SOURCE_KINDS.map((kind) => (
            <Chip
              key={kind}
              label={t(`source.${kind}`)}
              icon={kind === source.kind ? 'check' : undefined}
              isSelected={kind === source.kind}
              onPress={() =>
                kind === 'blank' ? setFields({ source: { kind } }) : setPickerKind(kind)
              }
            />
          ))}
        </ChipRow>
      </Field>
      {source.kind === 'template' && (
        <AppText variant="caption" color="textMuted">
          {joinDetails([
            source.template.name,
            t('common:itemCount', { count: source.template.items.length }),
          ])}
        </AppText>
      )}
      {source.kind === 'followUp' && <FollowUpOptions form={form} source={source} />}
      {calendarImport && calendarImport.agendaItems.length > 0 && (
        <SettingsGroup>
          <SwitchRow
            label={t('calendar:addItems', { count: calendarImport.agendaItems.length })}
            description={joinDetails([
              ...calendarImport.agendaItems
                .slice(0, PREVIEWED_ITEM_COUNT)
                .map(({ title }) => title),
              calendarImport.agendaItems.length > PREVIEWED_ITEM_COUNT && '…',
            ])}
            value={calendarImport.addsAgendaItems}
            onChange={(addsAgendaItems) =>
              setFields({ calendarImport: { ...calendarImport, addsAgendaItems } })
            }
          />
        </SettingsGroup>
      )}
      <DeferredMount>
        <TemplatePicker
          isVisible={pickerKind === 'template'}
          onClose={closePicker}
          selectedId={source.kind === 'template' ? source.template.id : undefined}
          onSelect={(template) => setValues((current) => applyTemplate(current, template))}
        />
        <PreviousMeetingPicker
          isVisible={pickerKind === 'followUp'}
          onClose={closePicker}
          selectedId={source.kind === 'followUp' ? source.previous.id : undefined}
          onSelect={(previous) => setValues((current) => applyFollowUp(current, previous, context))}
        />
      </DeferredMount>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { gap: spacing.md },
}));
