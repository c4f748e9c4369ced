import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { INK_COLOR } from '../../constants/colors';
import { RADII, SPACING } from '../../constants/layout';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { IconButton } from '../common/IconButton';
import { ZoomInIcon, ZoomOutIcon } from '../icons';
import {
  applyPan,
  applyZoom,
  IDENTITY_TRANSFORM,
  type Point,
  type Size,
  type ZoomTransform,
} from './zoomTransform';

export interface ZoomProps {
  viewport: Size;
  /** `false` while the image is preloaded off screen. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

interface Props extends ZoomProps {
  uri: string;
  label: string;
}

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_MAX_DISTANCE = 24;
const ZOOM_DURATION_MS = 200;

export function ZoomableImage({
  uri,
  label,
  viewport,
  isActive,
  isZoomed,
  onZoomChange,
}: Props) {
  const { t } = useTranslation('documents');
  const isMotionReduced = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(1));
  const [offset] = useState(() => new Animated.ValueXY());
  const transformRef = useRef(IDENTITY_TRANSFORM);

  function setTransform(transform: ZoomTransform) {
    transformRef.current = transform;
    scale.setValue(transform.scale);
    offset.setValue(transform);
  }

  function toggleZoom(focalPoint: Point) {
    const transform = isZoomed
      ? IDENTITY_TRANSFORM
      : applyZoom(IDENTITY_TRANSFORM, viewport, DOUBLE_TAP_SCALE, focalPoint);
    const timing = {
      duration: isMotionReduced ? 0 : ZOOM_DURATION_MS,
      useNativeDriver: true,
    };
    transformRef.current = transform;
    Animated.timing(scale, { ...timing, toValue: transform.scale }).start();
    Animated.timing(offset, { ...timing, toValue: transform }).start();
    onZoomChange(!isZoomed);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      setTransform(
        applyZoom(transformRef.current, viewport, scaleChange, {
          x: focalX,
          y: focalY,
        }),
      ),
    onDeactivate: () => onZoomChange(transformRef.current.scale > 1),
  });
  const pan = usePanGesture({
    // At the original size, a swipe belongs to the pager.
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      setTransform(
        applyPan(transformRef.current, viewport, { x: changeX, y: changeY }),
      ),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: DOUBLE_TAP_MAX_DISTANCE,
    onActivate: toggleZoom,
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.viewport, viewport]}>
          <Animated.View
            style={[
              styles.content,
              { transform: [...offset.getTranslateTransform(), { scale }] },
            ]}
          >
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMode="contain"
              // Android would otherwise decode at the unzoomed size.
              resizeMethod="none"
              style={styles.image}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      {isActive && (
        <View style={styles.zoomButton}>
          <IconButton
            icon={isZoomed ? ZoomOutIcon : ZoomInIcon}
            label={t(isZoomed ? 'viewer.zoomOut' : 'viewer.zoomIn')}
            onPress={() =>
              toggleZoom({ x: viewport.width / 2, y: viewport.height / 2 })
            }
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  viewport: { backgroundColor: INK_COLOR, overflow: 'hidden' },
  content: { flex: 1, padding: SPACING.sm },
  image: { flex: 1 },
  zoomButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADII.input,
    boxShadow: '0 2px 10px rgba(0, 0, 0, 0.22)',
  },
});
