import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useMeeting } from '@/hooks/meetings/use-meeting';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';
import { listRegularItems } from '@/utils/agenda/agenda-items';
import { joinDetails } from '@/utils/formatters';
import { applyStart } from '@/utils/meeting-form/prefill';
import type { FollowUpSource } from '@/utils/meeting-form/values';
import { listFollowUpDates } from '@/utils/meetings/meeting-times';
import { isActiveTask } from '@/utils/tasks/filter-tasks';

interface FollowUpOptionsProps {
  readonly form: MeetingFormState;
  readonly source: FollowUpSource;
}

export function FollowUpOptions({ form, source }: FollowUpOptionsProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const { values, context, setValues, setFields } = form;
  const previous = useMeeting(source.previous.id).data ?? source.previous;
  const taskCount = previous.tasks.filter(isActiveTask).length;
  const items = listRegularItems(previous);
  const deferredCount = items.filter(({ isDeferred }) => isDeferred).length;

  return (
    <>
      <AppText variant="caption" color="textMuted">
        {joinDetails([
          previous.title,
          taskCount > 0 ? t('followUp.tasks', { count: taskCount }) : t('followUp.noTasks'),
          deferredCount > 0 && t('followUp.deferred', { count: deferredCount }),
        ])}
      </AppText>
      <SettingsGroup>
        {items.length > 0 && (
          <SwitchRow
            label={t('followUp.repeatAgenda')}
            description={t('common:itemCount', { count: items.length })}
            value={source.repeatsAgenda}
            onChange={(repeatsAgenda) => setFields({ source: { ...source, repeatsAgenda } })}
          />
        )}
        <SwitchRow
          label={t('followUp.approveMinutes')}
          value={source.approvesMinutes}
          onChange={(approvesMinutes) => setFields({ source: { ...source, approvesMinutes } })}
        />
      </SettingsGroup>
      {previous.startsAt && !values.calendarImport && (
        <ChipRow isWrapping label={t('followUp.dates')}>
          {listFollowUpDates(previous.startsAt).map(({ interval, startsAt }) => (
            <Chip
              key={interval}
              label={t(`followUp.${interval}`)}
              isSelected={startsAt === values.startsAt}
              onPress={() => setValues((current) => applyStart(current, startsAt, context.locale))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
