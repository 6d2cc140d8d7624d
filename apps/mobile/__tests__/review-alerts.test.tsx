import { screen } from '@testing-library/react-native';
import { ReviewAlerts } from '@/components/review/review-alerts';
import { renderInApp } from './support/render';

const TIMESTAMP = '2027-01-11T03:00:00.000Z';
const REVIEW = {
  application: { status: 'submitted', submittedAt: TIMESTAMP, decisionDueAt: TIMESTAMP },
  borrower: { isDeleted: false },
  earlierLoans: [],
  linkedAccounts: [],
};

test.each([
  ['800000.00', 1],
  ['200.00', 0],
])('a frozen income of %s gives %i riel warning', (monthlyIncomeUsd, expectedCount) => {
  renderInApp(<ReviewAlerts review={{ ...REVIEW, details: { monthlyIncomeUsd } }} />);

  expect(screen.queryAllByText(/looks like riel/)).toHaveLength(expectedCount);
});
