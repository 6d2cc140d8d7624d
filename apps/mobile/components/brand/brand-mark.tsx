import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { brandMark } from '@/constants/brand';
import { colors } from '@/constants/theme';

const MARK_SIZE = 44;

/** The mark and the name, for a navy background. */
export function BrandMark(): ReactNode {
  const { t } = useTranslation();
  const { viewBoxSize, strokeWidth, sunPath, linesPath } = brandMark;
  return (
    <Row>
      <Svg
        width={MARK_SIZE}
        height={MARK_SIZE}
        viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
        aria-hidden
      >
        <Path d={sunPath} fill={colors.gold} />
        <Path d={linesPath} stroke={colors.gold} strokeWidth={strokeWidth} strokeLinecap="round" />
      </Svg>
      <Text variant="title" color="onDark">
        {t('navigation.appName')}
      </Text>
    </Row>
  );
}
