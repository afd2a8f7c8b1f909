import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState, type Dispatch, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { createMeeting, getMeetingListResource, LIST_SCOPES, updateMeeting } from '@/api/meetings';
import type { Schemas } from '@/api/types';
import { useSnapshots } from '@/hooks/sync/use-resource';
import { useApiClient } from '@/hooks/use-api-client';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useErrorToast, useToast } from '@/hooks/use-toast';
import type { StackNavigation } from '@/navigation/types';
import { getToday } from '@/utils/calendar-date';
import type { PrefillContext } from '@/utils/meeting-form/prefill';
import { buildCreateBody, buildUpdateBody } from '@/utils/meeting-form/request-body';
import { validateMeetingForm, type FormErrors } from '@/utils/meeting-form/validate';
import type { MeetingFormValues } from '@/utils/meeting-form/values';
import { mergeEntries, parseEntries } from '@/utils/meetings/participant-entries';

import { useStoreMeeting } from './use-store-meeting';

export interface MeetingFormState {
  readonly values: MeetingFormValues;
  readonly initialValues: MeetingFormValues;
  readonly errors: FormErrors;
  readonly context: PrefillContext;
  readonly setValues: Dispatch<SetStateAction<MeetingFormValues>>;
  readonly setFields: (fields: Partial<MeetingFormValues>) => void;
  readonly save: () => Promise<boolean>;
  readonly isSaving: boolean;
}

/** Edits `meeting`, or creates one when it is undefined. `buildInitialValues` is called once. */
export function useMeetingForm(
  meeting: Schemas['Meeting'] | undefined,
  context: PrefillContext,
  buildInitialValues: () => MeetingFormValues,
): MeetingFormState {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation<StackNavigation>();
  const client = useApiClient();
  const storeMeeting = useStoreMeeting();
  const { refetch } = useSnapshots();
  const showToast = useToast();
  const showError = useErrorToast();
  // One id for every attempt, so that saving again after a timeout creates no second meeting.
  const [newMeetingId] = useState(randomUUID);
  const [initialValues] = useState(buildInitialValues);
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [rejectedLink, setRejectedLink] = useState<string | null>(null);
  const { allowLeaving } = useDiscardGuard(values !== initialValues);
  const guestCount = meeting?.participants.filter(({ email }) => !email).length ?? 0;

  async function saveMeeting() {
    const participants = mergeEntries(
      values.participants,
      parseEntries(values.participantText),
      context,
    );
    const submittedValues = { ...values, participants, participantText: '' };
    setValues(submittedValues);
    setIsSubmitted(true);
    if (Object.values(validateMeetingForm(submittedValues, guestCount)).some(Boolean)) {
      showToast({ kind: 'error', message: t('form.checkFields') });
      return;
    }

    const savedMeeting = meeting
      ? await updateMeeting(client, meeting.id, buildUpdateBody(submittedValues, initialValues))
      : await createMeeting(client, buildCreateBody(submittedValues, newMeetingId));
    storeMeeting(savedMeeting);
    // After an offline restart, the cached lists are the only way to the meeting.
    for (const scope of LIST_SCOPES) void refetch(getMeetingListResource(scope, getToday()));
    // If the user has left during the request, navigating would remove another screen.
    if (!navigation.isFocused()) return;
    allowLeaving();
    if (meeting) navigation.goBack();
    else navigation.replace('Meeting', { meetingId: savedMeeting.id });
  }

  function handleSaveError(error: unknown) {
    if (error instanceof ApiError && error.code === 'plan_required') navigation.navigate('Upgrade');
    else if (error instanceof ApiError && error.fields.videoLink) setRejectedLink(values.videoLink);
    else showError(error);
  }

  const { run: save, isPending: isSaving } = useAsyncAction(saveMeeting, handleSaveError);
  const errors = validateMeetingForm(values, guestCount);
  // An empty title and a partly typed link are errors only after an attempt to save.
  if (!isSubmitted && errors.title?.code === 'required') errors.title = null;
  if (!isSubmitted) errors.videoLink = null;
  if (values.videoLink === rejectedLink) errors.videoLink = { code: 'link' };

  function setFields(fields: Partial<MeetingFormValues>) {
    setValues((current) => ({ ...current, ...fields }));
  }

  return { values, initialValues, errors, context, setValues, setFields, save, isSaving };
}
