import type { StaffInvitationInput } from '../../src/api/schema.generated';
import {
  addMember,
  registerAgency,
  type Backend,
  type Member,
} from '../client/accounts';

export const AGENCY_NAME = 'さくら訪問看護ステーション';

/** Fictitious people. The first registers the agency. */
export const TEST_LOGINS = [
  {
    email: 'nakamura@example.jp',
    displayName: '中村 恵',
    role: 'admin',
    profession: 'nurse',
  },
  {
    email: 'sato@example.jp',
    displayName: '佐藤 美咲',
    role: 'nurse',
    profession: 'nurse',
  },
  {
    email: 'matsumoto@example.jp',
    displayName: '松本 由香',
    role: 'nurse',
    profession: 'nurse',
  },
  {
    email: 'inoue@example.jp',
    displayName: '井上 直子',
    role: 'nurse',
    profession: 'assistantNurse',
  },
  {
    email: 'kimura@example.jp',
    displayName: '木村 健太',
    role: 'nurse',
    profession: 'therapist',
  },
] as const satisfies StaffInvitationInput[];

/** Registers the agency and its staff, and returns them with the admin first. */
export async function seedStaff(
  backend: Backend,
): Promise<[Member, ...Member[]]> {
  const [{ email, displayName }, ...invitations] = TEST_LOGINS;
  const admin = await registerAgency(backend, {
    email,
    displayName,
    agencyName: AGENCY_NAME,
  });
  const members: [Member, ...Member[]] = [admin];
  for (const invitation of invitations) {
    members.push(await addMember(backend, admin, invitation));
  }
  return members;
}
