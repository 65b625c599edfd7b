import type { LangCode } from '@/domain/languages';

import type { AgreementMistake, Mistake } from './texts';

interface Reasons {
  tense: (mistake: Mistake) => string;
  agreement: (mistake: AgreementMistake) => string;
}

// Each names the change before the rule. A small model that begins with a rule makes one up.
export const EXAMPLE_REASONS: Record<LangCode, Reasons> = {
  en: {
    tense: ({ wrong, right }) => `Use '${right}', not '${wrong}', for a finished action.`,
    agreement: ({ wrong, right, noun }) => `Use '${right}', not '${wrong}', with '${noun}'.`,
  },
  es: {
    tense: ({ wrong, right }) => `Usa '${right}', no '${wrong}', para una acción terminada.`,
    agreement: ({ wrong, right, noun }) => `Usa '${right}', no '${wrong}', con '${noun}'.`,
  },
  hi: {
    tense: ({ wrong, right }) => `'${wrong}' नहीं, '${right}': काम हो चुका है।`,
    agreement: ({ wrong, right, noun }) => `'${wrong}' नहीं, '${right}' आता है '${noun}' के साथ।`,
  },
  de: {
    tense: ({ wrong, right }) => `Nimm '${right}', nicht '${wrong}', für Vergangenes.`,
    agreement: ({ wrong, right, noun }) => `Nimm '${right}', nicht '${wrong}', bei '${noun}'.`,
  },
  zh: {
    tense: ({ wrong, right }) => `用'${right}'，不用'${wrong}'，因为动作已完成。`,
    agreement: ({ wrong, right, noun }) => `用'${right}'，不用'${wrong}'，才和'${noun}'搭配。`,
  },
  fr: {
    tense: ({ wrong, right }) => `Dis '${right}', pas '${wrong}', pour une action terminée.`,
    agreement: ({ wrong, right, noun }) => `Dis '${right}', pas '${wrong}', avec '${noun}'.`,
  },
  ja: {
    tense: ({ wrong, right }) => `'${wrong}'ではなく'${right}'。過去のことです。`,
    agreement: ({ wrong, right, noun }) => `'${wrong}'ではなく'${right}'。'${noun}'に合わせます。`,
  },
};
