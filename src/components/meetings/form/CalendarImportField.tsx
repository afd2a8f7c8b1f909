import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchMeeting, getImportedMeetingsResource } from '@/api/meetings';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DeferredMount } from '@/components/ui/DeferredMount';
import type { MeetingFormState } from '@/hooks/meetings/use-meeting-form';
import { useResource } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useChoice } from '@/hooks/use-confirm';
import { useServices } from '@/hooks/use-stores';
import { useToast } from '@/hooks/use-toast';
import type { StackNavigation } from '@/navigation/types';
import type { CalendarOccurrence } from '@/services/types';
import { applyCalendarEvent, applyFollowUp } from '@/utils/meeting-form/prefill';
import { findImportedMeeting, findPreviousInSeries } from '@/utils/meetings/calendar-imports';
import { parseCalendarEvent } from '@/utils/parsers/calendar-event/parse-calendar-event';

import { CalendarEventSheet } from './CalendarEventSheet';

export function CalendarImportField({ form }: { readonly form: MeetingFormState }) {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation<StackNavigation>();
  const { calendar } = useServices();
  const client = useApiClient();
  const choose = useChoice();
  const showToast = useToast();
  const importedMeetings = useResource(getImportedMeetingsResource()).data?.items ?? [];
  const [isDenied, setIsDenied] = useState(false);
  const [occurrences, setOccurrences] = useState<CalendarOccurrence[] | null>(null);
  const { values, initialValues, context, setValues } = form;

  const openSettings = useAsyncAction(calendar.openSettings);
  const listEvents = useAsyncAction(
    async () => {
      const permission = await calendar.requestPermission();
      setIsDenied(permission === 'denied');
      if (permission === 'granted') setOccurrences(await calendar.listUpcomingEvents());
    },
    () => showToast({ kind: 'error', message: t('readFailed') }),
  );

  async function importOccurrence(occurrence: CalendarOccurrence) {
    const { id, seriesId } = occurrence;
    const event = {
      id,
      seriesId,
      ...parseCalendarEvent({ ...occurrence, currentUserEmail: context.organizerEmail }),
    };
    // A second import replaces the first instead of adding to it.
    const baseValues = values.calendarImport ? initialValues : values;
    setValues(applyCalendarEvent(baseValues, event, context));

    const previous = findPreviousInSeries(importedMeetings, event);
    if (!previous || baseValues.source.kind !== 'blank') return;
    const previousMeeting = await fetchMeeting(client, previous.id);
    setValues((current) => applyFollowUp(current, previousMeeting, context));
  }

  const selectEvent = useAsyncAction(async (occurrence: CalendarOccurrence) => {
    setOccurrences(null);
    const duplicate = findImportedMeeting(importedMeetings, occurrence.id);
    if (!duplicate) return importOccurrence(occurrence);
    const choice = await choose({
      title: t('duplicate.title'),
      message: t('duplicate.message', { title: duplicate.title }),
      choices: [
        { value: 'open', label: t('duplicate.open') },
        { value: 'import', label: t('duplicate.importAgain') },
      ],
    });
    if (choice === 'open') navigation.replace('Meeting', { meetingId: duplicate.id });
    if (choice === 'import') await importOccurrence(occurrence);
  });

  return (
    <>
      <Button
        variant="soft"
        icon="event"
        label={t('import')}
        isLoading={listEvents.isPending || selectEvent.isPending}
        onPress={listEvents.run}
      />
      {isDenied && (
        <Banner
          icon="event-busy"
          tone="task"
          message={t('denied')}
          action={{ label: t('openSettings'), onPress: openSettings.run }}
        />
      )}
      <DeferredMount>
        <CalendarEventSheet
          occurrences={occurrences}
          importedMeetings={importedMeetings}
          onSelect={selectEvent.run}
          onClose={() => setOccurrences(null)}
        />
      </DeferredMount>
    </>
  );
}
