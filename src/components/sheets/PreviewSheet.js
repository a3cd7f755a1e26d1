import { Text } from '#src/components/basics/Text';
import { dataOf, PendingState } from '#src/components/page/QueryState';
import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

/** @typedef {Omit<Parameters<typeof ConfirmSheet>[0], 'isOpen' | 'onClose'>} Question */

/**
 * A confirmation whose question depends on what the server says would happen.
 * @template Preview
 * @param {object} props
 * @param {string} props.title Until the preview has come, and over an obstacle.
 * @param {import('#src/components/page/QueryState').Query<Preview>} props.query
 * @param {(preview: Preview) => Question | { obstacle: string }} props.questionOf
 * @param {() => void} props.onClose
 */
export function PreviewSheet({ title, query, questionOf, onClose }) {
  const preview = dataOf(query);
  const question = preview && questionOf(preview);
  if (question && !('obstacle' in question)) return <ConfirmSheet {...question} isOpen onClose={onClose} />;
  return (
    <Sheet isOpen title={title} onClose={onClose}>
      {question ? <Text>{question.obstacle}</Text> : <PendingState query={query} />}
    </Sheet>
  );
}
