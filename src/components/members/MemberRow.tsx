import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Member } from '../../api/ecosystems';
import { createThemedStyles, sizes, spacing } from '../../theme';
import type { MemberState } from '../../utils/members/memberState';
import { Avatar, Chip, Icon, Text } from '../ui';
import { memberStateAppearances } from './memberStateAppearances';

interface MemberRowProps {
  member: Member;
  state: MemberState;
  isCurrentUser: boolean;
  onOpen: (userId: string) => void;
}

export const MemberRow = memo(function MemberRow({ member, state, isCurrentUser, onOpen }: MemberRowProps) {
  const { t } = useTranslation(['members', 'common']);
  const styles = useStyles();
  const name = isCurrentUser ? t('list.you', { name: member.displayName }) : member.displayName;
  const position = [t(`common:roles.${member.role}`), member.profile].filter(Boolean).join(' · ');
  const chip =
    state === 'reachable' || state === 'unknown'
      ? null
      : { ...memberStateAppearances[state], label: t(`states.${state}.label`) };

  return (
    <Pressable
      role="button"
      aria-label={[name, position, chip?.label].filter(Boolean).join(', ')}
      onPress={() => onOpen(member.userId)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Avatar name={member.displayName} />
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={2}>
          {name}
        </Text>
        <View style={styles.details}>
          <Text variant="small" tone="secondary" numberOfLines={1} style={styles.position}>
            {position}
          </Text>
          {chip && <Chip {...chip} />}
        </View>
      </View>
      <Icon name="chevron-forward" tone="tertiary" />
    </Pressable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  position: { flexShrink: 1 },
}));
