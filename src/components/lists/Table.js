import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '#src/components/basics/Text';
import { Touchable } from '#src/components/basics/Touchable';
import { dataOf } from '#src/components/page/QueryState';
import { forText, makeStyles, size, space } from '#src/components/theme';
import { idOf, itemsOf, PagedList } from './PagedList';

/** @import { ReactElement, ReactNode } from 'react' */

/**
 * @template Item
 * @typedef {object} Column
 * @property {string} title
 * @property {(item: Item) => ReactNode} render Text, or an element that is not tappable.
 * @property {number} [flex] Its share of the width; 1 by default.
 * @property {'left' | 'right'} [align] Amounts go on the right.
 */

/**
 * @template Item
 * @typedef {object} TableProps
 * @property {Column<Item>[]} columns The first one names the row.
 * @property {(item: Item) => void} [onPressRow]
 * @property {(item: Item) => ReactNode} [renderActions] Buttons at the end of a row.
 * @property {number} [actionsWidth]
 * @property {(item: Item) => ReactElement} [renderNarrow] A Row for phones; by default, the columns one under another.
 */

/** In a narrower window, the sidebar leaves the columns too little room for a date or a status. */
const TABLE_FROM = forText(1024);

/** A list can pin one of its items but not a part of its header, so the column heads are its first item. */
const HEADS = 'heads';
const PINNED_HEADS = {
  // The list's header counts as 0.
  stickyHeaderIndices: [1],
  // A browser then scrolls a row that takes the focus out from under the heads.
  style: /** @type {import('react-native').ViewStyle} */ ({ scrollPaddingTop: forText(size.control) }),
};

const isBlank = (/** @type {ReactNode} */ content) => content === null || content === undefined || content === '';

/**
 * A column's name, unseen, for a screen reader to say before the cell. Table roles would not do: a row is a button,
 * whose content is read as plain text, and phones have no such roles.
 * @param {{ title: string }} props
 */
function SpokenTitle({ title }) {
  const { t } = useTranslation();
  return (
    <Text numberOfLines={1} selectable={false} style={useStyles().unseen}>
      {t('staff.spokenColumn', { title })}
    </Text>
  );
}

/** @param {{ content: ReactNode, isName?: boolean, align?: 'left' | 'right' }} props */
function Cell({ content, isName, align }) {
  if (typeof content === 'object' && content !== null) return <View style={{ maxWidth: '100%' }}>{content}</View>;
  return (
    <Text
      variant={isName ? 'label' : 'detail'}
      align={align}
      style={align === 'right' && { fontVariant: ['tabular-nums'] }}
    >
      {content}
    </Text>
  );
}

/**
 * A list that is a table at a desk and rows on a phone. It takes PagedList's props, but has no sections.
 * @template Item
 * @param {Omit<import('./PagedList').ListProps<Item>, 'sectionOf'> & TableProps<Item>} props
 */
export function Table({ columns, onPressRow, renderActions, actionsWidth = 200, renderNarrow, ...listProps }) {
  const styles = useStyles();
  const isWide = useWindowDimensions().width >= TABLE_FROM;
  const actionsStyle = { width: forText(actionsWidth) };
  const cellStyle = (/** @type {Column<Item>} */ { flex = 1, align }) => [
    styles.cell,
    { flex },
    align === 'right' && styles.right,
  ];

  const renderCells = (/** @type {Item} */ item) =>
    columns.map((column, index) => {
      const content = column.render(item);
      if (isWide) {
        return (
          <View key={index} style={cellStyle(column)}>
            {index > 0 && !isBlank(content) && <SpokenTitle title={column.title} />}
            <Cell content={content} isName={index === 0} align={column.align} />
          </View>
        );
      }
      if (isBlank(content)) return null;
      return (
        <View key={index} style={styles.pair}>
          {index > 0 && (
            <Text variant="detail" color="secondary">
              {column.title}
            </Text>
          )}
          <Cell content={content} isName={index === 0} />
        </View>
      );
    });

  const renderRow = (/** @type {Item} */ item) => {
    const cellsStyle = isWide ? styles.cells : styles.pairs;
    return (
      <View style={[styles.row, isWide && styles.wideRow]}>
        {onPressRow ? (
          <Touchable onPress={() => onPressRow(item)} style={cellsStyle}>
            {renderCells(item)}
          </Touchable>
        ) : (
          <View style={cellsStyle}>{renderCells(item)}</View>
        )}
        {renderActions && <View style={[styles.actions, isWide && actionsStyle]}>{renderActions(item)}</View>}
      </View>
    );
  };

  if (!isWide) return <PagedList {...listProps} renderItem={renderNarrow ?? renderRow} />;

  const heads = (
    <View style={styles.heads}>
      <View style={styles.headCells}>
        {columns.map((column, index) => (
          <View key={index} style={cellStyle(column)}>
            <Text variant="label" color="secondary" align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
      {renderActions && <View style={actionsStyle} />}
    </View>
  );

  const { query, items = itemsOf(query && dataOf(query)), keyOf = idOf } = listProps;
  /** @type {(Item | typeof HEADS)[]} */
  const rows = items.length > 0 ? [HEADS, ...items] : [];

  return (
    <PagedList
      {...listProps}
      items={rows}
      keyOf={(row) => (row === HEADS ? HEADS : keyOf(row))}
      renderItem={(row) => (row === HEADS ? heads : renderRow(row))}
      scrolling={PINNED_HEADS}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  heads: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.surface },
  headCells: { flex: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  row: { borderBottomWidth: size.hairline, borderColor: colors.hairline },
  wideRow: { flexDirection: 'row', alignItems: 'center' },
  cells: { flex: 1, minHeight: size.control, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  cell: { padding: space.s },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', color: colors.clear },
  right: { alignItems: 'flex-end', paddingRight: space.l },
  pairs: { gap: space.xs, paddingVertical: space.m },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.m },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingVertical: space.xs,
  },
}));
