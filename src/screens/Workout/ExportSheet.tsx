import type {FC} from 'react';
import {Button, Notice, Segmented, Sheet, Text, Toggle} from '../../components';
import type {ExportOptions} from './export.slice';

export type FileKind = 'PDF' | 'CSV';

interface ExportSheetProps {
  /** Null while the sheet is closed. */
  kind: FileKind | null;
  options: ExportOptions;
  hasIntermediates: boolean;
  onChange: (changes: Partial<ExportOptions>) => void;
  onExport: () => void;
  onClose: () => void;
  onHidden: () => void;
}

const DECIMAL_MARKS = [
  {value: 'device', label: 'Automatic'},
  {value: '.', label: 'Point'},
  {value: ',', label: 'Comma'},
] as const;

const MARK_HINTS = {
  device:
    'Follows this device’s region. Change it if your spreadsheet puts everything in one column.',
  '.': 'Times like 12.34, with commas between the columns.',
  ',': 'Times like 12,34, with semicolons between the columns.',
};

export const ExportSheet: FC<ExportSheetProps> = ({
  kind,
  options,
  hasIntermediates,
  onChange,
  onExport,
  ...sheet
}) => {
  const mark = options.decimalMark ?? 'device';
  return (
    <Sheet
      {...sheet}
      visible={kind !== null}
      title={`Export as ${kind ?? 'a file'}`}
      actions={
        <Button grow icon="tray-arrow-down" label="Export" onPress={onExport} />
      }>
      <Text color="quiet">
        One row for each lap that counts, in your units.
      </Text>
      {hasIntermediates && (
        <Toggle
          label="Include intermediates"
          detail="Adds the time and the speed of each segment"
          checked={options.intermediates}
          onChange={intermediates => onChange({intermediates})}
        />
      )}
      {kind === 'CSV' && (
        <>
          <Segmented
            labelled
            label="Decimal mark"
            options={DECIMAL_MARKS}
            value={mark}
            onChange={value =>
              onChange({decimalMark: value === 'device' ? null : value})
            }
          />
          <Notice message={MARK_HINTS[mark]} />
        </>
      )}
    </Sheet>
  );
};
