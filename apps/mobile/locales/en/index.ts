import application from './application.json';
import audit from './audit.json';
import auth from './auth.json';
import books from './books.json';
import calculator from './calculator.json';
import collections from './collections.json';
import common from './common.json';
import corrections from './corrections.json';
import holidays from './holidays.json';
import home from './home.json';
import inbox from './inbox.json';
import kyc from './kyc.json';
import loan from './loan.json';
import navigation from './navigation.json';
import offer from './offer.json';
import payments from './payments.json';
import payouts from './payouts.json';
import repay from './repay.json';
import review from './review.json';
import search from './search.json';
import settings from './settings.json';
import statements from './statements.json';
import support from './support.json';
import tickets from './tickets.json';

export const en = {
  application,
  audit,
  auth,
  books,
  calculator,
  collections,
  common,
  corrections,
  holidays,
  home,
  inbox,
  kyc,
  loan,
  navigation,
  offer,
  payments,
  payouts,
  repay,
  review,
  search,
  settings,
  statements,
  support,
  tickets,
};
