import answerSheets from './answerSheets.json';
import attendance from './attendance.json';
import auth from './auth.json';
import booking from './booking.json';
import candidates from './candidates.json';
import centers from './centers.json';
import closeout from './closeout.json';
import common from './common.json';
import device from './device.json';
import errors from './errors.json';
import examDetail from './examDetail.json';
import exams from './exams.json';
import history from './history.json';
import incidents from './incidents.json';
import invite from './invite.json';
import materials from './materials.json';
import results from './results.json';
import settings from './settings.json';
import staff from './staff.json';
import sync from './sync.json';
import tabs from './tabs.json';
import time from './time.json';
import vouchers from './vouchers.json';

export default {
  answerSheets,
  attendance,
  auth,
  booking,
  candidates,
  centers,
  closeout,
  common,
  device,
  errors,
  examDetail,
  exams,
  history,
  incidents,
  invite,
  materials,
  results,
  settings,
  staff,
  sync,
  tabs,
  time,
  vouchers,
};
