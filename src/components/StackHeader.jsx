import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** The bar of a pushed screen. `children` are its actions. */
export function StackHeader({ title, isModal, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isModal ? 'close' : 'arrow-left'}
        label={isModal ? t('common.close') : t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.title}>
        {title && (
          <Text variant="barTitle" role="heading" numberOfLines={1}>
            {title}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins align the icons, not their touch targets, with the content.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginLeft: -12,
    marginRight: -8,
    marginBottom: -4,
  },
  title: { flex: 1 },
});
