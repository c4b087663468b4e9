import moment from 'moment';
import {type FC, useState} from 'react';
import DatePicker from 'react-native-date-picker';
import {useTheme} from '../../utils';
import type {DateFieldProps} from './dateFieldProps';
import {Field} from './Field';
import {PickerPill} from './PickerPill';

export const DateField: FC<DateFieldProps> = ({value, onChange, ...field}) => {
  const {dark} = useTheme();
  const [open, setOpen] = useState(false);

  return (
    <Field {...field}>
      <PickerPill
        aria-label={field.label}
        chosen={value ? {label: moment(value).format('D MMM YYYY')} : undefined}
        placeholder="Any day"
        endIcon="calendar-blank-outline"
        open={open}
        invalid={Boolean(field.error)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <DatePicker
          modal
          open
          mode="date"
          title={field.label}
          theme={dark ? 'dark' : 'light'}
          date={moment(value ?? undefined).toDate()}
          onConfirm={date => {
            setOpen(false);
            onChange(moment(date).format(moment.HTML5_FMT.DATE));
          }}
          onCancel={() => setOpen(false)}
        />
      )}
    </Field>
  );
};
