import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import type { LongListComponent } from './long-list.types';

export const LongList: LongListComponent = ({ lines, renderLine, header, empty, contentStyle, ref }) => (
  <FlashList
    ref={ref as Ref<FlashListRef<(typeof lines)[number]>>}
    data={lines}
    keyExtractor={(line) => line.key}
    getItemType={(line) => line.type}
    renderItem={({ item }) => renderLine(item)}
    ListHeaderComponent={header}
    ListEmptyComponent={empty}
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={contentStyle}
  />
);
