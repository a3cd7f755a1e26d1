import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextStatuses } from '#domain/incidents';
import { Button } from '#src/components/basics/Button';
import { Group } from '#src/components/basics/Group';
import { IncidentBadges } from '#src/components/incidents/IncidentBadges';
import { Choice } from '#src/components/inputs/Choice';
import { usePageColumn } from '#src/components/page/Screen';
import { ConfirmSheet } from '#src/components/sheets/ConfirmSheet';
import { makeStyles, size, space } from '#src/components/theme';
import { moveIncident } from '#src/redux/incidents/incidents';
import { useIsOnline } from '#src/redux/offline/connection';
import { useAppDispatch } from '#src/redux/store';
import { useUser } from '#src/redux/users/session';

/** @import { IncidentStatus } from '#domain/incidents' */

/**
 * Stays in view above the thread, with the moves that this user can make.
 * @param {{ incident: import('#domain/schemas/incidents').Incident }} props
 */
export function StatusBar({ incident }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const user = useUser();
  const isOnline = useIsOnline();
  const [chosen, setChosen] = useState(/** @type {IncidentStatus | null} */ (null));
  const moves = nextStatuses(incident, user);
  const words = user.role === 'staff' ? 'incidents.move' : 'incidents.close';

  return (
    <View style={usePageColumn()}>
      <Group isInline gap="s" style={styles.bar}>
        <IncidentBadges incident={incident} />
        {moves.length > 0 && (
          <Button
            isCompact
            variant="secondary"
            label={t(`${words}.action`)}
            disabled={!isOnline}
            onPress={() => setChosen(moves[0])}
          />
        )}
      </Group>
      <ConfirmSheet
        isOpen={chosen !== null}
        title={t(`${words}.title`)}
        message={t(`${words}.message`)}
        confirmLabel={t(`${words}.confirm`)}
        onConfirm={() => chosen && dispatch(moveIncident(incident.id, chosen))}
        onClose={() => setChosen(null)}
      >
        {user.role === 'staff' && (
          <Choice
            label={t('incidents.move.newStatus')}
            options={moves.map((value) => ({
              value,
              label: t(`incidents.statuses.${value}`),
              detail: t(`incidents.move.details.${value}`),
            }))}
            value={chosen}
            onChange={setChosen}
          />
        )}
      </ConfirmSheet>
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
