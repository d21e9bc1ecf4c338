import { SectionList, View } from 'react-native';
import { createStylesHook } from '../hooks/useStyles';
import { CARD_GAP, CARD_RADIUS, GUTTER } from '../theme';
import { CardDivider, CardHeader, CardTitle } from './Card';
import { DetailText } from './Text';

const INITIAL_ROW_COUNT = 14;

/** A virtualized list that draws each non-empty section, `{ key, title, note, data }`, as a card. */
export function CardList({
  sections,
  renderRow,
  header,
  emptyState,
  ...props
}) {
  const styles = useStyles();
  return (
    <SectionList
      sections={sections.filter(({ data }) => data.length > 0)}
      renderSectionHeader={({ section }) => (
        <View style={[styles.segment, styles.top]}>
          <CardHeader
            title={section.title}
            accessory={<CardTitle>{section.data.length}</CardTitle>}
          />
          {section.note && (
            <DetailText style={styles.note}>{section.note}</DetailText>
          )}
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <View
          style={[
            styles.segment,
            index === section.data.length - 1 && styles.bottom,
          ]}
        >
          {index > 0 && <CardDivider />}
          {renderRow(item)}
        </View>
      )}
      ListHeaderComponent={header || null}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
      initialNumToRender={INITIAL_ROW_COUNT}
      keyboardShouldPersistTaps="handled"
      stickySectionHeadersEnabled={false}
      {...props}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  header: { marginBottom: CARD_GAP },
  note: { paddingHorizontal: GUTTER, paddingTop: 2 },
  segment: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  top: {
    borderTopWidth: 1,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  bottom: {
    overflow: 'hidden',
    marginBottom: CARD_GAP,
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
}));
