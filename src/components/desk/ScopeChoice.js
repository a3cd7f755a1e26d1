import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Choice } from '#src/components/inputs/Choice';
import { AS_LOADED } from '#src/redux/api';
import { scopeChosen, selectScope } from '#src/redux/scope';
import { useGetStaffCountsQuery } from '#src/redux/staffHome';

const SCOPES = /** @type {const} */ (['mine', 'all']);

/**
 * The `scope` that a queue asks for. A list narrowed to one building, batch or owner shows it whoever is in charge.
 * @param {string} [narrowedTo]
 */
export function useScope(narrowedTo) {
  const scope = useSelector(selectScope);
  return narrowedTo ? 'all' : scope;
}

/** Whether the two scopes can differ. Home knows; if it could not be asked, they may. */
function useIsDivided(isAsked = true) {
  const { data, isError } = useGetStaffCountsQuery({ scope: useScope() }, { ...AS_LOADED, skip: !isAsked });
  return data?.isDivided ?? isError;
}

/** Whether a queue leaves colleagues' buildings out. @param {boolean} [isQueue] */
export function useIsMineOnly(isQueue = false) {
  const isDivided = useIsDivided(isQueue);
  return useScope() === 'mine' && isDivided;
}

/** One choice for Home and every queue. A firm that has shared nothing out is not asked. */
export function ScopeChoice() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const scope = useScope();
  if (!useIsDivided()) return null;
  return (
    <Choice
      isLabelHidden
      label={t('desk.scope.label')}
      options={SCOPES.map((value) => ({ value, label: t(`desk.scope.${value}`) }))}
      value={scope}
      onChange={(chosen) => dispatch(scopeChosen(chosen))}
    />
  );
}
