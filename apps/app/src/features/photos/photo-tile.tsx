import { parseMarkup } from '@craftsman/domain/photos/markup';
import { getPhotoStatus } from '@craftsman/domain/photos/photo-status';
import type { PhotoSnapshot } from '@craftsman/domain/records/photo';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { BadgeAppearance } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { createStyles, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable, type PressTarget } from '../../ui/touchable';
import { UploadBadge } from '../account/upload-badge';
import { MarkedUpImage } from './marked-up-image';

const BADGE_APPEARANCES = {
  defect: { tone: 'danger', icon: TriangleAlert },
  fixed: { tone: 'success', icon: Check },
} as const;

interface PhotoTileProps extends PressTarget {
  photo: PhotoSnapshot;
  /** Makes the tile a checkbox. */
  checked?: boolean;
}

/** A `Badge` is too wide for a tile in many languages, so the icon and the word stand apart. */
function StatusOverlay({ label, tone, icon }: BadgeAppearance & { label: string }): ReactNode {
  const { text, background: backgroundColor } = useTheme().tones[tone];
  const styles = useStyles();
  return (
    <>
      <View style={[styles.statusIcon, { backgroundColor }]}>
        <Icon glyph={icon} color={text} size={16} />
      </View>
      <Text
        variant="caption"
        tone={tone}
        bold
        align="center"
        maxFontSizeMultiplier={1.3}
        style={[styles.statusLabel, { backgroundColor }]}
      >
        {label}
      </Text>
    </>
  );
}

/** A square thumbnail with its markup, its status, and its caption or else its date. */
export function PhotoTile({ photo, checked, href, onPress }: PhotoTileProps): ReactNode {
  const { t, formats } = useLocalization();
  const { colors } = useTheme();
  const styles = useStyles();
  const shapes = useMemo(() => parseMarkup(photo.markupJson), [photo.markupJson]);
  const status = getPhotoStatus(photo);
  const statusText = t(`photos.status.${status}`);
  const label = joinNonEmpty(
    [t('create.photo'), statusText, photo.caption, formats.formatDateTime(photo.takenAt)],
    ', ',
  );

  const content = (
    <>
      <View style={styles.frame}>
        <MarkedUpImage fileId={photo.thumbnailFileId} size={photo} shapes={shapes} fit="cover" />
        {checked !== undefined && (
          <View style={[styles.checkbox, checked && styles.checked]}>
            {checked && <Icon glyph={Check} color={colors.onPrimary} size={18} />}
          </View>
        )}
        <UploadBadge fileId={photo.fileId} />
        {status !== 'progress' && (
          <StatusOverlay {...BADGE_APPEARANCES[status]} label={statusText} />
        )}
      </View>
      <Text variant="caption" color="secondaryText" numberOfLines={1}>
        {photo.caption || formats.formatDate(photo.takenAt)}
      </Text>
    </>
  );

  if (!href && !onPress) {
    return (
      <View accessible role="img" aria-label={label} style={styles.tile}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      role={checked === undefined ? undefined : 'checkbox'}
      aria-checked={checked}
      aria-label={label}
      href={href}
      onPress={onPress}
      style={styles.tile}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  tile: { padding: SPACING.xs, gap: 2, borderRadius: RADIUS.card, outlineOffset: -2 },
  frame: {
    aspectRatio: 1,
    justifyContent: 'flex-end',
    gap: 2,
    padding: SPACING.xs,
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: tones.neutral.background,
  },
  statusIcon: {
    position: 'absolute',
    top: SPACING.xs,
    start: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  statusLabel: { fontSize: 12, marginHorizontal: -SPACING.xs, marginBottom: -SPACING.xs },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    end: SPACING.sm,
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.round,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  checked: { borderColor: colors.onPrimary, backgroundColor: colors.primary },
}));
