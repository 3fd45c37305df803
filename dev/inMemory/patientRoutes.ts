import { Hono } from 'hono';
import type { Patient, PatientInput } from '../../src/api/schema.generated';
import { getTokyoDate } from '../../src/domain/calendar';
import { matchesPatient } from '../../src/domain/search';
import { isBlank } from '../../src/domain/text';
import {
  getResource,
  insertResource,
  rejectFieldErrors,
  updateResource,
} from './resources';
import type { Store } from './store';
import { listVisits } from './visitRoutes';

const REQUIRED_FIELDS = ['name', 'kana', 'birthDate', 'insuranceType'] as const;

function validatePatient(input: PatientInput): PatientInput {
  rejectFieldErrors(
    Object.fromEntries(
      REQUIRED_FIELDS.map(name => [name, isBlank(input[name]) && 'required']),
    ),
  );
  return input;
}

export function createPatientRoutes(store: Store): Hono {
  function addNextVisit(patient: Patient): Patient {
    const nextVisit = listVisits(store, {
      patient: patient.id,
      from: getTokyoDate(Date.now()),
    }).find(({ status }) => status === 'planned' || status === 'inProgress');
    return { ...patient, nextVisitStart: nextVisit?.start ?? null };
  }

  return new Hono()
    .get('/patients', context => {
      const {
        q = '',
        assigned,
        birthDate,
        instructionEndsBy,
      } = context.req.query();
      const items = [...store.patients.values()]
        .filter(
          patient =>
            matchesPatient(patient, q) &&
            (assigned !== 'true' ||
              patient.assignedStaffIds.includes(store.profile.id)) &&
            (!birthDate || patient.birthDate === birthDate) &&
            (!instructionEndsBy ||
              (patient.instructionEnd !== null &&
                patient.instructionEnd <= instructionEndsBy)),
        )
        .sort((first, second) => first.kana.localeCompare(second.kana, 'ja'));
      return context.json({
        items: items.map(addNextVisit),
        totalCount: items.length,
      });
    })
    .post('/patients', async context => {
      const input = validatePatient(await context.req.json());
      rejectFieldErrors({
        id: store.patients.has(input.id ?? '') && 'duplicate',
      });
      const patient = insertResource(store.patients, {
        agencyId: store.profile.agencyId,
        sex: null,
        address: '',
        phone: '',
        careLevel: null,
        diagnosis: '',
        instructionStart: null,
        instructionEnd: null,
        instructionHistory: [],
        specialInstructions: [],
        emergencyContact: '',
        notes: '',
        allergies: '',
        doctorName: '',
        doctorPhone: '',
        status: 'active',
        billingFlags: [],
        assignedStaffIds: [],
        nextVisitStart: null,
        ...input,
        patientNo:
          input.patientNo || String(store.patients.size + 1).padStart(4, '0'),
      });
      return context.json(patient, 201);
    })
    .get('/patients/:id', context =>
      context.json(
        addNextVisit(getResource(store.patients, context.req.param('id'))),
      ),
    )
    .put('/patients/:id', async context => {
      const stored = getResource(store.patients, context.req.param('id'));
      return context.json(
        addNextVisit(
          updateResource(stored, validatePatient(await context.req.json())),
        ),
      );
    });
}
