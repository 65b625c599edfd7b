import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CorrectionCard } from '@/components/CorrectionCard';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import type { LangCode } from '@/domain/languages';
import { useNameOf } from '@/hooks/useNameOf';
import { useProfile } from '@/hooks/useProfile';
import type { PartnerFix } from '@/schemas/review';
import { queryClient, trpc } from '@/state/server';

import { useDismissal } from '../../data/useDismissal';
import { DismissButton } from '../DismissButton';

export function FixCard({ fix, lang }: { fix: PartnerFix; lang: LangCode | undefined }) {
  const { t } = useTranslation('review');
  const name = useNameOf()(fix.author);
  const isOwn = fix.state === 'sent';

  return (
    <CorrectionCard
      title={isOwn ? t('fixes.yours') : t('fixes.from', { name })}
      original={fix.original}
      corrected={fix.corrected}
      reason={fix.note}
      lang={lang}
      footer={!isOwn && <Choices fix={fix} />}
    />
  );
}

function Choices({ fix }: { fix: PartnerFix }) {
  const { t } = useTranslation('review');
  const state = useDismissal(fix.id).isDismissed ? 'dismissed' : fix.state;

  return (
    <>
      {state === 'offered' && <AddToReview fix={fix} />}
      {state === 'added' && (
        <Notice tone="neutral" icon="albums-outline" message={t('fixes.added')} />
      )}
      <DismissButton correctionId={fix.id} source="partner" dismissed={state === 'dismissed'} />
    </>
  );
}

function AddToReview({ fix }: { fix: PartnerFix }) {
  const { t } = useTranslation(['review', 'common']);
  const { learning } = useProfile();
  const adding = useMutation(
    trpc.review.addFix.mutationOptions({
      onSuccess: () => queryClient.invalidateQueries(trpc.review.pathFilter()),
    })
  );
  const langs = fix.lang ? [fix.lang] : learning.map(({ lang }) => lang);

  function labelFor(lang: LangCode): string {
    if (langs.length === 1) return t('fixes.add');
    return t('fixes.addIn', { language: t(`common:languages.${lang}`) });
  }

  return (
    <>
      <ErrorNotice error={adding.error} />
      {langs.map((lang) => (
        <Button
          key={lang}
          compact
          variant={langs.length === 1 ? 'solid' : 'tinted'}
          label={labelFor(lang)}
          busy={adding.isPending && adding.variables.lang === lang}
          onPress={() => adding.mutate({ id: fix.id, lang })}
        />
      ))}
    </>
  );
}
