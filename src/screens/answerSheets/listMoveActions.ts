import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { MenuAction } from '../../components/ActionSheet';
import i18next from '../../i18n';

/** Lists the alternatives to dragging for the page at `index`. */
export function listMoveActions(
  index: number,
  pageCount: number,
  onMove: (toIndex: number) => void,
): MenuAction[] {
  return [
    { label: i18next.t('answerSheets.page.moveEarlier'), icon: ArrowLeft, toIndex: index - 1 },
    { label: i18next.t('answerSheets.page.moveLater'), icon: ArrowRight, toIndex: index + 1 },
  ]
    .filter(({ toIndex }) => toIndex >= 0 && toIndex < pageCount)
    .map(({ toIndex, ...action }) => ({ ...action, onPress: () => onMove(toIndex) }));
}
