import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList } from '../../components/CardList';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { filterHistory, groupHistoryByDay } from '../../domain/history';
import { useDayFormat } from '../../hooks/useDayFormat';
import { useStore } from '../../hooks/useRuntime';
import { EventRow } from './EventRow';
import { EventSheet } from './EventSheet';
import { HistoryHeader } from './HistoryHeader';

const NO_FILTER = { outcome: null, packageName: null };

export function HistoryScreen() {
  const { t } = useTranslation();
  const { formatDay } = useDayFormat();
  const history = useStore(state => state.history);
  const clearHistory = useStore(state => state.clearHistory);
  const [filter, setFilter] = useState(NO_FILTER);
  const [selectedEvent, setSelectedEvent] = useState(null);
  const days = useMemo(() => groupHistoryByDay(history), [history]);

  function clearHistoryAndFilter() {
    clearHistory();
    setFilter(NO_FILTER);
  }

  return (
    <Screen
      header={
        <HistoryHeader
          filter={filter}
          onFilterChange={setFilter}
          onClear={clearHistoryAndFilter}
        />
      }
    >
      {history.length === 0 ? (
        <EmptyState
          icon="history"
          title={t('history.empty.title')}
          message={t('history.empty.message')}
        />
      ) : (
        <CardList
          sections={days.map(({ dayStart, events }) => ({
            key: String(dayStart),
            title: formatDay(dayStart),
            data: filterHistory(events, filter),
          }))}
          renderRow={event => (
            <EventRow event={event} onSelect={setSelectedEvent} />
          )}
          emptyState={
            <EmptyState
              icon="filter-off-outline"
              title={t('history.noMatch.title')}
              actionLabel={t('history.noMatch.action')}
              onAction={() => setFilter(NO_FILTER)}
            />
          }
        />
      )}
      {selectedEvent && (
        <EventSheet
          event={selectedEvent}
          onClose={() => setSelectedEvent(null)}
        />
      )}
    </Screen>
  );
}
