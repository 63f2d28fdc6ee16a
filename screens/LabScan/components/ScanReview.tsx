import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useRetainedState } from '../../../hooks/useRetainedState';
import type { RecognizedScan } from '../../../types/scan';
import { DraftReview } from './DraftReview';

/** Goes through the reports of one file, and leaves the screen after the last. */
export const ScanReview = ({ scan: { drafts, pages } }: { scan: RecognizedScan }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const releaseGuard = useDiscardGuard(true);
  const [draftIndex, setDraftIndex] = useRetainedState('draftIndex', 0);
  const draft = drafts[draftIndex];
  if (!draft) return null;

  const showNextDraft = () => {
    if (draftIndex < drafts.length - 1) return setDraftIndex(draftIndex + 1);
    releaseGuard();
    navigation.goBack();
  };

  const hasSeveral = drafts.length > 1;
  const position = { reportNumber: draftIndex + 1, reportCount: drafts.length };
  return (
    <DraftReview
      key={draftIndex}
      title={hasSeveral ? t('scan.review.titleOfSeveral', position) : t('scan.review.title')}
      draft={draft}
      pages={pages}
      onSaved={showNextDraft}
      onSkip={hasSeveral ? showNextDraft : undefined}
    />
  );
};
