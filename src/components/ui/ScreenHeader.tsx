import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles, maxFontScales, sizes, spacing, type TextTone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { IconButton, type IconButtonProps } from './IconButton';
import { Text } from './Text';

export type HeaderAction = Pick<
  IconButtonProps,
  'icon' | 'label' | 'onPress' | 'isBusy' | 'isDisabled' | 'testID'
>;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  titleIcon?: IconName;
  onBack?: () => void;
  onClose?: () => void;
  /** Another left button than back or close, such as the drawer's. */
  leadingAction?: HeaderAction;
  actions?: readonly HeaderAction[];
  /** For a header on a severity fill: colors all content and removes the border. */
  tone?: TextTone;
}

/** A title with an icon states a status, and is smaller so that no word of it is truncated. */
const STATUS_TITLE_PROPS = { variant: 'body', weight: 'medium' } as const;

export function ScreenHeader({
  title,
  subtitle,
  titleIcon,
  onBack,
  onClose,
  leadingAction,
  actions = [],
  tone,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Equal widths on both sides keep the title centered.
  const sideWidth = { width: Math.max(actions.length, 1) * sizes.touchTarget };

  return (
    <View style={[styles.header, !tone && styles.border]}>
      <View style={sideWidth}>
        {onBack && <IconButton icon="chevron-back" label={t('actions.back')} tone={tone} onPress={onBack} />}
        {onClose && <IconButton icon="close" label={t('actions.close')} tone={tone} onPress={onClose} />}
        {leadingAction && <IconButton {...leadingAction} tone={tone} />}
      </View>
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          {titleIcon && <Icon name={titleIcon} tone={tone} />}
          <Text
            role="heading"
            variant="heading"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.fixed}
            {...(titleIcon && STATUS_TITLE_PROPS)}
            style={styles.title}
          >
            {title}
          </Text>
        </View>
        {subtitle ? (
          <Text
            variant="caption"
            tone={tone ?? 'secondary'}
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={maxFontScales.large}
          >
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.actions, sideWidth]}>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} tone={tone} />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.xs,
  },
  border: { borderBottomWidth: sizes.border, borderBottomColor: colors.border },
  texts: { flex: 1, paddingVertical: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
  title: { flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
}));
