import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';

import {Button} from '@/components/Button';
import {DimensionControl} from '@/components/DimensionControl';
import {ListCard} from '@/components/ListCard';
import {Notice} from '@/components/Notice';
import {ScreenContent} from '@/components/ScreenContent';
import {ScreenFooter} from '@/components/ScreenFooter';
import {Section} from '@/components/Section';
import {StepTitle} from '@/components/StepTitle';
import {
  assignColumn,
  getColumnField,
  getMissingFields,
} from '@/domain/import/columnMapping';
import type {TableColumn} from '@/domain/import/describeColumns';
import type {ImportOptions} from '@/domain/import/importPreview';
import {SingleSelectSheet} from '@/modals/SingleSelectSheet';

import {describeSource} from '../describeSource';
import {FIELD_OPTIONS, getFieldLabel} from '../fieldOptions';
import type {ImportSource} from '../ImportStep';
import {ColumnRow} from './ColumnRow';
import {DecimalMarkField} from './DecimalMarkField';

interface MappingStepProps {
  source: ImportSource;
  onChange: (source: ImportSource) => void;
  onContinue: () => void;
}

export function MappingStep({source, onChange, onContinue}: MappingStepProps) {
  const {draft} = source;
  const {mapping, defaultDimension} = draft.options;
  const [editedColumn, setEditedColumn] = useState<TableColumn>();
  const missingFields = getMissingFields(mapping);

  function updateOptions(changes: Partial<ImportOptions>) {
    onChange({
      ...source,
      draft: {...draft, options: {...draft.options, ...changes}},
    });
  }

  return (
    <>
      <ScreenContent>
        <StepTitle
          title="Match the columns"
          subtitle={describeSource(source)}
        />
        <DecimalMarkField
          draft={draft}
          onChange={decimalMark => updateOptions({decimalMark})}
        />
        <Section label="Tap a column to change what it holds">
          <ListCard>
            {draft.columns.map(column => (
              <ColumnRow
                key={column.index}
                column={column}
                field={getColumnField(mapping, column.index)}
                onPress={() => setEditedColumn(column)}
              />
            ))}
          </ListCard>
        </Section>
        <Section label="Rows without a dimension are in the">
          <DimensionControl
            value={defaultDimension}
            onChange={dimension => updateOptions({defaultDimension: dimension})}
          />
        </Section>
      </ScreenContent>
      <ScreenFooter>
        {missingFields.length > 0 && (
          <Notice
            icon={TriangleAlert}
            tone="warning"
            message={`Choose a column for ${missingFields.map(getFieldLabel).join(' and ')}.`}
          />
        )}
        <Button
          label="Preview"
          isDisabled={missingFields.length > 0}
          onPress={onContinue}
        />
      </ScreenFooter>
      <SingleSelectSheet
        title={`What’s in “${editedColumn?.label}”?`}
        options={FIELD_OPTIONS}
        value={editedColumn && getColumnField(mapping, editedColumn.index)}
        isVisible={editedColumn !== undefined}
        onClose={() => setEditedColumn(undefined)}
        onChange={field =>
          editedColumn &&
          updateOptions({
            mapping: assignColumn(mapping, editedColumn.index, field),
          })
        }
      />
    </>
  );
}
