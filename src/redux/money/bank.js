import { pagedList } from '#src/redux/api';
import { buildingPath } from '#src/redux/buildings/buildings';
import { callsApi, keptBriefly, MONEY_TAGS, post } from './calls';

/** @import { BankImport, BankLine, Confirmation, Confirmed, LineChange, LineQuery, LinesToReview, Review } from '#domain/schemas/money/bankLines' */
/** @import { StatementAnswers, StatementImported } from '#domain/schemas/money/bankStatements' */
/** @import { MutationEndpoint, PagedEndpoint, QueryEndpoint } from '#src/redux/api' */
/** @import { PickedFile } from '#src/utils/device/filePicker' */

/** @typedef {{ buildingId?: string, file: PickedFile, answers: StatementAnswers }} StatementUpload */

const neverKept = { ...keptBriefly, keepUnusedDataFor: 0 };
const writes = { invalidatesTags: MONEY_TAGS };

export const {
  useGetLinesToReviewQuery,
  useGetBankImportsInfiniteQuery,
  useGetBankReviewQuery,
  useGetBankLinesInfiniteQuery,
  useImportStatementMutation,
  useUndoBankImportMutation,
  useConfirmBankLinesMutation,
  useSetBankLineAsideMutation,
  useReopenBankLineMutation,
} = callsApi.injectEndpoints({
  endpoints: (build) => ({
    getLinesToReview: /** @type {QueryEndpoint<LinesToReview, import('#domain/schemas/common').ScopeQuery>} */ (
      build.query({ query: (params) => ({ url: '/staff/bank', params }), ...keptBriefly })
    ),
    getBankImports: /** @type {PagedEndpoint<BankImport, { buildingId?: string }>} */ (
      pagedList(build, { query: (params) => ({ url: '/bank-imports', params }), ...keptBriefly })
    ),
    getBankReview: /** @type {QueryEndpoint<Review, string>} */ (
      build.query({ query: (buildingId) => `${buildingPath(buildingId)}/bank-lines/review`, ...neverKept })
    ),
    getBankLines: /** @type {PagedEndpoint<BankLine, LineQuery & { buildingId: string }>} */ (
      pagedList(build, {
        query: ({ buildingId, ...params }) => ({ url: `${buildingPath(buildingId)}/bank-lines`, params }),
        ...neverKept,
      })
    ),
    importStatement: /** @type {MutationEndpoint<StatementImported, StatementUpload>} */ (
      build.mutation({
        query: ({ buildingId, file, answers }) => ({
          url: `${buildingId ? buildingPath(buildingId) : ''}/statements`,
          method: 'POST',
          upload: { file, fields: { answers: JSON.stringify(answers) } },
        }),
        ...writes,
      })
    ),
    undoBankImport: /** @type {MutationEndpoint<void, BankImport>} */ (
      build.mutation({
        query: ({ id, confirmedCount }) => post(`/bank-imports/${id}/undo`, { seen: { confirmedCount } }),
        ...writes,
      })
    ),
    confirmBankLines: /** @type {MutationEndpoint<Confirmed, Confirmation & { buildingId: string }>} */ (
      build.mutation({
        query: ({ buildingId, ...body }) => post(`${buildingPath(buildingId)}/bank-lines/confirm`, body),
        ...writes,
      })
    ),
    setBankLineAside: /** @type {MutationEndpoint<void, string>} */ (
      build.mutation({ query: (id) => post(`/bank-lines/${id}/set-aside`), ...writes })
    ),
    reopenBankLine: /** @type {MutationEndpoint<void, LineChange & { id: string }>} */ (
      build.mutation({ query: ({ id, ...body }) => post(`/bank-lines/${id}/reopen`, body), ...writes })
    ),
  }),
});
