import type { ReactElement } from 'react';
import { Ellipse, Path } from 'react-native-svg';
import { DecorativeSvg } from '../DecorativeSvg';
import type { Point } from './layout/geometry';
import type { BoardStyle } from './palettes/getBoardStyle';

const CANVAS = { left: -26, top: -38, width: 52, height: 64 };
const NODE_RADIUS = 16.5;
const CHECKPOINT_RADIUS = 23;
const PERSPECTIVE_RATIO = 0.8;

interface NodeMarkerProps {
  position: Point;
  scale: number;
  isCheckpoint: boolean;
  status: 'passed' | 'current' | 'upcoming';
  boardStyle: BoardStyle;
}

export function NodeMarker({
  position,
  scale,
  isCheckpoint,
  status,
  boardStyle,
}: NodeMarkerProps): ReactElement {
  const { colours, markerColours, effect } = boardStyle;
  const nodeFills =
    status === 'upcoming'
      ? [colours.node, colours.nodeShade]
      : [markerColours.passed, markerColours.passedShade];
  const [topFill, sideFill] = isCheckpoint
    ? [markerColours.checkpoint, markerColours.checkpointShade]
    : nodeFills;
  const radius = isCheckpoint ? CHECKPOINT_RADIUS : NODE_RADIUS;
  const discProps = {
    rx: radius,
    ry: radius * PERSPECTIVE_RATIO,
    stroke: effect === 'outlines' ? colours.ink : 'none',
  };
  return (
    <DecorativeSvg
      width={CANVAS.width * scale}
      height={CANVAS.height * scale}
      viewBox={`${CANVAS.left} ${CANVAS.top} ${CANVAS.width} ${CANVAS.height}`}
      style={{
        position: 'absolute',
        left: position.x + CANVAS.left * scale,
        top: position.y + CANVAS.top * scale,
      }}
    >
      <Ellipse cy={3} fill={sideFill} {...discProps} />
      <Ellipse cy={-2} fill={topFill} {...discProps} />
      {status === 'passed' && (
        <Path
          d="M-6-2l4 4 8-8"
          fill="none"
          stroke={isCheckpoint ? markerColours.flagPole : markerColours.checkmark}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {status === 'upcoming' && isCheckpoint && (
        <>
          <Path d="M0-35q6-2 11 1t11 1l-5 6 4 7q-6 2-11-1t-10-1z" fill={markerColours.flag} />
          <Path d="M0-3v-32" stroke={markerColours.flagPole} strokeWidth={3} strokeLinecap="round" />
        </>
      )}
    </DecorativeSvg>
  );
}
