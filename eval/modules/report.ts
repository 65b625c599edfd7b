import { askForModule } from '@/backend/features/lessons/building/askForModule';
import { LANG_CODES } from '@/domain/languages';

import { countAsFailure, tryEach, type EvalRun } from '../run';
import { toShare, toTable } from '../table';
import { SITUATIONS } from './situations';

/** How many typed situations give a module that the server would store. */
export async function reportModules(run: EvalRun): Promise<string> {
  const outcomes = await tryEach(run, 'modules', SITUATIONS, async (brief) => ({
    brief,
    draft: await askForModule(run.model, brief).catch(countAsFailure),
  }));

  return toTable(
    [...LANG_CODES, 'all'].map((lang) => {
      const own = outcomes.filter(({ brief }) => lang === 'all' || brief.lang === lang);
      const drafts = own.map(({ draft }) => draft);
      return {
        Language: lang,
        'Valid modules': toShare(drafts, (draft) => draft?.status === 'valid'),
        'At the first try': toShare(
          drafts,
          (draft) => draft?.status === 'valid' && draft.tries === 1
        ),
      };
    })
  );
}
