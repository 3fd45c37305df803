// Generated from server/openapi.yaml by `npm run generate`. Do not edit.
export const LIMITS = {
  "SignUpInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "password": {
      "minLength": 10,
      "maxLength": 72
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 50
    },
    "agencyName": {
      "minLength": 1,
      "maxLength": 100
    }
  },
  "SignInInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "password": {
      "minLength": 1,
      "maxLength": 72
    }
  },
  "VerifyInput": {
    "code": {
      "minLength": 1,
      "maxLength": 20
    },
    "deviceName": {
      "maxLength": 100
    }
  },
  "PasswordResetInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    }
  },
  "PasswordResetConfirmation": {
    "code": {
      "minLength": 1,
      "maxLength": 20
    },
    "password": {
      "minLength": 10,
      "maxLength": 72
    }
  },
  "InvitationInput": {
    "code": {
      "minLength": 1,
      "maxLength": 20
    }
  },
  "AgencyInput": {
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "billingFlags": {
      "maxItems": 11
    }
  },
  "StaffInvitationInput": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 50
    }
  },
  "StaffUpdate": {
    "email": {
      "minLength": 1,
      "maxLength": 254
    },
    "displayName": {
      "minLength": 1,
      "maxLength": 50
    }
  },
  "PatientInput": {
    "version": {
      "minimum": 1
    },
    "patientNo": {
      "maxLength": 20
    },
    "name": {
      "minLength": 1,
      "maxLength": 100
    },
    "kana": {
      "minLength": 1,
      "maxLength": 100
    },
    "address": {
      "maxLength": 300
    },
    "phone": {
      "maxLength": 30
    },
    "diagnosis": {
      "maxLength": 500
    },
    "specialInstructions": {
      "maxItems": 500
    },
    "emergencyContact": {
      "maxLength": 500
    },
    "notes": {
      "maxLength": 5000
    },
    "allergies": {
      "maxLength": 500
    },
    "doctorName": {
      "maxLength": 100
    },
    "doctorPhone": {
      "maxLength": 30
    },
    "billingFlags": {
      "maxItems": 6
    },
    "assignedStaffIds": {
      "maxItems": 100
    }
  },
  "VisitInput": {
    "durationMin": {
      "minimum": 20,
      "maximum": 90
    },
    "repeatWeeks": {
      "minimum": 1,
      "maximum": 12
    }
  },
  "VisitUpdate": {
    "version": {
      "minimum": 1
    },
    "durationMin": {
      "minimum": 20,
      "maximum": 90
    }
  },
  "VisitBatchUpdate": {
    "items": {
      "minItems": 1,
      "maxItems": 500
    }
  },
  "TemplateItem": {
    "label": {
      "minLength": 1,
      "maxLength": 100
    },
    "text": {
      "maxLength": 1000
    },
    "choices": {
      "maxItems": 20,
      "items": {
        "minLength": 1,
        "maxLength": 100
      }
    }
  },
  "TemplateInput": {
    "version": {
      "minimum": 1
    },
    "name": {
      "minLength": 1,
      "maxLength": 50
    },
    "category": {
      "maxLength": 50
    },
    "items": {
      "minItems": 1,
      "maxItems": 100
    }
  },
  "Vitals": {
    "tempC": {
      "minimum": 34,
      "maximum": 42
    },
    "pulse": {
      "minimum": 30,
      "maximum": 200
    },
    "bpSys": {
      "minimum": 60,
      "maximum": 250
    },
    "bpDia": {
      "minimum": 1,
      "maximum": 249
    },
    "spo2": {
      "minimum": 50,
      "maximum": 100
    },
    "weightKg": {
      "minimum": 1,
      "maximum": 250
    }
  },
  "BillingFacts": {
    "patientFlags": {
      "maxItems": 6
    },
    "agencyFlags": {
      "maxItems": 11
    }
  },
  "BillingEntryInput": {
    "code": {
      "minLength": 1,
      "maxLength": 60
    },
    "quantity": {
      "minimum": 1,
      "maximum": 20
    }
  },
  "RecordInput": {
    "version": {
      "minimum": 1
    },
    "body": {
      "maxLength": 20000
    },
    "handoverNote": {
      "maxLength": 1000
    },
    "templateIds": {
      "maxItems": 50
    },
    "billingEntries": {
      "maxItems": 30
    }
  },
  "VoidInput": {
    "reason": {
      "minLength": 1,
      "maxLength": 500
    }
  },
  "PhotoUpload": {
    "caption": {
      "maxLength": 200
    }
  },
  "PhotoUpdate": {
    "caption": {
      "maxLength": 200
    }
  },
  "RecordVersion": {
    "version": {
      "minimum": 1
    }
  },
  "ConfirmationInput": {
    "records": {
      "minItems": 1,
      "maxItems": 5000
    }
  }
} as const;

export const ENUM_VALUES = {
  "ErrorCode": [
    "bad_request",
    "unauthenticated",
    "invalid_credentials",
    "deactivated",
    "unknown_account",
    "forbidden",
    "not_found",
    "stale_version",
    "payload_too_large",
    "unsupported_media_type",
    "validation_failed",
    "idempotency_key_reused",
    "rate_limited",
    "internal_error",
    "unavailable"
  ],
  "FieldErrorCode": [
    "required",
    "too_short",
    "too_long",
    "too_many",
    "out_of_range",
    "invalid_format",
    "invalid_value",
    "not_found",
    "not_allowed",
    "duplicate",
    "inactive_staff",
    "last_admin",
    "invalid_code",
    "invalid_phone",
    "invalid_kana",
    "future_date",
    "end_before_start",
    "period_too_long",
    "not_below_systolic",
    "needs_systolic",
    "visit_recorded",
    "record_voided",
    "already_submitted",
    "unknown_code",
    "excluded_pair",
    "mixed_insurance"
  ],
  "AgencyFlag": [
    "twentyFourHourResponse",
    "emergencyResponse",
    "specialManagement",
    "terminalCare",
    "enhancedType1",
    "enhancedType2",
    "enhancedType3",
    "nursingSystem1",
    "nursingSystem2",
    "serviceSystem1",
    "serviceSystem2"
  ],
  "Role": [
    "nurse",
    "admin"
  ],
  "Profession": [
    "nurse",
    "assistantNurse",
    "therapist"
  ],
  "Sex": [
    "female",
    "male",
    "other"
  ],
  "InsuranceType": [
    "medical",
    "longTermCare"
  ],
  "CareLevel": [
    "要支援1",
    "要支援2",
    "要介護1",
    "要介護2",
    "要介護3",
    "要介護4",
    "要介護5"
  ],
  "PatientStatus": [
    "active",
    "hospitalized",
    "discharged"
  ],
  "PatientFlag": [
    "appendix7",
    "appendix8",
    "appendix8Severe",
    "twentyFourHourConsent",
    "sameBuildingTwo",
    "sameBuildingThreeOrMore"
  ],
  "VisitType": [
    "regular",
    "emergency",
    "rehab"
  ],
  "VisitStatus": [
    "planned",
    "inProgress",
    "recorded",
    "cancelled"
  ],
  "RecordStatus": [
    "draft",
    "submitted",
    "locked"
  ],
  "BillingUnit": [
    "points",
    "yen"
  ],
  "AuditAction": [
    "signIn",
    "signOut",
    "list",
    "read",
    "create",
    "update",
    "delete",
    "void",
    "confirm",
    "export"
  ],
  "AuditResource": [
    "session",
    "agency",
    "staff",
    "patient",
    "visit",
    "record",
    "photo",
    "template",
    "billing"
  ]
} as const;
