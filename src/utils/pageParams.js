/** @typedef {Record<string, never>} None */
/** @typedef {Pick<import('#domain/schemas/documents').DocumentQuery, 'lotId' | 'buildingId' | 'audience' | 'heading'>} DocumentFilters */

/**
 * Every page by name, with the parameters that it takes. Its address and role are in src/routes/areas.
 * @typedef {object} PageParams
 * @property {{ announcementId: string }} Announcement
 * @property {None} Assistance
 * @property {{ buildingId: string }} Building
 * @property {{ groupId: string }} CallGroup
 * @property {None} Contacts
 * @property {{ buildingId: string }} Council
 * @property {None} DataDeletion
 * @property {{ documentId: string }} Document
 * @property {{ requestId: string }} DocumentRequest
 * @property {{ lotId?: string, requestId?: string }} DocumentRequestForm
 * @property {None} DocumentRequests
 * @property {DocumentFilters & { publicationId?: string }} DocumentList
 * @property {Omit<DocumentFilters, 'heading'>} Documents
 * @property {{ buildingId: string }} DocumentStanding
 * @property {None} Home
 * @property {{ incidentId: string }} Incident
 * @property {{ incidentId: string }} IncidentConfirmation
 * @property {{ lotId?: string, draftId?: string, kind?: 'question' }} IncidentForm
 * @property {{ token: string }} Invitation
 * @property {{ lotId: string }} LotDetail
 * @property {{ meetingId: string }} Meeting
 * @property {None} Meetings
 * @property {None} Notices
 * @property {{ open?: string }} Notifications
 * @property {{ buildingId: string }} OwnerList
 * @property {{ ownerAccountId: string }} OwnerRecord
 * @property {{ lotId?: string, callId?: string, view?: string }} Payments
 * @property {None} Privacy
 * @property {None} Profile
 * @property {{ paymentId: string }} Receipt
 * @property {{ incidentId: string }} SharedIncident
 * @property {{ buildingId?: string }} StaffAdjustment
 * @property {{ announcementId: string }} StaffAnnouncement
 * @property {{ announcementId?: string, buildingId?: string }} StaffAnnouncementForm
 * @property {{ buildingId?: string }} StaffAnnouncements
 * @property {{ buildingId?: string }} StaffArrears
 * @property {{ batchId: string }} StaffBatchCorrection
 * @property {{ budgetId: string }} StaffBudget
 * @property {{ buildingId?: string, budgetId?: string, copyOf?: string }} StaffBudgetForm
 * @property {{ buildingId?: string, view?: string }} StaffBudgets
 * @property {None} StaffBank
 * @property {{ buildingId: string }} StaffBankLines
 * @property {{ buildingId: string }} StaffBuilding
 * @property {{ buildingId?: string }} StaffBuildingForm
 * @property {None} StaffBuildings
 * @property {{ batchId: string }} StaffCallBatch
 * @property {{ buildingId?: string }} StaffCallBatchForm
 * @property {{ buildingId?: string }} StaffCallBatches
 * @property {{ lotId?: string }} StaffCallForm
 * @property {{ buildingId?: string, lotId?: string, batchId?: string, ownerOf?: string }} StaffCalls
 * @property {{ buildingId: string, step?: string }} StaffChase
 * @property {{ buildingId?: string }} StaffChasePile
 * @property {None} Mandate
 * @property {{ ownerAccountId: string }} MandateForm
 * @property {{ buildingId: string }} StaffDebits
 * @property {{ runId: string }} StaffDebitRun
 * @property {{ contactId?: string, buildingId?: string }} StaffContactForm
 * @property {{ buildingId?: string }} StaffContacts
 * @property {{ buildingId: string }} StaffCostKeys
 * @property {{ buildingId: string }} StaffCouncil
 * @property {None} StaffDebitQueue
 * @property {None} StaffDeletions
 * @property {{ documentId: string }} StaffDocument
 * @property {{ buildingId?: string, lotId?: string }} StaffDocumentForm
 * @property {DocumentFilters} StaffDocuments
 * @property {{ buildingId: string }} StaffDuplicates
 * @property {None} StaffExpiringPapers
 * @property {None} StaffFirm
 * @property {None} StaffHome
 * @property {{ buildingId: string, kind?: 'lots' | 'balances' | 'adjustment' }} StaffImport
 * @property {{ buildingId?: string, lotId?: string }} StaffIncidentForm
 * @property {{ buildingId?: string, status?: string, given?: 'me' }} StaffIncidents
 * @property {{ lotId?: string, ownerAccountId?: string }} StaffInvitationForm
 * @property {None} StaffInvitations
 * @property {None} StaffLetterhead
 * @property {{ lotId: string }} StaffLot
 * @property {{ buildingId: string, lotId?: string }} StaffLotForm
 * @property {{ lotId: string }} StaffLotMove
 * @property {{ meetingId: string }} StaffMeeting
 * @property {{ meetingId?: string, buildingId?: string }} StaffMeetingForm
 * @property {{ buildingId?: string, view?: 'near' }} StaffMeetings
 * @property {{ ownerAccountId: string, otherIds?: string }} StaffMerge
 * @property {{ batchId?: string, ownerAccountId?: string }} StaffNotices
 * @property {{ ownerAccountId: string }} StaffOwner
 * @property {{ ownerAccountId: string }} StaffOwnerForm
 * @property {{ buildingId: string }} StaffOwners
 * @property {{ buildingId?: string }} StaffPayments
 * @property {None} StaffPerformance
 * @property {{ of?: string }} StaffPortfolios
 * @property {{ requestId: string }} StaffRequest
 * @property {None} StaffRequests
 * @property {{ ownerAccountId: string, lotId?: string }} StaffSale
 * @property {{ saleId: string }} StaffSaleCancellation
 * @property {None} StaffStatus
 * @property {None} StaffTeam
 * @property {None} StaffTill
 * @property {{ ownerAccountId?: string, view?: 'years' }} Statement
 * @property {{ lotId: string, tenantId?: string }} TenantForm
 * @property {{ lotId: string }} Tenants
 */

/** @typedef {keyof PageParams} PageName */

/**
 * A page's name and its parameters, which may be left out where none is required.
 * @template {PageName} Name
 * @typedef {{} extends PageParams[Name] ? [name: Name, params?: PageParams[Name]] : [name: Name, params: PageParams[Name]]} PageLink
 */

export {};
