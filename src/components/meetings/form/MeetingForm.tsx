import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { FormScreen } from '@/components/ui/FormScreen';
import { HeaderBar } from '@/components/ui/HeaderBar';
import { TextField } from '@/components/ui/TextField';
import { useFieldErrorMessage } from '@/hooks/meetings/use-field-error-message';
import { useMeetingForm } from '@/hooks/meetings/use-meeting-form';
import { usePrefillContext } from '@/hooks/meetings/use-prefill-context';
import { useOfflineReason } from '@/hooks/sync/use-offline-reason';
import { useCurrentUser } from '@/hooks/use-session';
import { applyFollowUp, applyTemplate } from '@/utils/meeting-form/prefill';
import { convertMeetingToValues, createBlankValues } from '@/utils/meeting-form/values';

import { AgendaSourceField } from './AgendaSourceField';
import { CalendarImportField } from './CalendarImportField';
import { DetailFields } from './DetailFields';
import { OptionalFields } from './OptionalFields';
import { ParticipantsField } from './ParticipantsField';

interface MeetingFormProps {
  /** The meeting to edit. Without it the form creates one, from `previous` or `template` if given. */
  readonly meeting?: Schemas['Meeting'];
  readonly previous?: Schemas['Meeting'];
  readonly template?: Schemas['Template'];
}

export function MeetingForm({ meeting, previous, template }: MeetingFormProps) {
  const { t } = useTranslation('meetings');
  const { organization } = useCurrentUser();
  const context = usePrefillContext();
  const getMessage = useFieldErrorMessage();
  const offlineReason = useOfflineReason();
  const form = useMeetingForm(meeting, context, () => {
    if (meeting) return convertMeetingToValues(meeting);
    const values = createBlankValues(organization.id, context.now);
    if (previous) return applyFollowUp(values, previous, context);
    return template ? applyTemplate(values, template) : values;
  });
  const { values, errors, setFields } = form;
  const isDraft = !values.startsAt && !meeting?.agendaSentAt;

  return (
    <FormScreen
      header={<HeaderBar leading="cancel" title={t(meeting ? 'menu.edit' : 'list.new')} />}
      footer={
        <BottomBar>
          <Button
            label={t(isDraft ? 'form.saveDraft' : 'form.save')}
            isLoading={form.isSaving}
            disabledReason={offlineReason}
            onPress={form.save}
          />
        </BottomBar>
      }
    >
      {!meeting && !previous && <CalendarImportField form={form} />}
      <TextField
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        value={values.title}
        error={getMessage(errors.title)}
        onChangeText={(title) => setFields({ title })}
        returnKeyType="done"
      />
      {!meeting && <AgendaSourceField form={form} />}
      <DetailFields form={form} isStartRequired={Boolean(meeting?.finishedAt)} />
      <ParticipantsField form={form} />
      <OptionalFields form={form} />
    </FormScreen>
  );
}
