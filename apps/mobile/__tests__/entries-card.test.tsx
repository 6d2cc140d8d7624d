import { screen } from '@testing-library/react-native';
import { EntriesCard } from '@/components/loan/entries-card';
import { renderInApp } from './support/render';

test('the payments of one statement are listed newest first', () => {
  const payments = ['IN-1', 'IN-2'].map((bankTxnId) => ({
    id: bankTxnId,
    bankTxnId,
    amount: '5.00',
    receivedOn: '2027-01-11',
    recordedAt: '2027-01-11T03:00:00.000Z',
    reversedAt: null,
  }));

  renderInApp(<EntriesCard loan={{ payments, adjustments: [] }} />);

  expect(screen.getAllByText(/^IN-/).map(({ props }) => props.children)).toEqual(['IN-2', 'IN-1']);
});
