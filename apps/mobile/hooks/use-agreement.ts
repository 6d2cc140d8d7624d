import type { SignedAgreement } from '@ponleu/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiQuery, type ApiQuery } from '@/hooks/use-api-query';
import { saveAgreementPdf } from '@/lib/application/agreement-pdf';
import { useServices } from '@/lib/services';

export function useOfferAgreement(applicationId: string): ApiQuery<'getOfferAgreement'> {
  return useApiQuery('getOfferAgreement', { params: { id: applicationId } });
}

export function useLoanAgreement(loanId: string): ApiQuery<'getLoanAgreement'> {
  return useApiQuery('getLoanAgreement', { params: { id: loanId } }, { staleTime: 'static' });
}

export function useSaveAgreementPdf(): UseMutationResult<void, Error, SignedAgreement> {
  const { crashReporter } = useServices();
  return useMutation({
    mutationFn: saveAgreementPdf,
    networkMode: 'always',
    onError: (error) => crashReporter.reportError(error),
  });
}
