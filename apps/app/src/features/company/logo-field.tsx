import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useState, type ReactNode } from 'react';
import { Image, View } from 'react-native';
import { importLogo } from '../../data/company/import-logo';
import { useFileUri } from '../../data/files/use-file-uri';
import { listProblems } from '../../data/store/list-problems';
import { useStore } from '../../data/store/store-context';
import { pickFiles } from '../../platform/pick-files';
import { Button } from '../../ui/button';
import { Field } from '../../ui/fields/field';
import { Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { createStyles, FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';

interface LogoFieldProps {
  value: string | null;
  onChange: (fileId: string | null) => void;
}

export function LogoField({ value, onChange }: LogoFieldProps): ReactNode {
  const { t, translateProblem } = useLocalization();
  const styles = useStyles();
  const store = useStore();
  const uri = useFileUri(value);
  const [error, setError] = useState<string>();

  async function chooseLogo(): Promise<void> {
    const [file] = await pickFiles({ mimeTypes: ['image/*'] });
    if (!file) return;
    try {
      onChange(await importLogo(store, file));
      setError(undefined);
    } catch (importError) {
      setError(listProblems(importError).map(translateProblem).join(' '));
    }
  }

  return (
    <Field label={t('company.logo')} error={error}>
      {() => (
        <Row wrap>
          {!!uri && (
            <View style={styles.frame}>
              <Image
                aria-label={t('company.logo')}
                source={{ uri }}
                resizeMode="contain"
                style={styles.logo}
              />
            </View>
          )}
          <Button icon={ImagePlus} label={t('company.chooseLogo')} onPress={chooseLogo} />
          {value !== null && (
            <Button variant="plain" label={t('common.remove')} onPress={() => onChange(null)} />
          )}
        </Row>
      )}
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.paper,
  },
  logo: { width: 112, height: 48 },
}));
