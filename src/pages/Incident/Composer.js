import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_MESSAGE_LENGTH } from '#domain/incidents';
import { Banner } from '#src/components/basics/Banner';
import { IconButton } from '#src/components/basics/IconButton';
import { Text } from '#src/components/basics/Text';
import { Input } from '#src/components/inputs/Input';
import { CRAMPED_GROWTH, size, space, useIsCramped } from '#src/components/theme';
import { postMessage, useThreadConnection } from '#src/redux/incidents/threadConnections';
import { selectThread, textLeftUnsent } from '#src/redux/incidents/threads';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { usePortal, useUser } from '#src/redux/users/session';
import { leaveFocusProps } from '#src/utils/device/input/pointer';
import { guardUnload } from '#src/utils/device/runtime/unload';
import { describeError, describeFieldError } from '#src/utils/errors';
import { newId } from '#src/utils/ids';

/** @import { Incident } from '#domain/schemas/incidents' */
/** @import { State } from '#src/redux/store' */

/**
 * Connects the thread while the app is in front, and gives the code of whatever prevents sending.
 * @param {Incident} incident
 */
function useObstacle({ id, status }) {
  const isOnline = useIsOnline();
  const hasChat = usePortal()?.hasChat;
  const isInFront = useSelector((/** @type {State} */ state) => state.api.config.focused);
  const outage = useSelector((/** @type {State} */ state) => selectThread(state, id).outage);
  const lastingObstacle = (status === 'closed' && 'thread_closed') || (!hasChat && 'chat_off');
  useThreadConnection(id, isInFront && !lastingObstacle);
  return lastingObstacle || (isOnline ? outage : 'chat_offline');
}

/** The send box's text, which is still there when one comes back to the page. @param {string} incidentId */
function useTypedText(incidentId) {
  const dispatch = useAppDispatch();
  const [text, setText] = useState(
    useSelector((/** @type {State} */ state) => selectThread(state, incidentId).typedText),
  );
  const latest = useRef(text);
  useEffect(() => void (latest.current = text), [text]);
  useEffect(() => guardUnload(() => latest.current.trim() !== ''), []);
  useEffect(
    () => () => void dispatch(textLeftUnsent({ incidentId, typedText: latest.current })),
    [dispatch, incidentId],
  );
  return /** @type {const} */ ([text, setText]);
}

/** @param {{ incident: Incident }} props */
export function Composer({ incident }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isCramped = useIsCramped();
  const obstacle = useObstacle(incident);
  const reopens = useUser().role === 'coowner' && incident.status === 'resolved' && !obstacle;
  const [text, setText] = useTypedText(incident.id);
  // A double tap sends the same id twice, and so one message.
  const [messageId, setMessageId] = useState(newId);
  const box = useRef(/** @type {import('react-native').TextInput | null} */ (null));
  const body = text.trim();
  const isTooLong = body.length > MAX_MESSAGE_LENGTH;

  function send() {
    dispatch(postMessage({ id: messageId, incidentId: incident.id, body }));
    setMessageId(newId());
    setText('');
    // From the keyboard, the focus is on the button, which is about to be disabled.
    box.current?.focus();
  }

  return (
    <>
      {!!obstacle && (
        <Banner
          tone={obstacle === 'thread_closed' ? 'neutral' : 'waiting'}
          icon={obstacle === 'chat_offline' ? WifiOff : undefined}
          message={describeError({ code: obstacle })}
        />
      )}
      {reopens && (
        <Text variant="detail" color="secondary" maxFontSizeMultiplier={isCramped ? CRAMPED_GROWTH : undefined}>
          {t('incidents.thread.reopens')}
        </Text>
      )}
      {(obstacle !== 'thread_closed' || body !== '') && (
        <View style={styles.line}>
          <View style={styles.box}>
            <Input
              ref={box}
              isLabelHidden
              label={t('incidents.thread.yourMessage')}
              placeholder={t('incidents.thread.yourMessage')}
              multiline
              value={text}
              onChangeText={setText}
              readOnly={!!obstacle}
              error={isTooLong ? describeFieldError(`too_long:${MAX_MESSAGE_LENGTH}`) : undefined}
              style={styles.input}
            />
          </View>
          <View {...leaveFocusProps}>
            <IconButton
              icon={SendHorizontal}
              label={t('incidents.thread.send')}
              disabled={!!obstacle || body === '' || isTooLong}
              onPress={send}
            />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  box: { flex: 1 },
  input: { minHeight: size.control, maxHeight: 3 * size.control },
});
