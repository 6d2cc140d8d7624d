import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { createRef } from 'react';
import { PhotoStage, type PhotoStageHandle } from '@/components/review/photo-stage';
import { renderInApp } from './support/render';

test('a rotated photo is fitted to the stage on its side', () => {
  const ref = createRef<PhotoStageHandle>();
  renderInApp(
    <PhotoStage ref={ref} uri="data:image/jpeg;base64," label="Selfie" onSwipe={jest.fn()} />,
  );
  fireEvent(screen.getByLabelText('Selfie'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 700 } },
  });

  act(() => ref.current?.rotatePhoto());

  expect(screen.UNSAFE_getByType(Image).props.style).toEqual({
    width: 700,
    height: 390,
    transform: [{ rotate: '90deg' }],
  });
});
