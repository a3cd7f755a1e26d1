import { Text } from '#src/components/basics/Text';

/** A table cell with a quieter second line. @param {{ text: string, detail?: string | null, isName?: boolean }} props */
export const TwoLines = ({ text, detail, isName }) => (
  <>
    <Text variant={isName ? 'label' : 'detail'}>{text}</Text>
    {!!detail && (
      <Text variant="detail" color="secondary" numberOfLines={2}>
        {detail}
      </Text>
    )}
  </>
);
