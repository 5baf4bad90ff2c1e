import type { FlashListRef } from "@shopify/flash-list";
import { type ReactNode, type Ref, createContext, memo, useContext, useDeferredValue } from "react";
import { GroupedList, type RowPosition } from "../../components";

export interface RowPlace {
  id: string;
  section: string;
}

interface Contents {
  renderRow(id: string, position: RowPosition): ReactNode;
  header: ReactNode;
  empty: ReactNode;
  footer?: ReactNode;
}

interface FrameProps {
  places: RowPlace[];
  hasHeader: boolean;
  /** Keep these two stable: a new one redraws the whole list. */
  onRefresh(): unknown;
  onScroll?(offset: number): void;
  ref?: Ref<FlashListRef<RowPlace>>;
}

const LatestContents = createContext<Contents | null>(null);

const Slot = ({ name }: { name: "header" | "empty" | "footer" }) =>
  useContext(LatestContents)?.[name];

const RowSlot = ({ id, ...position }: RowPosition & { id: string }) =>
  useContext(LatestContents)?.renderRow(id, position);

const isSameFrame = (before: FrameProps, after: FrameProps) =>
  before.hasHeader === after.hasHeader &&
  before.onRefresh === after.onRefresh &&
  before.onScroll === after.onScroll &&
  before.places.length === after.places.length &&
  before.places.every(
    ({ id, section }, index) =>
      id === after.places[index]?.id && section === after.places[index].section,
  );

const Frame = memo(function Frame({ places, hasHeader, ...list }: FrameProps) {
  return (
    <GroupedList
      {...list}
      items={places}
      keyOf={({ id }) => id}
      sectionOf={({ section }) => section}
      header={hasHeader && <Slot name="header" />}
      empty={<Slot name="empty" />}
      footer={<Slot name="footer" />}
      renderItem={({ id }, position) => <RowSlot id={id} {...position} />}
    />
  );
}, isSameFrame);

type Props = Contents & Omit<FrameProps, "hasHeader">;

/**
 * A grouped list that is laid out and measured again only when its rows change places. New
 * contents reach the rows and the header past it, which is most of what a live update would cost.
 */
export function SteadyList({ places, onRefresh, onScroll, ref, ...contents }: Props) {
  // The header holds the reader's own table, so it is painted before the rows are worked out.
  const rowsDue = useDeferredValue(true, false) || places.length === 0;
  return (
    <LatestContents value={rowsDue ? contents : { ...contents, empty: null, footer: null }}>
      <Frame
        ref={ref}
        places={rowsDue ? places : []}
        hasHeader={!!contents.header}
        onRefresh={onRefresh}
        onScroll={onScroll}
      />
    </LatestContents>
  );
}
