import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useConfirmation } from '../../components/ConfirmDialog/ConfirmProvider';
import { useSnackbar } from '../../components/Snackbar/SnackbarProvider';
import { useDeletePage, useReorderPages } from '../../hooks/queries/useAnswerSheets';
import { removePageUpload } from '../../store/pageUploadStore';
import type { CandidateSheet } from '../../services/answerSheets/candidateSheets';

interface PageActions {
  movePage(pageId: string, toIndex: number): void;
  /** Deletes a page or an upload after a confirmation. Resolves to true when it was deleted. */
  deletePage(pageId: string, pageNumber: number): Promise<boolean>;
}

export function usePageActions({ candidate, sheet }: CandidateSheet): PageActions {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showMessage, showError } = useSnackbar();
  const deleteMutation = useDeletePage(candidate.examId);
  const reorderMutation = useReorderPages(candidate.examId);

  function movePage(pageId: string, toIndex: number): void {
    const page = sheet?.pages.find(({ id }) => id === pageId);
    if (!sheet || !page || sheet.pages[toIndex] === page) {
      return;
    }
    const pages = sheet.pages.filter(({ id }) => id !== pageId);
    pages.splice(toIndex, 0, page);
    const announcement = t('answerSheets.page.moved', { pageNumber: toIndex + 1 });
    reorderMutation
      .mutateAsync({ sheet, pages })
      .then(() => AccessibilityInfo.announceForAccessibility(announcement), showError);
  }

  async function deletePage(pageId: string, pageNumber: number): Promise<boolean> {
    const isConfirmed = await requestConfirmation({
      title: t('answerSheets.page.deleteTitle', { pageNumber }),
      message: t('answerSheets.page.deleteMessage', { name: candidate.name }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      if (sheet?.pages.some(({ id }) => id === pageId)) {
        await deleteMutation.mutateAsync({ sheet, pageId });
      }
      removePageUpload(pageId);
      showMessage(t('answerSheets.page.deleted'));
      return true;
    } catch (error) {
      showError(error);
      return false;
    }
  }

  return { movePage, deletePage };
}
