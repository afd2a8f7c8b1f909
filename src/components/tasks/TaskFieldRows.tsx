import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Schemas } from '@/api/types';
import { CategoryRow } from '@/components/team/CategoryRow';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { DeferredMount } from '@/components/ui/DeferredMount';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SettingRow } from '@/components/ui/SettingRow';
import { SettingsGroup } from '@/components/ui/SettingsGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDueDateLabel } from '@/hooks/tasks/use-due-date-label';
import { useRemindDayOptions } from '@/hooks/tasks/use-remind-day-options';
import { useToday } from '@/hooks/use-now';
import type { TaskFields } from '@/sync/task-mutations';
import { getDisplayName } from '@/utils/person';
import { isOverdueTask } from '@/utils/tasks/filter-tasks';

import { DueDateSheet } from './DueDateSheet';
import { OwnerPickerSheet } from './OwnerPickerSheet';

type SheetName = 'owner' | 'dueDate' | 'remindDaysBefore';

interface TaskFieldRowsProps {
  readonly values: Required<Omit<TaskFields, 'title' | 'description'>>;
  readonly organizationId: string;
  readonly meeting?: Schemas['Task']['meeting'];
  readonly isReadOnly?: boolean;
  readonly onChange: (fields: TaskFields) => void;
}

/** The owner, due date, categories, reminders and source meeting of a new or saved task. */
export function TaskFieldRows({
  values,
  organizationId,
  meeting,
  isReadOnly,
  onChange,
}: TaskFieldRowsProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const navigation = useNavigation();
  const formatDueDate = useDueDateLabel();
  const remindDayOptions = useRemindDayOptions();
  const isOverdue = isOverdueTask(values, useToday());
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { owner, dueDate, remindersEnabled, remindDaysBefore } = values;

  function createSheetOpener(name: SheetName) {
    if (isReadOnly) return undefined;
    return () => {
      Keyboard.dismiss();
      setOpenSheet(name);
    };
  }

  function getSheetProps(name: SheetName) {
    return { isVisible: openSheet === name, onClose: () => setOpenSheet(null) };
  }

  function openMeeting(meetingId: string) {
    navigation.navigate('Meeting', { meetingId, segment: 'tasks' });
  }

  return (
    <>
      <SettingsGroup>
        <SettingRow
          icon="person"
          label={t('fields.owner')}
          value={getDisplayName(owner)}
          accessory={<Avatar person={owner} />}
          onPress={createSheetOpener('owner')}
        />
        <SettingRow
          icon="event"
          label={t('fields.due')}
          value={dueDate ? formatDueDate(dueDate) : t('due.none')}
          accessory={isOverdue && <Badge tone="danger" label={t('status.overdue')} />}
          onPress={createSheetOpener('dueDate')}
        />
        {(['project', 'department'] as const).map((kind) => (
          <CategoryRow
            key={kind}
            kind={kind}
            organizationId={organizationId}
            value={values[kind]}
            isReadOnly={isReadOnly}
            onChange={(category) => onChange({ [kind]: category })}
          />
        ))}
        <SwitchRow
          icon="notifications"
          label={t('reminders.label')}
          description={remindersEnabled && !dueDate ? t('reminders.needsDate') : undefined}
          value={remindersEnabled}
          isDisabled={isReadOnly}
          onChange={(isEnabled) => onChange({ remindersEnabled: isEnabled })}
        />
        {remindersEnabled && dueDate && (
          <SettingRow
            icon="schedule"
            label={t('reminders.start')}
            value={remindDayOptions.find(({ value }) => value === remindDaysBefore)?.label}
            onPress={createSheetOpener('remindDaysBefore')}
          />
        )}
        {meeting && (
          <SettingRow
            icon="book"
            label={t('fields.meeting')}
            value={meeting.title}
            onPress={meeting.canOpen ? () => openMeeting(meeting.id) : undefined}
          />
        )}
      </SettingsGroup>
      <DeferredMount>
        <OwnerPickerSheet
          {...getSheetProps('owner')}
          people={[owner]}
          value={owner.email}
          onSelect={(person) => onChange({ owner: person })}
        />
        <DueDateSheet
          {...getSheetProps('dueDate')}
          value={dueDate}
          onChange={(date) => onChange({ dueDate: date })}
        />
        <OptionSheet
          {...getSheetProps('remindDaysBefore')}
          title={t('reminders.start')}
          value={remindDaysBefore}
          options={remindDayOptions}
          onSelect={(dayCount) => onChange({ remindDaysBefore: dayCount })}
        />
      </DeferredMount>
    </>
  );
}
