import { useNavigation } from '@react-navigation/native';
import Hospital from 'lucide-react-native/icons/hospital';
import ReceiptJapaneseYen from 'lucide-react-native/icons/receipt-japanese-yen';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RowsCard } from '../../components/Card';
import { SectionTitle } from '../../components/SectionTitle';
import { usePendingReviewCount } from '../../queries/billingReview';
import { useStaffList } from '../../queries/staff';
import { SettingsRow } from './SettingsRow';

export function AdminSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reviewCount = usePendingReviewCount();
  const staffCount = useStaffList().data?.filter(staff => staff.active).length;
  return (
    <>
      <SectionTitle title={t('settings.adminSection')} />
      <RowsCard>
        <SettingsRow
          icon={ReceiptJapaneseYen}
          title={t('settings.billingReview')}
          value={
            reviewCount
              ? t('settings.recordCount', { value: reviewCount })
              : undefined
          }
          onPress={() => navigation.navigate('BillingReview', {})}
        />
        <SettingsRow
          icon={Users}
          title={t('staff.title')}
          value={
            staffCount
              ? t('settings.staffCount', { value: staffCount })
              : undefined
          }
          onPress={() => navigation.navigate('StaffList')}
        />
        <SettingsRow
          icon={Hospital}
          title={t('settings.agency.title')}
          onPress={() => navigation.navigate('AgencyForm')}
        />
        <SettingsRow
          icon={ScrollText}
          title={t('settings.audit.title')}
          onPress={() => navigation.navigate('AuditLog')}
        />
      </RowsCard>
    </>
  );
}
