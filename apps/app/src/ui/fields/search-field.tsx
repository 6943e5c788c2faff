import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../button';
import { Icon } from '../icon';
import { useLocalization } from '../localization';
import { createStyles, SPACING, useTheme } from '../theme';
import { useControlStyles } from './field';

const MAX_QUERY_LENGTH = 200;

export interface SearchFieldProps extends Pick<
  TextInputProps,
  'autoFocus' | 'blurOnSubmit' | 'onFocus' | 'onKeyPress' | 'onSubmitEditing'
> {
  value: string;
  onChange: (value: string) => void;
  label?: string;
}

export function SearchField({
  value,
  onChange,
  label,
  ...inputProps
}: SearchFieldProps): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const name = label ?? t('common.search');
  return (
    <View style={styles.container}>
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={name}
        placeholder={name}
        placeholderTextColor={colors.placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_QUERY_LENGTH}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        style={[controlStyles.control, styles.input]}
      />
      <View style={styles.icon}>
        <Icon glyph={Search} />
      </View>
      {value !== '' && (
        <IconButton
          label={t('common.clear')}
          icon={X}
          onPress={() => onChange('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, fontSizes, inputTextAlign, controlHeight }) => ({
  container: { justifyContent: 'center' },
  input: {
    paddingHorizontal: controlHeight - SPACING.xs,
    color: colors.text,
    fontSize: fontSizes.body,
    textAlign: inputTextAlign.start,
  },
  icon: { position: 'absolute', start: SPACING.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', end: 0 },
}));
