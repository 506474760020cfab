import type {RejectedRow, ValidRow} from '@/domain/import/importPreview';

interface RowSection {
  label: string;
  rows: (ValidRow | RejectedRow)[];
}

export type ListItem =
  | {type: 'label'; label: string}
  | {
      type: 'row';
      row: ValidRow | RejectedRow;
      isFirst: boolean;
      isLast: boolean;
    }
  | {type: 'expander'; rowCount: number};

/** Flattens a section. Rows beyond `maxRowCount` are replaced by one expander. */
export function buildListItems(
  {label, rows}: RowSection,
  maxRowCount = Infinity,
): ListItem[] {
  if (rows.length === 0) {
    return [];
  }
  const items: ListItem[] = [{type: 'label', label}];
  rows.slice(0, maxRowCount).forEach((row, index) => {
    items.push({
      type: 'row',
      row,
      isFirst: index === 0,
      isLast: index === rows.length - 1,
    });
  });
  if (rows.length > maxRowCount) {
    items.push({type: 'expander', rowCount: rows.length});
  }
  return items;
}
