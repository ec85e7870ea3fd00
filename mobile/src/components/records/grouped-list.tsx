import { FlashList } from "@shopify/flash-list";
import { useCallback, useMemo, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { CardSlice, SectionLabel } from "@/components/ui";
import { useAction } from "@/hooks/use-action";
import type { Loadable } from "@/hooks/use-profile-records";
import { sizes } from "@/lib/tokens";
import { LoadState } from "./load-state";
import { PullToRefresh } from "./pull-to-refresh";

export interface Group<Item> {
  title?: string;
  items: Item[];
}

type Line<Item> = { key: string; title: string } | { key: string; item: Item; first: boolean; last: boolean };

interface GroupedListProps<Item> {
  /** Memoize these two, and rows are drawn again only when they change. */
  groups: Group<Item>[];
  renderItem: (item: Item) => ReactElement;
  source: Loadable;
  header?: ReactNode;
  footer?: ReactNode;
  empty: ReactNode;
}

// The end leaves room for the floating "+".
const CONTENT = { paddingHorizontal: sizes.gutter, paddingBottom: 88 };
// The library would otherwise keep the first row in view when a newer one arrives above it.
const FROM_THE_TOP = { disabled: true };

const keyOf = ({ key }: { key: string }) => key;
const typeOf = (line: object) => ("title" in line ? "title" : "item");

function toLines<Item extends { id: string }>(groups: Group<Item>[]) {
  return groups.flatMap(({ title, items }): Line<Item>[] => [
    ...(title && items.length > 0 ? [{ key: title, title }] : []),
    ...items.map((item, index) => ({ key: item.id, item, first: index === 0, last: index === items.length - 1 })),
  ]);
}

/** A list of any length, as cards of rows under small labels. */
export function GroupedList<Item extends { id: string }>(props: GroupedListProps<Item>) {
  const { groups, renderItem, source, header, footer, empty } = props;
  const lines = useMemo(() => toLines(groups), [groups]);
  const refresh = useAction(source.refresh);

  const renderLine = useCallback(
    ({ item: line, index }: { item: Line<Item>; index: number }) =>
      "title" in line ? (
        <SectionLabel className={index === 0 ? "pb-2 pt-1" : "pb-2 pt-5"}>{line.title}</SectionLabel>
      ) : (
        <CardSlice first={line.first} last={line.last}>
          {renderItem(line.item)}
        </CardSlice>
      ),
    [renderItem],
  );

  return (
    <FlashList
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      drawDistance={250}
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={FROM_THE_TOP}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh refreshing={refresh.busy} onRefresh={refresh.run} />}
      ListHeaderComponent={header ? <View className="gap-4 pb-4 pt-1">{header}</View> : null}
      ListFooterComponent={footer ? <View className="gap-4 pt-4">{footer}</View> : null}
      ListEmptyComponent={<LoadState source={source}>{empty}</LoadState>}
    />
  );
}
