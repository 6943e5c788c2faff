import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { DateTime } from 'luxon';
import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { getLocalDate, getLocalInstant } from '@craftsman/domain/time/plain-date';
import { Button } from '../button';
import { useLocalization } from '../localization';
import { Sheet } from '../overlays/sheet';
import type { DateFieldProps } from './date-field-props';
import { formatDateValue } from './format-date-value';
import { PickerField } from './picker-field';

export function DateField({
  value,
  onChange,
  mode = 'date',
  ...fieldProps
}: DateFieldProps): ReactNode {
  const { t, formats } = useLocalization();
  const [iosSelection, setIosSelection] = useState<Date>();
  const isDate = mode === 'date';

  function confirmSelection(selection: Date): void {
    setIosSelection(undefined);
    const timeMs = selection.getTime();
    onChange(isDate ? getLocalDate(timeMs) : getLocalInstant(timeMs).slice(11, 16));
  }

  function openPicker(): void {
    const selection = value === null ? new Date() : DateTime.fromISO(value).toJSDate();
    if (Platform.OS === 'ios') return setIosSelection(selection);
    DateTimePickerAndroid.open({
      value: selection,
      mode,
      onValueChange: (_event, date) => confirmSelection(date),
    });
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value === null ? undefined : formatDateValue(value, mode, formats)}
        icon={isDate ? Calendar : Clock}
        onPress={openPicker}
      />
      {iosSelection && (
        <Sheet
          title={fieldProps.label}
          onClose={() => setIosSelection(undefined)}
          footer={
            <Button
              variant="primary"
              label={t('common.done')}
              onPress={() => confirmSelection(iosSelection)}
            />
          }
        >
          <DateTimePicker
            value={iosSelection}
            mode={mode}
            display={isDate ? 'inline' : 'spinner'}
            locale={formats.locale}
            onValueChange={(_event, date) => setIosSelection(date)}
            style={{ alignSelf: 'center' }}
          />
        </Sheet>
      )}
    </>
  );
}
