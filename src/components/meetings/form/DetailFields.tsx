import { useTranslation } from 'react-i18next';

import { CategoryRow } from '@/components/team/CategoryRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { useFieldErrorMessage } from '@/hooks/meetings/use-field-error-message';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';
import { applyStart } from '@/utils/meeting-form/prefill';

import { DurationRow } from './DurationRow';
import { InputRow } from './InputRow';
import { StartRow } from './StartRow';

interface DetailFieldsProps {
  readonly form: MeetingFormState;
  readonly isStartRequired: boolean;
}

export function DetailFields({ form, isStartRequired }: DetailFieldsProps) {
  const { t } = useTranslation('meetings');
  const getMessage = useFieldErrorMessage();
  const { values, errors, context, setValues, setFields } = form;
  return (
    <SettingsGroup>
      <StartRow
        startsAt={values.startsAt}
        isRequired={isStartRequired}
        onChange={(startsAt) =>
          setValues((current) => applyStart(current, startsAt, context.locale))
        }
      />
      <DurationRow
        minutes={values.durationMin}
        onChange={(durationMin) => setFields({ durationMin, isDurationChosen: true })}
      />
      <InputRow
        icon="place"
        label={t('fields.location')}
        value={values.location}
        error={getMessage(errors.location)}
        onChangeText={(location) => setFields({ location })}
      />
      <InputRow
        icon="videocam"
        label={t('fields.videoLink')}
        value={values.videoLink}
        error={getMessage(errors.videoLink)}
        onChangeText={(videoLink) => setFields({ videoLink })}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <CategoryRow
        kind="project"
        organizationId={values.organizationId}
        value={values.project}
        onChange={(project) => setFields({ project })}
      />
      <CategoryRow
        kind="department"
        organizationId={values.organizationId}
        value={values.department}
        onChange={(department) => setFields({ department })}
      />
    </SettingsGroup>
  );
}
