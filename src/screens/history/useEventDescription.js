import { useTranslation } from 'react-i18next';
import { findContactRuleByKey } from '../../domain/contactRules';
import { useApp } from '../../hooks/useApp';
import { usePattern } from '../../hooks/usePatterns';
import { useStore } from '../../hooks/useRuntime';
import { useSound } from '../../hooks/useSounds';

export const OUTCOME_TONES = {
  played: 'success',
  suppressed: 'neutral',
  failed: 'error',
};

/** Resolves the ids of a history event to the app, pattern and names that they stand for. */
export function useEventDescription({
  source,
  packageName,
  contactKey,
  patternId,
  soundId,
}) {
  const { t } = useTranslation();
  const app = useApp(packageName);
  const pattern = usePattern(patternId);
  const sound = useSound(soundId);
  const contactRule = useStore(state =>
    findContactRuleByKey(state.contactRules, contactKey),
  );
  const sourceName = t(`sources.${source}`);
  const hasApp = packageName !== null;
  return {
    app: hasApp ? app : null,
    title: [contactRule?.displayName, hasApp ? app.label : sourceName]
      .filter(Boolean)
      .join(' · '),
    sourceNote: hasApp && source !== 'notification' ? sourceName : null,
    pattern,
    patternName:
      patternId === null
        ? null
        : (pattern?.name ?? t('history.deletedPattern')),
    soundName: sound?.name ?? null,
  };
}
