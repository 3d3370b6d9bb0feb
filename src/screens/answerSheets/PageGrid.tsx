import type { ReactElement } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItemInfo } from 'react-native-sortables';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { Schemas } from '../../services/api/types';
import type { PageUpload } from '../../store/pageUploadStore';
import { durationsMs, spacing } from '../../theme';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import CameraTile from './CameraTile';
import PageTile from './PageTile';
import UploadTile from './UploadTile';
import { usePageActions } from './usePageActions';

const CAMERA_ITEM = { id: 'camera' } as const;

type GridItem = Schemas['AnswerSheetPage'] | PageUpload | typeof CAMERA_ITEM;

interface PageGridProps {
  entry: CandidateSheet;
  isEditable: boolean;
  canAddPages: boolean;
  /** Scrolls when a page is dragged to its edge. */
  scrollViewRef: AnimatedRef<KeyboardAwareScrollViewRef>;
}

export default function PageGrid({
  entry,
  isEditable,
  canAddPages,
  scrollViewRef,
}: PageGridProps): ReactElement {
  const isOnline = useIsOnline();
  const { movePage, deletePage } = usePageActions(entry);
  const items: GridItem[] = [
    ...entry.pages,
    ...entry.uploads,
    ...(canAddPages ? [CAMERA_ITEM] : []),
  ];

  function renderTile({ item, index }: SortableGridRenderItemInfo<GridItem>): ReactElement {
    const onDelete = (): Promise<boolean> => deletePage(item.id, index + 1);
    if ('fileUrl' in item) {
      return (
        <PageTile
          entry={entry}
          page={item}
          index={index}
          isEditable={isEditable}
          onMove={toIndex => movePage(item.id, toIndex)}
          onDelete={onDelete}
        />
      );
    }
    return 'file' in item ? (
      <UploadTile upload={item} pageNumber={index + 1} onDelete={onDelete} />
    ) : (
      <CameraTile entry={entry} />
    );
  }

  return (
    <Sortable.Grid
      data={items}
      renderItem={itemInfo => (
        <Sortable.Handle mode={'fileUrl' in itemInfo.item ? 'draggable' : 'fixed-order'}>
          {renderTile(itemInfo)}
        </Sortable.Handle>
      )}
      customHandle
      columns={2}
      rowGap={spacing.md}
      columnGap={spacing.md}
      sortEnabled={isEditable && isOnline}
      scrollableRef={scrollViewRef}
      activeItemScale={1.05}
      activationAnimationDuration={durationsMs.short}
      dropAnimationDuration={durationsMs.medium}
      onDragEnd={({ key, toIndex }) => movePage(key, toIndex)}
    />
  );
}
