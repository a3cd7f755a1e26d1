import { pagedList } from '#src/redux/api';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { Budget, BudgetChanges, BudgetQuery, InstalmentIssue, NewBudget } from '#domain/schemas/money/budgets' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */

const pathOf = (/** @type {string} */ id) => `/budgets/${encodeURIComponent(id)}`;

const budgetsApi = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getBudgets: /** @type {PagedEndpoint<Budget, BudgetQuery>} */ (
      pagedList(build, { query: (params) => ({ url: '/budgets', params }), ...keptBriefly })
    ),
    getBudget: /** @type {QueryEndpoint<Budget, string>} */ (build.query({ query: pathOf, ...keptBriefly })),
    createBudget: /** @type {MutationEndpoint<Budget, NewBudget>} */ (
      build.mutation({ query: (body) => post('/budgets', body), invalidatesTags: MONEY_TAGS })
    ),
    changeBudget: /** @type {MutationEndpoint<Budget, BudgetChanges & { id: string }>} */ (
      build.mutation({
        query: ({ id, ...body }) => ({ url: pathOf(id), method: 'PUT', body }),
        invalidatesTags: MONEY_TAGS,
      })
    ),
    stopBudget: /** @type {MutationEndpoint<Budget, string>} */ (
      build.mutation({ query: (id) => post(`${pathOf(id)}/stop`), invalidatesTags: MONEY_TAGS })
    ),
    deleteBudget: /** @type {MutationEndpoint<null, string>} */ (
      build.mutation({ query: (id) => ({ url: pathOf(id), method: 'DELETE' }), invalidatesTags: MONEY_TAGS })
    ),
    issueInstalment: /** @type {MutationEndpoint<Budget, InstalmentIssue & { budgetId: string, id: string }>} */ (
      build.mutation({
        query: ({ budgetId, id, ...body }) => post(`${pathOf(budgetId)}/instalments/${id}/issue`, body),
        invalidatesTags: MONEY_TAGS,
      })
    ),
  }),
});

export const {
  useGetBudgetsInfiniteQuery,
  useGetBudgetQuery,
  useCreateBudgetMutation,
  useChangeBudgetMutation,
  useStopBudgetMutation,
  useDeleteBudgetMutation,
  useIssueInstalmentMutation,
} = budgetsApi;
