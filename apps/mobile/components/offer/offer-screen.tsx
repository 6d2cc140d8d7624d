import type { Application, Offer } from '@ponleu/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ApplicationScreen } from '@/components/application/application-screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { QueryFallback, QueryView } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { useOfferAgreement } from '@/hooks/use-agreement';
import { useApplication } from '@/hooks/use-application';
import { goBack } from '@/lib/navigation';
import { AgreementText } from './agreement-text';
import { DeclineOfferSheet } from './decline-offer-sheet';
import { OfferTerms } from './offer-terms';
import { SignSheet } from './sign-sheet';

interface OpenOfferProps {
  application: Application;
  offer: Offer;
}

function OpenOffer({ application, offer }: OpenOfferProps): ReactNode {
  const { t } = useTranslation();
  const agreement = useOfferAgreement(application.id);
  const [openSheet, setOpenSheet] = useState<'sign' | 'decline' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen
      title={t('offer.title')}
      subtitle={t('offer.subtitle')}
      onBack={goBack}
      footer={
        <Row wrap align="stretch">
          <Button
            variant="secondary"
            label={t('offer.decline')}
            onPress={() => setOpenSheet('decline')}
            fill
          />
          <Button
            label={t('offer.sign')}
            onPress={() => setOpenSheet('sign')}
            isPending={agreement.isLoading}
            disabled={!agreement.data}
            needsConnection
            fill
          />
        </Row>
      }
    >
      <OfferTerms offer={offer} requestedUsd={application.amountUsd} />
      <Card>
        <QueryView query={agreement}>{({ text }) => <AgreementText text={text} />}</QueryView>
      </Card>
      {openSheet === 'sign' && agreement.data && (
        <SignSheet
          application={application}
          offer={offer}
          agreementSha256={agreement.data.sha256}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'decline' && (
        <DeclineOfferSheet applicationId={application.id} offer={offer} onClose={closeSheet} />
      )}
    </Screen>
  );
}

/** Once the offer is signed, declined or expired, this shows the application's outcome. */
export function OfferScreen({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const query = useApplication(id);
  const application = query.data;
  if (!application) {
    return (
      <Screen title={t('offer.title')} onBack={goBack}>
        <QueryFallback query={query} />
      </Screen>
    );
  }
  if (application.status !== 'approved' || !application.offer) return <ApplicationScreen id={id} />;
  return <OpenOffer application={application} offer={application.offer} />;
}
