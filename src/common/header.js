import { use } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { NavigationContext } from '@react-navigation/native';
import sumBy from 'lodash/sumBy.js';
import { ContentColumn } from './content-column.js';
import { IconButton } from './icon-button.js';
import { Text } from './text.js';
import { createThemedStyles, SIZES, SPACING } from './theme.js';
import { Touchable } from './touchable.js';

const TEXT_ACTION_WIDTH = 80;

// A text action of this scale still fits TEXT_ACTION_WIDTH.
const MAX_FONT_SCALE = 1.3;

const LEADING_ACTIONS = {
  back: [{ label: 'Back', icon: 'chevron-left', size: 32 }],
  cancel: [{ label: 'Cancel', color: 'headerText' }],
  none: [],
};

export function Header({
  title,
  subtitle,
  leading = 'back',
  onBack,
  onTitlePress,
  actions = [],
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // useNavigation would throw on the screens that render outside the navigator.
  const navigation = use(NavigationContext);
  const leadingActions = LEADING_ACTIONS[leading].map(action => ({
    ...action,
    onPress: onBack ?? (() => navigation.goBack()),
  }));
  const trailingActions = actions.filter(Boolean);
  // Equal sides keep the title centered.
  const width = Math.max(
    getActionsWidth(leadingActions),
    getActionsWidth(trailingActions),
  );
  const TitleContainer = onTitlePress ? Touchable : View;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <ContentColumn style={styles.bar}>
        <HeaderActions actions={leadingActions} style={{ width }} />
        <TitleContainer onPress={onTitlePress} style={styles.titles}>
          <HeaderText role="heading" variant="header" numberOfLines={2}>
            {title}
          </HeaderText>
          {Boolean(subtitle) && (
            <HeaderText variant="label" color="headerTextMuted">
              {subtitle}
            </HeaderText>
          )}
        </TitleContainer>
        <HeaderActions
          actions={trailingActions}
          style={[styles.trailingActions, { width }]}
        />
      </ContentColumn>
      {children && (
        <ContentColumn style={styles.content}>{children}</ContentColumn>
      )}
    </View>
  );
}

function getActionsWidth(actions) {
  return sumBy(actions, action =>
    action.icon ? SIZES.touchTarget : TEXT_ACTION_WIDTH,
  );
}

function HeaderActions({ actions, style }) {
  const styles = useStyles();
  return (
    <View style={[styles.actions, style]}>
      {actions.map(({ label, color = 'accent', ...action }) =>
        action.icon ? (
          <IconButton
            key={label}
            label={label}
            color="headerText"
            size={26}
            {...action}
          />
        ) : (
          <Touchable key={label} style={styles.textAction} {...action}>
            <HeaderText variant="bodyStrong" color={color}>
              {label}
            </HeaderText>
          </Touchable>
        ),
      )}
    </View>
  );
}

function HeaderText(props) {
  const styles = useStyles();
  return (
    <Text
      color="headerText"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  titles: { flex: 1, justifyContent: 'center', minHeight: SIZES.touchTarget },
  text: { textAlign: 'center' },
  actions: { flexDirection: 'row' },
  trailingActions: { justifyContent: 'flex-end' },
  textAction: {
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.sm,
  },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
