openapi: 3.0.3
info:
  title: Yubisaki API
  version: 1.0.0
  description: |
    Every query is scoped to the token's agency; another agency's id is not found.
    Days, weeks (Sunday first) and months are those of Asia/Tokyo.
    The limits in this file are the ones that the server and the app's forms enforce.
security:
  - bearerToken: []
paths:
  /health:
    get:
      operationId: getHealth
      tags: [system]
      summary: Report whether the server can store data
      security: []
      responses:
        '200':
          description: PostgreSQL answers.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /events:
    get:
      operationId: openEventStream
      tags: [system]
      summary: Receive change notifications over a WebSocket
      description: >-
        The client's first message is an `EventAuthentication`. Every server message is an `Event`. The server closes with code 4401 when the token is refused or revoked.
      security: []
      responses:
        '101':
          description: The connection is upgraded.
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-up:
    post:
      operationId: signUp
      tags: [auth]
      summary: Mail a code that creates an account
      description: >-
        An address that may not register an agency gets `not_allowed` at `agencyName`. An account
        that belongs to no agency registers one by sending its own password.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpInput' }
      responses:
        '200':
          description: The answer is the same whether or not the address is registered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      tags: [auth]
      summary: Check a password and mail a code
      description: >-
        A wrong password and an unregistered address both get 401 `invalid_credentials`.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInInput' }
      responses:
        '200':
          description: The password is correct.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/verify:
    post:
      operationId: verifyCode
      tags: [auth]
      summary: Exchange a mailed code for a session token
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VerifyInput' }
      responses:
        '200':
          description: The session is created.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionToken' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      tags: [auth]
      summary: Mail a password reset code
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetInput' }
      responses:
        '200':
          description: The answer is the same whether or not the address is registered.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Challenge' }
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      tags: [auth]
      summary: Set a new password and revoke every session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetConfirmation' }
      responses:
        '204':
          description: The password is changed.
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [auth]
      summary: Revoke the current session
      description: >-
        Also available to an account that belongs to no agency.
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /invitations/accept:
    post:
      operationId: acceptInvitation
      tags: [staff]
      summary: Link the signed-in account to the invited staff member
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/InvitationInput' }
      responses:
        '200':
          description: The account is linked.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getProfile
      tags: [staff]
      summary: Get the signed-in staff member and their agency
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Profile' }
        default: { $ref: '#/components/responses/Error' }
  /agency:
    put:
      operationId: updateAgency
      tags: [staff]
      summary: Update the agency (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AgencyInput' }
      responses:
        '200':
          description: The updated agency.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Agency' }
        default: { $ref: '#/components/responses/Error' }
  /staff:
    get:
      operationId: listStaff
      tags: [staff]
      summary: List all staff, inactive ones included
      responses:
        '200':
          description: Ordered by creation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/StaffList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: inviteStaff
      tags: [staff]
      summary: Add a staff member and mail an invitation code (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffInvitationInput' }
      responses:
        '201':
          description: The invited staff member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Staff' }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}:
    put:
      operationId: updateStaff
      tags: [staff]
      summary: Edit, deactivate or reactivate a staff member (admin)
      description: Reactivation revokes the sessions from before the deactivation.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StaffUpdate' }
      responses:
        '200':
          description: The updated staff member.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Staff' }
        default: { $ref: '#/components/responses/Error' }
  /staff/{id}/invitation:
    post:
      operationId: resendInvitation
      tags: [staff]
      summary: Replace and mail the invitation code (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The mail is queued.
        default: { $ref: '#/components/responses/Error' }
  /sessions:
    get:
      operationId: listSessions
      tags: [auth]
      summary: List signed-in devices; an admin's list covers the agency
      responses:
        '200':
          description: Most recently used first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SessionList' }
        default: { $ref: '#/components/responses/Error' }
  /sessions/{id}:
    delete:
      operationId: revokeSession
      tags: [auth]
      summary: Sign a device out
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The session is revoked.
        default: { $ref: '#/components/responses/Error' }
  /patients:
    get:
      operationId: listPatients
      tags: [patients]
      summary: Search patients
      parameters:
        - name: q
          in: query
          description: Matches name, kana and patient number, ignoring width, kana script, spaces and kanji variants.
          schema: { type: string, maxLength: 100 }
        - name: assigned
          in: query
          description: When true, only the caller's assigned patients.
          schema: { type: boolean }
        - name: birthDate
          in: query
          schema: { type: string, format: date }
        - name: instructionEndsBy
          in: query
          description: Only active patients whose instruction ends on or before this date.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Ordered by kana.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PatientList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPatient
      tags: [patients]
      summary: Create a patient (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PatientInput' }
      responses:
        '201':
          description: The created patient.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Patient' }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}:
    get:
      operationId: getPatient
      tags: [patients]
      summary: Get a patient
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The patient.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Patient' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePatient
      tags: [patients]
      summary: Update a patient
      description: >-
        Only an admin may change `patientNo`, `assignedStaffIds` or `billingFlags`. Those three, `status` and `specialInstructions` keep their values when omitted; other omitted fields are cleared.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PatientInput' }
      responses:
        '200':
          description: The updated patient.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Patient' }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/records:
    get:
      operationId: listPatientRecords
      tags: [records]
      summary: List a patient's records
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: from
          in: query
          description: Only records started on or after this date.
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first, by `startedAt`. Drafts are listed only for their author and admins.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordList' }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/vitals:
    get:
      operationId: listPatientVitals
      tags: [records]
      summary: List a patient's readings
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: days
          in: query
          description: Number of dates, ending today.
          schema: { type: integer, minimum: 1, maximum: 366, default: 30 }
      responses:
        '200':
          description: Newest first, without drafts and voided records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VitalReadingList' }
        default: { $ref: '#/components/responses/Error' }
  /patients/{id}/billing-history:
    get:
      operationId: getBillingHistory
      tags: [billing]
      summary: Get what was billed for a patient in a month
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: Oldest first, from the Sunday on or before the 1st, without drafts and voided records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillingHistory' }
        default: { $ref: '#/components/responses/Error' }
  /visits:
    get:
      operationId: listVisits
      tags: [visits]
      summary: List visits, cancelled ones included
      parameters:
        - name: date
          in: query
          description: Visits that start on this date.
          schema: { type: string, format: date }
        - name: from
          in: query
          description: First start date, inclusive.
          schema: { type: string, format: date }
        - name: to
          in: query
          description: Last start date, inclusive.
          schema: { type: string, format: date }
        - name: staff
          in: query
          schema: { type: string, format: uuid }
        - name: patient
          in: query
          schema: { type: string, format: uuid }
        - name: series
          in: query
          schema: { type: string, format: uuid }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Ordered by start.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createVisits
      tags: [visits]
      summary: Create a visit or a weekly series
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitInput' }
      responses:
        '201':
          description: The created visits. The first has the requested `id`.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitList' }
        default: { $ref: '#/components/responses/Error' }
  /visits/batch-updates:
    post:
      operationId: updateVisits
      tags: [visits]
      summary: Update several visits in one transaction
      description: >-
        One stale version or one recorded visit refuses the whole batch.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitBatchUpdate' }
      responses:
        '200':
          description: The updated visits.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitList' }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}:
    get:
      operationId: getVisit
      tags: [visits]
      summary: Get a visit
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateVisit
      tags: [visits]
      summary: Move, reassign, cancel or restore a visit
      description: >-
        Once the visit has a submitted record, a new `durationMin` or `visitType` gets
        `visit_recorded`, unless an admin sends `status: recorded`. That correction makes the visit's
        records unconfirmed and increments their versions.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VisitUpdate' }
      responses:
        '200':
          description: The updated visit.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Visit' }
        default: { $ref: '#/components/responses/Error' }
  /visits/{id}/records:
    get:
      operationId: listVisitRecords
      tags: [records]
      summary: List a visit's records
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: At most one per author.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordList' }
        default: { $ref: '#/components/responses/Error' }
  /templates:
    get:
      operationId: listTemplates
      tags: [templates]
      summary: List templates
      responses:
        '200':
          description: Ordered by creation.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TemplateList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createTemplate
      tags: [templates]
      summary: Create a template (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateInput' }
      responses:
        '201':
          description: The created template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Template' }
        default: { $ref: '#/components/responses/Error' }
  /templates/{id}:
    put:
      operationId: updateTemplate
      tags: [templates]
      summary: Update a template (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TemplateInput' }
      responses:
        '200':
          description: The updated template.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Template' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deleteTemplate
      tags: [templates]
      summary: Delete a template (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The template is deleted. No record changes.
        default: { $ref: '#/components/responses/Error' }
  /records:
    get:
      operationId: listMonthRecords
      tags: [billing]
      summary: List a month's billing (admin)
      parameters:
        - $ref: '#/components/parameters/Month'
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Oldest first, from the Sunday on or before the 1st, without drafts and voided records.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BilledRecordList' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createRecord
      tags: [records]
      summary: Create a record
      description: >-
        An author's second record for one visit gets 409 `stale_version` with the first as `currentResource`.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordInput' }
      responses:
        '201':
          description: The created record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitRecord' }
        default: { $ref: '#/components/responses/Error' }
  /records/{id}:
    get:
      operationId: getRecord
      tags: [records]
      summary: Get a record
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitRecord' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateRecord
      tags: [records]
      summary: Update a record
      description: >-
        The author or an admin may edit; only an admin once it is locked. Changing a locked record's billing entries, billing facts or times returns it to `submitted`.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/RecordInput' }
      responses:
        '200':
          description: The updated record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitRecord' }
        default: { $ref: '#/components/responses/Error' }
  /records/{id}/revisions:
    get:
      operationId: listRecordRevisions
      tags: [records]
      summary: List every version since submission
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RecordRevisionList' }
        default: { $ref: '#/components/responses/Error' }
  /records/{id}/void:
    post:
      operationId: voidRecord
      tags: [records]
      summary: Void a mistaken record (admin)
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoidInput' }
      responses:
        '200':
          description: The voided record.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VisitRecord' }
        default: { $ref: '#/components/responses/Error' }
  /records/{id}/photos:
    post:
      operationId: uploadPhoto
      tags: [photos]
      summary: Attach a JPEG or PNG of at most 12 MiB and 50 megapixels
      description: >-
        The photo is stored as a JPEG of at most 4096 pixels on its long edge. A record holds at most 100 photos, and a voided record accepts none.
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { $ref: '#/components/schemas/PhotoUpload' }
      responses:
        '201':
          description: The stored photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
  /photos/{id}:
    get:
      operationId: getPhotoImage
      tags: [photos]
      summary: Download a photo
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: size
          in: query
          schema: { type: string, enum: [full, thumbnail], default: full }
      responses:
        '200':
          description: The image, without metadata.
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updatePhoto
      tags: [photos]
      summary: Change a photo's caption
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PhotoUpdate' }
      responses:
        '200':
          description: The updated photo.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Photo' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: removePhoto
      tags: [photos]
      summary: Remove a photo from its record
      parameters:
        - $ref: '#/components/parameters/Id'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The photo is hidden; its file is retained.
        default: { $ref: '#/components/responses/Error' }
  /billing-codes:
    get:
      operationId: listBillingCodes
      tags: [billing]
      summary: List the fee table
      parameters:
        - name: revision
          in: query
          description: Defaults to the agency's revision. Any other revision yields an empty list.
          schema: { type: string, maxLength: 10 }
      responses:
        '200':
          description: In display order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BillingCodeList' }
        default: { $ref: '#/components/responses/Error' }
  /billing/confirmations:
    post:
      operationId: confirmBilling
      tags: [billing]
      summary: Confirm billing and lock the records (admin)
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ConfirmationInput' }
      responses:
        '200':
          description: A record whose version differs, or that is a draft or voided, is skipped.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ConfirmationResult' }
        default: { $ref: '#/components/responses/Error' }
  /billing/unconfirmed-counts:
    get:
      operationId: listUnconfirmedCounts
      tags: [billing]
      summary: Count the records that await confirmation (admin)
      responses:
        '200':
          description: Oldest month first; only months that have a submitted record that is not voided.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnconfirmedCountList' }
        default: { $ref: '#/components/responses/Error' }
  /exports/billing.csv:
    get:
      operationId: exportBilling
      tags: [exports]
      summary: Export a month's billing entries (admin)
      parameters:
        - $ref: '#/components/parameters/Month'
      responses:
        '200':
          description: UTF-8 with a byte order mark.
          content:
            text/csv:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /exports/records.pdf:
    get:
      operationId: exportRecords
      tags: [exports]
      summary: Export a patient's records for at most 366 days
      parameters:
        - name: patient
          in: query
          required: true
          schema: { type: string, format: uuid }
        - name: from
          in: query
          required: true
          schema: { type: string, format: date }
        - name: to
          in: query
          required: true
          schema: { type: string, format: date }
      responses:
        '200':
          description: A4 pages.
          content:
            application/pdf:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /audit-events:
    get:
      operationId: listAuditEvents
      tags: [audit]
      summary: List audit events (admin)
      parameters:
        - name: changesOnly
          in: query
          description: When true, only changes and exports, without reads, sign-ins and sign-outs.
          schema: { type: boolean }
        - name: patient
          in: query
          schema: { type: string, format: uuid }
        - name: staff
          in: query
          schema: { type: string, format: uuid }
        - name: from
          in: query
          schema: { type: string, format: date }
        - name: to
          in: query
          schema: { type: string, format: date }
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: Newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditEventList' }
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearerToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id:
      {
        name: id,
        in: path,
        required: true,
        schema: { type: string, format: uuid },
      }
    Month:
      {
        name: month,
        in: query,
        required: true,
        schema: { type: string, pattern: '^\d{4}-(0[1-9]|1[0-2])$' },
      }
    Limit:
      {
        name: limit,
        in: query,
        schema: { type: integer, minimum: 1, maximum: 500, default: 100 },
      }
    Cursor:
      {
        name: cursor,
        in: query,
        description: The previous page's `nextCursor`.,
        schema: { type: string, maxLength: 1000 },
      }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A replay changes nothing and returns the original response. The same key with other content gets 422.
      schema: { type: string, minLength: 1, maxLength: 100 }
  responses:
    Error:
      description: The request failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorBody' }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message: { type: string }
        fieldErrors:
          {
            type: object,
            description: 'Keyed by a dotted path, such as vitals.spo2 or billingEntries.1.code.',
            additionalProperties:
              { $ref: '#/components/schemas/FieldErrorCode' },
          }
        currentResource:
          {
            description: 'With stale_version, the stored Patient, Visit, Template or VisitRecord.',
          }
    ErrorCode:
      type: string
      enum:
        [
          bad_request,
          unauthenticated,
          invalid_credentials,
          deactivated,
          unknown_account,
          forbidden,
          not_found,
          stale_version,
          payload_too_large,
          unsupported_media_type,
          validation_failed,
          idempotency_key_reused,
          rate_limited,
          internal_error,
          unavailable,
        ]
    FieldErrorCode:
      type: string
      enum:
        [
          required,
          too_short,
          too_long,
          too_many,
          out_of_range,
          invalid_format,
          invalid_value,
          not_found,
          not_allowed,
          duplicate,
          inactive_staff,
          last_admin,
          invalid_code,
          invalid_phone,
          invalid_kana,
          future_date,
          end_before_start,
          period_too_long,
          not_below_systolic,
          needs_systolic,
          visit_recorded,
          record_voided,
          already_submitted,
          unknown_code,
          excluded_pair,
          mixed_insurance,
        ]
    Health:
      type: object
      required: [status]
      properties:
        status:
          {
            type: string,
            enum: [ok, degraded],
            description: 'degraded: Redis is unreachable, so mail and live updates are delayed.',
          }
    EventAuthentication:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Event:
      description: Names what changed and holds no patient data. `ready` follows authentication; `resync` follows a gap in delivery; `ping` is a keep-alive every 25 seconds.
      type: object
      required: [type]
      properties:
        type:
          {
            type: string,
            enum:
              [
                ready,
                resync,
                ping,
                agency,
                staff,
                patient,
                visit,
                record,
                template,
              ],
          }
        id: { type: string, format: uuid }
        patientId:
          {
            type: string,
            format: uuid,
            description: 'Set for visit and record events.',
          }
    SignUpInput:
      type: object
      required: [email, password, displayName]
      properties:
        email:
          {
            type: string,
            minLength: 1,
            maxLength: 254,
            description: 'Trimmed, converted to half width and lower-cased.',
          }
        password:
          {
            type: string,
            minLength: 10,
            maxLength: 72,
            description: 'At most 72 bytes in UTF-8.',
          }
        displayName: { type: string, minLength: 1, maxLength: 50 }
        agencyName:
          {
            type: string,
            minLength: 1,
            maxLength: 100,
            description: 'Registers an agency with this account as its admin.',
          }
    SignInInput:
      type: object
      required: [email, password]
      properties:
        email:
          {
            type: string,
            minLength: 1,
            maxLength: 254,
            description: 'Trimmed, converted to half width and lower-cased.',
          }
        password: { type: string, minLength: 1, maxLength: 72 }
    Challenge:
      type: object
      required: [challengeId]
      properties:
        challengeId: { type: string, format: uuid }
    VerifyInput:
      type: object
      required: [challengeId, code]
      properties:
        challengeId: { type: string, format: uuid }
        code: { type: string, minLength: 1, maxLength: 20 }
        deviceName: { type: string, maxLength: 100 }
    SessionToken:
      type: object
      required: [token]
      properties:
        token: { type: string }
    PasswordResetInput:
      type: object
      required: [email]
      properties:
        email:
          {
            type: string,
            minLength: 1,
            maxLength: 254,
            description: 'Trimmed, converted to half width and lower-cased.',
          }
    PasswordResetConfirmation:
      type: object
      required: [challengeId, code, password]
      properties:
        challengeId: { type: string, format: uuid }
        code: { type: string, minLength: 1, maxLength: 20 }
        password:
          {
            type: string,
            minLength: 10,
            maxLength: 72,
            description: 'At most 72 bytes in UTF-8.',
          }
    InvitationInput:
      type: object
      required: [code]
      properties:
        code: { type: string, minLength: 1, maxLength: 20 }
    Session:
      type: object
      required: [id, staffId, deviceName, createdAt, lastUsedAt, current]
      properties:
        id: { type: string, format: uuid }
        staffId: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        lastUsedAt: { type: string, format: date-time }
        current: { type: boolean }
    SessionList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Session' } }
    AgencyFlag:
      type: string
      enum:
        [
          twentyFourHourResponse,
          emergencyResponse,
          specialManagement,
          terminalCare,
          enhancedType1,
          enhancedType2,
          enhancedType3,
          nursingSystem1,
          nursingSystem2,
          serviceSystem1,
          serviceSystem2,
        ]
    Agency:
      type: object
      required: [id, name, feeRevision, billingFlags]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        feeRevision: { type: string }
        billingFlags:
          { type: array, items: { $ref: '#/components/schemas/AgencyFlag' } }
    AgencyInput:
      type: object
      description: An omitted field keeps its value.
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        billingFlags:
          {
            type: array,
            maxItems: 11,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/AgencyFlag' },
          }
    Role:
      type: string
      enum: [nurse, admin]
    Profession:
      type: string
      enum: [nurse, assistantNurse, therapist]
    Staff:
      type: object
      required:
        [
          id,
          agencyId,
          authSubject,
          email,
          displayName,
          role,
          profession,
          active,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        authSubject:
          {
            type: string,
            nullable: true,
            description: 'Null until the invitation is accepted.',
          }
        email: { type: string }
        displayName: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        profession: { $ref: '#/components/schemas/Profession' }
        active: { type: boolean }
    Profile:
      allOf:
        - $ref: '#/components/schemas/Staff'
        - type: object
          required: [agency]
          properties:
            agency: { $ref: '#/components/schemas/Agency' }
    StaffList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Staff' } }
    StaffInvitationInput:
      type: object
      required: [email, displayName, role]
      properties:
        id: { type: string, format: uuid }
        email:
          {
            type: string,
            minLength: 1,
            maxLength: 254,
            description: 'Trimmed, converted to half width and lower-cased.',
          }
        displayName: { type: string, minLength: 1, maxLength: 50 }
        role: { $ref: '#/components/schemas/Role' }
        profession: { $ref: '#/components/schemas/Profession' }
    StaffUpdate:
      type: object
      description: An omitted field keeps its value.
      properties:
        email:
          {
            type: string,
            minLength: 1,
            maxLength: 254,
            description: 'Changes only until the invitation is accepted, and mails a new code.',
          }
        displayName: { type: string, minLength: 1, maxLength: 50 }
        role: { $ref: '#/components/schemas/Role' }
        profession: { $ref: '#/components/schemas/Profession' }
        active: { type: boolean }
    Sex:
      type: string
      enum: [female, male, other]
    InsuranceType:
      type: string
      enum: [medical, longTermCare]
    CareLevel:
      type: string
      enum: [要支援1, 要支援2, 要介護1, 要介護2, 要介護3, 要介護4, 要介護5]
      x-enum-varnames: [Support1, Support2, Care1, Care2, Care3, Care4, Care5]
    PatientStatus:
      type: string
      enum: [active, hospitalized, discharged]
    PatientFlag:
      type: string
      enum:
        [
          appendix7,
          appendix8,
          appendix8Severe,
          twentyFourHourConsent,
          sameBuildingTwo,
          sameBuildingThreeOrMore,
        ]
    DatePeriod:
      description: Both dates are inclusive.
      type: object
      required: [start, end]
      properties:
        start: { type: string, format: date }
        end: { type: string, format: date }
    Patient:
      type: object
      required:
        [
          id,
          agencyId,
          patientNo,
          name,
          kana,
          birthDate,
          sex,
          address,
          phone,
          insuranceType,
          careLevel,
          diagnosis,
          instructionStart,
          instructionEnd,
          instructionHistory,
          specialInstructions,
          emergencyContact,
          notes,
          allergies,
          doctorName,
          doctorPhone,
          status,
          billingFlags,
          assignedStaffIds,
          nextVisitStart,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        patientNo: { type: string }
        name: { type: string }
        kana: { type: string }
        birthDate: { type: string, format: date }
        sex: { nullable: true, allOf: [{ $ref: '#/components/schemas/Sex' }] }
        address: { type: string }
        phone: { type: string }
        insuranceType: { $ref: '#/components/schemas/InsuranceType' }
        careLevel:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/CareLevel' }],
          }
        diagnosis: { type: string }
        instructionStart: { type: string, format: date, nullable: true }
        instructionEnd: { type: string, format: date, nullable: true }
        instructionHistory:
          {
            type: array,
            items: { $ref: '#/components/schemas/DatePeriod' },
            description: 'Earlier periods, kept when renewed or cleared.',
          }
        specialInstructions:
          { type: array, items: { $ref: '#/components/schemas/DatePeriod' } }
        emergencyContact: { type: string }
        notes: { type: string }
        allergies: { type: string }
        doctorName: { type: string }
        doctorPhone: { type: string }
        status: { $ref: '#/components/schemas/PatientStatus' }
        billingFlags:
          { type: array, items: { $ref: '#/components/schemas/PatientFlag' } }
        assignedStaffIds: { type: array, items: { type: string, format: uuid } }
        nextVisitStart:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'The earliest planned or in-progress visit of today or later.',
          }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    PatientInput:
      type: object
      required: [name, kana, birthDate, insuranceType]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1, description: 'Required by PUT.' }
        patientNo:
          {
            type: string,
            maxLength: 20,
            description: 'Assigned in sequence when empty.',
          }
        name: { type: string, minLength: 1, maxLength: 100 }
        kana: { type: string, minLength: 1, maxLength: 100 }
        birthDate: { type: string, format: date }
        sex: { nullable: true, allOf: [{ $ref: '#/components/schemas/Sex' }] }
        address: { type: string, maxLength: 300 }
        phone: { type: string, maxLength: 30 }
        insuranceType: { $ref: '#/components/schemas/InsuranceType' }
        careLevel:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/CareLevel' }],
          }
        diagnosis: { type: string, maxLength: 500 }
        instructionStart: { type: string, format: date, nullable: true }
        instructionEnd: { type: string, format: date, nullable: true }
        specialInstructions:
          {
            type: array,
            maxItems: 500,
            items: { $ref: '#/components/schemas/DatePeriod' },
            description: 'Each lasts at most 14 days.',
          }
        emergencyContact: { type: string, maxLength: 500 }
        notes: { type: string, maxLength: 5000 }
        allergies: { type: string, maxLength: 500 }
        doctorName: { type: string, maxLength: 100 }
        doctorPhone: { type: string, maxLength: 30 }
        status: { $ref: '#/components/schemas/PatientStatus' }
        billingFlags:
          {
            type: array,
            maxItems: 6,
            uniqueItems: true,
            items: { $ref: '#/components/schemas/PatientFlag' },
          }
        assignedStaffIds:
          {
            type: array,
            maxItems: 100,
            uniqueItems: true,
            items: { type: string, format: uuid },
          }
    PatientList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Patient' } }
        nextCursor: { type: string }
        totalCount:
          {
            type: integer,
            description: 'Present on the first page of a request without q.',
          }
    VisitType:
      type: string
      enum: [regular, emergency, rehab]
    VisitStatus:
      description: A client chooses only between `cancelled` and not cancelled; the server derives the rest from the visit's records.
      type: string
      enum: [planned, inProgress, recorded, cancelled]
    Visit:
      type: object
      required:
        [
          id,
          agencyId,
          patientId,
          patientName,
          staffId,
          start,
          durationMin,
          visitType,
          status,
          seriesId,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        patientName: { type: string }
        staffId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        durationMin: { type: integer }
        visitType: { $ref: '#/components/schemas/VisitType' }
        status: { $ref: '#/components/schemas/VisitStatus' }
        seriesId: { type: string, format: uuid, nullable: true }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    VisitInput:
      type: object
      required: [patientId, staffId, start, durationMin, visitType]
      properties:
        id: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        staffId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 20, maximum: 90 }
        visitType: { $ref: '#/components/schemas/VisitType' }
        repeatWeeks:
          {
            type: integer,
            minimum: 1,
            maximum: 12,
            description: 'The total number of weekly visits.',
          }
    VisitUpdate:
      type: object
      required: [version, staffId, start, durationMin, visitType]
      properties:
        version: { type: integer, minimum: 1 }
        staffId: { type: string, format: uuid }
        start: { type: string, format: date-time }
        durationMin: { type: integer, minimum: 20, maximum: 90 }
        visitType: { $ref: '#/components/schemas/VisitType' }
        patientId: { type: string, format: uuid, description: 'Never changes.' }
        status: { $ref: '#/components/schemas/VisitStatus' }
    VisitBatchItem:
      allOf:
        - $ref: '#/components/schemas/VisitUpdate'
        - type: object
          required: [id]
          properties:
            id: { type: string, format: uuid }
    VisitBatchUpdate:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            minItems: 1,
            maxItems: 500,
            items: { $ref: '#/components/schemas/VisitBatchItem' },
          }
    VisitList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Visit' } }
        nextCursor: { type: string }
    TemplateItem:
      type: object
      required: [label, text]
      properties:
        label: { type: string, minLength: 1, maxLength: 100 }
        text: { type: string, maxLength: 1000 }
        choices:
          {
            type: array,
            maxItems: 20,
            items: { type: string, minLength: 1, maxLength: 100 },
          }
    Template:
      type: object
      required: [id, agencyId, name, category, items, version, updatedAt]
      properties:
        id: { type: string, format: uuid }
        agencyId: { type: string, format: uuid }
        name: { type: string }
        category: { type: string }
        items:
          { type: array, items: { $ref: '#/components/schemas/TemplateItem' } }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    TemplateInput:
      type: object
      required: [name, items]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1, description: 'Required by PUT.' }
        name: { type: string, minLength: 1, maxLength: 50 }
        category: { type: string, maxLength: 50 }
        items:
          {
            type: array,
            minItems: 1,
            maxItems: 100,
            items: { $ref: '#/components/schemas/TemplateItem' },
          }
    TemplateList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Template' } }
    Vitals:
      description: A vital that was not measured is null or omitted.
      type: object
      properties:
        tempC:
          {
            type: number,
            format: double,
            minimum: 34,
            maximum: 42,
            nullable: true,
          }
        pulse: { type: integer, minimum: 30, maximum: 200, nullable: true }
        bpSys: { type: integer, minimum: 60, maximum: 250, nullable: true }
        bpDia: { type: integer, minimum: 1, maximum: 249, nullable: true }
        spo2: { type: integer, minimum: 50, maximum: 100, nullable: true }
        weightKg:
          {
            type: number,
            format: double,
            minimum: 1,
            maximum: 250,
            nullable: true,
          }
    VitalReading:
      type: object
      required: [recordId, startedAt, vitals]
      properties:
        recordId: { type: string, format: uuid }
        startedAt: { type: string, format: date-time }
        vitals: { $ref: '#/components/schemas/Vitals' }
    VitalReadingList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/VitalReading' } }
    RecordStatus:
      type: string
      enum: [draft, submitted, locked]
    BillingFacts:
      description: What the fee rules depend on, copied by the server at submission.
      type: object
      required:
        [profession, insuranceType, careLevel, patientFlags, agencyFlags]
      properties:
        profession: { $ref: '#/components/schemas/Profession' }
        insuranceType: { $ref: '#/components/schemas/InsuranceType' }
        careLevel:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/CareLevel' }],
          }
        patientFlags:
          {
            type: array,
            maxItems: 6,
            items: { $ref: '#/components/schemas/PatientFlag' },
          }
        agencyFlags:
          {
            type: array,
            maxItems: 11,
            items: { $ref: '#/components/schemas/AgencyFlag' },
          }
    BillingUnit:
      type: string
      enum: [points, yen]
    BillingEntry:
      type: object
      required: [id, recordId, code, quantity, amount, unit, state]
      properties:
        id: { type: string, format: uuid }
        recordId: { type: string, format: uuid }
        code: { type: string }
        quantity: { type: integer }
        amount:
          {
            type: integer,
            description: 'Per unit of quantity, copied from the fee table when entered.',
          }
        unit: { $ref: '#/components/schemas/BillingUnit' }
        state: { type: string, enum: [entered, confirmed] }
    BillingEntryInput:
      type: object
      required: [code, quantity]
      properties:
        code: { type: string, minLength: 1, maxLength: 60 }
        quantity: { type: integer, minimum: 1, maximum: 20 }
    Voiding:
      type: object
      required: [reason, staffId, voidedAt]
      properties:
        reason: { type: string }
        staffId: { type: string, format: uuid }
        voidedAt: { type: string, format: date-time }
    VisitRecord:
      type: object
      required:
        [
          id,
          visitId,
          patientId,
          authorId,
          editorId,
          visitType,
          status,
          startedAt,
          endedAt,
          vitals,
          body,
          handoverNote,
          templateIds,
          billingEntries,
          billingFacts,
          photos,
          voiding,
          submittedAt,
          version,
          updatedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        editorId:
          { type: string, format: uuid, description: 'Who saved this version.' }
        visitType: { $ref: '#/components/schemas/VisitType' }
        status: { $ref: '#/components/schemas/RecordStatus' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        vitals: { $ref: '#/components/schemas/Vitals' }
        body: { type: string }
        handoverNote: { type: string }
        templateIds: { type: array, items: { type: string, format: uuid } }
        billingEntries:
          { type: array, items: { $ref: '#/components/schemas/BillingEntry' } }
        billingFacts:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/BillingFacts' }],
          }
        photos: { type: array, items: { $ref: '#/components/schemas/Photo' } }
        voiding:
          { nullable: true, allOf: [{ $ref: '#/components/schemas/Voiding' }] }
        submittedAt: { type: string, format: date-time, nullable: true }
        version: { type: integer }
        updatedAt: { type: string, format: date-time }
    RecordInput:
      type: object
      required: [visitId, status]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1, description: 'Required by PUT.' }
        visitId: { type: string, format: uuid }
        status: { type: string, enum: [draft, submitted] }
        startedAt:
          {
            type: string,
            format: date-time,
            description: 'If omitted, POST uses the start of the visit and PUT keeps the stored time.',
          }
        endedAt: { type: string, format: date-time, nullable: true }
        vitals: { $ref: '#/components/schemas/Vitals' }
        body: { type: string, maxLength: 20000 }
        handoverNote: { type: string, maxLength: 1000 }
        templateIds:
          { type: array, maxItems: 50, items: { type: string, format: uuid } }
        billingEntries:
          {
            type: array,
            maxItems: 30,
            items: { $ref: '#/components/schemas/BillingEntryInput' },
          }
        billingFacts: { $ref: '#/components/schemas/BillingFacts' }
    RecordList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/VisitRecord' } }
        nextCursor: { type: string }
    RecordRevision:
      type: object
      required:
        [
          version,
          editorId,
          savedAt,
          startedAt,
          endedAt,
          vitals,
          body,
          handoverNote,
          templateIds,
          billingEntries,
          billingFacts,
        ]
      properties:
        version: { type: integer }
        editorId: { type: string, format: uuid }
        savedAt: { type: string, format: date-time }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        vitals: { $ref: '#/components/schemas/Vitals' }
        body: { type: string }
        handoverNote: { type: string }
        templateIds: { type: array, items: { type: string, format: uuid } }
        billingEntries:
          { type: array, items: { $ref: '#/components/schemas/BillingEntry' } }
        billingFacts:
          {
            nullable: true,
            allOf: [{ $ref: '#/components/schemas/BillingFacts' }],
          }
    RecordRevisionList:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/RecordRevision' },
          }
    VoidInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 500 }
    Photo:
      type: object
      required: [id, recordId, blobUrl, caption, takenAt, width, height]
      properties:
        id: { type: string, format: uuid }
        recordId: { type: string, format: uuid }
        blobUrl:
          { type: string, description: 'An API path that needs the token.' }
        caption: { type: string }
        takenAt: { type: string, format: date-time }
        width: { type: integer }
        height: { type: integer }
    PhotoUpload:
      type: object
      required: [image]
      properties:
        id: { type: string, format: uuid }
        image: { type: string, format: binary }
        caption: { type: string, maxLength: 200 }
        takenAt: { type: string, format: date-time }
    PhotoUpdate:
      type: object
      required: [caption]
      properties:
        caption: { type: string, maxLength: 200 }
    LocalizedText:
      type: object
      required: [ja, en]
      properties:
        ja: { type: string }
        en: { type: string }
    BillingExclusion:
      type: object
      required: [scope, codes]
      properties:
        scope: { type: string, enum: [day, month, event] }
        codes: { type: array, items: { type: string } }
    FrequencyLimit:
      type: object
      required: [count, period]
      properties:
        count: { type: integer }
        period: { type: string, enum: [day, week, month] }
    BillingCode:
      type: object
      required:
        [
          code,
          revision,
          name,
          shortName,
          insuranceType,
          unit,
          amount,
          group,
          family,
          requires,
          requiresScope,
          excludes,
          scopedExclusions,
          frequencyLimits,
          conditions,
          maxQuantity,
          suggestible,
          rare,
        ]
      properties:
        code: { type: string }
        revision: { type: string }
        name: { type: string, description: 'The official name.' }
        shortName: { $ref: '#/components/schemas/LocalizedText' }
        insuranceType: { $ref: '#/components/schemas/InsuranceType' }
        unit: { $ref: '#/components/schemas/BillingUnit' }
        amount: { type: integer }
        group: { type: string, enum: [basic, addition, noCharge] }
        family:
          {
            type: string,
            description: 'Variants of one item share a family and its frequency limits.',
          }
        requires:
          {
            type: array,
            items: { type: string },
            description: 'Met by any one of these codes within requiresScope.',
          }
        requiresScope: { type: string, enum: [record, day, month] }
        excludes:
          {
            type: array,
            items: { type: string },
            description: 'Codes that one record cannot hold together with this one.',
          }
        scopedExclusions:
          {
            type: array,
            items: { $ref: '#/components/schemas/BillingExclusion' },
          }
        frequencyLimits:
          {
            type: array,
            items: { $ref: '#/components/schemas/FrequencyLimit' },
          }
        conditions:
          {
            type: array,
            items: { type: string },
            description: 'Names of the conditions that the app evaluates.',
          }
        maxQuantity: { type: integer }
        suggestible:
          {
            type: boolean,
            description: 'False when the item rests on clinical judgment.',
          }
        rare: { type: boolean }
        note: { $ref: '#/components/schemas/LocalizedText' }
        amountEvidence: { type: string }
    BillingCodeList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/BillingCode' } }
    BilledRecord:
      description: A submitted or locked record without its clinical content.
      type: object
      required:
        [
          id,
          visitId,
          patientId,
          authorId,
          status,
          startedAt,
          endedAt,
          visitType,
          visitStatus,
          plannedMinutes,
          billingFacts,
          billingEntries,
          version,
        ]
      properties:
        id: { type: string, format: uuid }
        visitId: { type: string, format: uuid }
        patientId: { type: string, format: uuid }
        authorId: { type: string, format: uuid }
        status: { $ref: '#/components/schemas/RecordStatus' }
        startedAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        visitType: { $ref: '#/components/schemas/VisitType' }
        visitStatus: { $ref: '#/components/schemas/VisitStatus' }
        plannedMinutes: { type: integer }
        billingFacts: { $ref: '#/components/schemas/BillingFacts' }
        billingEntries:
          { type: array, items: { $ref: '#/components/schemas/BillingEntry' } }
        version: { type: integer }
    BilledRecordList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/BilledRecord' } }
        nextCursor: { type: string }
    BillingHistory:
      type: object
      required: [items, previousStartedAt]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/BilledRecord' } }
        previousStartedAt:
          {
            type: string,
            format: date-time,
            nullable: true,
            description: 'The start of the latest record before this range.',
          }
    RecordVersion:
      type: object
      required: [id, version]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1 }
    ConfirmationInput:
      type: object
      required: [records]
      properties:
        records:
          {
            type: array,
            minItems: 1,
            maxItems: 5000,
            items: { $ref: '#/components/schemas/RecordVersion' },
          }
    ConfirmationResult:
      type: object
      required: [confirmedIds, skippedIds]
      properties:
        confirmedIds: { type: array, items: { type: string, format: uuid } }
        skippedIds: { type: array, items: { type: string, format: uuid } }
    UnconfirmedCount:
      type: object
      required: [month, recordCount]
      properties:
        month: { type: string }
        recordCount: { type: integer }
    UnconfirmedCountList:
      type: object
      required: [items]
      properties:
        items:
          {
            type: array,
            items: { $ref: '#/components/schemas/UnconfirmedCount' },
          }
    AuditAction:
      type: string
      enum:
        [
          signIn,
          signOut,
          list,
          read,
          create,
          update,
          delete,
          void,
          confirm,
          export,
        ]
    AuditResource:
      type: string
      enum:
        [
          session,
          agency,
          staff,
          patient,
          visit,
          record,
          photo,
          template,
          billing,
        ]
    AuditEvent:
      type: object
      required:
        [
          id,
          occurredAt,
          staffId,
          action,
          resourceType,
          resourceId,
          patientId,
          patientName,
          patientCount,
        ]
      properties:
        id: { type: string }
        occurredAt: { type: string, format: date-time }
        staffId: { type: string, format: uuid }
        action: { $ref: '#/components/schemas/AuditAction' }
        resourceType: { $ref: '#/components/schemas/AuditResource' }
        resourceId: { type: string, format: uuid, nullable: true }
        patientId:
          {
            type: string,
            format: uuid,
            nullable: true,
            description: 'Null when the event concerns no patient or several.',
          }
        patientName: { type: string, nullable: true }
        patientCount:
          {
            type: integer,
            description: 'How many patients the event concerns.',
          }
    AuditEventList:
      type: object
      required: [items]
      properties:
        items:
          { type: array, items: { $ref: '#/components/schemas/AuditEvent' } }
        nextCursor: { type: string }
