export interface AgreementSection {
  heading: string;
  paragraphs: string[];
}

/** Splits an agreement's text as the contract's Agreement schema describes it. */
export function parseAgreementSections(text: string): AgreementSection[] {
  return text.split('\n\n').map((section) => {
    const [heading = '', ...paragraphs] = section.split('\n');
    return { heading, paragraphs };
  });
}
