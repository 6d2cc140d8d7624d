import type { Review } from '@ponleu/contract';
import { calculateAge, getCambodiaDate, isSameSlot, type DocumentKind } from '@ponleu/rules';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewStyle } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Card } from '@/components/ui/card';
import { DetailRow } from '@/components/ui/detail-row';
import { Column, Row } from '@/components/ui/layout';
import { FrozenRows } from './frozen-rows';
import { PhotoTile } from './photo-tile';
import { PhotoViewer } from './photo-viewer';

/** The order of the photos on the page, which the viewer follows. */
const PHOTO_ORDER: DocumentKind[] = ['selfie', 'id_front', 'id_back', 'work_id', 'statement'];

/** The frozen photos, each beside the typed details that it proves. */
export function ReviewEvidence({ review }: { review: Review }): ReactNode {
  const { t } = useTranslation();
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const { application, details } = review;
  const photos = PHOTO_ORDER.flatMap((kind) =>
    review.photos.filter((photo) => photo.kind === kind),
  );
  const age = calculateAge(details.dob, getCambodiaDate(new Date(application.submittedAt)));
  const renderPhotos = (kind: DocumentKind, style: ViewStyle): ReactNode =>
    photos
      .filter((photo) => photo.kind === kind)
      .map((photo) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          isRetakeRequested={application.retakes.some((slot) => isSameSlot(slot, photo))}
          onOpen={() => setViewerIndex(photos.indexOf(photo))}
          style={style}
        />
      ));

  return (
    <>
      <Card title={t('review.identity')}>
        <Row align="flex-start">
          {renderPhotos('selfie', styles.selfie)}
          {renderPhotos('id_front', styles.idCard)}
        </Row>
        <Row wrap gap="md" align="flex-start">
          <Column gap="sm" style={styles.details}>
            <FrozenRows review={review} fields={['fullName', 'idNumber', 'idExpiry', 'dob']} />
            <DetailRow label={t('review.age')} value={String(age)} />
          </Column>
          {renderPhotos('id_back', styles.sidePhoto)}
        </Row>
      </Card>
      <Card title={t('review.income')}>
        <Row wrap gap="md" align="flex-start">
          <Column gap="sm" style={styles.details}>
            <FrozenRows
              review={review}
              fields={['employer', 'monthlyIncomeUsd', 'abaHolderName', 'abaAccountNo']}
            />
          </Column>
          {renderPhotos('work_id', styles.sidePhoto)}
        </Row>
        {review.isAccountHidden ? (
          <Banner
            icon="lock-outline"
            message={t('review.accountHidden')}
            action={{
              label: t('corrections.openPayouts'),
              onPress: () => router.navigate('/staff/payouts'),
            }}
          />
        ) : (
          <Row wrap align="flex-start">
            {renderPhotos('statement', styles.statement)}
          </Row>
        )}
      </Card>
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // In proportion to their aspect ratios, so that both are equally high.
  selfie: { flexGrow: 1, flexBasis: '30%' },
  idCard: { flexGrow: 2, flexBasis: '60%' },
  details: { flexGrow: 2, flexShrink: 1, flexBasis: 300 },
  sidePhoto: { flexGrow: 1, flexBasis: 160 },
  statement: { flexGrow: 1, flexBasis: '30%', minWidth: 116 },
});
