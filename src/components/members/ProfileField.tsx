import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_PROFILE_LENGTH } from '../../api/members';
import { useProfileSuggestions } from '../../hooks/members/useProfileSuggestions';
import { spacing } from '../../theme';
import { FilterChip, TextField } from '../ui';

interface ProfileFieldProps {
  ecosystemId: string;
  value: string;
  onChange: (profile: string) => void;
}

export function ProfileField({ ecosystemId, value, onChange }: ProfileFieldProps) {
  const { t } = useTranslation('members');
  const suggestions = useProfileSuggestions(ecosystemId);

  return (
    <View>
      <TextField
        label={t('profile.label')}
        hint={t('profile.hint')}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_PROFILE_LENGTH}
        returnKeyType="done"
      />
      <View style={styles.suggestions}>
        {suggestions.map((profile) => (
          <FilterChip
            key={profile}
            label={profile}
            isSelected={profile === value.trim()}
            onPress={() => onChange(profile === value.trim() ? '' : profile)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
