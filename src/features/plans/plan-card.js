import { View } from 'react-native';
import { PLAN_NAMES } from '#domain/plans';
import { Badge } from '../../common/badge.js';
import { Icon } from '../../common/icon.js';
import { Text } from '../../common/text.js';
import { createThemedStyles, RADIUS, SPACING } from '../../common/theme.js';
import { Touchable } from '../../common/touchable.js';
import { listBenefits } from './plan-text.js';

/** `offer` is undefined for the free plan and until the store has given its prices. */
export function PlanCard({ plan, offer, isCurrent, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.header}>
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'textMuted'}
        />
        <Text variant="header">{PLAN_NAMES[plan]}</Text>
        {isCurrent && (
          <Badge label="Current" tone="success" style={styles.badge} />
        )}
        {offer && (
          <Text variant="number" style={styles.price}>
            {offer.displayPrice}
            <Text
              variant="detail"
              color="textMuted"
            >{` a ${offer.period}`}</Text>
          </Text>
        )}
      </View>
      {listBenefits(plan, offer).map(benefit => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="check" size={16} color="success" />
          <Text variant="detail" style={styles.benefitText}>
            {benefit}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    padding: SPACING.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  badge: { alignSelf: 'center' },
  price: { marginLeft: 'auto' },
  benefit: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.xs,
  },
  benefitText: { flex: 1 },
}));
