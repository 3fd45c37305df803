// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Report whether the server can store data */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Receive change notifications over a WebSocket
         * @description The client's first message is an `EventAuthentication`. Every server message is an `Event`. The server closes with code 4401 when the token is refused or revoked.
         */
        get: operations["openEventStream"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-up": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Mail a code that creates an account
         * @description An address that may not register an agency gets `not_allowed` at `agencyName`. An account that belongs to no agency registers one by sending its own password.
         */
        post: operations["signUp"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-in": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Check a password and mail a code
         * @description A wrong password and an unregistered address both get 401 `invalid_credentials`.
         */
        post: operations["signIn"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchange a mailed code for a session token */
        post: operations["verifyCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a password reset code */
        post: operations["requestPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/password-reset/confirm": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Set a new password and revoke every session */
        post: operations["confirmPasswordReset"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/sign-out": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Revoke the current session
         * @description Also available to an account that belongs to no agency.
         */
        post: operations["signOut"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invitations/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Link the signed-in account to the invited staff member */
        post: operations["acceptInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get the signed-in staff member and their agency */
        get: operations["getProfile"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/agency": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update the agency (admin) */
        put: operations["updateAgency"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List all staff, inactive ones included */
        get: operations["listStaff"];
        put?: never;
        /** Add a staff member and mail an invitation code (admin) */
        post: operations["inviteStaff"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Edit, deactivate or reactivate a staff member (admin)
         * @description Reactivation revokes the sessions from before the deactivation.
         */
        put: operations["updateStaff"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/staff/{id}/invitation": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Replace and mail the invitation code (admin) */
        post: operations["resendInvitation"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List signed-in devices; an admin's list covers the agency */
        get: operations["listSessions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sessions/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Sign a device out */
        delete: operations["revokeSession"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Search patients */
        get: operations["listPatients"];
        put?: never;
        /** Create a patient (admin) */
        post: operations["createPatient"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a patient */
        get: operations["getPatient"];
        /**
         * Update a patient
         * @description Only an admin may change `patientNo`, `assignedStaffIds` or `billingFlags`. Those three, `status` and `specialInstructions` keep their values when omitted; other omitted fields are cleared.
         */
        put: operations["updatePatient"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{id}/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a patient's records */
        get: operations["listPatientRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{id}/vitals": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a patient's readings */
        get: operations["listPatientVitals"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/patients/{id}/billing-history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get what was billed for a patient in a month */
        get: operations["getBillingHistory"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List visits, cancelled ones included */
        get: operations["listVisits"];
        put?: never;
        /** Create a visit or a weekly series */
        post: operations["createVisits"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/batch-updates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Update several visits in one transaction
         * @description One stale version or one recorded visit refuses the whole batch.
         */
        post: operations["updateVisits"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a visit */
        get: operations["getVisit"];
        /**
         * Move, reassign, cancel or restore a visit
         * @description Once the visit has a submitted record, a new `durationMin` or `visitType` gets `visit_recorded`, unless an admin sends `status: recorded`. That correction makes the visit's records unconfirmed and increments their versions.
         */
        put: operations["updateVisit"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/visits/{id}/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a visit's records */
        get: operations["listVisitRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List templates */
        get: operations["listTemplates"];
        put?: never;
        /** Create a template (admin) */
        post: operations["createTemplate"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/templates/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Update a template (admin) */
        put: operations["updateTemplate"];
        post?: never;
        /** Delete a template (admin) */
        delete: operations["deleteTemplate"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a month's billing (admin) */
        get: operations["listMonthRecords"];
        put?: never;
        /**
         * Create a record
         * @description An author's second record for one visit gets 409 `stale_version` with the first as `currentResource`.
         */
        post: operations["createRecord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Get a record */
        get: operations["getRecord"];
        /**
         * Update a record
         * @description The author or an admin may edit; only an admin once it is locked. Changing a locked record's billing entries, billing facts or times returns it to `submitted`.
         */
        put: operations["updateRecord"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/{id}/revisions": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List every version since submission */
        get: operations["listRecordRevisions"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/{id}/void": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Void a mistaken record (admin) */
        post: operations["voidRecord"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/{id}/photos": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Attach a JPEG or PNG of at most 12 MiB and 50 megapixels
         * @description The photo is stored as a JPEG of at most 4096 pixels on its long edge. A record holds at most 100 photos, and a voided record accepts none.
         */
        post: operations["uploadPhoto"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/photos/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download a photo */
        get: operations["getPhotoImage"];
        /** Change a photo's caption */
        put: operations["updatePhoto"];
        post?: never;
        /** Remove a photo from its record */
        delete: operations["removePhoto"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing-codes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the fee table */
        get: operations["listBillingCodes"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/confirmations": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Confirm billing and lock the records (admin) */
        post: operations["confirmBilling"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/billing/unconfirmed-counts": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Count the records that await confirmation (admin) */
        get: operations["listUnconfirmedCounts"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/billing.csv": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export a month's billing entries (admin) */
        get: operations["exportBilling"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/exports/records.pdf": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Export a patient's records for at most 366 days */
        get: operations["exportRecords"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/audit-events": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List audit events (admin) */
        get: operations["listAuditEvents"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        ErrorBody: {
            code: components["schemas"]["ErrorCode"];
            message: string;
            /** @description Keyed by a dotted path, such as vitals.spo2 or billingEntries.1.code. */
            fieldErrors?: {
                [key: string]: components["schemas"]["FieldErrorCode"];
            };
            /** @description With stale_version, the stored Patient, Visit, Template or VisitRecord. */
            currentResource?: unknown;
        };
        /** @enum {string} */
        ErrorCode: "bad_request" | "unauthenticated" | "invalid_credentials" | "deactivated" | "unknown_account" | "forbidden" | "not_found" | "stale_version" | "payload_too_large" | "unsupported_media_type" | "validation_failed" | "idempotency_key_reused" | "rate_limited" | "internal_error" | "unavailable";
        /** @enum {string} */
        FieldErrorCode: "required" | "too_short" | "too_long" | "too_many" | "out_of_range" | "invalid_format" | "invalid_value" | "not_found" | "not_allowed" | "duplicate" | "inactive_staff" | "last_admin" | "invalid_code" | "invalid_phone" | "invalid_kana" | "future_date" | "end_before_start" | "period_too_long" | "not_below_systolic" | "needs_systolic" | "visit_recorded" | "record_voided" | "already_submitted" | "unknown_code" | "excluded_pair" | "mixed_insurance";
        Health: {
            /**
             * @description degraded: Redis is unreachable, so mail and live updates are delayed.
             * @enum {string}
             */
            status: "ok" | "degraded";
        };
        EventAuthentication: {
            token: string;
        };
        /** @description Names what changed and holds no patient data. `ready` follows authentication; `resync` follows a gap in delivery; `ping` is a keep-alive every 25 seconds. */
        Event: {
            /** @enum {string} */
            type: "ready" | "resync" | "ping" | "agency" | "staff" | "patient" | "visit" | "record" | "template";
            /** Format: uuid */
            id?: string;
            /**
             * Format: uuid
             * @description Set for visit and record events.
             */
            patientId?: string;
        };
        SignUpInput: {
            /** @description Trimmed, converted to half width and lower-cased. */
            email: string;
            /** @description At most 72 bytes in UTF-8. */
            password: string;
            displayName: string;
            /** @description Registers an agency with this account as its admin. */
            agencyName?: string;
        };
        SignInInput: {
            /** @description Trimmed, converted to half width and lower-cased. */
            email: string;
            password: string;
        };
        Challenge: {
            /** Format: uuid */
            challengeId: string;
        };
        VerifyInput: {
            /** Format: uuid */
            challengeId: string;
            code: string;
            deviceName?: string;
        };
        SessionToken: {
            token: string;
        };
        PasswordResetInput: {
            /** @description Trimmed, converted to half width and lower-cased. */
            email: string;
        };
        PasswordResetConfirmation: {
            /** Format: uuid */
            challengeId: string;
            code: string;
            /** @description At most 72 bytes in UTF-8. */
            password: string;
        };
        InvitationInput: {
            code: string;
        };
        Session: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            staffId: string;
            deviceName: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            lastUsedAt: string;
            current: boolean;
        };
        SessionList: {
            items: components["schemas"]["Session"][];
        };
        /** @enum {string} */
        AgencyFlag: "twentyFourHourResponse" | "emergencyResponse" | "specialManagement" | "terminalCare" | "enhancedType1" | "enhancedType2" | "enhancedType3" | "nursingSystem1" | "nursingSystem2" | "serviceSystem1" | "serviceSystem2";
        Agency: {
            /** Format: uuid */
            id: string;
            name: string;
            feeRevision: string;
            billingFlags: components["schemas"]["AgencyFlag"][];
        };
        /** @description An omitted field keeps its value. */
        AgencyInput: {
            name?: string;
            billingFlags?: components["schemas"]["AgencyFlag"][];
        };
        /** @enum {string} */
        Role: "nurse" | "admin";
        /** @enum {string} */
        Profession: "nurse" | "assistantNurse" | "therapist";
        Staff: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            agencyId: string;
            /** @description Null until the invitation is accepted. */
            authSubject: string | null;
            email: string;
            displayName: string;
            role: components["schemas"]["Role"];
            profession: components["schemas"]["Profession"];
            active: boolean;
        };
        Profile: components["schemas"]["Staff"] & {
            agency: components["schemas"]["Agency"];
        };
        StaffList: {
            items: components["schemas"]["Staff"][];
        };
        StaffInvitationInput: {
            /** Format: uuid */
            id?: string;
            /** @description Trimmed, converted to half width and lower-cased. */
            email: string;
            displayName: string;
            role: components["schemas"]["Role"];
            profession?: components["schemas"]["Profession"];
        };
        /** @description An omitted field keeps its value. */
        StaffUpdate: {
            /** @description Changes only until the invitation is accepted, and mails a new code. */
            email?: string;
            displayName?: string;
            role?: components["schemas"]["Role"];
            profession?: components["schemas"]["Profession"];
            active?: boolean;
        };
        /** @enum {string} */
        Sex: "female" | "male" | "other";
        /** @enum {string} */
        InsuranceType: "medical" | "longTermCare";
        /** @enum {string} */
        CareLevel: "要支援1" | "要支援2" | "要介護1" | "要介護2" | "要介護3" | "要介護4" | "要介護5";
        /** @enum {string} */
        PatientStatus: "active" | "hospitalized" | "discharged";
        /** @enum {string} */
        PatientFlag: "appendix7" | "appendix8" | "appendix8Severe" | "twentyFourHourConsent" | "sameBuildingTwo" | "sameBuildingThreeOrMore";
        /** @description Both dates are inclusive. */
        DatePeriod: {
            /** Format: date */
            start: string;
            /** Format: date */
            end: string;
        };
        Patient: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            agencyId: string;
            patientNo: string;
            name: string;
            kana: string;
            /** Format: date */
            birthDate: string;
            sex: components["schemas"]["Sex"] | null;
            address: string;
            phone: string;
            insuranceType: components["schemas"]["InsuranceType"];
            careLevel: components["schemas"]["CareLevel"] | null;
            diagnosis: string;
            /** Format: date */
            instructionStart: string | null;
            /** Format: date */
            instructionEnd: string | null;
            /** @description Earlier periods, kept when renewed or cleared. */
            instructionHistory: components["schemas"]["DatePeriod"][];
            specialInstructions: components["schemas"]["DatePeriod"][];
            emergencyContact: string;
            notes: string;
            allergies: string;
            doctorName: string;
            doctorPhone: string;
            status: components["schemas"]["PatientStatus"];
            billingFlags: components["schemas"]["PatientFlag"][];
            assignedStaffIds: string[];
            /**
             * Format: date-time
             * @description The earliest planned or in-progress visit of today or later.
             */
            nextVisitStart: string | null;
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        PatientInput: {
            /** Format: uuid */
            id?: string;
            /** @description Required by PUT. */
            version?: number;
            /** @description Assigned in sequence when empty. */
            patientNo?: string;
            name: string;
            kana: string;
            /** Format: date */
            birthDate: string;
            sex?: components["schemas"]["Sex"] | null;
            address?: string;
            phone?: string;
            insuranceType: components["schemas"]["InsuranceType"];
            careLevel?: components["schemas"]["CareLevel"] | null;
            diagnosis?: string;
            /** Format: date */
            instructionStart?: string | null;
            /** Format: date */
            instructionEnd?: string | null;
            /** @description Each lasts at most 14 days. */
            specialInstructions?: components["schemas"]["DatePeriod"][];
            emergencyContact?: string;
            notes?: string;
            allergies?: string;
            doctorName?: string;
            doctorPhone?: string;
            status?: components["schemas"]["PatientStatus"];
            billingFlags?: components["schemas"]["PatientFlag"][];
            assignedStaffIds?: string[];
        };
        PatientList: {
            items: components["schemas"]["Patient"][];
            nextCursor?: string;
            /** @description Present on the first page of a request without q. */
            totalCount?: number;
        };
        /** @enum {string} */
        VisitType: "regular" | "emergency" | "rehab";
        /**
         * @description A client chooses only between `cancelled` and not cancelled; the server derives the rest from the visit's records.
         * @enum {string}
         */
        VisitStatus: "planned" | "inProgress" | "recorded" | "cancelled";
        Visit: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            agencyId: string;
            /** Format: uuid */
            patientId: string;
            patientName: string;
            /** Format: uuid */
            staffId: string;
            /** Format: date-time */
            start: string;
            durationMin: number;
            visitType: components["schemas"]["VisitType"];
            status: components["schemas"]["VisitStatus"];
            /** Format: uuid */
            seriesId: string | null;
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        VisitInput: {
            /** Format: uuid */
            id?: string;
            /** Format: uuid */
            patientId: string;
            /** Format: uuid */
            staffId: string;
            /** Format: date-time */
            start: string;
            durationMin: number;
            visitType: components["schemas"]["VisitType"];
            /** @description The total number of weekly visits. */
            repeatWeeks?: number;
        };
        VisitUpdate: {
            version: number;
            /** Format: uuid */
            staffId: string;
            /** Format: date-time */
            start: string;
            durationMin: number;
            visitType: components["schemas"]["VisitType"];
            /**
             * Format: uuid
             * @description Never changes.
             */
            patientId?: string;
            status?: components["schemas"]["VisitStatus"];
        };
        VisitBatchItem: components["schemas"]["VisitUpdate"] & {
            /** Format: uuid */
            id: string;
        };
        VisitBatchUpdate: {
            items: components["schemas"]["VisitBatchItem"][];
        };
        VisitList: {
            items: components["schemas"]["Visit"][];
            nextCursor?: string;
        };
        TemplateItem: {
            label: string;
            text: string;
            choices?: string[];
        };
        Template: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            agencyId: string;
            name: string;
            category: string;
            items: components["schemas"]["TemplateItem"][];
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        TemplateInput: {
            /** Format: uuid */
            id?: string;
            /** @description Required by PUT. */
            version?: number;
            name: string;
            category?: string;
            items: components["schemas"]["TemplateItem"][];
        };
        TemplateList: {
            items: components["schemas"]["Template"][];
        };
        /** @description A vital that was not measured is null or omitted. */
        Vitals: {
            /** Format: double */
            tempC?: number | null;
            pulse?: number | null;
            bpSys?: number | null;
            bpDia?: number | null;
            spo2?: number | null;
            /** Format: double */
            weightKg?: number | null;
        };
        VitalReading: {
            /** Format: uuid */
            recordId: string;
            /** Format: date-time */
            startedAt: string;
            vitals: components["schemas"]["Vitals"];
        };
        VitalReadingList: {
            items: components["schemas"]["VitalReading"][];
        };
        /** @enum {string} */
        RecordStatus: "draft" | "submitted" | "locked";
        /** @description What the fee rules depend on, copied by the server at submission. */
        BillingFacts: {
            profession: components["schemas"]["Profession"];
            insuranceType: components["schemas"]["InsuranceType"];
            careLevel: components["schemas"]["CareLevel"] | null;
            patientFlags: components["schemas"]["PatientFlag"][];
            agencyFlags: components["schemas"]["AgencyFlag"][];
        };
        /** @enum {string} */
        BillingUnit: "points" | "yen";
        BillingEntry: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            recordId: string;
            code: string;
            quantity: number;
            /** @description Per unit of quantity, copied from the fee table when entered. */
            amount: number;
            unit: components["schemas"]["BillingUnit"];
            /** @enum {string} */
            state: "entered" | "confirmed";
        };
        BillingEntryInput: {
            code: string;
            quantity: number;
        };
        Voiding: {
            reason: string;
            /** Format: uuid */
            staffId: string;
            /** Format: date-time */
            voidedAt: string;
        };
        VisitRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            visitId: string;
            /** Format: uuid */
            patientId: string;
            /** Format: uuid */
            authorId: string;
            /**
             * Format: uuid
             * @description Who saved this version.
             */
            editorId: string;
            visitType: components["schemas"]["VisitType"];
            status: components["schemas"]["RecordStatus"];
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string | null;
            vitals: components["schemas"]["Vitals"];
            body: string;
            handoverNote: string;
            templateIds: string[];
            billingEntries: components["schemas"]["BillingEntry"][];
            billingFacts: components["schemas"]["BillingFacts"] | null;
            photos: components["schemas"]["Photo"][];
            voiding: components["schemas"]["Voiding"] | null;
            /** Format: date-time */
            submittedAt: string | null;
            version: number;
            /** Format: date-time */
            updatedAt: string;
        };
        RecordInput: {
            /** Format: uuid */
            id?: string;
            /** @description Required by PUT. */
            version?: number;
            /** Format: uuid */
            visitId: string;
            /** @enum {string} */
            status: "draft" | "submitted";
            /**
             * Format: date-time
             * @description If omitted, POST uses the start of the visit and PUT keeps the stored time.
             */
            startedAt?: string;
            /** Format: date-time */
            endedAt?: string | null;
            vitals?: components["schemas"]["Vitals"];
            body?: string;
            handoverNote?: string;
            templateIds?: string[];
            billingEntries?: components["schemas"]["BillingEntryInput"][];
            billingFacts?: components["schemas"]["BillingFacts"];
        };
        RecordList: {
            items: components["schemas"]["VisitRecord"][];
            nextCursor?: string;
        };
        RecordRevision: {
            version: number;
            /** Format: uuid */
            editorId: string;
            /** Format: date-time */
            savedAt: string;
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string | null;
            vitals: components["schemas"]["Vitals"];
            body: string;
            handoverNote: string;
            templateIds: string[];
            billingEntries: components["schemas"]["BillingEntry"][];
            billingFacts: components["schemas"]["BillingFacts"] | null;
        };
        RecordRevisionList: {
            items: components["schemas"]["RecordRevision"][];
        };
        VoidInput: {
            reason: string;
        };
        Photo: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            recordId: string;
            /** @description An API path that needs the token. */
            blobUrl: string;
            caption: string;
            /** Format: date-time */
            takenAt: string;
            width: number;
            height: number;
        };
        PhotoUpload: {
            /** Format: uuid */
            id?: string;
            /** Format: binary */
            image: string;
            caption?: string;
            /** Format: date-time */
            takenAt?: string;
        };
        PhotoUpdate: {
            caption: string;
        };
        LocalizedText: {
            ja: string;
            en: string;
        };
        BillingExclusion: {
            /** @enum {string} */
            scope: "day" | "month" | "event";
            codes: string[];
        };
        FrequencyLimit: {
            count: number;
            /** @enum {string} */
            period: "day" | "week" | "month";
        };
        BillingCode: {
            code: string;
            revision: string;
            /** @description The official name. */
            name: string;
            shortName: components["schemas"]["LocalizedText"];
            insuranceType: components["schemas"]["InsuranceType"];
            unit: components["schemas"]["BillingUnit"];
            amount: number;
            /** @enum {string} */
            group: "basic" | "addition" | "noCharge";
            /** @description Variants of one item share a family and its frequency limits. */
            family: string;
            /** @description Met by any one of these codes within requiresScope. */
            requires: string[];
            /** @enum {string} */
            requiresScope: "record" | "day" | "month";
            /** @description Codes that one record cannot hold together with this one. */
            excludes: string[];
            scopedExclusions: components["schemas"]["BillingExclusion"][];
            frequencyLimits: components["schemas"]["FrequencyLimit"][];
            /** @description Names of the conditions that the app evaluates. */
            conditions: string[];
            maxQuantity: number;
            /** @description False when the item rests on clinical judgment. */
            suggestible: boolean;
            rare: boolean;
            note?: components["schemas"]["LocalizedText"];
            amountEvidence?: string;
        };
        BillingCodeList: {
            items: components["schemas"]["BillingCode"][];
        };
        /** @description A submitted or locked record without its clinical content. */
        BilledRecord: {
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            visitId: string;
            /** Format: uuid */
            patientId: string;
            /** Format: uuid */
            authorId: string;
            status: components["schemas"]["RecordStatus"];
            /** Format: date-time */
            startedAt: string;
            /** Format: date-time */
            endedAt: string | null;
            visitType: components["schemas"]["VisitType"];
            visitStatus: components["schemas"]["VisitStatus"];
            plannedMinutes: number;
            billingFacts: components["schemas"]["BillingFacts"];
            billingEntries: components["schemas"]["BillingEntry"][];
            version: number;
        };
        BilledRecordList: {
            items: components["schemas"]["BilledRecord"][];
            nextCursor?: string;
        };
        BillingHistory: {
            items: components["schemas"]["BilledRecord"][];
            /**
             * Format: date-time
             * @description The start of the latest record before this range.
             */
            previousStartedAt: string | null;
        };
        RecordVersion: {
            /** Format: uuid */
            id: string;
            version: number;
        };
        ConfirmationInput: {
            records: components["schemas"]["RecordVersion"][];
        };
        ConfirmationResult: {
            confirmedIds: string[];
            skippedIds: string[];
        };
        UnconfirmedCount: {
            month: string;
            recordCount: number;
        };
        UnconfirmedCountList: {
            items: components["schemas"]["UnconfirmedCount"][];
        };
        /** @enum {string} */
        AuditAction: "signIn" | "signOut" | "list" | "read" | "create" | "update" | "delete" | "void" | "confirm" | "export";
        /** @enum {string} */
        AuditResource: "session" | "agency" | "staff" | "patient" | "visit" | "record" | "photo" | "template" | "billing";
        AuditEvent: {
            id: string;
            /** Format: date-time */
            occurredAt: string;
            /** Format: uuid */
            staffId: string;
            action: components["schemas"]["AuditAction"];
            resourceType: components["schemas"]["AuditResource"];
            /** Format: uuid */
            resourceId: string | null;
            /**
             * Format: uuid
             * @description Null when the event concerns no patient or several.
             */
            patientId: string | null;
            patientName: string | null;
            /** @description How many patients the event concerns. */
            patientCount: number;
        };
        AuditEventList: {
            items: components["schemas"]["AuditEvent"][];
            nextCursor?: string;
        };
    };
    responses: {
        /** @description The request failed. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorBody"];
            };
        };
    };
    parameters: {
        Id: string;
        Month: string;
        Limit: number;
        /** @description The previous page's `nextCursor`. */
        Cursor: string;
        /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
        IdempotencyKey: string;
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type ErrorBody = components['schemas']['ErrorBody'];
export type ErrorCode = components['schemas']['ErrorCode'];
export type FieldErrorCode = components['schemas']['FieldErrorCode'];
export type Health = components['schemas']['Health'];
export type EventAuthentication = components['schemas']['EventAuthentication'];
export type Event = components['schemas']['Event'];
export type SignUpInput = components['schemas']['SignUpInput'];
export type SignInInput = components['schemas']['SignInInput'];
export type Challenge = components['schemas']['Challenge'];
export type VerifyInput = components['schemas']['VerifyInput'];
export type SessionToken = components['schemas']['SessionToken'];
export type PasswordResetInput = components['schemas']['PasswordResetInput'];
export type PasswordResetConfirmation = components['schemas']['PasswordResetConfirmation'];
export type InvitationInput = components['schemas']['InvitationInput'];
export type Session = components['schemas']['Session'];
export type SessionList = components['schemas']['SessionList'];
export type AgencyFlag = components['schemas']['AgencyFlag'];
export type Agency = components['schemas']['Agency'];
export type AgencyInput = components['schemas']['AgencyInput'];
export type Role = components['schemas']['Role'];
export type Profession = components['schemas']['Profession'];
export type Staff = components['schemas']['Staff'];
export type Profile = components['schemas']['Profile'];
export type StaffList = components['schemas']['StaffList'];
export type StaffInvitationInput = components['schemas']['StaffInvitationInput'];
export type StaffUpdate = components['schemas']['StaffUpdate'];
export type Sex = components['schemas']['Sex'];
export type InsuranceType = components['schemas']['InsuranceType'];
export type CareLevel = components['schemas']['CareLevel'];
export type PatientStatus = components['schemas']['PatientStatus'];
export type PatientFlag = components['schemas']['PatientFlag'];
export type DatePeriod = components['schemas']['DatePeriod'];
export type Patient = components['schemas']['Patient'];
export type PatientInput = components['schemas']['PatientInput'];
export type PatientList = components['schemas']['PatientList'];
export type VisitType = components['schemas']['VisitType'];
export type VisitStatus = components['schemas']['VisitStatus'];
export type Visit = components['schemas']['Visit'];
export type VisitInput = components['schemas']['VisitInput'];
export type VisitUpdate = components['schemas']['VisitUpdate'];
export type VisitBatchItem = components['schemas']['VisitBatchItem'];
export type VisitBatchUpdate = components['schemas']['VisitBatchUpdate'];
export type VisitList = components['schemas']['VisitList'];
export type TemplateItem = components['schemas']['TemplateItem'];
export type Template = components['schemas']['Template'];
export type TemplateInput = components['schemas']['TemplateInput'];
export type TemplateList = components['schemas']['TemplateList'];
export type Vitals = components['schemas']['Vitals'];
export type VitalReading = components['schemas']['VitalReading'];
export type VitalReadingList = components['schemas']['VitalReadingList'];
export type RecordStatus = components['schemas']['RecordStatus'];
export type BillingFacts = components['schemas']['BillingFacts'];
export type BillingUnit = components['schemas']['BillingUnit'];
export type BillingEntry = components['schemas']['BillingEntry'];
export type BillingEntryInput = components['schemas']['BillingEntryInput'];
export type Voiding = components['schemas']['Voiding'];
export type VisitRecord = components['schemas']['VisitRecord'];
export type RecordInput = components['schemas']['RecordInput'];
export type RecordList = components['schemas']['RecordList'];
export type RecordRevision = components['schemas']['RecordRevision'];
export type RecordRevisionList = components['schemas']['RecordRevisionList'];
export type VoidInput = components['schemas']['VoidInput'];
export type Photo = components['schemas']['Photo'];
export type PhotoUpload = components['schemas']['PhotoUpload'];
export type PhotoUpdate = components['schemas']['PhotoUpdate'];
export type LocalizedText = components['schemas']['LocalizedText'];
export type BillingExclusion = components['schemas']['BillingExclusion'];
export type FrequencyLimit = components['schemas']['FrequencyLimit'];
export type BillingCode = components['schemas']['BillingCode'];
export type BillingCodeList = components['schemas']['BillingCodeList'];
export type BilledRecord = components['schemas']['BilledRecord'];
export type BilledRecordList = components['schemas']['BilledRecordList'];
export type BillingHistory = components['schemas']['BillingHistory'];
export type RecordVersion = components['schemas']['RecordVersion'];
export type ConfirmationInput = components['schemas']['ConfirmationInput'];
export type ConfirmationResult = components['schemas']['ConfirmationResult'];
export type UnconfirmedCount = components['schemas']['UnconfirmedCount'];
export type UnconfirmedCountList = components['schemas']['UnconfirmedCountList'];
export type AuditAction = components['schemas']['AuditAction'];
export type AuditResource = components['schemas']['AuditResource'];
export type AuditEvent = components['schemas']['AuditEvent'];
export type AuditEventList = components['schemas']['AuditEventList'];
export type ResponseError = components['responses']['Error'];
export type ParameterId = components['parameters']['Id'];
export type ParameterMonth = components['parameters']['Month'];
export type ParameterLimit = components['parameters']['Limit'];
export type ParameterCursor = components['parameters']['Cursor'];
export type ParameterIdempotencyKey = components['parameters']['IdempotencyKey'];
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description PostgreSQL answers. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openEventStream: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The connection is upgraded. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signUp: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignUpInput"];
            };
        };
        responses: {
            /** @description The answer is the same whether or not the address is registered. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Challenge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    signIn: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SignInInput"];
            };
        };
        responses: {
            /** @description The password is correct. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Challenge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    verifyCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VerifyInput"];
            };
        };
        responses: {
            /** @description The session is created. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionToken"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    requestPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetInput"];
            };
        };
        responses: {
            /** @description The answer is the same whether or not the address is registered. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Challenge"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    confirmPasswordReset: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PasswordResetConfirmation"];
            };
        };
        responses: {
            /** @description The password is changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    signOut: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    acceptInvitation: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["InvitationInput"];
            };
        };
        responses: {
            /** @description The account is linked. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getProfile: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The profile. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Profile"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateAgency: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["AgencyInput"];
            };
        };
        responses: {
            /** @description The updated agency. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Agency"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listStaff: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ordered by creation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["StaffList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    inviteStaff: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffInvitationInput"];
            };
        };
        responses: {
            /** @description The invited staff member. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Staff"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateStaff: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["StaffUpdate"];
            };
        };
        responses: {
            /** @description The updated staff member. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Staff"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    resendInvitation: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The mail is queued. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listSessions: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Most recently used first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SessionList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeSession: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listPatients: {
        parameters: {
            query?: {
                /** @description Matches name, kana and patient number, ignoring width, kana script, spaces and kanji variants. */
                q?: string;
                /** @description When true, only the caller's assigned patients. */
                assigned?: boolean;
                birthDate?: string;
                /** @description Only active patients whose instruction ends on or before this date. */
                instructionEndsBy?: string;
                limit?: components["parameters"]["Limit"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ordered by kana. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["PatientList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createPatient: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PatientInput"];
            };
        };
        responses: {
            /** @description The created patient. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Patient"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPatient: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The patient. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Patient"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updatePatient: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PatientInput"];
            };
        };
        responses: {
            /** @description The updated patient. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Patient"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPatientRecords: {
        parameters: {
            query?: {
                /** @description Only records started on or after this date. */
                from?: string;
                limit?: components["parameters"]["Limit"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first, by `startedAt`. Drafts are listed only for their author and admins. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listPatientVitals: {
        parameters: {
            query?: {
                /** @description Number of dates, ending today. */
                days?: number;
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first, without drafts and voided records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VitalReadingList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getBillingHistory: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest first, from the Sunday on or before the 1st, without drafts and voided records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BillingHistory"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listVisits: {
        parameters: {
            query?: {
                /** @description Visits that start on this date. */
                date?: string;
                /** @description First start date, inclusive. */
                from?: string;
                /** @description Last start date, inclusive. */
                to?: string;
                staff?: string;
                patient?: string;
                series?: string;
                limit?: components["parameters"]["Limit"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ordered by start. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createVisits: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VisitInput"];
            };
        };
        responses: {
            /** @description The created visits. The first has the requested `id`. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateVisits: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VisitBatchUpdate"];
            };
        };
        responses: {
            /** @description The updated visits. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getVisit: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The visit. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateVisit: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VisitUpdate"];
            };
        };
        responses: {
            /** @description The updated visit. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Visit"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listVisitRecords: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description At most one per author. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listTemplates: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Ordered by creation. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["TemplateList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TemplateInput"];
            };
        };
        responses: {
            /** @description The created template. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["TemplateInput"];
            };
        };
        responses: {
            /** @description The updated template. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Template"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteTemplate: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The template is deleted. No record changes. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listMonthRecords: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
                limit?: components["parameters"]["Limit"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest first, from the Sunday on or before the 1st, without drafts and voided records. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BilledRecordList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createRecord: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordInput"];
            };
        };
        responses: {
            /** @description The created record. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitRecord"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getRecord: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitRecord"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updateRecord: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RecordInput"];
            };
        };
        responses: {
            /** @description The updated record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitRecord"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listRecordRevisions: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecordRevisionList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    voidRecord: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["VoidInput"];
            };
        };
        responses: {
            /** @description The voided record. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["VisitRecord"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    uploadPhoto: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "multipart/form-data": components["schemas"]["PhotoUpload"];
            };
        };
        responses: {
            /** @description The stored photo. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getPhotoImage: {
        parameters: {
            query?: {
                size?: "full" | "thumbnail";
            };
            header?: never;
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The image, without metadata. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "image/jpeg": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    updatePhoto: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["PhotoUpdate"];
            };
        };
        responses: {
            /** @description The updated photo. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Photo"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    removePhoto: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path: {
                id: components["parameters"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The photo is hidden; its file is retained. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listBillingCodes: {
        parameters: {
            query?: {
                /** @description Defaults to the agency's revision. Any other revision yields an empty list. */
                revision?: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description In display order. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["BillingCodeList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    confirmBilling: {
        parameters: {
            query?: never;
            header?: {
                /** @description A replay changes nothing and returns the original response. The same key with other content gets 422. */
                "Idempotency-Key"?: components["parameters"]["IdempotencyKey"];
            };
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ConfirmationInput"];
            };
        };
        responses: {
            /** @description A record whose version differs, or that is a draft or voided, is skipped. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ConfirmationResult"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listUnconfirmedCounts: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Oldest month first; only months that have a submitted record that is not voided. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["UnconfirmedCountList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportBilling: {
        parameters: {
            query: {
                month: components["parameters"]["Month"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description UTF-8 with a byte order mark. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/csv": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    exportRecords: {
        parameters: {
            query: {
                patient: string;
                from: string;
                to: string;
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A4 pages. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/pdf": string;
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listAuditEvents: {
        parameters: {
            query?: {
                /** @description When true, only changes and exports, without reads, sign-ins and sign-outs. */
                changesOnly?: boolean;
                patient?: string;
                staff?: string;
                from?: string;
                to?: string;
                limit?: components["parameters"]["Limit"];
                /** @description The previous page's `nextCursor`. */
                cursor?: components["parameters"]["Cursor"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Newest first. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["AuditEventList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
