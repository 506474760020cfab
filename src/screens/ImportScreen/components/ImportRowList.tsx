import {FlashList} from '@shopify/flash-list';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import {match} from 'ts-pattern';

import {Divider} from '@/components/Card';
import {LocationSummary} from '@/components/LocationSummary';
import {SectionLabel} from '@/components/Section';
import {TextButton} from '@/components/TextButton';
import {formatInteger} from '@/domain/format/numbers';
import type {ImportPreview} from '@/domain/import/importPreview';
import {SCREEN_PADDING} from '@/theme/metrics';

import {buildListItems, type ListItem} from '../buildListItems';
import * as S from '../ImportScreen.style';
import {RejectedRowSummary} from './RejectedRowSummary';

/** Keeps the valid rows within reach below a long list of rejections. */
const COLLAPSED_REJECTION_COUNT = 5;

interface ImportRowListProps {
  preview: ImportPreview;
  rejectedLabel: string;
  validLabel: string;
  header: ReactElement;
}

export function ImportRowList({
  preview,
  rejectedLabel,
  validLabel,
  header,
}: ImportRowListProps) {
  const [maxRejectionCount, setMaxRejectionCount] = useState(
    COLLAPSED_REJECTION_COUNT,
  );
  const items = useMemo(
    () =>
      buildListItems(
        {label: rejectedLabel, rows: preview.rejectedRows},
        maxRejectionCount,
      ).concat(buildListItems({label: validLabel, rows: preview.validRows})),
    [preview, rejectedLabel, validLabel, maxRejectionCount],
  );

  function renderItem({item}: {item: ListItem}) {
    return match(item)
      .with({type: 'label'}, ({label}) => (
        <S.SectionHeader>
          <SectionLabel>{label}</SectionLabel>
        </S.SectionHeader>
      ))
      .with({type: 'row'}, ({row, isFirst, isLast}) => (
        <S.RowSegment accessible $isFirst={isFirst} $isLast={isLast}>
          {!isFirst && <Divider />}
          {'reason' in row ? (
            <RejectedRowSummary row={row} />
          ) : (
            <LocationSummary
              location={row}
              caption={row.appliedDefaults.join(' · ') || undefined}
            />
          )}
        </S.RowSegment>
      ))
      .with({type: 'expander'}, ({rowCount}) => (
        <S.RowSegment $isFirst={false} $isLast>
          <Divider />
          <TextButton
            label={`Show all ${formatInteger(rowCount)}`}
            onPress={() => setMaxRejectionCount(Infinity)}
          />
        </S.RowSegment>
      ))
      .exhaustive();
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: SCREEN_PADDING, paddingBottom: SCREEN_PADDING},
});
