import type { Signature } from '@craftsman/domain/records/field-types';
import { SIGNATURE_ASPECT_RATIO } from '@craftsman/domain/signing/rasterize-strokes';
import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { findAvailableFile } from '../../data/files/file-content';
import { useFileUri } from '../../data/files/use-file-uri';
import { useQuery } from '../../data/store/use-query';
import { Banner } from '../../ui/banner';
import { Card, Section } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { FIXED_COLORS, RADIUS, SPACING } from '../../ui/theme';

/** The image, name and time of a record's signature. Renders nothing for an unsigned record. */
export function SignatureSection({ signature }: { signature: Signature }): ReactNode {
  const { t, formats } = useLocalization();
  const { signatureFileId, signerName, signedAt } = signature;
  const file = useQuery(findAvailableFile, signatureFileId);
  const uri = useFileUri(signatureFileId);
  if (signedAt === null) return null;
  return (
    <Section title={t('signing.signature')}>
      <Card>
        {file === null ? (
          <Banner tone="neutral" message={t('problems.fileNotDownloaded')} />
        ) : (
          <View style={styles.paper}>
            {uri && (
              <Image
                source={{ uri }}
                aria-label={t('signing.signature')}
                resizeMode="contain"
                style={styles.image}
              />
            )}
          </View>
        )}
        <Text color="secondaryText">
          {t('signing.signedBy', { name: signerName, time: formats.formatDateTime(signedAt) })}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  paper: {
    width: 300,
    maxWidth: '100%',
    aspectRatio: SIGNATURE_ASPECT_RATIO,
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: FIXED_COLORS.paper,
  },
  image: { flex: 1 },
});
