import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { SettingRow } from '@/components/ui/SettingRow';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { MAX_MEETING_MINUTES, MIN_MEETING_MINUTES } from '@/constants/limits';
import { useFieldErrorMessage } from '@/hooks/meetings/use-field-error-message';
import { useFormatters } from '@/hooks/use-formatters';
import { parseWholeNumber } from '@/utils/whole-number';

const PRESET_MINUTES = [15, 30, 45, 60, 90, 120, 180];
const RANGE_ERROR = {
  code: 'range',
  minimum: MIN_MEETING_MINUTES,
  maximum: MAX_MEETING_MINUTES,
} as const;

interface DurationRowProps {
  readonly minutes: number;
  readonly onChange: (minutes: number) => void;
}

export function DurationRow({ minutes, onChange }: DurationRowProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const { formatDuration } = useFormatters();
  const getMessage = useFieldErrorMessage();
  const [isVisible, setIsVisible] = useState(false);
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const typedMinutes = parseWholeNumber(text, MIN_MEETING_MINUTES, MAX_MEETING_MINUTES);

  function openSheet() {
    setText(String(minutes));
    setIsSubmitted(false);
    setIsVisible(true);
  }

  function selectMinutes(newMinutes: number) {
    onChange(newMinutes);
    setIsVisible(false);
  }

  function submitText() {
    setIsSubmitted(true);
    if (typedMinutes !== null) selectMinutes(typedMinutes);
  }

  return (
    <>
      <SettingRow
        icon="hourglass-empty"
        label={t('fields.duration')}
        value={formatDuration(minutes)}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isVisible}
        title={t('fields.duration')}
        onClose={() => setIsVisible(false)}
        footer={<Button label={t('common:done')} onPress={submitText} />}
      >
        <ChipRow isWrapping label={t('fields.duration')}>
          {PRESET_MINUTES.map((preset) => (
            <Chip
              key={preset}
              label={formatDuration(preset)}
              isSelected={preset === typedMinutes}
              onPress={() => selectMinutes(preset)}
            />
          ))}
        </ChipRow>
        <TextField
          label={t('form.minutes')}
          value={text}
          onChangeText={setText}
          error={isSubmitted && typedMinutes === null ? getMessage(RANGE_ERROR) : null}
          inputMode="numeric"
          selectTextOnFocus
          onSubmitEditing={submitText}
        />
      </Sheet>
    </>
  );
}
