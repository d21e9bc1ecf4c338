import { useTranslation } from 'react-i18next';

/** Returns a function that states a settled alert's outcome and reason in one line. */
export function useAlertSummary() {
  const { t } = useTranslation();
  return function summarizeAlert({ outcome, device, reason }) {
    const outcomeText =
      outcome === 'played' ? t(`playedOn.${device}`) : t(`outcomes.${outcome}`);
    return reason === null
      ? outcomeText
      : `${outcomeText} · ${t(`reasons.${reason}.label`)}`;
  };
}
