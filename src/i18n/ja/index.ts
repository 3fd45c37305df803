import { auth } from './auth';
import { billing } from './billing';
import { common } from './common';
import { editor } from './editor';
import { home } from './home';
import { patients } from './patients';
import { records } from './records';
import { schedule } from './schedule';
import { settings } from './settings';
import { staff } from './staff';
import { sync } from './sync';
import { templates } from './templates';

export const ja = {
  auth,
  billing,
  common,
  editor,
  home,
  patients,
  records,
  schedule,
  settings,
  staff,
  sync,
  templates,
};
