import type {Dimension} from '@/models/dimension';
import type {LocationFields} from '@/models/location';

import type {ColumnMapping} from './columnMapping';
import type {RowProblem} from './importTable';
import type {DecimalMark} from './values/parseNumber';

/** The choices of the mapping step. */
export interface ImportOptions {
  mapping: ColumnMapping;
  /** Inferred from the table when undefined. */
  decimalMark?: DecimalMark;
  /** Applied to a row without a dimension. */
  defaultDimension: Dimension;
}

export interface ValidRow extends LocationFields {
  rowNumber: number;
  tags: string[];
  /** Describes each value that the row did not supply, such as "Y set to 64". */
  appliedDefaults: string[];
}

export interface RejectedRow extends RowProblem {
  rowNumber: number;
  /** Empty when the row has none. */
  name: string;
}

export interface ImportPreview {
  validRows: ValidRow[];
  rejectedRows: RejectedRow[];
}
