import type { LineProposal } from '@craftsman/domain/bank/line-proposal';
import { getSignedAmount } from '@craftsman/domain/bank/statement-line';
import { getCategory } from '@craftsman/domain/ledger/manual-entry';
import type { Currency } from '@craftsman/domain/records/field-types';
import { joinNonEmpty } from '@craftsman/domain/text/join-non-empty';
import type { Localization } from '@craftsman/i18n/localization';
import type { Translate } from '@craftsman/i18n/translator';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Badge, type BadgeAppearance } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

function describeOutcome(
  { action, blocker, suggestions }: LineProposal,
  t: Translate,
): BadgeAppearance & { label: string } {
  if (blocker === 'imported')
    return { label: t('bank.imported'), tone: 'neutral', icon: CheckCheck };
  if (blocker) return { label: t('bank.skip'), tone: 'warning', icon: TriangleAlert };

  const booked = { tone: 'success', icon: CircleCheck } as const;
  switch (action.type) {
    case 'payInvoice':
      return { ...booked, label: action.invoice.number ?? '' };
    case 'confirmEntry':
      return { ...booked, label: t('bank.confirm') };
    case 'createEntry':
      return {
        ...booked,
        label: t(`ledger.categories.${getCategory({ kind: 'expense', ...action })}`),
      };
    case 'skip':
      return suggestions.length > 0
        ? { label: t('bank.suggestions'), tone: 'warning', icon: Lightbulb }
        : { label: t('bank.skip'), tone: 'neutral', icon: CircleDashed };
  }
}

function getRemark(
  { action, blocker, remark }: LineProposal,
  { t, formats }: Localization,
): string | undefined {
  if (action.type === 'confirmEntry') {
    const { date, supplier, note } = action.entry;
    return joinNonEmpty([formats.formatDate(date), supplier || note]);
  }
  const name = blocker ?? remark;
  return name === undefined || name === 'imported' ? undefined : t(`bank.remarks.${name}`);
}

/** A statement line with what booking would do to it. */
export function ProposalRow({
  proposal,
  onPress,
}: {
  proposal: LineProposal;
  onPress?: () => void;
}): ReactNode {
  const localization = useLocalization();
  const { t, formats } = localization;
  const { line } = proposal;
  const date = formats.formatDate(line.date);
  const [title = date, ...details] = [line.counterparty, line.message, date].filter(Boolean);
  const remark = getRemark(proposal, localization);
  const handlePress = proposal.blocker ? undefined : onPress;
  return (
    <ListRow
      title={title}
      subtitle={joinNonEmpty(details.reverse())}
      onPress={handlePress}
      trailing={
        <Row gap="xs">
          <Text numeric>
            {formats.formatMoney(getSignedAmount(line), line.currency as Currency)}
          </Text>
          {handlePress && <Icon glyph={ChevronRight} />}
        </Row>
      }
    >
      <Column gap="xs" style={{ marginTop: SPACING.xs }}>
        <Badge {...describeOutcome(proposal, t)} />
        {remark !== undefined && <Text variant="caption">{remark}</Text>}
      </Column>
    </ListRow>
  );
}
