import backup from './backup.json';
import billDetail from './billDetail.json';
import billEditor from './billEditor.json';
import billList from './billList.json';
import common from './common.json';
import documents from './documents.json';
import errors from './errors.json';
import exportTexts from './export.json';
import home from './home.json';
import lock from './lock.json';
import notices from './notices.json';
import onboarding from './onboarding.json';
import premium from './premium.json';
import profiles from './profiles.json';
import reminders from './reminders.json';
import settings from './settings.json';
import startup from './startup.json';
import sync from './sync.json';
import validation from './validation.json';
import year from './year.json';

export const ENGLISH_TEXTS = {
  backup,
  billDetail,
  billEditor,
  billList,
  common,
  documents,
  errors,
  export: exportTexts,
  home,
  lock,
  notices,
  onboarding,
  premium,
  profiles,
  reminders,
  settings,
  startup,
  sync,
  validation,
  year,
};
