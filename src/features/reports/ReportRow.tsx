import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { inOneLine, isolated } from '@/i18n/bidi';
import { t } from '@/i18n/t';
import { IconButton } from '@/ui/controls/IconButton';
import { StockBadge, Tag } from '@/ui/controls/Tag';
import { useRail } from '@/ui/layout/breakpoints';
import { Row } from '@/ui/layout/Row';
import { Figure, Muted } from '@/ui/text';
import { space, useColors } from '@/ui/theme';

import type { RowLink, RowView } from './definitions/report';

const MOST_ON_A_PHONE = 5;

/** Labelled figures in even columns, of which the last is the answer. They wrap under large text. */
function Figures({
  figures,
  wide,
}: {
  figures: NonNullable<RowView['figures']>;
  wide: boolean;
}): ReactElement {
  const inRow = wide || figures.length <= MOST_ON_A_PHONE ? figures.length : Math.ceil(figures.length / 2);
  return (
    <View style={[styles.figures, wide && styles.beside]}>
      {figures.map(([label, value], index) => (
        <View key={label} style={[styles.figure, { minWidth: `${96 / inRow}%` }]}>
          <Muted variant="bodySmall">{label}</Muted>
          <Figure variant={index === figures.length - 1 ? 'titleMedium' : 'bodyLarge'}>{value}</Figure>
        </View>
      ))}
    </View>
  );
}

interface Props {
  view: RowView;
  /** Puts the figures beside the name, not under it. */
  wide: boolean;
  onOpen(link: RowLink): void;
}

export function GroupHeading(props: NonNullable<RowView['heading']> & Pick<Props, 'onOpen'>): ReactElement {
  const { title, detail, link, onOpen } = props;
  const colors = useColors();
  return (
    <View style={[styles.heading, { backgroundColor: colors.surfaceVariant }]}>
      <View style={styles.headingWords}>
        <Text variant="titleMedium" role="heading">
          {isolated(title)}
        </Text>
        {detail !== '' && <Muted>{detail}</Muted>}
      </View>
      {link && (
        <IconButton
          icon="book-open-variant"
          label={inOneLine(t('reports.ledger.title'), title)}
          onPress={() => onOpen(link)}
        />
      )}
    </View>
  );
}

export function ReportRow({ view, wide, onOpen }: Props): ReactElement {
  const { heading, title, details, amount, balance, tag, stock, link } = view;
  const roomy = useRail();
  // On a phone, a tag alone at the end would squeeze the words into a narrow column.
  const tagAtEnd = roomy || amount !== undefined;
  const figures = view.figures && <Figures figures={view.figures} wide={wide} />;
  const lines = roomy ? [details.flat()] : details;
  const detail = lines
    .map((facts) => inOneLine(...facts))
    .filter(Boolean)
    .join('\n');
  const end = tagAtEnd && (amount ?? tag) && (
    <>
      {amount ? <Figure>{amount}</Figure> : null}
      {balance ? <Muted>{balance}</Muted> : null}
      {tag && <Tag {...tag} />}
    </>
  );
  return (
    <>
      {heading && <GroupHeading {...heading} onOpen={onOpen} />}
      <Row title={title} end={(wide && figures) || end} onPress={link && (() => onOpen(link))}>
        <View style={styles.details}>
          {tag && !tagAtEnd && <Tag {...tag} />}
          <Muted style={styles.detail}>{detail}</Muted>
          {stock && <StockBadge item={stock} />}
        </View>
        {!wide && figures}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', paddingEnd: space.xs },
  headingWords: { flex: 1, paddingStart: space.lg, paddingEnd: space.md, paddingVertical: space.sm },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  detail: { flexShrink: 1 },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  beside: { width: 480, maxWidth: '100%' },
  figure: { flexGrow: 1, alignItems: 'flex-end', paddingStart: space.sm },
});
