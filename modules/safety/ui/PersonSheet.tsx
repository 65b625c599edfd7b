import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useNameOf } from '@/hooks/useNameOf';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { useUnblock } from '../data/people';
import { BlockQuestion } from './BlockQuestion';
import { ReportForm } from './ReportForm';
import type { SubjectProps } from './subject';

type Step = 'choosing' | 'report' | 'block';

/** Lets a feature that is built on this one offer its actions in every person's sheet. */
export const PersonActionsSlot = createContext<(props: SubjectProps) => ReactNode>(() => null);

interface PersonSheetProps extends SubjectProps {
  /** Actions that belong to the place where the sheet was opened. */
  children?: ReactNode;
}

/** What can be done about another person. It is open for as long as it is mounted. */
export function PersonSheet({ children, ...props }: PersonSheetProps) {
  const { t } = useTranslation('safety');
  const name = useNameOf()(props.subject.person);
  const renderSlot = use(PersonActionsSlot);
  // One sheet for all steps: iOS cannot present a modal while another is being dismissed.
  const [step, setStep] = useState<Step>('choosing');

  return (
    <Sheet
      isOpen
      title={step === 'choosing' ? name : t(`${step}.title`, { name })}
      onClose={props.onClose}
    >
      {step === 'choosing' && (
        <>
          {renderSlot(props)}
          {children}
          <SafetyActions {...props} onChoose={setStep} />
        </>
      )}
      {step === 'report' && <ReportForm {...props} />}
      {step === 'block' && <BlockQuestion {...props} />}
    </Sheet>
  );
}

function SafetyActions({
  subject,
  onClose,
  onChoose,
}: SubjectProps & { onChoose: (step: Step) => void }) {
  const { t } = useTranslation('safety');
  const unblock = useUnblock(subject.person);
  const offlineReason = useOfflineReason();
  const isOffline = offlineReason !== undefined;

  return (
    <ListGroup>
      <ListRow
        icon="flag-outline"
        tone="warning"
        title={t('report.action')}
        subtitle={offlineReason ?? t('report.hint')}
        disabled={isOffline}
        onPress={() => onChoose('report')}
      />
      {subject.isBlocked ? (
        <ListRow
          icon="ban-outline"
          tone="neutral"
          title={t('unblock.action')}
          subtitle={offlineReason}
          disabled={isOffline || unblock.isPending}
          onPress={() => unblock.mutate({ userId: subject.person.id }, { onSettled: onClose })}
        />
      ) : (
        <ListRow
          icon="ban-outline"
          tone="danger"
          title={t('block.action')}
          subtitle={offlineReason ?? t('block.hint')}
          disabled={isOffline}
          onPress={() => onChoose('block')}
        />
      )}
    </ListGroup>
  );
}
