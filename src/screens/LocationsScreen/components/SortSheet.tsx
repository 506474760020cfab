import {
  SORT_ORDER_LABELS,
  SORT_ORDERS,
  type SortOrder,
} from '@/domain/locations/sortLocations';
import {
  type SingleSelectProps,
  SingleSelectSheet,
} from '@/modals/SingleSelectSheet';

export function SortSheet({
  hasPosition,
  ...selectProps
}: SingleSelectProps<SortOrder> & {hasPosition: boolean}) {
  const options = SORT_ORDERS.filter(
    sortOrder => hasPosition || sortOrder !== 'nearest',
  ).map(value => ({value, label: SORT_ORDER_LABELS[value]}));
  return (
    <SingleSelectSheet {...selectProps} title="Sort by" options={options} />
  );
}
