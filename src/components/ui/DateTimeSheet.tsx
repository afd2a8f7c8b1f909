import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-stores';
import { useTheme } from '@/hooks/use-theme';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface DateTimeSheetProps {
  readonly isVisible: boolean;
  readonly onClose: () => void;
  readonly title: string;
  /** 'date' keeps the time of day of value; 'time' keeps its date. */
  readonly mode: 'date' | 'time';
  readonly value: Date;
  /** Called just after onClose, so it may open the next picker. */
  readonly onConfirm: (value: Date) => void;
}

/** The system's picker: in a Sheet on iOS, as its own dialog on Android. Keep it mounted. */
export function DateTimeSheet({
  isVisible,
  onClose,
  title,
  mode,
  value,
  onConfirm,
}: DateTimeSheetProps) {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const { locale } = useFormatters();
  const { scheme, colors } = useTheme();

  function handleConfirm(newValue: Date) {
    onClose();
    onConfirm(newValue);
  }

  return (
    <DatePicker
      isVisible={isVisible}
      mode={mode}
      value={value}
      accessibilityLabel={title}
      locale={locale}
      colorScheme={scheme}
      accentColor={colors.accent}
      onConfirm={handleConfirm}
      onCancel={onClose}
      renderSheet={(content) => (
        <Sheet
          isVisible={isVisible}
          title={title}
          onClose={content.onCancel}
          footer={<Button label={t('done')} onPress={content.onConfirm} />}
        >
          {content.picker}
        </Sheet>
      )}
    />
  );
}
