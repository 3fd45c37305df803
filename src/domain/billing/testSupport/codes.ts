/** Codes of the 2022 fee table, by meaning. */
export const CODES = {
  basicFee: '510000110',
  basicFeeFromFourthDay: '510000210',
  basicFeeThreeInBuilding: '510000910',
  specialistFee: '510000510',
  firstDayManagement: '550000410',
  laterDayManagement: '550000510',
  twentyFourHourResponse: '550000670',
  twiceInDay: '510001970',
  threeTimesInDay: '510002170',
  emergency: '510002470',
  longVisit: '510002570',
  evening: '510003970',
  lateNight: '510004070',
  municipalityInformation: '570000110',
  secondNurse: '510002770',
  aideOnceInDay: '510003370',
  aideTwiceInDay: '510003570',
  careVisit30: '131211',
  careVisit60: '131311',
  careVisit60Evening: '131312',
  careEmergencyResponse: '133100',
  initialVisit: '134002',
  therapy: '131501',
  reducedTherapy: '131521',
  serviceSystem1: '136103',
  preventiveVisit60: 'ltc-preventive-i4',
  noCharge: 'no-charge-medical',
  careNoCharge: 'no-charge-long-term-care',
};

export const FIRST_DAY_CODES = [CODES.basicFee, CODES.firstDayManagement];
export const LATER_DAY_CODES = [CODES.basicFee, CODES.laterDayManagement];
