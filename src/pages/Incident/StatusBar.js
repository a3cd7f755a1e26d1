import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextStatuses } from '#domain/incidents';
import { Button } from '#src/components/basics/Button';
import { Fact } from '#src/components/basics/Fact';
import { Group } from '#src/components/basics/Group';
import { useSeen } from '#src/components/form/useSeen';
import { IncidentBadges } from '#src/components/incidents/IncidentBadges';
import { Choice } from '#src/components/inputs/Choice';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { makeStyles, size, space } from '#src/components/theme';
import { moveIncident } from '#src/redux/incidents/incidents';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { useUser } from '#src/redux/users/session';

/** @import { Incident } from '#domain/schemas/incidents' */

/** @param {{ incident: Incident, words: string, onClose: () => void }} props */
function MoveSheet({ incident, words, onClose }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useUser();
  const asSeen = useSeen({ status: incident.status });
  const moves = nextStatuses(incident, user);
  const [status, setStatus] = useState(moves[0]);
  const context = incident.title === null ? incident.kind : 'shared';
  return (
    <ConfirmSheet
      isOpen
      title={t(`${words}.title`, { context })}
      message={incident.lotId || incident.title ? t(`${words}.message`, { context }) : undefined}
      confirmLabel={t(`${words}.confirm`)}
      onConfirm={() => asSeen((seen) => dispatch(moveIncident(incident.id, { status, seen })))}
      onClose={onClose}
    >
      <Fact label={t('conflicts.currentStatus')} value={t(`incidents.statuses.${incident.status}`, { context })} />
      {user.role === 'staff' && (
        <Choice
          label={t('incidents.move.newStatus')}
          options={moves.map((value) => ({
            value,
            label: t(`incidents.statuses.${value}`, { context }),
            detail: t(`incidents.move.details.${value}`, { context }),
          }))}
          value={status}
          onChange={setStatus}
        />
      )}
    </ConfirmSheet>
  );
}

/**
 * Stays in view above the thread, with the moves that this user can make.
 * @param {{ incident: Incident }} props
 */
export function StatusBar({ incident }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const user = useUser();
  const isOnline = useIsOnline();
  const [isMoving, setIsMoving] = useState(false);
  const moves = nextStatuses(incident, user);
  const words = user.role === 'staff' ? 'incidents.move' : 'incidents.close';

  return (
    <View>
      <Group isInline gap="s" style={styles.bar}>
        <IncidentBadges incident={incident} />
        {moves.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t(`${words}.action`)}
            disabled={!isOnline}
            onPress={() => setIsMoving(true)}
          />
        )}
      </Group>
      {isMoving && <MoveSheet incident={incident} words={words} onClose={() => setIsMoving(false)} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    justifyContent: 'space-between',
    paddingBottom: space.m,
    borderBottomWidth: size.hairline,
    borderColor: colors.hairline,
  },
}));
