import { formatDateTime, type SignedAgreement } from '@ponleu/contract';
import escapeHtml from 'escape-html';
import { colors } from '@/constants/theme';
import { fontAssets } from '@/constants/typography';
import { i18n } from '@/lib/i18n';
import { PAGE_MARGIN_POINTS, pdfPrinter } from '@/lib/platform/pdf-printer';
import { parseAgreementSections, type AgreementSection } from './agreement-sections';

function renderSection({ heading, paragraphs }: AgreementSection, index: number): string {
  const headingTag = index === 0 ? 'h1' : 'h2';
  const body = paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join('');
  return `<section><${headingTag}>${escapeHtml(heading)}</${headingTag}>${body}</section>`;
}

/** In the language that was signed, which may differ from the app's. */
function buildSignatureSection(agreement: SignedAgreement): AgreementSection {
  const { language, signedName, signedAt, paymentRef, sha256 } = agreement;
  const t = i18n.getFixedT(language);
  return {
    heading: t('offer.agreement.signature'),
    paragraphs: [
      `${t('offer.agreement.signedBy')}: ${signedName}`,
      `${t('offer.agreement.signedAt')}: ${formatDateTime(new Date(signedAt), language)}`,
      `${t('common.terms.reference')}: ${paymentRef}`,
      `${t('offer.agreement.checksum')}: ${sha256}`,
    ],
  };
}

/** Embeds the app's Khmer font, because the device may have none. */
async function buildStyles(): Promise<string> {
  const [regularUri, semiBoldUri] = await Promise.all([
    pdfPrinter.loadFontUri(fontAssets.KantumruyPro_400Regular),
    pdfPrinter.loadFontUri(fontAssets.KantumruyPro_600SemiBold),
  ]);
  return `
    @font-face { font-family: Kantumruy; font-display: swap; src: url("${regularUri}"); }
    @font-face { font-family: Kantumruy; font-display: swap; font-weight: 600; src: url("${semiBoldUri}"); }
    @page { size: A4; margin: ${PAGE_MARGIN_POINTS}pt; }
    body { margin: 0; font: 10.5pt/1.7 Kantumruy, sans-serif; color: ${colors.text}; }
    section { margin-bottom: 12pt; page-break-inside: avoid; }
    section:last-child { padding: 8pt 12pt; border: 1pt solid ${colors.navy}; border-radius: 8pt; }
    h1, h2 { margin: 0; font-weight: 600; color: ${colors.navy}; }
    h1 { margin-bottom: 10pt; font-size: 20pt; border-bottom: 2pt solid ${colors.gold}; }
    h2 { font-size: 12pt; }
    p { margin: 3pt 0; overflow-wrap: break-word; }`;
}

export async function saveAgreementPdf(agreement: SignedAgreement): Promise<void> {
  const documentName = `ponleu-agreement-${agreement.paymentRef}`;
  const sections = [...parseAgreementSections(agreement.text), buildSignatureSection(agreement)];
  const html = `<!doctype html>
    <html lang="${agreement.language}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>${escapeHtml(documentName)}</title>
        <style>${await buildStyles()}</style>
      </head>
      <body>${sections.map(renderSection).join('')}</body>
    </html>`;
  await pdfPrinter.savePdf(html, documentName);
}
