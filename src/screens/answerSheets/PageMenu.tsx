import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ActionSheet, { type MenuAction } from '../../components/ActionSheet';
import IconButton from '../../components/IconButton';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';
import { listMoveActions } from './listMoveActions';
import { usePageActions } from './usePageActions';

interface PageMenuProps {
  entry: CandidateSheet;
  pageId: string;
  index: number;
}

export default function PageMenu({ entry, pageId, index }: PageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { movePage, deletePage } = usePageActions(entry);
  const [isOpen, setIsOpen] = useState(false);
  const pageNumber = index + 1;

  const actions: MenuAction[] = [
    ...listMoveActions(index, entry.pages.length, toIndex => movePage(pageId, toIndex)),
    {
      label: t('answerSheets.page.delete', { pageNumber }),
      icon: Trash2,
      isDestructive: true,
      async onPress() {
        if ((await deletePage(pageId, pageNumber)) && navigation.isFocused()) {
          navigation.goBack();
        }
      },
    },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isVisible={isOpen}
        title={t('answerSheets.page.label', { pageNumber })}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
