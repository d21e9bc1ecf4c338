import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { createStylesHook } from '../hooks/useStyles';
import { CARD_RADIUS, GUTTER } from '../theme';
import { Text } from './Text';

export function CardTitle(props) {
  return <Text variant="cardTitle" color="secondaryText" {...props} />;
}

export function CardHeader({ title, accessory }) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <CardTitle role="heading" aria-level={2} style={styles.title}>
        {title}
      </CardTitle>
      {accessory}
    </View>
  );
}

export function CardDivider() {
  const styles = useStyles();
  return <Divider bold style={styles.divider} />;
}

/** Padded content of a card, for anything that is not a row. */
export function CardContent({ children }) {
  const styles = useStyles();
  return <View style={styles.content}>{children}</View>;
}

/** A bordered group with a divider between each two children. */
export function Card({ title, accessory, children, ...props }) {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      {title && <CardHeader title={title} accessory={accessory} />}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <CardDivider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 2,
  },
  title: { flex: 1 },
  divider: { marginHorizontal: GUTTER },
  content: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 14,
  },
}));
