import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {type ReactElement, useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';

import {useBottomPadding} from '@/hooks/useBottomPadding';
import type {Location} from '@/models/location';
import {BUTTON_HEIGHT, SCREEN_PADDING} from '@/theme/metrics';

import {LocationRow} from './LocationRow';
import {NoMatchState} from './NoMatchState';
import * as S from '../LocationsScreen.style';
import type {LocationListState} from '../useLocationList';

/** By default FlashList follows the first visible row when the order changes. */
const SCROLL_ANCHORING = {disabled: true};

interface LocationListProps {
  list: LocationListState;
  header: ReactElement;
}

export function LocationList({list, header}: LocationListProps) {
  const {matchingLocations, calculateDistance, query, sortOrder} = list;
  const listRef = useRef<FlashListRef<Location>>(null);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const paddingBottom = useBottomPadding() + BUTTON_HEIGHT + SCREEN_PADDING;
  // Compared by value: a deletion recreates the filter object and must not scroll.
  const filterKey = JSON.stringify(list.filterControls.filter);

  useEffect(() => {
    listRef.current?.scrollToTop();
    setSwipedId(null);
  }, [query, sortOrder, filterKey]);

  function handleScrollBeginDrag() {
    Keyboard.dismiss();
    setSwipedId(null);
  }

  return (
    <FlashList
      ref={listRef}
      data={matchingLocations}
      keyExtractor={location => location.id}
      renderItem={({item, index}) => (
        <LocationRow
          location={item}
          calculateDistance={calculateDistance}
          isFirst={index === 0}
          isLast={index === matchingLocations.length - 1}
          isSwiped={item.id === swipedId}
          onSwipedIdChange={setSwipedId}
        />
      )}
      ListHeaderComponent={
        matchingLocations.length > 0 ? (
          <S.ListHeader>{header}</S.ListHeader>
        ) : null
      }
      ListEmptyComponent={<NoMatchState list={list} />}
      ListEmptyComponentStyle={S.emptyListStyle}
      contentContainerStyle={{paddingHorizontal: SCREEN_PADDING, paddingBottom}}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={handleScrollBeginDrag}
    />
  );
}
