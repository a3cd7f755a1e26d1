import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { Page } from '#domain/schemas/common' */
/** @import { AccountDebits, BuildingDebits, CreditorChange, Debit, DebitRun, DebitWork, Mandate, NewDebitRun, NewMandate } from '#domain/schemas/money/debits' */
/** @import { MutationEndpoint, QueryEndpoint } from '#src/redux/api' */

const changesMoney = { invalidatesTags: MONEY_TAGS };

export const {
  useGetMandatesQuery,
  useGetBuildingDebitsQuery,
  useGetDebitRunQuery,
  useGetDebitWorkQuery,
  useGiveMandateMutation,
  useEndMandateMutation,
  useChangeCreditorMutation,
  usePrepareDebitRunMutation,
  useChangeDebitRunMutation,
  useChangeDebitMutation,
} = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getMandates: /** @type {QueryEndpoint<Page<AccountDebits>, { ownerAccountId?: string }>} */ (
      build.query({ query: (params) => ({ url: '/mandates', params }), ...keptBriefly })
    ),
    getBuildingDebits: /** @type {QueryEndpoint<BuildingDebits, string>} */ (
      build.query({ query: (id) => `/buildings/${encodeURIComponent(id)}/debits`, ...keptBriefly })
    ),
    getDebitRun: /** @type {QueryEndpoint<DebitRun, string>} */ (
      build.query({ query: (id) => `/debit-runs/${encodeURIComponent(id)}`, ...keptBriefly })
    ),
    getDebitWork: /** @type {QueryEndpoint<Page<DebitWork>, import('#domain/schemas/common').ScopeQuery>} */ (
      build.query({ query: (params) => ({ url: '/staff/debits', params }), ...keptBriefly })
    ),
    giveMandate: /** @type {MutationEndpoint<Mandate, NewMandate & { ownerAccountId: string }>} */ (
      build.mutation({
        query: ({ ownerAccountId, ...body }) => post(`/owner-accounts/${ownerAccountId}/mandates`, body),
        ...changesMoney,
      })
    ),
    endMandate: /** @type {MutationEndpoint<Mandate, string>} */ (
      build.mutation({ query: (id) => post(`/mandates/${id}/end`), ...changesMoney })
    ),
    changeCreditor: /** @type {MutationEndpoint<BuildingDebits, CreditorChange & { buildingId: string }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => ({ url: `/buildings/${buildingId}/creditor`, method: 'PUT', body }),
        ...changesMoney,
      })
    ),
    prepareDebitRun: /** @type {MutationEndpoint<DebitRun, NewDebitRun & { buildingId: string }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => post(`/buildings/${buildingId}/debit-runs`, body),
        ...changesMoney,
      })
    ),
    changeDebitRun:
      /** @type {MutationEndpoint<DebitRun, { id: string, action: 'confirm' | 'unconfirm' | 'cancel' }>} */ (
        build.mutation({ query: ({ id, action }) => post(`/debit-runs/${id}/${action}`), ...changesMoney })
      ),
    changeDebit:
      /** @type {MutationEndpoint<Debit, { id: string, action: 'reject' | 'unreject', reason?: string }>} */ (
        build.mutation({ query: ({ id, action, ...body }) => post(`/debits/${id}/${action}`, body), ...changesMoney })
      ),
  }),
});
